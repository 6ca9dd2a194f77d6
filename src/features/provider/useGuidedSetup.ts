import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { FieldChoice, FieldName } from '@/services/provider/discovery/types';
import { withAnswer, type Answers } from '@/services/provider/draft/answers';
import { draftProvider, noAttempts, type ProviderDraft } from '@/services/provider/draft/draftProvider';
import { readExamples, type TypedExamples } from '@/services/provider/draft/readExamples';
import type { Errand } from '@/services/provider/errand';
import { services } from '@/services/wiring';

import { savedKeyFor } from './savedKeyFor';
import { useProviderCall } from './useProviderCall';

export type GuidedSetup = ReturnType<typeof useGuidedSetup>;

const NOTHING_TYPED: TypedExamples = { addresses: '', ticker: '', key: '' };

/** The set-up from typed examples to a reviewed draft. All of it lives in memory until the screen saves it. */
export function useGuidedSetup() {
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [draft, setDraft] = useState<ProviderDraft | null>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const [progress, setProgress] = useState('');
  const [attempts] = useState(noAttempts);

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
    return draftProvider({ ...examples, key }, { now: services.now(), attempts, errand, onProgress });
  };
  const finding = useProviderCall(find, (found, asked) => {
    // After one more address, answers stand, but a figure that was left out gets another chance.
    const kept = Object.entries(draft ? answers : {}).filter(
      ([field, choice]) =>
        choice ||
        JSON.stringify(found.findings[field as FieldName]) ===
          JSON.stringify(draft?.findings[field as FieldName]),
    );
    setAnswers(Object.fromEntries(kept));
    setTyped(asked);
    setDraft(found);
  });

  return {
    typed,
    draft,
    answers,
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
      setDraft(null);
    },
  };
}
