/** What a person typed, read into a value, or the message that says why it could not be. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

export type Readings<T> = { [K in keyof T]: Reading<T[K]> };

/** Every value of a form, or null while any field has a problem. */
export function allValues<T>(readings: Readings<T>): T | null {
  const entries = Object.entries<Reading<unknown>>(readings);
  if (entries.some(([, reading]) => reading.problem !== undefined)) return null;
  return Object.fromEntries(entries.map(([name, reading]) => [name, reading.value])) as T;
}

/** Undoes what keyboards and pasting add unseen: wide forms, direction marks and outer spaces. */
export function tidyTyping(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
