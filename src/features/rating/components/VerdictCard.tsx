import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { MISSING, toneOfSign } from '@/utils/numberText';

import { RATINGS } from '../bands';
import { factorValueText } from '../factors';
import type { Appraisal } from '../rateStock';
import { undervaluedText } from '../undervalued';
import { ratingBadge, scoreText } from '../verdictText';
import { spokenVerdict, summaryOf } from '../whyText';
import { ScoreScale } from './ScoreScale';
import { SubScoreChart } from './SubScoreChart';
import { Tile } from './Tile';
import { useIsRoomy } from './useIsRoomy';

type Props = PropsWithChildren<{
  appraisal: Appraisal;
  showPrice: (amount: number) => string;
  /** Such as "17 months old". */
  oldQuote?: string | null;
  badges?: ReactNode;
  /** One line of small print. */
  origin?: string;
}>;

/** The rating, why, and whether the stock is cheap. `children` are its actions. */
export function VerdictCard({ appraisal, showPrice, oldQuote = null, badges, origin, children }: Props) {
  const { price, analystTarget, upsidePct, undervalued } = appraisal;
  const targetLabel = useIsRoomy() ? 'Analyst target' : 'Target';
  const cheapness = undervaluedText(appraisal, oldQuote);
  return (
    <Card stripe={ratingBadge(appraisal).tone}>
      <RatingHead appraisal={appraisal} />
      <ShortNotice />
      <Text variant="lead">{summaryOf(appraisal)}</Text>
      <SubScoreChart scoring={appraisal} />
      <Wrap spread style={styles.figures}>
        <View>
          <Figure label="Price" value={showPrice(price)} />
          {oldQuote && (
            <Text variant="badge" tone="caution">
              {oldQuote}
            </Text>
          )}
        </View>
        <Figure label={targetLabel} value={analystTarget === null ? MISSING : showPrice(analystTarget)} />
        <Figure label="Upside" value={factorValueText('upside', upsidePct)} tone={toneOfSign(upsidePct)} />
      </Wrap>
      <Tile tone={undervalued ? 'action' : 'neutral'}>
        <Text tone="neutral">
          <Text variant="strong" tone={undervalued ? 'action' : undefined}>
            {cheapness.verdict}
          </Text>
          {`: ${cheapness.reason}`}
        </Text>
      </Tile>
      {badges}
      <View>
        <TopicNotice topic="undervalued" />
        {origin !== undefined && (
          <Text variant="small" muted>
            {origin}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

function RatingHead({ appraisal }: { appraisal: Appraisal }) {
  const { label, word } = RATINGS[appraisal.rating];
  return (
    <Column accessible role="img" aria-label={spokenVerdict(appraisal)}>
      <Wrap spread gap="xs">
        <Badge large label={label} tone={ratingBadge(appraisal).tone} />
        <View style={styles.score}>
          <Wrap spread gap="xs">
            <Text variant="label">Score</Text>
            <Text tabular variant="verdict">
              {scoreText(appraisal)}
            </Text>
          </Wrap>
          <Text variant="small" tone={appraisal.insufficientData ? 'caution' : undefined} muted>
            {appraisal.insufficientData ? 'insufficient data' : `counts as ${word}`}
          </Text>
        </View>
      </Wrap>
      {!appraisal.insufficientData && <ScoreScale {...appraisal} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  score: { maxWidth: '100%' },
});
