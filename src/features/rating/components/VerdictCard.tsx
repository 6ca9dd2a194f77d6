import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { priceText } from '@/utils/money';
import { MISSING, toneOfSign } from '@/utils/numberText';

import { factorValueText } from '../factors';
import { oldQuoteAge } from '../quoteAge';
import type { RatedStock } from '../rateStock';
import { ratingBadge } from '../verdictText';
import { summaryOf } from '../whyText';
import { RatingHead, type RatingHeadProps } from './RatingHead';
import { SubScoreChart } from './SubScoreChart';
import { UndervaluedTile } from './UndervaluedTile';
import { useIsRoomy } from './useIsRoomy';

type Props = PropsWithChildren<RatingHeadProps> & {
  appraisal: RatedStock;
  /** Beside the price at which the stock would be Undervalued. */
  priceAction?: ReactNode;
  badges?: ReactNode;
  smallPrint?: ReactNode;
};

/** The rating, why, and whether the stock is cheap. `children` are its actions. */
export function VerdictCard({ appraisal, priceAction, badges, smallPrint, children, ...head }: Props) {
  const { price, analystTarget, upsidePct, currency } = appraisal;
  const targetLabel = useIsRoomy() ? 'Analyst target' : 'Target';
  const oldQuote = oldQuoteAge(appraisal.quotedAt, appraisal.scannedAt);
  return (
    <Card stripe={ratingBadge(appraisal).tone}>
      <RatingHead appraisal={appraisal} {...head} />
      <ShortNotice />
      <Text variant="lead">{summaryOf(appraisal)}</Text>
      <SubScoreChart scoring={appraisal} />
      <Wrap spread style={styles.figures}>
        <View>
          <Figure label="Price" value={priceText(price, currency)} />
          {oldQuote && (
            <Text variant="badge" tone="caution">
              {oldQuote}
            </Text>
          )}
        </View>
        <Figure
          label={targetLabel}
          value={analystTarget === null ? MISSING : priceText(analystTarget, currency)}
        />
        <Figure label="Upside" value={factorValueText('upside', upsidePct)} tone={toneOfSign(upsidePct)} />
      </Wrap>
      <UndervaluedTile stock={appraisal} action={priceAction} />
      {badges}
      <View>
        <TopicNotice topic="undervalued" />
        {smallPrint}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
});
