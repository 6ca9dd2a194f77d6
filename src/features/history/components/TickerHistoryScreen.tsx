import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { GlyphButton } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { deleteScan, readTickerHistory } from '@/features/saved-scans/scanHistory';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { useStoredPages } from '@/services/queries/useStored';
import { isSampleTicker, readTicker, SAMPLE_LABEL } from '@/utils/ticker';
import { momentText } from '@/utils/time';

import { ScoreCard } from './ScoreCard';

export function TickerHistoryScreen() {
  const ticker = readTicker(useLocalSearchParams<{ ticker: string }>().ticker).value ?? '';
  const { query, readMore } = useStoredPages(['tickerHistory', ticker], (range) =>
    readTickerHistory(ticker, range),
  );
  const removal = useMutation({ mutationFn: deleteScan });
  const { ask, dialog } = useConfirm();
  const newest = query.data?.[0];

  const askToDelete = ({ id, scannedAt }: ScanSummary) =>
    ask({
      title: 'Delete this scan?',
      message: `The ${ticker} scan of ${momentText(scannedAt)} cannot be brought back.`,
      confirmLabel: 'Delete',
      onConfirm: () => removal.mutate(id),
    });

  return (
    <ListScreen
      title={ticker || 'History'}
      subtitle={[newest?.companyName, isSampleTicker(ticker) && SAMPLE_LABEL].filter(Boolean).join(' · ')}
      query={query}
      empty={<NothingScanned message="There are no saved scans of this stock." />}
      keyExtractor={({ id }) => id}
      onEndReached={readMore}
      renderItem={({ item }) => <EntryRow entry={item} onDelete={() => askToDelete(item)} />}
    >
      <ListNotices hasRows={newest !== undefined} />
      {/* Mounted before the rows are read, so that the chart does not wait for all of them to be drawn. */}
      {(query.isPending || newest) && <ScoreCard ticker={ticker} />}
      {dialog}
    </ListScreen>
  );
}

function EntryRow({ entry, onDelete }: { entry: ScanSummary; onDelete: () => void }) {
  const { scannedAt } = entry;
  const [day = '', time] = momentText(scannedAt).split(', ');
  return (
    <ScanRow
      scan={entry}
      heading={{ title: day, name: time }}
      control={
        <GlyphButton
          label={`Delete scan of ${momentText(scannedAt)}`}
          icon="delete"
          tone="negative"
          onPress={onDelete}
        />
      }
    />
  );
}
