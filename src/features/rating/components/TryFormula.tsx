import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Answer } from '@/components/ui/Answer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/components/ui/useDraft';
import { numberText } from '@/utils/numberText';

import { withoutContradictions } from '../contradictions';
import { FIGURE_FIELDS } from '../methodText';
import { rateStock, type Appraisal, type RatingFigures } from '../rateStock';
import { readFigures } from '../typedFigures';
import { spokenVerdict } from '../whyText';
import { CautionsCard } from './CautionsCard';
import { ReasonsCard } from './ReasonsCard';
import { StepsCard } from './StepsCard';
import { VerdictCard } from './VerdictCard';

const NAMES = Object.keys(FIGURE_FIELDS) as (keyof RatingFigures)[];
const BLANK = Object.fromEntries(NAMES.map((name) => [name, ''])) as Record<keyof RatingFigures, string>;

// The decimal pad on iOS has no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

const rate = (figures: RatingFigures) => rateStock(withoutContradictions(figures));

export function TryFormula() {
  const draft = useDraft(BLANK, readFigures);
  // The rating follows each keystroke, but only the button brings it into view and speaks it.
  const [asked, setAsked] = useState<Appraisal | null>(null);
  const appraisal = draft.submitted && draft.values && rate(draft.values);
  const submit = () => {
    const figures = draft.submit();
    if (!figures) return;
    Keyboard.dismiss();
    setAsked(rate(figures));
  };
  return (
    <>
      <Card title="Try the formula" stripe="action">
        <Text muted>
          Type or paste a price and any figures you have, as a finance page shows them: $227.50, 28.5x, N/A.
          Nothing is saved, and no scan is used.
        </Text>
        {NAMES.map((name) => (
          <Field
            key={name}
            {...FIGURE_FIELDS[name]}
            keyboardType={SIGNED_KEYPAD}
            onSubmitEditing={submit}
            {...draft.field(name)}
          />
        ))}
        <Button kind="filled" label="Rate these figures" onPress={submit} />
      </Card>
      <Answer cue={asked} spoken={asked ? spokenVerdict(asked) : undefined}>
        {appraisal && (
          <>
            <VerdictCard appraisal={appraisal} showPrice={numberText} />
            <CautionsCard cautions={appraisal.cautions} />
            <ReasonsCard appraisal={appraisal} />
            <StepsCard appraisal={appraisal} />
          </>
        )}
      </Answer>
    </>
  );
}
