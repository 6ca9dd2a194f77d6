import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/Screen';
import { ScanAllButton } from '@/features/rounds/components/ScanAllButton';
import { ScanAllStatus } from '@/features/rounds/components/ScanAllStatus';
import type { StockList } from '@/features/rounds/listScan';
import { ListActions } from '@/features/saved-scans/components/ListActions';
import { ListFilters, NoMatch } from '@/features/saved-scans/components/ListFilters';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { sortText } from '@/features/saved-scans/listView';
import { useListView } from '@/features/saved-scans/useListView';
import { useShownRows } from '@/features/saved-scans/useShownRows';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';
import { useLateCode } from '@/services/queries/useLateCode';

import { useAddStocks } from '../useAddStocks';
import { useWatchedStocks } from '../useWatchedStocks';
import { readWatchlist, WATCHLIST_LIMIT, type WatchedStock } from '../watchStore';
import { AddStocksCard } from './AddStocksCard';
import { EditButtons } from './EditButtons';
import { WatchRow } from './WatchRow';

const loadGestures = () => import('./GestureList');
const tickerOf = ({ item }: WatchedStock) => item.ticker;
const LIST: StockList = { name: 'watchlist', readTickers: async () => (await readWatchlist()).map(tickerOf) };

export function WatchedStocksScreen() {
  const { query, remove, reorder } = useWatchedStocks();
  const controls = useListView('watchlistSort');
  const { shown, tickers, error } = useShownRows(query.data, tickerOf, controls);
  const [editing, setEditing] = useState(false);
  const addForm = useAddStocks();
  const scanner = useScanner('push');

  const stocks = query.data ?? [];
  const hasStocks = stocks.length > 0;
  const isOwnOrder = controls.view.sort === 'own';
  // Fetched while the first tickers are typed, but not used before then, which would close the keyboard.
  const gestures = useLateCode('gestures', loadGestures, hasStocks || addForm.isOpen);
  const GestureList = hasStocks && gestures.data?.GestureList;

  const renderRow = (stock: WatchedStock, handle?: ReactNode) => (
    <WatchRow
      stock={stock}
      control={
        editing ? (
          <EditButtons
            stock={stock}
            shown={shown ?? []}
            onReorder={isOwnOrder ? reorder : undefined}
            onRemove={remove}
          />
        ) : (
          handle
        )
      }
      onScan={scanner.start}
    />
  );

  const addButton = <Button label="Add stocks" onPress={addForm.open} />;
  const page = {
    tab: true,
    title: 'Watchlist',
    subtitle: `${stocks.length} of ${WATCHLIST_LIMIT} stocks${sortText(controls.view)}`,
    control: hasStocks && (
      <Chip role="switch" label="Edit" checked={editing} onPress={() => setEditing(!editing)} />
    ),
    query: { data: shown, error: query.error ?? error, refetch: query.refetch },
    empty: hasStocks ? (
      <NoMatch controls={controls} />
    ) : (
      <Column gap="md">
        <NothingScanned icon="star" message="Scan a stock and tap + to add it." />
        {!addForm.isOpen && addButton}
      </Column>
    ),
    children: (
      <>
        <Column gap="xs">
          <ListNotices hasRows={hasStocks} />
          {hasStocks && (
            <>
              <ListActions controls={controls} fillsLine>
                <ScanAllButton list={LIST} />
                {addButton}
              </ListActions>
              <ListFilters controls={controls} tickers={tickers} />
            </>
          )}
        </Column>
        <AddStocksCard {...addForm} />
        <ScanAllStatus list={LIST} />
        <ScanStatus scanner={scanner} rows={stocks.filter(({ scan }) => !scan).map(tickerOf)} />
      </>
    ),
  };

  // The rows show at once, and gain their gestures when that code arrives.
  return GestureList ? (
    <GestureList
      {...page}
      draggable={isOwnOrder}
      renderRow={renderRow}
      onReorder={reorder}
      onRemove={remove}
    />
  ) : (
    <ListScreen {...page} keyExtractor={tickerOf} renderItem={({ item }) => renderRow(item)} />
  );
}
