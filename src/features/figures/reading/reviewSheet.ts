import { ExplainedError } from '@/utils/explainedError';

import type { Sheet } from './readSheet';
import type { Answers, Choice, FigureName, Review } from './types';

export function reviewSheet(_sheet: Sheet, _answers: Answers): Review {
  throw new ExplainedError('No figures were found.');
}

/** The ways to read one column as a figure, the likeliest first. None if its cells cannot be that figure. */
export function choicesIn(_sheet: Sheet, _figure: FigureName, _columnKey: string): Choice[] {
  return [];
}

/** Those of an earlier file's answers that this one does not speak against. */
export function stillValid(_sheet: Sheet, remembered: Answers): Answers {
  return remembered;
}
