import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { FACTOR_KEYS, type FactorKey } from '../bands';
import type { RatedStock } from '../rateStock';
import { undervaluedPrice } from '../undervalued';
import { basisText, sumText } from '../whyText';
import { FactorRow } from './FactorRow';
import { Tile } from './Tile';
import { UndervaluedReason } from './UndervaluedTile';

type Props = { appraisal: RatedStock; underFactor?: (factor: FactorKey) => ReactNode };

export function ReasonsCard({ appraisal, underFactor }: Props) {
  const sum = sumText(appraisal);
  return (
    <Card title="The six factors">
      <Text muted>Each scores −2 to +2. Tap one for its bands.</Text>
      {FACTOR_KEYS.map((factor) => (
        <FactorRow key={factor} factor={factor} appraisal={appraisal}>
          {underFactor?.(factor)}
        </FactorRow>
      ))}
      {sum !== null && (
        <Tile>
          <Text variant="label">How the score adds up</Text>
          <Text tabular variant="lead">
            {sum}
          </Text>
          <Text variant="small" muted>{`Rounded to a whole number, and ${basisText(appraisal)}.`}</Text>
        </Tile>
      )}
      {/* The verdict gives the price in place of this. */}
      {undervaluedPrice(appraisal) !== null && <UndervaluedReason stock={appraisal} />}
    </Card>
  );
}
