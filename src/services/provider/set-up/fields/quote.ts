import { byKeys, isNear } from '@/services/figure-finder/compare';
import type { Figure, Figures } from '@/services/figure-finder/figures';
import { momentOf } from '@/utils/reportedValues';
import { DAY_MS } from '@/utils/time';
import { asStated, type Proposal } from '../findings/proposals';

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
  // A fund has no such figures, and so would have no price.
  const isAmongStatements = ({ record }: Figure) =>
    figures.all('revenue').some((revenue) => revenue.record === record);
  return figures
    .all('price')
    .filter(({ number, table }) => (number ?? 0) > 0 && (!table?.period || table.period === 'day'))
    .sort(
      byKeys((figure) => [
        figure.doubtful,
        isHistory(figure),
        !isQuote(figure),
        isAmongStatements(figure),
        figure.rank,
      ]),
    );
}

export function priceProposals(prices: Figure[]): Proposal[] {
  const [best] = prices;
  const quotes = prices.filter((price) => !price.doubtful && !isHistory(price));
  const agreed = quotes.every(({ number }) => isNear(number, best?.number, 1.1));
  // Sorting a long history is slow, and a quote is at hand.
  return (quotes.length > 0 ? prices.filter((price) => !isHistory(price)) : prices.slice(0, 2)).map((price) =>
    asStated(
      price,
      price === best &&
        agreed &&
        !isUnprovenLetter(price) &&
        (!isHistory(price) || price.table?.period === 'day'),
    ),
  );
}

/** The times that may be the quote's, the likeliest first. One that stands apart from the price is in doubt. */
export function quoteTimes(figures: Figures, quote: Figure | undefined, now: Date): Figure[] {
  const isPast = ({ value }: Figure) => (momentOf(value)?.getTime() ?? Infinity) < now.getTime() + 2 * DAY_MS;
  const holder = ({ trail }: Figure) => trail.slice(0, -1).join();
  // A reply can give the same price in two places, and its time in only one.
  const prices = figures
    .all('price')
    .filter(
      (price) =>
        price === quote || (!price.doubtful && price.scope === quote?.scope && price.number === quote.number),
    );
  const isBeside = (time: Figure) =>
    prices.some((price) => time.record === price.record || holder(time) === holder(price));
  return figures
    .all('quotedAt')
    .filter((time) => time.scope === quote?.scope && isPast(time) && (isBeside(time) || !time.doubtful))
    .sort(byKeys((time) => [!isBeside(time), time.doubtful, time.rank]))
    .slice(0, 3)
    .map((time) => ({ ...time, doubtful: time.doubtful || !isBeside(time) }));
}
