const [QUOTE, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [...'":[]{}'].map((mark) =>
  mark.charCodeAt(0),
);

/** Where the string that opens at `start` closes: at a quote with an even number of backslashes before it. */
function endOfString(text: string, start: number): number {
  for (let end = text.indexOf('"', start + 1); end !== -1; end = text.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (text[end - 1 - backslashes] === '\\') backslashes += 1;
    if (backslashes % 2 === 0) return end;
  }
  return text.length;
}

/** How deep a JSON text nests, the most names in one of its objects, and whether it stops before its closing bracket. */
export function jsonOutline(text: string) {
  const outline = { depth: 0, mostNames: 0, isUnclosed: false };
  if (!/^\s*[[{]/.test(text)) return outline;
  const outer: number[] = [];
  let names = 0;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) at = endOfString(text, at);
    else if (code === COLON) outline.mostNames = Math.max(outline.mostNames, (names += 1));
    else if (code === CLOSE_LIST || code === CLOSE_OBJECT) names = outer.pop() ?? 0;
    else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      outline.depth = Math.max(outline.depth, outer.push(names));
      names = 0;
    }
  }
  return { ...outline, isUnclosed: outer.length > 0 };
}
