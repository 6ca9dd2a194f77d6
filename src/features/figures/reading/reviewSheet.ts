import { choiceOf, openAnswers } from './choices';
import { columnAt } from './layout';
import type { Sheet } from './readSheet';
import type { Plan } from './rowFigures';
import { stockRows } from './stockRows';
import {
  FIGURE_NAMES,
  type Answers,
  type Choice,
  type FigureName,
  type FigureReview,
  type Review,
  type Source,
} from './types';

export { choicesIn } from './choices';

/** A file writes the figures of each group alike, so one answer about their unit can serve the others. */
const WRITTEN_ALIKE: FigureName[][] = [
  ['revenueGrowthPct', 'profitMarginPct', 'roePct', 'momentum6mPct', 'dividendYieldPct'],
  ['debt', 'cashAndSecurities', 'revenue', 'impureIncome', 'marketCap'],
];

const isSameAnswer = (a: Source, b: Source) =>
  a.column === b.column && a.factor === b.factor && a.decimalMark === b.decimalMark && a.text === b.text;

/** The likeliest reading of a sure column, once the user has given that same unit for a figure written alike. */
function impliedChoice({ findings }: Sheet, figure: FigureName, answers: Answers): Choice | undefined {
  const { choices, isUnitOnly } = findings[figure];
  const given = (names: FigureName[], part: 'factor' | 'decimalMark') => [
    ...new Set(names.flatMap((name) => answers[name]?.[part] ?? [])),
  ];
  const factors = given(WRITTEN_ALIKE.find((group) => group.includes(figure)) ?? [], 'factor');
  const marks = given(FIGURE_NAMES, 'decimalMark');
  const likeliest = choices[0]?.answer.factor;
  const isFactorOpen = choices.some(({ answer }) => answer.factor !== likeliest);
  if (!isUnitOnly || (isFactorOpen && factors.join() !== String(likeliest))) return undefined;
  return choices.find(
    ({ answer }) =>
      answer.factor === likeliest && (!answer.decimalMark || marks.join() === answer.decimalMark),
  );
}

function figureReview(sheet: Sheet, figure: FigureName, answers: Answers): FigureReview {
  const { choices, doubt } = sheet.findings[figure];
  const answer = answers[figure];
  if (answer === null) return { status: 'leftOut', chosen: null, choices };
  const chosen = answer
    ? (choices.find((choice) => isSameAnswer(choice.answer, answer)) ?? choiceOf(sheet, figure, answer))
    : impliedChoice(sheet, figure, answers);
  if (chosen) return { status: 'answered', chosen, choices };
  if (doubt) return { status: 'asked', chosen: null, choices, doubt };
  return { status: choices[0] ? 'sure' : 'missing', chosen: choices[0] ?? null, choices };
}

function problemOf({ kind }: Sheet, figures: Review['figures']): string | null {
  const figure = (['ticker', 'price', 'currency'] as const).find((name) => !figures[name].chosen);
  if (!figure) return null;
  const { status, doubt } = figures[figure];
  if (status === 'asked') return `The ${figure} is not certain. ${doubt}`;
  if (status === 'leftOut') return `Nothing can be rated without the ${figure}.`;
  return kind === 'page'
    ? `No ${figure} was found on the page.`
    : `No ${figure} column was found. Its heading can be ${figure === 'ticker' ? '“Ticker” or “Symbol”' : '“Price” or “Last”'}.`;
}

/** What feeds each figure, given the user's answers so far. */
export function reviewSheet(sheet: Sheet, answers: Answers): Review {
  const reviews = FIGURE_NAMES.map((figure) => [figure, figureReview(sheet, figure, answers)] as const);
  const figures = Object.fromEntries(reviews) as Review['figures'];
  const problem = problemOf(sheet, figures);
  const planned = reviews.flatMap(([figure, { chosen }]) =>
    chosen ? [[figure, { source: chosen.answer, column: columnAt(sheet, chosen.answer.column) }]] : [],
  );
  const plan: Plan = problem ? {} : Object.fromEntries(planned);
  return { figures, problem, stocks: (quotedAt) => stockRows(sheet, plan, quotedAt) };
}

function isStillValid(sheet: Sheet, figure: FigureName, answer: Source | null): boolean {
  if (answer === null) return true;
  const { choices, doubt } = sheet.findings[figure];
  // One stock's ticker, price or currency says nothing of the next one's.
  if (answer.column === undefined) return sheet.rowCount > 1 && (doubt !== undefined || choices.length === 0);
  const column = columnAt(sheet, answer.column);
  if (!column || (sheet.kind === 'page' && column.doubt)) return false;
  const open = openAnswers(sheet, figure, column);
  const [likeliest] = open;
  const isUnitAsBefore = sheet.rowCount === 1 || likeliest?.factor === answer.factor || open.length > 2;
  return isUnitAsBefore && open.some((other) => isSameAnswer(other, answer));
}

/** Those of an earlier file's answers that this one does not speak against. */
export function stillValid(sheet: Sheet, remembered: Answers): Answers {
  return Object.fromEntries(
    FIGURE_NAMES.flatMap((figure) => {
      const answer = remembered[figure];
      return answer !== undefined && isStillValid(sheet, figure, answer) ? [[figure, answer]] : [];
    }),
  );
}
