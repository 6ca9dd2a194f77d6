import { Column } from '@/components/ui/Layout';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';

import type { ScanSummary } from '../scanSummary';

/** The notices that the figures in a list of scans call for. */
export function ListNotices({ scans = [] }: { scans?: (ScanSummary | null)[] }) {
  return (
    <Column gap="xs">
      <ShortNotice />
      {scans.some((scan) => scan && scan.upsidePct !== null) && <TopicNotice topic="undervalued" />}
    </Column>
  );
}
