import { RATING_BANDS, type Rating } from '@/features/rating/bands';
import type { StockFilter } from '@/features/scan/scanStore';

import type { WatchedStock } from './watchStore';

export type RatingChoice = Rating | 'ALL';

export const RATING_CHOICES = Object.fromEntries([
  ['ALL', 'All'],
  ...RATING_BANDS.map(({ rating, label }) => [rating, label]),
]) as Record<RatingChoice, string>;

export function filterWatchlist(stocks: WatchedStock[], rating: RatingChoice, filter: StockFilter) {
  const otherwiseShown = stocks.filter(
    ({ scan }) =>
      (rating === 'ALL' || scan?.rating === rating) && (!filter.undervaluedOnly || scan?.undervalued),
  );
  const shown = otherwiseShown.filter(({ scan }) => !filter.halalOnly || scan?.halalStatus === 'COMPLIANT');
  return { shown, hiddenByHalal: otherwiseShown.length - shown.length };
}

export function movedTo<T>(items: T[], from: number, to: number): T[] {
  const rest = items.filter((_item, index) => index !== from);
  return [...rest.slice(0, to), ...items.slice(from, from + 1), ...rest.slice(to)];
}
