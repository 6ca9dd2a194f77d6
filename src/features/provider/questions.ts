import type { FieldChoice, FieldName, Findings } from '@/services/provider/discovery/types';
import { choicesLeft, openFields, type Answers } from '@/services/provider/draft/answers';

import { FIGURE_ORDER } from './figureNames';

export type FigureQuestion = {
  field: FieldName;
  choices: FieldChoice[];
  /** Open fields that wait for this answer, since it settles their unit. */
  alsoSettles: FieldName[];
};

const groupsOf = (choices: FieldChoice[]) => choices.flatMap(({ unit }) => unit?.group ?? []);

/** The questions to show. An answered one stays in its place, so that nothing moves under the finger. */
export function questionsOf(findings: Findings, answers: Answers): FigureQuestion[] {
  const open = openFields(findings, answers);
  const questions: FigureQuestion[] = [];
  for (const field of FIGURE_ORDER) {
    const isOpen = open.includes(field);
    if (!isOpen && (answers[field] === undefined || findings[field]?.sure !== false)) continue;
    const choices = choicesLeft(findings, answers, field);
    const settling = questions.find(
      (asked) =>
        open.includes(asked.field) &&
        groupsOf(asked.choices).some((group) => groupsOf(choices).includes(group)),
    );
    if (isOpen && settling) settling.alsoSettles.push(field);
    else questions.push({ field, choices, alsoSettles: [] });
  }
  return questions;
}
