const MOST_KEPT = 2000;

/** `read`, worked out once for each text. A table repeats a few labels over thousands of rows. */
export function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (known.size > MOST_KEPT) known.clear();
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text)!;
  };
}
