import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Text } from '@/components/ui/Text';
import { HALAL_BADGES } from '@/features/halal/halalText';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { ratingBadge, UNDERVALUED_BADGE } from '@/features/rating/verdictText';
import { useNow } from '@/services/queries/Clock';
import { priceText } from '@/utils/money';
import { ageText } from '@/utils/time';

import type { ScanSummary } from '../scanStore';

type Props = {
  scan: ScanSummary;
  title?: string;
  detail?: string;
  mark?: ReactNode;
  control?: ReactNode;
  onPress?: () => void;
};

/** A scan in any list. It opens its result unless told otherwise. */
export function ScanRow({
  scan,
  title = scan.ticker,
  detail = scan.companyName,
  mark,
  control,
  onPress,
}: Props) {
  const age = `Scanned ${ageText(scan.scannedAt, useNow())}`;
  const rating = ratingBadge(scan);
  return (
    <Row
      edge={rating.tone}
      control={control}
      onPress={onPress ?? (() => router.navigate(`/result/${scan.id}`))}
    >
      <Wrap spread>
        <Text variant="lead">{title}</Text>
        <Text tabular variant="lead">
          {priceText(scan.price, scan.currency)}
        </Text>
      </Wrap>
      <Text variant="small" muted>
        {detail ? `${detail} · ${age}` : age}
      </Text>
      <Wrap gap="xs">
        <Badge {...rating} />
        {mark}
        {scan.undervalued && <Badge {...UNDERVALUED_BADGE} />}
        <PremiumGate>
          <Badge {...HALAL_BADGES[scan.halalStatus]} />
        </PremiumGate>
        <SampleBadge ticker={scan.ticker} />
      </Wrap>
    </Row>
  );
}
