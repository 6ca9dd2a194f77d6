import { isCurrencyCode } from '@/utils/money';
import { DAY_MS } from '@/utils/time';

import { momentOf } from '../../replyValues';
import { byKeys, isNear, type Figure, type Figures } from '../figures';
import type { ConceptName } from '../meaning/concepts';
import { asStated, type Proposal } from '../proposals';
import { quoted } from '../shapes/syntax';
import type { Market } from '../units/market';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBX', 'CAD'];
const MINOR_UNITS: Record<string, string> = { GBP: 'GBX', ZAR: 'ZAC', ILS: 'ILA' };
const PRICE_LEVELS: ConceptName[] = ['price', 'close', 'high52', 'low52', 'target'];
const BAR_LETTERS = ['o', 'h', 'l'];

const isHistory = ({ table }: Figure) => (table?.times.length ?? 0) > 1;
const isLetter = ({ naming }: Figure) => naming.own.join() === 'c';

/** A lone "c" is a close only among the other letters of a price bar. */
export const isUnprovenLetter = (figure: Figure) =>
  isLetter(figure) && !BAR_LETTERS.every((letter) => letter in (figure.record ?? {}));

/** A quote before a company's profile, and either before the last row of a history. */
export function pricesIn(figures: Figures): Figure[] {
  const isQuote = ({ naming }: Figure) =>
    [...naming.around, ...naming.hints].some((word) => ['quote', 'last', 'price'].includes(word));
  return figures
    .all('price')
    .filter(({ number, table }) => (number ?? 0) > 0 && (!table?.period || table.period === 'day'))
    .sort(byKeys((figure) => [figure.doubtful, isHistory(figure), !isQuote(figure), figure.rank]));
}

export function priceProposals(prices: Figure[]): Proposal[] {
  const [best] = prices;
  const quotes = prices.filter((price) => !price.doubtful && !isHistory(price));
  const agreed = quotes.every(({ number }) => isNear(number, best?.number, 1.1));
  // Sorting a long history is slow, and a quote is at hand.
  return (quotes.length > 0 ? prices.filter((price) => !isHistory(price)) : prices).map((price) =>
    asStated(
      price,
      price === best &&
        agreed &&
        !isUnprovenLetter(price) &&
        (!isHistory(price) || price.table?.period === 'day'),
    ),
  );
}

const sharedStart = (a: string[], b: string[]) => [...a, ''].findIndex((name, at) => name !== b[at]);

/** Currency codes by their nearness to a figure. */
export function currenciesNear(figures: Figures, anchor?: Figure): Figure[] {
  return figures
    .all('currency')
    .filter(({ value }) => isCurrencyCode(String(value)))
    .sort(
      byKeys((code) => [
        code.doubtful,
        code.scope !== anchor?.scope,
        code.request !== anchor?.request,
        code.table !== undefined,
        -sharedStart(code.trail, anchor?.trail ?? []),
        code.rank,
      ]),
    );
}

export function fixedCurrency(code: string): Proposal {
  const unit = Object.values(MINOR_UNITS).includes(code) ? ', with prices in pence or cents' : '';
  return {
    expression: quoted(code),
    origin: `Always ${code}${unit}, for every stock`,
    requests: [],
    trusted: false,
  };
}

export function currencyProposals({ figures, quote, quotedPrice }: Market): Proposal[] {
  const codes = currenciesNear(figures, quote);
  // In a reply with no prices, "currency" may be the one that the company reports in.
  const isAmongPrices = (code: Figure) =>
    (!code.table || code.table.period === 'day' || code.scope === quote?.scope) &&
    !code.naming.around.some((word) => word === 'statement' || word === 'reporting' || word === 'dividend') &&
    PRICE_LEVELS.flatMap(figures.firm).some(
      ({ request, number }) => request === code.request && isNear(number, quotedPrice, 3),
    );
  const first = String(codes[0]?.value);
  // Some providers write GBP beside a price in pence.
  const minor = first === 'GBp' || first === 'ZAc' ? undefined : MINOR_UNITS[first.toUpperCase()];
  const stated = codes
    .slice(0, 2)
    .map((code, at) => asStated(code, at === 0 && !minor && isAmongPrices(code)));
  const [best] = stated;
  if (best?.trusted) return stated;
  if (!best) return COMMON_CURRENCIES.map(fixedCurrency);
  const inMinorUnit = minor && {
    ...best,
    expression: `replace(upper(${best.expression}), ${quoted(first.toUpperCase())}, ${quoted(minor)})`,
    origin: `${best.origin}, with prices in pence or cents`,
  };
  return [best, ...(inMinorUnit ? [inMinorUnit] : []), ...stated.slice(1), fixedCurrency('USD')];
}

export function quotedAtProposals({ figures, quote }: Market, now: Date): Proposal[] {
  const isPast = ({ value }: Figure) => (momentOf(value)?.getTime() ?? Infinity) < now.getTime() + 2 * DAY_MS;
  const holder = ({ trail }: Figure) => trail.slice(0, -1).join();
  const isBeside = (time: Figure) =>
    quote !== undefined && (time.record === quote.record || holder(time) === holder(quote));
  return figures
    .all('quotedAt')
    .filter((time) => time.scope === quote?.scope && isPast(time))
    .sort(byKeys((time) => [!isBeside(time), time.doubtful, time.rank]))
    .map((time) => asStated(time, isBeside(time)));
}
