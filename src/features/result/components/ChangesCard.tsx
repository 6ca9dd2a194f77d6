import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { halalChanges } from '@/features/halal/halalChanges';
import { useIsPremium } from '@/features/premium/usePlan';
import { changesBetween } from '@/features/rating/sinceLastScan';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { momentText } from '@/utils/time';

import { useHalalToday } from '../useHalalToday';

export function ChangesCard({ before, after }: { before: Scan; after: Scan }) {
  const was = useHalalToday(before);
  const is = useHalalToday(after);
  const halal =
    useIsPremium() && was && is && halalChanges({ ...before, halal: was }, { ...after, halal: is });
  const changes = [changesBetween(before, after), ...(halal ? [halal] : [])];
  const figures = changes.flatMap((change) => change.figures);
  const verdicts = changes.flatMap((change) => change.verdicts);
  const otherSource = before.source === after.source ? '' : `, which came from ${before.source}`;
  return (
    <Card title="What changed">
      <Text muted>{`Since the scan of ${momentText(before.scannedAt)}${otherSource}.`}</Text>
      {before.rulesVersion < after.rulesVersion && (
        <Text muted>That scan was made by earlier rules, which can explain a difference too.</Text>
      )}
      {verdicts.map((verdict) => (
        <Text key={verdict} variant="strong">
          {verdict}
        </Text>
      ))}
      {figures.length > 0 ? (
        <Bullets lines={figures} />
      ) : (
        <Text>The price, the target and the factors are unchanged.</Text>
      )}
    </Card>
  );
}
