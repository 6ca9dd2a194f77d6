import { FILLERS, NUMBER_WORDS, SPANS, SYNONYMS, TIME_LETTERS } from './vocabulary';

const LONGEST_NAME = 120;
const LONGEST_PHRASE = 8;
const TIME_UNITS = Object.values(TIME_LETTERS);

const spellings = (line: string) => line.split(',').map((spelling) => spelling.replaceAll(' ', ''));

const MEANINGS = new Map<string, string>([
  ...SYNONYMS.trim()
    .split('\n')
    .map(spellings)
    .flatMap((line) => line.map((spelling) => [spelling, line[0] ?? ''] as const)),
  ...spellings(FILLERS).map((filler) => [filler, ''] as const),
  ...Object.entries(NUMBER_WORDS),
]);
const LETTER_UNITS = new Map(Object.entries(TIME_LETTERS));

export const isKnownWord = (word: string) => MEANINGS.has(word);

function piecesOf(name: string): string[] {
  const spaced = name
    .slice(0, LONGEST_NAME)
    .replace(/^\d+[a-z]?[.:] /, '')
    .replaceAll('%', ' percent ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([A-Z])([A-Z][a-z])/g, '$1 $2');
  return spaced.toLowerCase().match(/[a-z]+|\d+|[\u00C0-\uFFFF]+/g) ?? [];
}

/** "netincomettm" as the words that it runs together, or null unless all of it is known. */
function runTogether(piece: string): string[] | null {
  const from: (string[] | undefined)[] = [];
  from[piece.length] = [];
  for (let start = piece.length - 2; start >= 0; start -= 1) {
    for (let end = piece.length; end >= start + 2 && !from[start]; end -= 1) {
      const rest = from[end];
      const meaning = rest && MEANINGS.get(piece.slice(start, end));
      if (rest && meaning !== undefined) from[start] = [meaning, ...rest];
    }
  }
  return from[0] ?? null;
}

function meaningsOf(pieces: string[]): string[] {
  const words: string[] = [];
  for (let start = 0; start < pieces.length;) {
    let end = Math.min(pieces.length, start + LONGEST_PHRASE);
    while (end > start + 1 && !MEANINGS.has(pieces.slice(start, end).join(''))) end -= 1;
    const phrase = pieces.slice(start, end).join('');
    const meaning = MEANINGS.get(phrase);
    words.push(...(meaning === undefined ? (runTogether(phrase) ?? [phrase]) : [meaning]));
    start = end;
  }
  return words.filter(Boolean);
}

/** Folds a number and its unit, in either order, into one word: "52 week" is a year, "5y" some other span. */
function withSpans(words: string[]): string[] {
  const folded = [...words];
  const unitAt = (at: number) =>
    TIME_UNITS.find((unit) => unit === (LETTER_UNITS.get(folded[at] ?? '') ?? folded[at]));
  words.forEach((word, at) => {
    if (!/^\d+$/.test(word)) return;
    const beside = [at + 1, at - 1].find(unitAt);
    const unit = beside === undefined ? word === '52' && 'week' : unitAt(beside);
    folded[at] = unit === 'quarter' && beside === at - 1 ? unit : (SPANS[`${word} ${unit}`] ?? 'span');
    if (beside !== undefined) folded[beside] = '';
  });
  return folded.filter(Boolean);
}

/** A name as its meanings: `52WeekHigh`, `fifty_two_week_high` and `yearHigh` all give year, high. */
export function wordsOf(name: string): string[] {
  const pieces = piecesOf(name);
  // As in "quoted at".
  if (pieces.length > 1 && pieces.at(-1) === 'at') pieces.splice(-1, 1, 'time');
  return withSpans(meaningsOf(pieces));
}

/** The meanings of a list of words, each read by itself. */
export function wordSet(list: string): Set<string> {
  return new Set(list.split(/\s+/).flatMap(wordsOf));
}

/** A name as a person would write it. */
export function spokenName(name: string): string {
  return piecesOf(name).join(' ');
}
