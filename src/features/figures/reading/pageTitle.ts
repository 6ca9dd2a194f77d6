import { readSymbol } from '@/features/ticker-lists/listedSymbol';
import { distinctBy } from '@/services/figure-finder/compare';
import { isKnownWord, wordsOf } from '@/services/figure-finder/meaning/words';

import { isCurrencyMark } from './currencyMarks';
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

export const isCompanyTitle = (line: string) => titleIn(line).some(({ isCompany }) => isCompany);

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
