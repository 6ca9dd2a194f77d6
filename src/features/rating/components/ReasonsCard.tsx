import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { palette, radius, space } from '@/constants/theme';

import { FACTOR_KEYS } from '../bands';
import type { Appraisal } from '../rateStock';
import { basisText, sumText } from '../verdictText';
import { FactorRow } from './FactorRow';

export function ReasonsCard({ appraisal }: { appraisal: Appraisal }) {
  const sum = sumText(appraisal);
  return (
    <Card title="The six factors">
      <Text muted>Each scores −2 to +2. Tap one for its bands.</Text>
      {FACTOR_KEYS.map((factor) => (
        <FactorRow key={factor} factor={factor} appraisal={appraisal} />
      ))}
      {sum !== null && (
        <Column gap="xs" style={styles.sum}>
          <Text variant="label">How the score adds up</Text>
          <Text tabular variant="lead">
            {sum}
          </Text>
          <Text variant="small" muted>{`Rounded to a whole number, and ${basisText(appraisal)}.`}</Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sum: { backgroundColor: palette.inset, borderRadius: radius.control, padding: space.md },
});
