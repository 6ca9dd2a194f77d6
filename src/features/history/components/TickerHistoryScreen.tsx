import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { GlyphButton } from '@/components/ui/Button';

import { ListScreen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { ratingChangeText } from '@/features/rating/sinceLastScan';
import { scoreText } from '@/features/rating/verdictText';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';

import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { deleteScan, readTickerHistory, type HistoryEntry } from '@/features/saved-scans/scanHistory';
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

  const askToDelete = ({ id, scannedAt }: HistoryEntry) =>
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
      <ListNotices scans={query.data} />
      {newest && <ScoreCard ticker={ticker} />}
      {dialog}
    </ListScreen>
  );
}

function EntryRow({ entry, onDelete }: { entry: HistoryEntry; onDelete: () => void }) {
  const { previousRating, rating, scannedAt } = entry;
  const changed = previousRating !== null && previousRating !== rating;
  return (
    <ScanRow
      scan={entry}
      title={`Score ${scoreText(entry)}`}
      detail={momentText(scannedAt)}
      mark={changed && <Badge label={ratingChangeText(previousRating, rating)} tone="action" />}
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
