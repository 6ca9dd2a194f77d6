import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { chosenFields, openFields } from '@/services/provider/set-up/answers';
import { expressionsOf } from '@/services/provider/set-up/assembleProfile';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import { literal } from '@/services/provider/set-up/shapes/syntax';

import { readFigures } from '../readFigures';
import type { GuidedSetup } from '../useGuidedSetup';
import { AnotherAddress } from './AnotherAddress';
import { FigurePicker } from './FigurePicker';
import { FiguresReview } from './FiguresReview';
import { QuestionsCard } from './QuestionsCard';
import { SaveCard } from './SaveCard';

type Props = { setup: GuidedSetup; draft: ProviderDraft; onSaved: () => void };

export function ReviewStep({ setup, draft, onSaved }: Props) {
  const { answers, answer } = setup;
  const { findings, replies, examples, askedAt } = draft;
  const { ticker } = examples;
  const open = openFields(findings, answers);
  const chosen = chosenFields(findings, answers);
  // Momentum is known already, and reading a long price series again would slow every answer.
  const known = { momentum6mPct: literal(chosen.momentum6mPct?.value ?? null) };
  const figures = readFigures({ ...expressionsOf(chosen), ...known }, replies, ticker, askedAt);

  return (
    <Screen
      title="Check the figures"
      subtitle={`What ${new URL(examples.origin).host} says about ${ticker}. Look it over, then save at the end.`}
    >
      <QuestionsCard findings={findings} answers={answers} answer={answer} ticker={ticker} />
      <FiguresReview
        {...figures}
        open={open}
        leftOut={draft.leftOut}
        doubtOf={(field) => (open.includes(field) ? 'To answer' : null)}
        picker={(field, close) => (
          <FigurePicker
            draft={draft}
            field={field}
            currency={chosen.currency?.expression}
            chosen={chosen[field] ?? answers[field]}
            onChoose={(choice) => {
              answer(field, choice);
              close();
            }}
          />
        )}
      >
        <AnotherAddress key={setup.typed.addresses} setup={setup} ticker={ticker} />
      </FiguresReview>
      <SaveCard
        draft={draft}
        chosen={chosen}
        open={open}
        setup={setup}
        hasQuote={figures.preview !== null}
        onSaved={onSaved}
      />
      <Button label="Change the addresses" onPress={setup.changeAddresses} />
    </Screen>
  );
}
