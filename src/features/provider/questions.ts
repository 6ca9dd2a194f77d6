import { FIGURE_ORDER } from '@/features/figures/figureNames';
import { choicesLeft, openFields, type Answers } from '@/services/provider/set-up/answers';
import type { FieldChoice, FieldName, Findings } from '@/services/provider/set-up/findings/types';

export type FigureQuestion = { field: FieldName; choices: FieldChoice[] };

const groupsOf = (choices: FieldChoice[]) => choices.flatMap(({ unit }) => unit?.group ?? []);

/** The questions to show. An answered one stays in its place, so that nothing moves under the finger. */
export function questionsOf(findings: Findings, answers: Answers): FigureQuestion[] {
  const open = openFields(findings, answers);
  const questions: FigureQuestion[] = [];
  for (const field of FIGURE_ORDER) {
    const isOpen = open.includes(field);
    if (!isOpen && (answers[field] === undefined || findings[field]?.sure !== false)) continue;
    const choices = choicesLeft(findings, answers, field);
    // An earlier answer may settle this one's unit.
    const waits = questions.some(
      (asked) =>
        open.includes(asked.field) &&
        groupsOf(asked.choices).some((group) => groupsOf(choices).includes(group)),
    );
    if (!isOpen || !waits) questions.push({ field, choices });
  }
  return questions;
}
