import { Fact } from '@/components/ui/Figure';
import { amountText } from '@/utils/money';
import { MISSING, toneOfSign } from '@/utils/numberText';

import { gainText, type Valuation } from '../valuation';

export function ValuationFacts({ valuation, currency }: { valuation: Valuation | null; currency: string }) {
  return (
    <>
      <Fact label="Value" value={valuation ? amountText(valuation.value, currency) : MISSING} />
      <Fact
        label="Gain"
        value={valuation ? gainText(valuation, currency) : MISSING}
        tone={toneOfSign(valuation?.gain ?? null)}
      />
    </>
  );
}
