import { useState } from 'react';

import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import { ExampleProblem, type Examples } from '@/services/provider/set-up/readExamples';

import { useDrafting } from '../useDrafting';
import { useProviderCall } from '../useProviderCall';
import { addressOfSaved, exampleOfSaved, examplesToAdd } from './savedExamples';

export type Correction = ReturnType<typeof useCorrection>;

type Typed = { ticker: string; addresses: string };

/** Looks into one saved address, or a new one, and sends no other. */
export function useCorrection(saved: ProviderProfile) {
  const [typed, setTyped] = useState<Typed>({ ticker: '', addresses: '' });
  const [problem, setProblem] = useState<ExampleProblem | null>(null);
  const [submits, setSubmits] = useState(0);
  const [draft, setDraft] = useState<ProviderDraft | null>(null);
  const { draftFrom, progress } = useDrafting();
  const finding = useProviderCall(
    (examples: Examples, job) => draftFrom(examples, addressOfSaved(saved), job),
    (found) => {
      setTyped((current) => ({ ...current, ticker: found.examples.ticker }));
      setDraft(found);
    },
  );

  const find = (read: () => Examples) => {
    setSubmits(submits + 1);
    try {
      finding.run(read());
      setProblem(null);
    } catch (error) {
      if (!(error instanceof ExampleProblem)) throw error;
      setProblem(error);
    }
  };

  return {
    draft,
    finding,
    progress,
    hasAddress: typed.addresses.trim() !== '',
    field: (name: keyof Typed) => ({
      value: typed[name],
      problem: problem?.field === name ? problem.message : undefined,
      submits,
      onChangeText: (text: string) => {
        setProblem(null);
        setTyped((current) => ({ ...current, [name]: text }));
      },
    }),
    lookInto: (name: string) => find(() => exampleOfSaved(saved, name, typed.ticker)),
    add: () => find(() => examplesToAdd(saved, typed.addresses, typed.ticker)),
    close: () => setDraft(null),
    clearAddress: () => setTyped((current) => ({ ...current, addresses: '' })),
  };
}
