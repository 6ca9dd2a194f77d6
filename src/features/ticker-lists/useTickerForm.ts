import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';
import type { Reading } from '@/utils/reading';

import type { TickerList } from './readTickerList';

/** A file's text stays out of the field, which megabytes would freeze. */
type Draft = { text: string; fileName?: string; edition: number };

type Controls = { draft: Draft; edit: (text: string) => void; close: () => void };

export type TickerForm = ReturnType<typeof useTickerForm>;

let editions = 0;

// Keyed by edition, since hashing a long text would cost more than reading it.
const readingOf = ({ text, edition }: Draft) =>
  queryOptions({
    queryKey: ['tickerList', edition],
    queryFn: async (): Promise<Reading<TickerList>> => {
      const { readTickerList } = await loadLateCode(() => import('./readTickerList'));
      return readTickerList(text).then(
        (value) => ({ value }),
        (error) => ({ problem: causeOf(error) }),
      );
    },
    staleTime: Infinity,
    gcTime: 0,
  });

/** The state is the screen's, so that closing the form loses no typing. */
export function useTickerForm(onSubmit: (list: TickerList, form: Controls) => unknown) {
  const client = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<Draft>({ text: '', edition: 0 });
  const [refused, setRefused] = useState<number>();
  const edit = (text: string, fileName?: string) => setDraft({ text, fileName, edition: (editions += 1) });
  const close = () => setIsOpen(false);
  const { data: reading } = useQuery({
    ...readingOf(draft),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });

  const picking = useAction({
    mutationFn: async () => {
      const file = await (await loadLateCode(() => import('@/services/tables/pickTable'))).pickTable();
      if (file) edit(file.text, file.name);
    },
  });
  const submitting = useAction({
    mutationFn: async () => {
      const { value } = await client.fetchQuery(readingOf(draft));
      if (value) await onSubmit(value, { draft, edit, close });
      else setRefused(draft.edition);
    },
  });

  // Half-typed text is not yet a fault.
  const showsProblem = draft.fileName !== undefined || refused === draft.edition;
  return {
    isOpen,
    open: () => setIsOpen(true),
    close,
    draft,
    edit,
    list: reading?.value,
    problem: showsProblem ? reading?.problem : undefined,
    pickFile: () => picking.run(),
    submit: () => submitting.run(),
  };
}
