import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button, GlyphButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListScreen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import type { FactorKey } from '@/features/rating/bands';
import { useIsRoomy } from '@/features/rating/components/useIsRoomy';
import { RoundStatus } from '@/features/rounds/components/RoundStatus';
import { ListFilters, NoMatch } from '@/features/saved-scans/components/ListFilters';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { factorOf, isFiltered, sortText } from '@/features/saved-scans/listView';
import { clearHistory, countHistory } from '@/features/saved-scans/scanHistory';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { MAX_SEARCH_LENGTH } from '@/features/saved-scans/searchPatterns';
import { readNewestScans } from '@/features/saved-scans/stockLists';
import { useFirstRowsFirst } from '@/features/saved-scans/useFirstRowsFirst';
import { useListView } from '@/features/saved-scans/useListView';
import { ScanListCard } from '@/features/ticker-lists/components/ScanListCard';
import { useScanList } from '@/features/ticker-lists/useScanList';
import { useStored, useStoredPages } from '@/services/queries/useStored';
import { countText } from '@/utils/numberText';

import { useLinkedChoices } from '../useLinkedChoices';
import { Matches } from './Matches';

function StockRow({ scan, factor }: { scan: ScanSummary; factor?: FactorKey }) {
  return (
    <ScanRow
      scan={scan}
      factor={factor}
      aside={scan.scanCount > 1 ? countText(scan.scanCount, 'scan') : undefined}
      onPress={() => router.navigate(`/history/${scan.ticker}`)}
    />
  );
}

export function HistoryScreen() {
  const controls = useListView('historySort', useLinkedChoices());
  const { view, isReady, setFilter } = controls;
  const { query, readMore } = useStoredPages(
    ['history', view],
    (range) => readNewestScans(range, view),
    isReady,
  );
  const rowsAreRead = query.isSuccess && !query.isPlaceholderData;
  const shown = useFirstRowsFirst(query.data, view, rowsAreRead);
  const { data: saved, error: countError } = useStored(['historyCounts'], countHistory, query.isSuccess);
  const [isSearching, setIsSearching] = useState(false);
  const listForm = useScanList();
  const clearing = useMutation({ mutationFn: clearHistory });
  const { ask, dialog } = useConfirm();
  const isRoomy = useIsRoomy();

  const hasScans = Boolean(saved?.scans || shown?.length);
  const factor = factorOf(view.sort);
  const toggleSearch = () => {
    setIsSearching(!isSearching);
    setFilter({ search: '' });
  };
  const askToClear = () =>
    ask({
      title: 'Clear all history?',
      message: `${countText(saved?.scans ?? 0, 'scan')} will be deleted and cannot be brought back. Your watchlist and holdings stay.`,
      confirmLabel: 'Clear all',
      onConfirm: clearing.mutate,
    });
  const clearButton = (
    <GlyphButton label="Clear history" icon="delete" tone="negative" onPress={askToClear} />
  );

  return (
    <ListScreen
      tab
      dense
      title="History"
      subtitle={saved && `${countText(saved.stocks, 'stock')}${sortText(view)}`}
      control={
        <>
          <Button kind="filled" label="Scan a list" onPress={listForm.open} />
          {hasScans && (
            <GlyphButton
              label={isSearching ? 'Close the search' : 'Find a stock'}
              icon={isSearching ? 'close' : 'search'}
              onPress={toggleSearch}
            />
          )}
          {hasScans && isRoomy && clearButton}
        </>
      }
      query={{
        data: saved || shown?.length ? shown : undefined,
        error: query.error ?? countError,
        refetch: query.refetch,
      }}
      empty={
        hasScans ? (
          <NoMatch controls={controls} />
        ) : (
          <NothingScanned message="Your scans will be kept here." />
        )
      }
      keyExtractor={({ ticker }) => ticker}
      onEndReached={() => shown === query.data && readMore()}
      renderItem={({ item }) => <StockRow scan={item} factor={factor} />}
    >
      <ScanListCard {...listForm} />
      {hasScans && isSearching && (
        <Field
          label="Ticker or name"
          autoFocus
          enterKeyHint="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={view.search}
          onChangeText={(search) => setFilter({ search })}
        />
      )}
      {hasScans && <ListFilters controls={controls}>{!isRoomy && clearButton}</ListFilters>}
      {hasScans && isFiltered(view) && <Matches view={view} rowsAreRead={rowsAreRead} />}
      <ListNotices hasRows={hasScans} />
      <RoundStatus list="list" />
      {dialog}
    </ListScreen>
  );
}
