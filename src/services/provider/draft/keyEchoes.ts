// A shorter key, such as "demo", turns up inside ordinary words.
const DISTINCTIVE_LENGTH = 8;

export function holdsKey(text: string, key: string): boolean {
  if (key.length < DISTINCTIVE_LENGTH) return key !== '' && text === key;
  const lower = text.toLowerCase();
  return [key, encodeURIComponent(key)].some((spelling) => lower.includes(spelling.toLowerCase()));
}

/** A reply without the names and values that repeat the key, so that nothing read from it can show the key. */
export function withoutKey(reply: unknown, key: string): unknown {
  const text = JSON.stringify(reply);
  const quoted = JSON.stringify(key);
  if (key === '' || !(text.includes(quoted) || holdsKey(text, quoted.slice(1, -1)) || holdsKey(text, key)))
    return reply;
  return JSON.parse(text, (name, value) =>
    holdsKey(name, key) || (typeof value !== 'object' && holdsKey(String(value), key)) ? undefined : value,
  );
}
