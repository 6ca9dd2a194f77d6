import { useState, type ReactNode } from 'react';

import { Button, GlyphButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/Screen';
import { useIsRoomy } from '@/features/rating/components/useIsRoomy';
import { RoundStatus } from '@/features/rounds/components/RoundStatus';
import { ScanAllButton } from '@/features/rounds/components/ScanAllButton';
import { ListFilters, NoMatch } from '@/features/saved-scans/components/ListFilters';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { factorOf, sortText } from '@/features/saved-scans/listView';
import { useListView } from '@/features/saved-scans/useListView';
import { useShownRows } from '@/features/saved-scans/useShownRows';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';
import { useLateCode } from '@/services/queries/useLateCode';

import { useAddStocks } from '../useAddStocks';
import { useWatchedStocks } from '../useWatchedStocks';
import { WATCHLIST_LIMIT, type WatchedStock } from '../watchStore';
import { AddStocksCard } from './AddStocksCard';
import { EditButtons } from './EditButtons';
import { EditedRow, WatchRow } from './WatchRow';

const loadGestures = () => import('./GestureList');
const tickerOf = ({ item }: WatchedStock) => item.ticker;

export function WatchedStocksScreen() {
  const { query, remove, reorder } = useWatchedStocks();
  const controls = useListView('watchlistSort');
  const { shown, tickers, error } = useShownRows(query.data, tickerOf, controls);
  const [editing, setEditing] = useState(false);
  const addForm = useAddStocks();
  const scanner = useScanner('push');
  const isRoomy = useIsRoomy();

  const stocks = query.data ?? [];
  const hasStocks = stocks.length > 0;
  const isOwnOrder = controls.view.sort === 'own';
  // Fetched while the first tickers are typed, but not used before then, which would close the keyboard.
  const gestures = useLateCode('gestures', loadGestures, hasStocks || addForm.isOpen);
  const GestureList = hasStocks && gestures.data?.GestureList;

  const renderRow = (stock: WatchedStock, handle?: ReactNode) =>
    editing ? (
      <EditedRow
        stock={stock}
        control={
          <EditButtons
            stock={stock}
            shown={shown ?? []}
            onReorder={isOwnOrder ? reorder : undefined}
            onRemove={remove}
          />
        }
      />
    ) : (
      <WatchRow stock={stock} factor={factorOf(controls.view.sort)} control={handle} onScan={scanner.start} />
    );

  const editSwitch = (
    <Chip role="switch" fills label="Edit" checked={editing} onPress={() => setEditing(!editing)} />
  );
  const page = {
    tab: true,
    dense: true,
    title: 'Watchlist',
    subtitle: query.data && `${stocks.length} of ${WATCHLIST_LIMIT} stocks${sortText(controls.view)}`,
    control: hasStocks && (
      <>
        <ScanAllButton list="watchlist" />
        <GlyphButton label="Add stocks" icon="add" onPress={addForm.open} />
        {isRoomy && editSwitch}
      </>
    ),
    query: { data: shown, error: query.error ?? error, refetch: query.refetch },
    empty: hasStocks ? (
      <NoMatch controls={controls} />
    ) : (
      <Column gap="md">
        <NothingScanned icon="star" message="Scan a stock and tap + to add it." />
        {!addForm.isOpen && <Button label="Add stocks" onPress={addForm.open} />}
      </Column>
    ),
    children: (
      <>
        {hasStocks && (
          <ListFilters controls={controls} tickers={tickers}>
            {!isRoomy && editSwitch}
          </ListFilters>
        )}
        <ListNotices hasRows={hasStocks} />
        <AddStocksCard {...addForm} />
        <RoundStatus list="watchlist" />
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
