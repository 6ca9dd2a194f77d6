// A stock's page shows its price in large type, with no label. Other stocks' and indexes' prices stand there too.
import { isNear } from '@/services/figure-finder/compare';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { wordsOf } from '@/services/figure-finder/meaning/words';
import { boundsPrice, isPlausibleTarget } from '@/services/figure-finder/units/levels';

import { amountAndPercentIn, decimalMarkOf, numberOf, rangeIn, writtenIn } from './cells';
import { isCurrencyMark } from './currencyMarks';
import { readHeading } from './headings';
import type { Piece } from './pageLines';
import type { Pair } from './pagePairs';
import { isCompanyTitle } from './pageTitle';

/** `before` is the close that its change starts from, or NaN with no change. */
type Quote = { cell: string; price: number; before: number; isUnderTitle: boolean };

const MOST_OFFERED = 3;
const PIECES_UNDER_TITLE = 6;

function numberIn(cell = ''): number {
  const written = writtenIn(cell);
  return (written && numberOf(written, decimalMarkOf(written) ?? '.')) ?? NaN;
}

/** The change in money, if a percentage beside it agrees, as in "229.87 +1.35 (+0.59%)". */
function changeAfter(price: number, following: string[]): number {
  const moves = following
    .filter((text) => !isCurrencyMark(text))
    .slice(0, 2)
    .map((text) => text.replace(/ today$/i, ''));
  const [percent = NaN, change = NaN] = [true, false].map((isPercent) =>
    numberIn(moves.find((text) => writtenIn(text)?.isPercent === isPercent)),
  );
  // Both are rounded, and a page may show a fall by its colour alone.
  const agrees = (start: number) =>
    Math.abs(Math.abs((change / start) * 100) - Math.abs(percent)) < 0.011 + 0.6 / start;
  return agrees(price - change) || agrees(price + change) ? change : NaN;
}

function quotesIn(pieces: string[]): Quote[] {
  const titleAt = pieces.findIndex(isCompanyTitle);
  const underTitle = titleAt < 0 ? [] : pieces.slice(titleAt + 1, titleAt + 1 + PIECES_UNDER_TITLE);
  const firstNumber = underTitle.findIndex((text) => /\d/.test(text));
  return pieces.flatMap((cell, at) => {
    const written = writtenIn(cell);
    if (!written || written.isPercent || written.sign || written.suffixPower) return [];
    const price = numberIn(cell);
    const before = price - changeAfter(price, pieces.slice(at + 1, at + 4));
    // Without a change, only the very next number can be the price: any further one has a label.
    const isUnderTitle =
      firstNumber >= 0 && at === titleAt + 1 + firstNumber && (firstNumber === 0 || before > 0);
    if (!(before > 0 || isUnderTitle)) return [];
    return wordsOf(pieces[at - 1] ?? '').includes('extended') ? [] : [{ cell, price, before, isUnderTitle }];
  });
}

/** The price that the page's own figures point to, or else those that it could be. */
export function quotePairs(lines: Piece[][], pairs: Pair[]): Pair[] {
  const pieces = lines.flat().flatMap(({ text }) => amountAndPercentIn(text) ?? [text]);
  const quotes = quotesIn(pieces);
  if (quotes.length === 0) return [];
  const labelled = pairs.map(({ heading, cell }) => ({ ...readHeading(heading), cell }));
  const cellOf = (concept: ConceptName) =>
    labelled.find(({ fits }) => fits.get(concept)?.doubtful === false)?.cell;
  const previous = numberIn(labelled.find(({ naming }) => naming.own.join() === 'previous,close')?.cell);
  const implied = numberIn(cellOf('pe')) * numberIn(cellOf('eps'));
  const ends = rangeIn(cellOf('range52') ?? '') ?? [cellOf('low52'), cellOf('high52')];
  const [low = NaN, high = NaN] = ends.map((end) => (end?.includes('%') ? NaN : numberIn(end)));
  const isInRange = (price: number) => boundsPrice('low52', low, price) && boundsPrice('high52', high, price);
  const possible = quotes.filter(({ price }) => !(low < high) || isInRange(price));

  const proofs = [
    ({ before }: Quote) => isNear(before, previous, 1.0005),
    ({ price }: Quote) => isNear(price, implied, 1.05),
    ({ price, isUnderTitle }: Quote) =>
      isUnderTitle &&
      (isInRange(price) ||
        isNear(price, previous, 1.15) ||
        isPlausibleTarget(numberIn(cellOf('target')), price)),
  ];
  const [own] = proofs.flatMap((proves) => {
    const passing = possible.filter(proves);
    return passing.every(({ price }) => isNear(price, passing[0]?.price, 1.03)) ? passing : [];
  });
  const doubt = own ? undefined : 'The price has no label, and the page’s other figures do not confirm it.';
  return (own ? [own] : possible.slice(0, MOST_OFFERED)).map(({ cell }) => ({
    heading: 'A price with no label',
    name: 'price',
    cell,
    doubt,
  }));
}
