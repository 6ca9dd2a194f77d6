import { Keyboard, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/components/ui/useDraft';
import { numberText } from '@/utils/numberText';

import { FACTORS } from '../factors';
import { rateStock } from '../rateStock';
import { readFigures, type TypedFigures } from '../typedFigures';
import { CautionsCard } from './CautionsCard';
import { MovesCard } from './MovesCard';
import { ReasonsCard } from './ReasonsCard';
import { VerdictCard } from './VerdictCard';

const LABELS: Record<keyof TypedFigures, string> = {
  price: 'Price',
  analystTarget: 'Analyst target',
  revenueGrowthPct: `${FACTORS.revenueGrowth.name} (%)`,
  profitMarginPct: `${FACTORS.profitMargin.name} (%)`,
  peRatio: FACTORS.peRatio.name,
  roePct: `${FACTORS.roe.name} (%)`,
  momentum6mPct: `${FACTORS.momentum.name} (%)`,
};
const NAMES = Object.keys(LABELS) as (keyof TypedFigures)[];
const BLANK = Object.fromEntries(NAMES.map((name) => [name, ''])) as typeof LABELS;

// The decimal pad on iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export function TryFormula() {
  const draft = useDraft(BLANK, readFigures);
  const appraisal = draft.submitted && draft.values && rateStock(draft.values);
  const submit = () => draft.submit() && Keyboard.dismiss();
  return (
    <>
      <Card title="Try the formula" stripe="action">
        <Text muted>Type a price and any figures you have. Nothing is saved, and no scan is used.</Text>
        {NAMES.map((name) => (
          <Field
            key={name}
            label={LABELS[name]}
            keyboardType={SIGNED_KEYPAD}
            onSubmitEditing={submit}
            {...draft.field(name)}
          />
        ))}
        <Button kind="filled" label="Rate these figures" onPress={submit} />
        {draft.submitted && !appraisal && (
          <Text tone="negative">Correct the marked figures above to see a rating.</Text>
        )}
      </Card>
      {appraisal && (
        <>
          <VerdictCard appraisal={appraisal} showPrice={numberText} />
          <CautionsCard cautions={appraisal.cautions} />
          <ReasonsCard appraisal={appraisal} />
          <MovesCard appraisal={appraisal} />
        </>
      )}
    </>
  );
}
