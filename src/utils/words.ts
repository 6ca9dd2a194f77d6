/** "a", "a and b", "a, b and c". */
export function wordList(words: readonly string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A small count as it is written in a sentence. */
export function countWord(count: number): string {
  return ['no', 'one', 'two', 'three', 'four', 'five', 'six'][count] ?? String(count);
}

export function shortened(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

const MOST_NAMED = 20;
const MOST_CHARACTERS = 30;

/** The first few different items, each on one line and cut short, and how many more there are. */
export function namedList(items: readonly string[]): string {
  const all = [...new Set(items)];
  const shown = all
    .slice(0, MOST_NAMED)
    .map((item) => shortened(item.replace(/[\s\0-\x1F]+/g, ' '), MOST_CHARACTERS));
  return shown.join(', ') + (all.length > MOST_NAMED ? ` and ${all.length - MOST_NAMED} more` : '');
}
