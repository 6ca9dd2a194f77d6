import { useState, type ReactNode } from 'react';

import { GlyphButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { ListScreen } from '@/components/ui/Screen';
import type { Rating } from '@/features/rating/bands';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import {
  NO_FILTER,
  NoMatch,
  StockFilters,
  useStockFilter,
} from '@/features/saved-scans/components/StockFilters';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';
import { useLateCode } from '@/services/queries/useLateCode';

import { useWatchedStocks } from '../useWatchedStocks';
import { filterWatchlist, movedTo } from '../watchFilter';
import { WATCHLIST_LIMIT, type WatchedStock } from '../watchStore';
import { RatingFilter } from './RatingFilter';
import { WatchRow } from './WatchRow';

const loadGestures = () => import('./GestureList');

export function WatchedStocksScreen() {
  const { query, remove, reorder, pendingOrder } = useWatchedStocks();
  const [filter, setFilter] = useStockFilter();
  const [ratings, setRatings] = useState<Rating[]>([]);
  const [editing, setEditing] = useState(false);
  const scanner = useScanner('push');

  const stocks = query.data ?? [];
  const { shown, hiddenByHalal } = filterWatchlist(stocks, ratings, filter);
  const GestureList = useLateCode('gestures', loadGestures, stocks.length > 0).data?.GestureList;

  const clearFilters = () => {
    setFilter(NO_FILTER);
    setRatings([]);
  };

  const editButtons = (stock: WatchedStock) => {
    const { ticker } = stock.item;
    const index = shown.findIndex(({ item }) => item.ticker === ticker);
    const moveTo = (to: number) => to >= 0 && to < shown.length && reorder(movedTo(shown, index, to));
    return (
      <>
        <GlyphButton label={`Move ${ticker} up`} icon="up" onPress={() => moveTo(index - 1)} />
        <GlyphButton label={`Move ${ticker} down`} icon="down" onPress={() => moveTo(index + 1)} />
        <GlyphButton
          label={`Remove ${ticker}`}
          icon="delete"
          tone="negative"
          onPress={() => remove(ticker)}
        />
      </>
    );
  };

  const renderRow = (stock: WatchedStock, handle?: ReactNode) => (
    <WatchRow stock={stock} control={editing ? editButtons(stock) : handle} onScan={scanner.start} />
  );

  const page = {
    tab: true,
    title: 'Watchlist',
    subtitle: `${stocks.length} of ${WATCHLIST_LIMIT} stocks`,
    query: { data: query.data && (pendingOrder ?? shown), error: query.error, refetch: query.refetch },
    empty:
      stocks.length > 0 ? (
        <NoMatch onClear={clearFilters} />
      ) : (
        <NothingScanned icon="star" message="Scan a stock and tap + to add it." />
      ),
    children: (
      <>
        <ListNotices scans={shown.map(({ scan }) => scan)} />
        {stocks.length > 0 && (
          <>
            <RatingFilter chosen={ratings} onChange={setRatings} />
            <StockFilters filter={filter} onChange={setFilter} hiddenByHalal={hiddenByHalal}>
              <Chip role="switch" label="Edit" checked={editing} onPress={() => setEditing(!editing)} />
            </StockFilters>
          </>
        )}
        <ScanStatus scanner={scanner} />
      </>
    ),
  };

  // The rows show at once, and gain their gestures when that code arrives.
  return GestureList ? (
    <GestureList {...page} renderRow={renderRow} onReorder={reorder} onRemove={remove} />
  ) : (
    <ListScreen
      {...page}
      keyExtractor={({ item }) => item.ticker}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}
