import type { ProviderDraft } from './draftProvider';
import type { FieldChoice, FieldName, Findings } from './findings/types';

/** What the user chose for a field, oldest first. Null leaves the field out. */
export type Answers = Partial<Record<FieldName, FieldChoice | null>>;

export type ChosenFields = Partial<Record<FieldName, FieldChoice>>;

export function withAnswer(answers: Answers, field: FieldName, choice: FieldChoice | null): Answers {
  const { [field]: _replaced, ...others } = answers;
  return { ...others, [field]: choice };
}

/** Answers stand while the replies behind them do. A figure that was left out gets another chance if more is found. */
export function answersThatStand(
  answers: Answers,
  before: ProviderDraft | null,
  after: ProviderDraft,
): Answers {
  if (before?.examples.origin !== after.examples.origin || before.examples.ticker !== after.examples.ticker)
    return {};
  const stands = (field: FieldName, choice: FieldChoice | null) =>
    choice
      ? choice.requests.every((name) => after.replies[name] === before.replies[name])
      : JSON.stringify(after.findings[field]) === JSON.stringify(before.findings[field]);
  return Object.fromEntries(
    Object.entries(answers).filter(([field, choice]) => stands(field as FieldName, choice)),
  );
}

/** The unit that each group was given, by the newest answer about another field. */
function answeredUnits(answers: Answers, field: FieldName): Map<string, number> {
  const units = Object.entries(answers).flatMap(([other, choice]) => (other !== field && choice?.unit) || []);
  return new Map(units.map(({ group, factor }) => [group, factor]));
}

/** A field's choices, less those whose unit an answer about another field has ruled out. */
export function choicesLeft(findings: Findings, answers: Answers, field: FieldName): FieldChoice[] {
  const factors = answeredUnits(answers, field);
  const choices = findings[field]?.choices ?? [];
  const left = choices.filter(
    ({ unit }) => !unit || (factors.get(unit.group) ?? unit.factor) === unit.factor,
  );
  return left.length > 0 ? left : choices;
}

/** Undefined while the field is still a question. */
function settledChoice(
  findings: Findings,
  answers: Answers,
  field: FieldName,
): FieldChoice | null | undefined {
  const finding = findings[field];
  if (answers[field] !== undefined) return answers[field];
  if (!finding || finding.sure) return finding?.choices[0] ?? null;
  const [only, second] = choicesLeft(findings, answers, field);
  const isSettled =
    only?.unit && !second && answeredUnits(answers, field).get(only.unit.group) === only.unit.factor;
  return isSettled ? only : undefined;
}

function fieldsOf(findings: Findings, answers: Answers): FieldName[] {
  return Object.keys({ ...findings, ...answers }) as FieldName[];
}

export function openFields(findings: Findings, answers: Answers): FieldName[] {
  return fieldsOf(findings, answers).filter((field) => settledChoice(findings, answers, field) === undefined);
}

/** The fields that are sure, answered, or settled by an answer. Nothing in doubt is among them. */
export function chosenFields(findings: Findings, answers: Answers): ChosenFields {
  return Object.fromEntries(
    fieldsOf(findings, answers).flatMap((field) => {
      const choice = settledChoice(findings, answers, field);
      return choice ? [[field, choice]] : [];
    }),
  );
}
