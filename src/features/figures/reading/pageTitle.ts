// What a stock's page says with no label: the company and its ticker in the title, and the price in large type under it.
import { readSymbol } from '@/features/ticker-lists/listedSymbol';
import { distinctBy, isNear } from '@/services/figure-finder/compare';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { isKnownWord, wordsOf } from '@/services/figure-finder/meaning/words';

import { amountAndPercentIn, decimalMarkOf, numberOf, rangeIn, writtenIn } from './cells';
import { isCurrencyMark } from './currencyMarks';
import { conceptsOf, readHeading } from './headings';
import type { Piece } from './pageLines';
import type { Pair } from './pagePairs';

const TITLE = /^(.{2,70}?) ?\(((?:[A-Za-z ]{2,15}: ?)?[A-Z\d][A-Z\d.-]{0,9})\)(?: [-A-Za-z&, ]*)?$/;
const LISTING = /^[A-Za-z ]{3,15}: ?[A-Z\d][A-Z\d.-]{0,9}(?= [·•]|$)/;
const NOT_A_TICKER =
  /^(?:TTM|LTM|MRQ|YOY|YTD|FY\d*|FWD|GAAP|ADR|E[SD]T|GMT|UTC|ETF|AI|CEO|US|UK|\d{1,2}[DWMY]|(?:19|20)\d\d|\d{1,3})$/;
const LEGAL_FORM =
  /[ ,](?:inc|incorporated|corp|corporation|co|company|ltd|limited|plc|group|holdings?|bhd|s\.?[ae]|a\.?[gb]|n\.?v|asa|l\.?p|oyj|s\.?p\.?a)\b\.?/i;
const MOST_TITLES = 50;
const MOST_OFFERED = 3;

type Title = { ticker: string; name?: string; isCompany: boolean };

/** A label with its abbreviation, such as "Free cash flow (FCF)", is written the same way. */
function titleIn(line: string): Title[] {
  const [, name = '', inBrackets] = TITLE.exec(line) ?? [];
  const symbol = inBrackets ?? LISTING.exec(line)?.[0];
  if (!symbol || NOT_A_TICKER.test(symbol)) return [];
  const { ticker } = readSymbol(symbol, symbol.includes(':') ? null : undefined);
  const isCompany = LEGAL_FORM.test(name) || symbol.includes(':');
  const words = wordsOf(name);
  const isLabel = words.filter(isKnownWord).length >= words.length / 2 || isCurrencyMark(symbol);
  return ticker && (isCompany || !isLabel) ? [{ ticker, name: name || undefined, isCompany }] : [];
}

/** The ticker and the company of a line such as "Example Inc. (EXM)". */
export function titlePairs(lines: string[]): Pair[] {
  const titles = lines.flatMap(titleIn).slice(0, MOST_TITLES);
  const offered = distinctBy(titles, ({ ticker }) => ticker).slice(0, MOST_OFFERED);
  const isSure = offered.length === 1 && titles.some(({ isCompany }) => isCompany);
  const doubt = isSure
    ? undefined
    : offered.length > 1
      ? 'The page names more than one company.'
      : 'It may be an abbreviation.';
  return offered.flatMap(({ ticker, name }) => [
    { heading: 'The ticker in the title', name: 'ticker', cell: ticker, doubt },
    ...(name ? [{ heading: 'The name in the title', name: 'company name', cell: name, doubt }] : []),
  ]);
}

function numberIn(cell = ''): number {
  const written = writtenIn(cell);
  return (written && numberOf(written, decimalMarkOf(written) ?? '.')) ?? NaN;
}

type Quote = { cell: string; price: number; before: number };

/** A number followed by a change in money and in percent that agree with it, as in "229.87 +1.35 (+0.59%)". */
function quotesIn(pieces: string[]): Quote[] {
  return pieces.flatMap((cell, at) => {
    const written = writtenIn(cell);
    if (!written || written.isPercent || written.sign || written.suffixPower) return [];
    const moves = pieces
      .slice(at + 1, at + 4)
      .filter((text) => !isCurrencyMark(text))
      .slice(0, 2);
    const [percent, change] = [true, false].map((isPercent) =>
      numberIn(
        moves
          .map((text) => text.replace(/ today$/i, ''))
          .find((text) => writtenIn(text)?.isPercent === isPercent),
      ),
    );
    const price = numberIn(cell);
    const before = [price - Math.abs(change!), price + Math.abs(change!)].find(
      (start) => Math.abs((Math.abs(change!) / start) * 100 - Math.abs(percent!)) < 0.011 + 0.6 / start,
    );
    const isOffHours = wordsOf(pieces.slice(Math.max(0, at - 1), at).join(' ')).includes('extended');
    return before && !isOffHours ? [{ cell, price, before: price - change! }] : [];
  });
}

/** Other stocks' and indexes' quotes stand on the page too, so its own figures must point to one. */
export function quotePairs(lines: Piece[][], pairs: Pair[]): Pair[] {
  const quotes = quotesIn(lines.flat().flatMap(({ text }) => amountAndPercentIn(text) ?? [text]));
  if (quotes.length === 0) return [];
  const cellOf = (concept: ConceptName) =>
    pairs.find(({ heading }) => conceptsOf(heading).includes(concept))?.cell;
  const previous = numberIn(
    pairs.find(({ heading }) => readHeading(heading).naming.own.join() === 'previous,close')?.cell,
  );
  const implied = numberIn(cellOf('pe')) * numberIn(cellOf('eps'));
  const [low, high] = (rangeIn(cellOf('range52') ?? '') ?? [cellOf('low52'), cellOf('high52')]).map(numberIn);
  const tests = [
    ({ before }: Quote) => isNear(before, previous, 1.0005),
    ({ price }: Quote) => isNear(price, implied, 1.05),
  ];
  const [own] = tests.flatMap((test) => {
    const passing = quotes.filter(test);
    return passing.every(({ price }) => isNear(price, passing[0]?.price, 1.03)) ? passing : [];
  });
  const possible = quotes.filter(({ price }) => !(price < low! / 1.1 || price > high! * 1.1));
  const doubt = own ? undefined : 'The price has no label, and the page’s other figures do not confirm it.';
  return (own ? [own] : possible.slice(0, MOST_OFFERED)).map(({ cell }) => ({
    heading: 'The price beside the day’s change',
    name: 'last price',
    cell,
    doubt,
  }));
}
