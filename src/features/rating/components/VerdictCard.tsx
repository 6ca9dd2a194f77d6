import type { PropsWithChildren, ReactNode } from 'react';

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
import { basisText, ratingBadge, scoreText, spokenVerdict, UNDERVALUED_BADGE } from '../verdictText';
import { ScoreScale } from './ScoreScale';
import { UpsideBars } from './UpsideBars';

type Props = PropsWithChildren<{
  appraisal: Appraisal;
  showPrice: (amount: number) => string;
  badges?: ReactNode;
}>;

export function VerdictCard({ appraisal, showPrice, badges, children }: Props) {
  const { price, analystTarget, upsidePct, undervalued, insufficientData, explanation } = appraisal;
  const { label, word } = RATINGS[appraisal.rating];
  const { tone } = ratingBadge(appraisal);
  return (
    <Card stripe={tone}>
      <Column accessible role="img" aria-label={spokenVerdict(appraisal)}>
        <Wrap spread>
          <Badge large label={label} tone={tone} />
          <Wrap>
            <Text variant="label">Score</Text>
            <Text tabular variant="title">
              {scoreText(appraisal)}
            </Text>
          </Wrap>
        </Wrap>
        <Text muted>
          {insufficientData ? 'Shown as ' : 'Counts as '}
          <Text variant="strong">{word}</Text>, {basisText(appraisal)}
        </Text>
        <ScoreScale {...appraisal} />
      </Column>
      {insufficientData && <Text variant="strong">{explanation[0]}</Text>}
      <ShortNotice />
      <Wrap spread gap="lg">
        <Figure label="Price" value={showPrice(price)} />
        <Figure label="Analyst target" value={analystTarget === null ? MISSING : showPrice(analystTarget)} />
        <Figure label="Upside" value={factorValueText('upside', upsidePct)} tone={toneOfSign(upsidePct)} />
      </Wrap>
      {analystTarget !== null && <UpsideBars price={price} target={analystTarget} />}
      {(undervalued || badges) && (
        <Wrap>
          {undervalued && <Badge {...UNDERVALUED_BADGE} />}
          {badges}
        </Wrap>
      )}
      <Column gap="xs">
        {analystTarget !== null && <TopicNotice topic={undervalued ? 'undervalued' : 'upside'} />}
        {children}
      </Column>
    </Card>
  );
}
