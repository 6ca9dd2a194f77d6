import { StyleSheet } from 'react-native';

import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, surface } from '@/constants/theme';
import { countText } from '@/utils/numberText';
import { SAMPLE_LABEL } from '@/utils/ticker';

import type { CurrencyTotal } from '../valuation';
import { GainText, ValueText } from './ValuationText';

export function TotalRow({ currency, isSample, valuation, leftOut }: CurrencyTotal) {
  return (
    <Column gap="xxs" accessible style={styles.total}>
      <Wrap spread>
        <Text muted tone={isSample ? 'caution' : undefined}>
          {`Total in ${currency}${isSample ? ` (${SAMPLE_LABEL})` : ''}`}
        </Text>
        <Wrap>
          <GainText valuation={valuation} currency={currency} />
          <ValueText valuation={valuation} currency={currency} />
        </Wrap>
      </Wrap>
      {leftOut > 0 && (
        <Text variant="small" tone="caution">
          {`Leaves out ${countText(leftOut, 'holding')} with no price in ${currency}.`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ total: { ...surface, padding: space.sm } });
