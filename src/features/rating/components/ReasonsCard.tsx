import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { FACTOR_KEYS } from '../bands';
import type { Appraisal } from '../rateStock';
import { basisText, sumText } from '../whyText';
import { FactorRow } from './FactorRow';
import { Tile } from './Tile';

export function ReasonsCard({ appraisal }: { appraisal: Appraisal }) {
  const sum = sumText(appraisal);
  return (
    <Card title="The six factors">
      <Text muted>Each scores −2 to +2. Tap one for its bands.</Text>
      {FACTOR_KEYS.map((factor) => (
        <FactorRow key={factor} factor={factor} appraisal={appraisal} />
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
    </Card>
  );
}
