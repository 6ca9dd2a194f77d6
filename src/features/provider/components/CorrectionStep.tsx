import { useState } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toasts';
import { FigureList } from '@/features/figures/components/FigureList';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { withAnswer, type Answers } from '@/services/provider/set-up/answers';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { useAction } from '@/services/queries/useAction';

import { reviewCorrection } from '../correction/correctionReview';
import type { Correction } from '../correction/useCorrection';
import { saveProfile } from '../saveProfile';
import { FigurePicker } from './FigurePicker';
import { QuestionsCard } from './QuestionsCard';
import { SaveButton } from './SaveButton';

type Props = { saved: ProviderProfile; draft: ProviderDraft; correction: Correction };

/** One address's figures, to change or to take on. The rest of the saved provider stays as it is. */
export function CorrectionStep({ saved, draft, correction }: Props) {
  const [answers, setAnswers] = useState<Answers>({});
  const answer = (field: FieldName, choice: FieldChoice | null) =>
    setAnswers((current) => withAnswer(current, field, choice));
  const review = reviewCorrection(saved, draft, answers);
  const { findings, open, corrected } = review;
  const [showsOthers, setShowsOthers] = useState(review.givesNone);
  const { ticker, requests } = draft.examples;
  const save = useAction({
    meta: { shownInline: true },
    mutationFn: () => saveProfile(corrected),
    onSuccess: () => {
      showToast('Provider saved', 'positive');
      correction.clearAddress();
      correction.close();
    },
  });

  return (
    <Screen
      title="Check the figures"
      subtitle={`What this address says about ${ticker}. Your other addresses stay as they are.`}
    >
      <QuestionsCard findings={findings} answers={answers} answer={answer} ticker={ticker} />
      {requests.length > 0 && (
        <FigureList
          values={review.values}
          groups={review.groupsOf(showsOthers)}
          doubtOf={review.doubtOf}
          picker={(field, close) => (
            <FigurePicker
              draft={draft}
              field={field}
              currency={review.currency}
              chosen={review.choiceOf(field)}
              onChoose={(choice) => {
                answer(field, choice);
                close();
              }}
            />
          )}
        />
      )}
      {!showsOthers && <Button label="Pick another figure from it" onPress={() => setShowsOthers(true)} />}
      <Card title="What changes">
        <Bullets lines={review.changes} />
        <SaveButton
          open={open}
          obstacle={review.obstacle}
          error={save.error}
          onSkip={(field) => answer(field, null)}
          onSave={save.run}
        />
        <Button label="Cancel" onPress={correction.close} />
      </Card>
    </Screen>
  );
}
