// The ways to read a column as a figure, each with a cell to show for it.
import { cellNumber, isAmbiguous } from './cellNumbers';
import { isBlank } from './cells';
import { shown, type Column } from './columns';
import { currenciesOf } from './currencyMarks';
import { factorsOf } from './evidence';
import { isNumberFigure, KINDS, type Kind } from './figureKinds';
import { columnAt, type Layout } from './layout';
import { holdsKind } from './numberColumns';
import { cellText, holdsText } from './textColumns';
import {
  SAME_AS_PRICE,
  type Choice,
  type DecimalMark,
  type FigureName,
  type NumberFigure,
  type Source,
} from './types';

const UNITS: Record<Kind, Record<number, string>> = {
  percent: { 1: 'in percent', 100: 'as fractions, so 0.25 is 25%' },
  amount: { 1: 'in whole units', 1e3: 'in thousands', 1e6: 'in millions', 1e9: 'in billions' },
  level: {
    1: 'in the price’s unit',
    100: 'in the main unit, beside a price in pence',
    0.01: 'in pence or cents',
  },
  plain: {},
};
const MARKS = { '.': 'with commas between thousands', ',': 'with a decimal comma' };

function numberShown({ sample }: Layout, column: Column | undefined, figure: NumberFigure, answer: Source) {
  const read = (cells: string[]) => {
    const number = cellNumber(column, cells, KINDS[figure], answer);
    return number === 'unread' ? undefined : number?.number;
  };
  // The cell that shows what the answer changes.
  const isTelling = (cells: string[]) =>
    answer.decimalMark ? /[.,]/.test(column?.cellOf(cells) ?? '') : read(cells);
  const cells = sample.find(isTelling) ?? sample.find((row) => read(row) !== undefined) ?? [];
  return { sample: shown(column?.cellOf(cells) ?? ''), value: read(cells) ?? null };
}

/** The currencies that a column gives a row: a code in its cell, or the mark on its number. */
export function currenciesIn(column: Column, cells: string[]): string[] {
  if (column.numbers.length === 0) return currenciesOf(column.cellOf(cells));
  const read = cellNumber(column, cells, 'plain', { decimalMark: '.' });
  return currenciesOf((read !== 'unread' && read?.currencyMark) || '');
}

function textShown({ sample }: Layout, column: Column, figure: Exclude<FigureName, NumberFigure>) {
  const read = (cells: string[]) => {
    const cell = column.cellOf(cells);
    if (figure === 'ticker') return isBlank(cell) ? null : shown(cell);
    return figure === 'currency' || figure === 'statementCurrency'
      ? (currenciesIn(column, cells)[0] ?? null)
      : cellText(figure, cell);
  };
  const cells = sample.find(read) ?? [];
  return { sample: shown(column.cellOf(cells)), value: read(cells) };
}

export function choiceOf(layout: Layout, figure: FigureName, answer: Source): Choice {
  const column = columnAt(layout, answer.column);
  const { factor, decimalMark, text = '' } = answer;
  const origin = column?.heading ?? (text === SAME_AS_PRICE ? 'The same as the price’s' : 'Your answer');
  if (isNumberFigure(figure)) {
    const unit = [factor && UNITS[KINDS[figure]][factor], decimalMark && MARKS[decimalMark]]
      .filter(Boolean)
      .join(', ');
    return { answer, origin, unit, ...numberShown(layout, column, figure, answer) };
  }
  if (column) return { answer, origin, unit: '', ...textShown(layout, column, figure) };
  return {
    answer,
    origin,
    unit: text === 'GBX' ? 'in pence' : '',
    sample: '',
    value: text === SAME_AS_PRICE ? null : text,
  };
}

/** The answers that the file leaves open for a column, the likeliest first. One alone is settled. */
export function openAnswers(layout: Layout, figure: FigureName, column: Column): Source[] {
  if (!isNumberFigure(figure)) return [{ column: column.key }];
  const factors = factorsOf(layout.evidence, figure, column);
  const marks: (DecimalMark | undefined)[] =
    !column.decimalMark && column.numbers.some(isAmbiguous) ? ['.', ','] : [undefined];
  return (factors.length > 0 ? factors : [undefined]).flatMap((factor) =>
    marks.map((decimalMark) => ({
      column: column.key,
      ...(factor && { factor }),
      ...(decimalMark && { decimalMark }),
    })),
  );
}

/** Every way to read one column as a figure, the likeliest first. None if its cells cannot be that figure. */
export function choicesIn(layout: Layout, figure: FigureName, columnKey: string): Choice[] {
  const column = columnAt(layout, columnKey);
  if (!column) return [];
  if (!(isNumberFigure(figure) ? holdsKind(column, figure) : holdsText(column, figure, layout.sample)))
    return [];
  const open = openAnswers(layout, figure, column);
  // The user may overrule a unit that the evidence settled.
  const units =
    isNumberFigure(figure) && open[0]?.factor && KINDS[figure] !== 'level'
      ? Object.keys(UNITS[KINDS[figure]])
      : [];
  const others = units.map(Number).filter((factor) => !open.some((answer) => answer.factor === factor));
  return [...open, ...others.map((factor) => ({ ...open[0], factor }))].map((answer) =>
    choiceOf(layout, figure, answer),
  );
}
