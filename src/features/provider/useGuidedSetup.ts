import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDraft } from '@/components/ui/useDraft';
import type { Errand } from '@/services/provider/gateway/errand';
import { answersThatStand, withAnswer, type Answers } from '@/services/provider/set-up/answers';
import { draftProvider, noAttempts, type ProviderDraft } from '@/services/provider/set-up/draftProvider';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { readExamples, type TypedExamples } from '@/services/provider/set-up/readExamples';
import { services } from '@/services/wiring';

import { readLimits, typedLimits } from './planLimits';
import { savedKeyFor } from './savedKeyFor';
import { useProviderCall } from './useProviderCall';
import { useProviderSetup } from './useProviderSetup';

export type GuidedSetup = ReturnType<typeof useGuidedSetup>;

const NOTHING_TYPED: TypedExamples = { addresses: '', ticker: '', key: '' };

/** The set-up from typed examples to a reviewed draft. All of it lives in memory until the screen saves it. */
export function useGuidedSetup() {
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [draft, setDraft] = useState<ProviderDraft | null>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const [progress, setProgress] = useState('');
  const [attempts] = useState(noAttempts);
  const [isChanging, setIsChanging] = useState(false);
  const { status } = useProviderSetup();
  const isSavedHost = draft !== null && status?.host === new URL(draft.examples.origin).host;
  const limits = useDraft(typedLimits(isSavedHost ? status.limits : undefined), readLimits);

  const find = async (asked: TypedExamples, errand: Errand) => {
    const { examples, problem } = readExamples(asked);
    if (!examples) throw problem;
    Keyboard.dismiss();
    const { host } = new URL(examples.origin);
    const onProgress = (answered: number, total: number) =>
      setProgress(
        answered < total ? `Asking ${host}: ${answered + 1} of ${total}…` : 'Looking for the figures…',
      );
    const key = examples.key || (examples.keyPlace ? await savedKeyFor(examples.origin) : '');
    // Not the day's limit: someone who has bought a larger plan comes here to raise it.
    const known = status?.host === host ? { ...status.limits, perDay: undefined } : undefined;
    return draftProvider(
      { ...examples, key },
      { now: services.now(), attempts, limits: known, errand, onProgress },
    );
  };
  const finding = useProviderCall(find, (found, asked) => {
    setAnswers(answersThatStand(answers, draft, found));
    setIsChanging(false);
    setTyped(asked);
    setDraft(found);
  });

  return {
    typed,
    draft: isChanging ? null : draft,
    answers,
    limits,
    finding,
    progress,
    type: (field: keyof TypedExamples, text: string) => {
      finding.cancel();
      setTyped((current) => ({ ...current, [field]: text }));
    },
    answer: (field: FieldName, choice: FieldChoice | null) =>
      setAnswers((current) => withAnswer(current, field, choice)),
    changeAddresses: () => {
      finding.cancel();
      setIsChanging(true);
    },
  };
}
