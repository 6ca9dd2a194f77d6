// A shorter key, such as "demo", turns up inside ordinary words, and a still shorter one as a word of its own.
export const DISTINCTIVE_LENGTH = 8;
const WORD_LENGTH = 4;

function holdsWord(text: string, word: string): boolean {
  const parts = text.split(word);
  return parts.some((after, at) => at > 0 && !/[a-z\d]$/i.test(parts[at - 1]!) && !/^[a-z\d]/i.test(after));
}

function includesKey(text: string, key: string): boolean {
  const lower = text.toLowerCase();
  return lower.includes(key.toLowerCase()) || lower.includes(encodeURIComponent(key).toLowerCase());
}

/** False for nearly every reply, which then need not be walked. An escape could spell the key unseen. */
export function mayHoldKey(json: string, key: string): boolean {
  return key !== '' && (json.includes('\\') || includesKey(json, key));
}

export function holdsKey(text: string, key: string): boolean {
  if (key === '' || text.length < key.length) return false;
  if (key.length < DISTINCTIVE_LENGTH)
    return text === key || (key.length >= WORD_LENGTH && holdsWord(text, key));
  return includesKey(text, key);
}

/**
 * Deletes the names and values that repeat the key, so that nothing read from the reply can show it. It works in
 * place, since copying a reply of 10 MB would hold the screen up.
 */
export function eraseKey(reply: unknown, key: string): unknown {
  const root: Record<string, unknown> = { reply };
  const pending = [root];
  for (let node = pending.pop(); node; node = pending.pop()) {
    for (const name of Object.keys(node)) {
      const value = node[name];
      const isNested = typeof value === 'object' && value !== null;
      if (holdsKey(name, key) || (!isNested && holdsKey(String(value), key))) delete node[name];
      else if (isNested) pending.push(value as Record<string, unknown>);
    }
  }
  return root.reply ?? null;
}
