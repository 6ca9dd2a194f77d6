import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';
import { savedScanQuery } from '@/features/saved-scans/savedScanQuery';

import { ScanResult } from './ScanResult';

const VERDICT_HEIGHT = 420;

export function ResultScreen() {
  const { id, stale } = useLocalSearchParams<{ id: string; stale?: string }>();
  const query = useQuery(savedScanQuery(id));
  if (query.data)
    return <ScanResult scan={{ ...query.data.scan, stale: stale === '1' }} previous={query.data.previous} />;
  return (
    <Screen title="Result">
      <Loaded query={query} height={VERDICT_HEIGHT}>
        {() => <NothingScanned message="This scan is not saved on this device. It may have been deleted." />}
      </Loaded>
    </Screen>
  );
}
