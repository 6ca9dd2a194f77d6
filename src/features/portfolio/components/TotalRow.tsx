import { StyleSheet } from 'react-native';

import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, surface } from '@/constants/theme';
import { SAMPLE_LABEL } from '@/utils/ticker';

import { leftOutText, type CurrencyTotal } from '../valuation';
import { GainText, ValueText } from './ValuationText';

export function TotalRow({ total, halalOnly }: { total: CurrencyTotal; halalOnly: boolean }) {
  const { currency, isSample, valuation } = total;
  const leftOut = leftOutText(total);
  return (
    <Column gap="xxs" accessible style={styles.total}>
      <Wrap spread>
        <Text muted tone={isSample ? 'caution' : undefined}>
          {`Total in ${currency}${halalOnly ? ', Halal only' : ''}${isSample ? ` (${SAMPLE_LABEL})` : ''}`}
        </Text>
        <Wrap>
          <GainText valuation={valuation} currency={currency} />
          <ValueText valuation={valuation} currency={currency} />
        </Wrap>
      </Wrap>
      {leftOut && (
        <Text variant="small" tone="caution">
          {leftOut}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ total: { ...surface, padding: space.sm } });
