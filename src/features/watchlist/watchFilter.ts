import type { Rating } from '@/features/rating/bands';
import type { StockFilter } from '@/features/saved-scans/scanStore';

import type { WatchedStock } from './watchStore';

/** With no rating chosen, every rating shows. */
export function filterWatchlist(stocks: WatchedStock[], ratings: Rating[], filter: StockFilter) {
  const otherwiseShown = stocks.filter(
    ({ scan }) =>
      (ratings.length === 0 || (scan && ratings.includes(scan.rating))) &&
      (!filter.undervaluedOnly || scan?.undervalued),
  );
  const shown = otherwiseShown.filter(({ scan }) => !filter.halalOnly || scan?.halalStatus === 'COMPLIANT');
  return { shown, hiddenByHalal: otherwiseShown.length - shown.length };
}

export function movedTo<T>(items: T[], from: number, to: number): T[] {
  const rest = items.filter((_item, index) => index !== from);
  return [...rest.slice(0, to), ...items.slice(from, from + 1), ...rest.slice(to)];
}
