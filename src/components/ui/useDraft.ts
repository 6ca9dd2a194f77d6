import { useState } from 'react';

import { allValues, type Readings } from '@/utils/reading';

/** A form's typed text. Problems show from the first submit on, and follow each keystroke after that. */
export function useDraft<Values>(
  initial: Record<keyof Values, string>,
  read: (typed: Record<keyof Values, string>) => Readings<Values>,
) {
  const [edits, setEdits] = useState<Partial<typeof initial>>({});
  const [submits, setSubmits] = useState(0);
  const submitted = submits > 0;
  const typed = { ...initial, ...edits };
  const readings = read(typed);

  return {
    typed,
    values: allValues(readings),
    submitted,
    submits,
    edited: Object.keys(edits).length > 0,
    field: (name: keyof Values) => ({
      value: typed[name],
      problem: submitted ? readings[name].problem : undefined,
      submits,
      onChangeText: (text: string) => setEdits((current) => ({ ...current, [name]: text })),
    }),
    submit: (): Values | null => {
      setSubmits((count) => count + 1);
      return allValues(readings);
    },
    reset: () => {
      setEdits({});
      setSubmits(0);
    },
  };
}
