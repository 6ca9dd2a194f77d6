import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { changesBetween } from '@/features/rating/sinceLastScan';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { momentText } from '@/utils/time';

export function ChangesCard({ before, after }: { before: Scan; after: Scan }) {
  const { rating, factors } = changesBetween(before, after);
  const otherSource = before.source === after.source ? '' : `, which came from ${before.source}`;
  return (
    <Card title="What changed">
      <Text muted>{`Since the scan of ${momentText(before.scannedAt)}${otherSource}.`}</Text>
      <Text variant="strong">{rating}</Text>
      {factors.length > 0 ? <Bullets lines={factors} /> : <Text>No factor moved.</Text>}
    </Card>
  );
}
