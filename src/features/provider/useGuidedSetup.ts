import { useEffect, useState } from 'react';

import { useDraft } from '@/components/ui/useDraft';
import { onSetupChange } from '@/services/provider/gateway/providerSetup';
import { answersThatStand, withAnswer, type Answers } from '@/services/provider/set-up/answers';
import {
  addressOfExamples,
  SLOWEST_USUAL_PACE,
  type ProviderDraft,
} from '@/services/provider/set-up/draftProvider';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { readExamples, type TypedExamples } from '@/services/provider/set-up/readExamples';

import { readLimits, typedLimits } from './planLimits';
import { useDrafting } from './useDrafting';
import { useProviderCall } from './useProviderCall';
import { useProviderSetup } from './useProviderSetup';

export type GuidedSetup = ReturnType<typeof useGuidedSetup>;

const NOTHING_TYPED: TypedExamples = { addresses: '', ticker: '', key: '' };

function withoutKey(typed: TypedExamples): TypedExamples {
  const pasted = readExamples({ ...typed, key: '' }).examples?.key;
  return {
    ...typed,
    key: '',
    addresses: pasted ? typed.addresses.replaceAll(pasted, 'YOUR_API_KEY') : typed.addresses,
  };
}

/** The set-up from typed examples to a reviewed draft. All of it lives in memory until the screen saves it. */
export function useGuidedSetup() {
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [isRemembered, setIsRemembered] = useState(false);
  const [draft, setDraft] = useState<ProviderDraft | null>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const [isChanging, setIsChanging] = useState(false);
  const { draftFrom, progress } = useDrafting();
  const { status } = useProviderSetup();
  const reading = readExamples(typed);
  const host = reading.examples && new URL(reading.examples.origin).host;
  const savedLimits = status && status.host === host ? status.profile.limits : undefined;
  const limits = useDraft(typedLimits({ ...SLOWEST_USUAL_PACE, ...savedLimits }), readLimits);

  const finding = useProviderCall(
    async (asked: TypedExamples, job) => {
      const { examples, problem } = readExamples(asked);
      if (!examples) throw problem;
      return draftFrom(examples, addressOfExamples(examples, limits.values ?? undefined), job);
    },
    (found, asked) => {
      setAnswers(answersThatStand(answers, draft, found));
      setIsChanging(false);
      setTyped(asked);
      setDraft(found);
    },
  );

  // A key that is removed meanwhile must not be put back by a later Save here.
  useEffect(
    () =>
      onSetupChange((change) => {
        if (change !== 'removed') return;
        setTyped(withoutKey);
        setDraft((current) => current && { ...current, examples: { ...current.examples, key: '' } });
      }),
    [],
  );

  return {
    typed,
    reading,
    host,
    isRemembered,
    setIsRemembered,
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
