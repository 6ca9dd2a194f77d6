import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { LastPrice } from '@/features/prices/lastPrices';
import { factorValueText } from '@/features/rating/factors';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { ratingBadge, scoreText } from '@/features/rating/verdictText';
import { useNow } from '@/services/queries/Clock';
import { priceText } from '@/utils/money';
import { toneOfSign } from '@/utils/numberText';
import { ageText } from '@/utils/time';

import { undervaluedMark } from '../changeMarks';
import type { ScanSummary } from '../scanSummary';
import { TitleLine, VerdictLine } from './StockLines';

type Props = {
  scan: ScanSummary;
  /** In place of the ticker and the name, where the list is about one stock. */
  heading?: { title: string; name?: string };
  /** Across from the verdicts. */
  aside?: string;
  /** Shown in place of the scan's price when it has moved since. */
  lastPrice?: LastPrice | null;
  control?: ReactNode;
  onPress?: () => void;
};

/** A scan in any list. It opens its result unless told otherwise. */
export function ScanRow({ scan, heading, aside, lastPrice, control, onPress }: Props) {
  const now = useNow();
  const hasMoved = lastPrice && lastPrice.fetchedAt >= scan.scannedAt && lastPrice.price !== scan.price;
  const quote = hasMoved ? lastPrice : { ...scan, fetchedAt: scan.scannedAt };
  const oldAge = oldQuoteAge(quote.quotedAt, quote.fetchedAt);
  const note = oldAge ? `Price ${oldAge}` : hasMoved ? ageText(quote.fetchedAt, now) : aside;
  const age = ageText(scan.scannedAt, now);
  const undervalued = undervaluedMark(scan);
  return (
    <Row
      dense
      edge={ratingBadge(scan).tone}
      control={control}
      onPress={onPress ?? (() => router.navigate(`/result/${scan.id}`))}
    >
      <TitleLine title={scan.ticker} name={scan.companyName} {...heading}>
        {undervalued && (
          <Text variant="badge" tone={undervalued.tone}>
            {undervalued.label}
          </Text>
        )}
        <Text tabular variant="lead">
          {priceText(quote.price, quote.currency)}
        </Text>
      </TitleLine>
      <VerdictLine scan={scan}>
        {note && (
          <Text variant="small" muted tone={oldAge ? 'caution' : undefined}>
            {note}
          </Text>
        )}
      </VerdictLine>
      <Text variant="small" muted>
        Score <Text variant="badge">{scoreText(scan)}</Text> · Upside{' '}
        <Text variant="badge" tone={toneOfSign(scan.upsidePct)}>
          {factorValueText('upside', scan.upsidePct)}
        </Text>
        {hasMoved ? ` at ${priceText(scan.price, scan.currency)}, ${age}` : ` · Scanned ${age}`}
      </Text>
    </Row>
  );
}
