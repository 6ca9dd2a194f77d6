import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import {
  NO_FILTER,
  NoMatch,
  StockFilters,
  useStockFilter,
} from '@/features/saved-scans/components/StockFilters';
import { clearHistory, countHiddenByHalal, countScans } from '@/features/saved-scans/scanHistory';
import { readNewestScans } from '@/features/saved-scans/scanStore';
import { useStored, useStoredPages } from '@/services/queries/useStored';
import { countText } from '@/utils/numberText';

export function HistoryScreen() {
  const [filter, setFilter] = useStockFilter();
  const { halalOnly, undervaluedOnly } = filter;
  const { query, readMore } = useStoredPages(['history', filter], (range) => readNewestScans(range, filter));
  const { data: total = 0 } = useStored(['scanCount'], countScans);
  const hidden = useStored(
    ['hiddenByHalal', undervaluedOnly],
    () => countHiddenByHalal(undervaluedOnly),
    halalOnly,
  );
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
      subtitle="Each stock’s newest scan."
      query={query}
      empty={
        total > 0 ? (
          <NoMatch onClear={() => setFilter(NO_FILTER)} />
        ) : (
          <NothingScanned message="Your scans will be kept here." />
        )
      }
      keyExtractor={({ ticker }) => ticker}
      onEndReached={readMore}
      renderItem={({ item }) => (
        <ScanRow
          scan={item}
          detail={[item.companyName, countText(item.scanCount, 'scan')].filter(Boolean).join(' · ')}
          onPress={() => router.navigate(`/history/${item.ticker}`)}
        />
      )}
    >
      <ListNotices scans={query.data} />
      {total > 0 && (
        <StockFilters filter={filter} onChange={setFilter} hiddenByHalal={hidden.data}>
          <Button kind="danger" label="Clear history" onPress={askToClear} />
        </StockFilters>
      )}
      {dialog}
    </ListScreen>
  );
}
