import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { amountText } from '@/utils/money';
import { MISSING, toneOfSign } from '@/utils/numberText';

import { gainText, type Valuation } from '../valuation';

type Props = { valuation: Valuation | null; currency: string };

export function ValueText({ valuation, currency }: Props) {
  return (
    <Text tabular variant="strong">
      {valuation ? amountText(valuation.value, currency) : MISSING}
    </Text>
  );
}

export function GainText({ valuation, currency }: Props) {
  return (
    valuation && (
      <Text tabular variant="badge" style={finePrint} tone={toneOfSign(valuation.gain)}>
        {gainText(valuation, currency)}
      </Text>
    )
  );
}
