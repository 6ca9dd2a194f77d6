// Cuts a copied page into labels and values, however its lines are spaced.
import { tidyTyping } from '@/utils/reading';

import { amountAndPercentIn, isBlank, rangeIn, writtenIn } from './cells';

export type Piece = { text: string; isValue: boolean };

const LONGEST_MIXED_CELL = 400;
const MOST_VALUE_WORDS = 5;
const TIME_WORD = /^(?:w(?:ee)?ks?|w|mo(?:nth)?s?|mths?|y(?:ea)?rs?|y|days?|quarters?)\b/i;
// As in "Previous Close228.52".
const RUN_TOGETHER = /([a-z)]|\b(?:P\/E|ROE|EPS))([-+]?[$£€]?-?\d[\d,]*(?:\.\d+|%))/g;
// As in "49.75-0.15 (-0.30%)".
const PRICE_AND_CHANGE = /(\d)([-+][\d.,]+ ?[(%])/;

const isValue = (text: string) =>
  isBlank(text) || writtenIn(text) !== null || rangeIn(text) !== null || amountAndPercentIn(text) !== null;

/** How many words from `at` make one value. None for a number that is part of a label, as in "52 Week High". */
function valueLength(words: string[], at: number): number {
  const [word = '', next] = words.slice(at, at + 2);
  if (!/[\d$£€(%]|^[A-Z]{3}$/.test(word) && !isBlank(word)) return 0;
  const isInBrackets = /\([^)]*$/.test(words.slice(0, at).join(' '));
  const isSpan =
    next !== undefined &&
    (/^\(?(?:[1369]|12)M\)?$/i.test(word) || (/^\d+$/.test(word) && TIME_WORD.test(next)));
  const isDashInLabel = isBlank(word) && next !== undefined && !/^(?:n\/a|--)$/i.test(word);
  if (isInBrackets || isSpan || isDashInLabel) return 0;
  for (let length = Math.min(MOST_VALUE_WORDS, words.length - at); length > 0; length -= 1) {
    const text = words.slice(at, at + length).join(' ');
    // Without a decimal comma, "391 383" is more likely two years' figures than one.
    const isTwoNumbers = /\d \d{3}(?![\d ]*,\d)/.test(text) && !amountAndPercentIn(text);
    if (!isTwoNumbers && isValue(text)) return length;
  }
  return 0;
}

function piecesOf(cell: string): Piece[] {
  if (isValue(cell)) return [{ text: cell, isValue: true }];
  const [, label, rest] = /^([^:]*[^:\d ]) ?: +(.+)$/.exec(cell.slice(0, LONGEST_MIXED_CELL + 1)) ?? [];
  const whole = [{ text: cell.replace(/ ?:$/, ''), isValue: false }];
  if (cell.length > LONGEST_MIXED_CELL) return whole;
  if (label && rest && !/\d[.,%]/.test(label)) return [{ text: label, isValue: false }, ...piecesOf(rest)];

  const words = cell.replace(RUN_TOGETHER, '$1 $2').replace(PRICE_AND_CHANGE, '$1 $2').split(' ');
  // Numbers within a sentence or a headline are no figures of the page.
  if (!/\d/.test(words.slice(-2).join()) && !isBlank(words.at(-1) ?? '')) return whole;
  const pieces: Piece[] = [];
  for (let at = 0; at < words.length;) {
    const length = valueLength(words, at);
    const text = words.slice(at, (at += length || 1)).join(' ');
    const last = pieces.at(-1);
    if (length === 0 && last && !last.isValue) last.text += ` ${text}`;
    else pieces.push({ text, isValue: length > 0 });
  }
  return pieces.at(-1)?.isValue ? pieces : whole;
}

/** "52 Week High 3" has a footnote, and "Perf 6M" a span, when a value follows. */
function withLabelsWhole(cells: Piece[][], isOverValue: boolean): Piece[] {
  return cells.flatMap((pieces, at) => {
    const isFollowed = at + 1 < cells.length ? cells[at + 1]![0]?.isValue : isOverValue;
    const [label, tail, value] = pieces;
    if (!label || label.isValue || !tail) return pieces;
    const isFootnote = /^(?:[1-9]|\(\d\))$/.test(tail.text);
    if (pieces.length === 3 && isFootnote && value?.isValue) return [label, value];
    if (pieces.length > 2 || !isFollowed) return pieces;
    if (isFootnote) return [label];
    return /^\(?(?:\d{1,2}M|\d{2,4})\)?$/i.test(tail.text)
      ? [{ text: `${label.text} ${tail.text}`, isValue: false }]
      : pieces;
  });
}

export const cellsOfLine = (line: string) => line.split(/\t|\||[ \u00A0]{2,}/);

/** One line's pieces. `next` is the line under it. */
export function linePieces(cells: string[], next: string[] = []): Piece[] {
  const tidy = (all: string[]) =>
    all.map((cell) => tidyTyping(cell).replace(/\*\*|^[•*#]+ /g, '')).filter(Boolean);
  const [under, ...more] = tidy(next);
  return withLabelsWhole(
    tidy(cells).map(piecesOf),
    under !== undefined && more.length === 0 && isValue(under),
  );
}
