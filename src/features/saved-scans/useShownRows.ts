import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { STORED } from '@/services/queries/queryClient';

import { isPlain } from './listView';
import { pickTickers } from './stockLists';
import { useFirstRowsFirst } from './useFirstRowsFirst';
import type { ListControls } from './useListView';

/** The `rows` that the view shows, in its order. Undefined until that is known. */
export function useShownRows<Row>(
  rows: Row[] | undefined,
  tickerOf: (row: Row) => string,
  { view, isReady, isTouched }: ListControls,
) {
  const tickers = [...new Set(rows?.map(tickerOf))].sort();
  const {
    data: picked,
    error,
    isPlaceholderData,
  } = useQuery({
    queryKey: [STORED, 'picked', view, tickers],
    queryFn: () => pickTickers(tickers, view),
    enabled: rows !== undefined && !isPlain(view),
    // A plain view shows every row, and what an earlier filter picked must not flash up after it.
    initialData: isPlain(view) ? tickers : undefined,
    placeholderData: keepPreviousData,
  });

  function shownOf(all: Row[]): Row[] | undefined {
    if (isPlain(view)) return all;
    // A list opens only once it is sorted, but a choice just made leaves the rows in place meanwhile.
    if (!picked) return isTouched ? all : undefined;
    const placeOf = (row: Row) => picked.indexOf(tickerOf(row));
    const kept = all.filter((row) => placeOf(row) >= 0);
    return view.sort === 'own' ? kept : kept.sort((a, b) => placeOf(a) - placeOf(b));
  }

  const isCurrent = isPlain(view) || (picked !== undefined && !isPlaceholderData);
  const shown = useFirstRowsFirst(rows && isReady ? shownOf(rows) : undefined, view, isCurrent);
  return { shown, tickers, error };
}
