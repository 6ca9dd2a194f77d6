import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { savedScanQuery } from '@/features/saved-scans/savedScanQuery';

import { DamagedResult } from './DamagedResult';
import { ScanResult } from './ScanResult';

const VERDICT_HEIGHT = 600;

/** Why a saved scan stands in for a fresh one, by the link's `stale` parameter. */
const STALE_MESSAGES = new Map([
  ['1', 'No connection – showing last saved result'],
  ['down', 'The provider is not answering – showing last saved result'],
]);

export function ResultScreen() {
  const { id, stale = '' } = useLocalSearchParams<{ id: string; stale?: string }>();
  const query = useQuery(savedScanQuery(id));
  if (query.data) {
    const { ticker, scan, ...others } = query.data;
    if (!scan) return <DamagedResult ticker={ticker} />;
    return <ScanResult scan={scan} {...others} staleMessage={STALE_MESSAGES.get(stale)} />;
  }
  return (
    <Screen title="Result">
      <Loaded query={query} height={VERDICT_HEIGHT}>
        {() => <NothingScanned message="This scan is not saved on this device. It may have been deleted." />}
      </Loaded>
    </Screen>
  );
}
