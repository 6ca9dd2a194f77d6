import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { GlyphButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { ListActions } from '@/features/saved-scans/components/ListActions';
import { ListFilters, NoMatch } from '@/features/saved-scans/components/ListFilters';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { sortText } from '@/features/saved-scans/listView';
import { clearHistory, countScans } from '@/features/saved-scans/scanHistory';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { readNewestScans } from '@/features/saved-scans/stockLists';
import { useFirstRowsFirst } from '@/features/saved-scans/useFirstRowsFirst';
import { useListView } from '@/features/saved-scans/useListView';
import { useStored, useStoredPages } from '@/services/queries/useStored';
import { countText, numberText } from '@/utils/numberText';

function renderRow({ item }: { item: ScanSummary }) {
  return <StockRow scan={item} />;
}

function StockRow({ scan }: { scan: ScanSummary }) {
  return (
    <ScanRow
      scan={scan}
      aside={countText(scan.scanCount, 'scan')}
      onPress={() => router.navigate(`/history/${scan.ticker}`)}
    />
  );
}

export function HistoryScreen() {
  const controls = useListView('historySort');
  const { view, isReady } = controls;
  const { query, readMore } = useStoredPages(
    ['history', view],
    (range) => readNewestScans(range, view),
    isReady,
  );
  const shown = useFirstRowsFirst(query.data, view, query.isSuccess && !query.isPlaceholderData);
  const { data: total = 0 } = useStored(['scanCount'], countScans);
  const clearing = useMutation({ mutationFn: clearHistory });
  const { ask, dialog } = useConfirm();

  const askToClear = () =>
    ask({
      title: 'Clear all history?',
      message: `${countText(total, 'scan')} will be deleted and cannot be brought back. Your watchlist and holdings stay.`,
      confirmLabel: 'Clear all',
      onConfirm: clearing.mutate,
    });

  return (
    <ListScreen
      tab
      title="History"
      subtitle={`Each stock’s newest scan${sortText(view)}.`}
      control={
        total > 0 && <GlyphButton label="Clear history" icon="delete" tone="negative" onPress={askToClear} />
      }
      query={{ data: shown, error: query.error, refetch: query.refetch }}
      empty={
        total > 0 ? (
          <NoMatch controls={controls} />
        ) : (
          <NothingScanned message="Your scans will be kept here." />
        )
      }
      keyExtractor={({ ticker }) => ticker}
      onEndReached={() => shown === query.data && readMore()}
      renderItem={renderRow}
    >
      <ListNotices hasRows={total > 0} />
      {total > 0 && (
        <Column gap="xs">
          <ListActions controls={controls} ownOrder="Newest">
            <Column grow>
              <Text muted>{`${numberText(total)} saved in all`}</Text>
            </Column>
          </ListActions>
          <ListFilters controls={controls} />
        </Column>
      )}
      {dialog}
    </ListScreen>
  );
}
