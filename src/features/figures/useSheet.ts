import { useState } from 'react';

import { useAction } from '@/services/queries/useAction';
import { pickTable } from '@/services/tables/pickTable';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';
import { shortened } from '@/utils/words';

import { readSheet, type Sheet } from './reading/readSheet';
import type { Answers, FigureName, FigureReview, Source } from './reading/types';
import { recallAnswers } from './rememberedAnswers';

const MAX_SOURCE_LENGTH = 80;

export type OpenSheet = {
  id: string;
  /** "Pasted", or the file's name. */
  source: string;
  sheet: Sheet;
  answers: Answers;
  /** The figures whose answers come from an earlier file. */
  recalled: FigureName[];
  /** Answered questions as they were put, so that they stay in their place. */
  asked: Partial<Record<FigureName, FigureReview>>;
  /** The "as of" day, once the user has picked one. */
  day?: string;
};

async function openSheet(source: string, text: string): Promise<OpenSheet> {
  const sheet = await readSheet(text, services.now());
  const answers = await recallAnswers(sheet);
  const recalled = Object.keys(answers) as FigureName[];
  return { id: services.newId(), source, sheet, answers, recalled, asked: {} };
}

async function openPasted(text: string): Promise<OpenSheet> {
  if (text.trim() === '') throw new ExplainedError('Paste a page or a table first, or open a file.');
  return openSheet('Pasted', text);
}

async function openPicked(): Promise<OpenSheet | null> {
  const file = await pickTable();
  return file && openSheet(shortened(file.name.replace(/[\s\0]+/g, ' '), MAX_SOURCE_LENGTH), file.text);
}

export type SheetControls = ReturnType<typeof useSheet>;

/** A pasted text or an opened file, and the answers about it. The text is kept whatever becomes of reading it. */
export function useSheet() {
  const [text, setText] = useState('');
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const reading = useAction({
    mutationFn: (from: 'text' | 'file') => (from === 'text' ? openPasted(text) : openPicked()),
    onSuccess: setOpen,
    meta: { shownInline: true },
  });
  const update = (changes: (sheet: OpenSheet) => Partial<OpenSheet>) =>
    setOpen((current) => current && { ...current, ...changes(current) });
  return {
    text,
    setText: (typed: string) => {
      setText(typed);
      if (reading.error) reading.reset();
    },
    read: reading.run,
    isReading: reading.isPending,
    error: reading.error,
    open,
    close: () => setOpen(null),
    answer: (figure: FigureName, answer: Source | null, question?: FigureReview) =>
      update(({ answers, recalled, asked }) => ({
        answers: { ...answers, [figure]: answer },
        recalled: recalled.filter((name) => name !== figure),
        asked: { ...asked, [figure]: question },
      })),
    pickDay: (day: string) => update(() => ({ day })),
    askAgain: () => update(() => ({ answers: {}, recalled: [], asked: {} })),
  };
}
