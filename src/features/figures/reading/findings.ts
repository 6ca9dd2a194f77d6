import { choiceOf, openAnswers } from './choices';
import { priceCurrencyFinding, statementCurrencyFinding } from './currencyFindings';
import { isNumberFigure, KINDS } from './figureKinds';
import type { Pause } from './grid';
import type { Finding, Findings, Layout } from './layout';
import { numberCandidates } from './numberColumns';
import { textCandidates } from './textColumns';
import { FIGURE_NAMES, type FigureName, type Source } from './types';

const MOST_CHOICES = 6;

const UNIT_DOUBTS = {
  percent: 'Nothing shows whether these are percentages or fractions.',
  amount: 'Nothing shows whether these are whole units, thousands, millions or billions.',
  level: 'These are about a hundred times off the prices, as pounds are beside pence.',
  plain: '',
};

function unitDoubt(figure: FigureName, [first, second]: Source[]): string | undefined {
  if (!second || !isNumberFigure(figure)) return undefined;
  return first?.decimalMark
    ? 'Nothing shows whether the mark in these numbers is a decimal one.'
    : UNIT_DOUBTS[KINDS[figure]];
}

function findingOf(layout: Layout, figure: FigureName, now: Date): Finding {
  const [best, ...others] = isNumberFigure(figure)
    ? numberCandidates(layout, figure)
    : textCandidates(layout, figure, now);
  if (!best) return { choices: [] };
  const open = openAnswers(layout, figure, best.column);
  const rivals = best.doubt
    ? others.flatMap(({ column }) => openAnswers(layout, figure, column).slice(0, 2))
    : [];
  return {
    choices: [...open, ...rivals].slice(0, MOST_CHOICES).map((answer) => choiceOf(layout, figure, answer)),
    doubt: best.doubt ?? unitDoubt(figure, open),
    isUnitOnly: !best.doubt && open.length > 1,
  };
}

/** What a sheet says of each figure by itself. */
export async function findingsOf(layout: Layout, now: Date, pause: Pause): Promise<Findings> {
  const findings = {} as Findings;
  for (const figure of FIGURE_NAMES) {
    findings[figure] = findingOf(layout, figure, now);
    await pause();
  }
  return {
    ...findings,
    currency: priceCurrencyFinding(layout, findings),
    statementCurrency: statementCurrencyFinding(layout, findings),
  };
}
