import { Badge } from '@/components/ui/Badge';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { ratingBadge, scoreText } from '@/features/rating/verdictText';
import { summaryOf } from '@/features/rating/whyText';
import type { Scan } from '@/features/saved-scans/scanRecord';

export function RatingPreview({ scan }: { scan: Scan }) {
  const badge = ratingBadge(scan);
  return (
    <Card title={`${scan.ticker} with these figures`} stripe={badge.tone}>
      <Wrap spread>
        <Badge {...badge} large={!scan.insufficientData} />
        {!scan.insufficientData && <Text variant="lead">Score {scoreText(scan)}</Text>}
      </Wrap>
      <Text>{summaryOf(scan)}</Text>
      <ShortNotice />
      {scan.cautions.length > 0 && <Bullets lines={scan.cautions} tone="caution" />}
    </Card>
  );
}
