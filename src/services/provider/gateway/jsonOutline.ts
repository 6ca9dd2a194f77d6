const codeOf = (mark: string) => mark.charCodeAt(0);
const [QUOTE, BACKSLASH, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'"\\:[]{}'].map(
  codeOf,
);

/** How deep a JSON text nests, the most names in one of its objects, and whether it stops before its closing bracket. */
export function jsonOutline(text: string) {
  const outline = { depth: 0, mostNames: 0, isUnclosed: false };
  if (!/^\s*[[{]/.test(text)) return outline;
  const outer: number[] = [];
  let names = 0;
  let inString = false;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) inString = !inString;
    else if (inString) at += code === BACKSLASH ? 1 : 0;
    else if (code === COLON) outline.mostNames = Math.max(outline.mostNames, (names += 1));
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) names = outer.pop() ?? 0;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      outline.depth = Math.max(outline.depth, outer.push(names));
      names = 0;
    }
  }
  return { ...outline, isUnclosed: outer.length > 0 };
}
