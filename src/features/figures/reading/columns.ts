import { kindOfConcept } from '@/services/figure-finder/meaning/concepts';
import { periodIn, type Period } from '@/services/figure-finder/periods';
import { agreedAmong } from '@/services/figure-finder/units/columns';
import { oneLine } from '@/utils/reportedValues';
import { shortened } from '@/utils/words';

import { amountAndPercentIn, decimalMarkOf, isBlank, rangeIn, writtenIn, type Written } from './cells';
import type { Grid, GridColumn, Pause } from './grid';
import { readHeading, type Heading, type Units } from './headings';
import { powerOfTitles, unitsReader } from './statedUnits';
import type { DecimalMark } from './types';

export type Column = Heading & {
  /** Tells it from the others in any file with the same headings. */
  key: string;
  heading: string;
  sample: string;
  /** Its place in a row. */
  at: number;
  period?: Period;
  doubt?: string;
  cellOf(cells: string[]): string;
  /** Of the sampled cells: how many hold anything, and the numbers among them. */
  filled: number;
  numbers: Written[];
  /** Unset where neither its cells nor the file's others tell. */
  decimalMark?: DecimalMark;
  /** What a row says of its units, in the heading or in a column for the purpose. */
  unitsOf(cells: string[]): Units;
};

const SHOWN_CHARACTERS = 60;

export const shown = (text: string) =>
  shortened(oneLine(text.slice(0, 4 * SHOWN_CHARACTERS)), SHOWN_CHARACTERS);

/** Up to `count` rows from all over the table, since it may be sorted by size. */
export function spreadOf<Row>(rows: Row[], count: number): Row[] {
  const step = Math.max(1, rows.length / count);
  return Array.from({ length: Math.min(count, rows.length) }, (_, at) => rows[Math.floor(at * step)]!);
}

type Draft = Omit<Column, 'key' | 'unitsOf'>;

function draftOf(column: GridColumn, at: number, sample: string[][], part = (cell: string) => cell): Draft {
  const heading = readHeading(column.name ?? column.heading, column.above);
  const cellOf = (cells: string[]) => part(cells[at] ?? '');
  const filled = sample.map(cellOf).filter((cell) => !isBlank(cell));
  return {
    ...heading,
    heading: shown(column.heading) || `Column ${at + 1}`,
    sample: shown(filled[0] ?? ''),
    at,
    period: periodIn(heading.naming.own),
    doubt: column.doubt,
    cellOf,
    filled: filled.length,
    numbers: filled.flatMap((cell) => writtenIn(cell) ?? []),
  };
}

/** A cell with two numbers, a range or an amount with its percentage, makes two columns. */
function draftsOf(column: GridColumn, at: number, sample: string[][]): Draft[] {
  const whole = draftOf(column, at, sample);
  if (whole.numbers.length > whole.filled / 2) return [whole];
  const holds = (split: typeof rangeIn) => sample.some((cells) => split(cells[at] ?? ''));
  const half = (split: typeof rangeIn, part: number, words: string, name = column.name ?? column.heading) =>
    draftOf(
      { ...column, heading: `${column.heading}, ${words}`, name },
      at,
      sample,
      (cell) => split(cell)?.[part] ?? cell,
    );
  if (whole.fits.get('range52')?.doubtful === false && holds(rangeIn)) {
    const [low, high] = /high.*low/i.test(column.heading) ? [1, 0] : [0, 1];
    return [half(rangeIn, low, 'low end', '52 week low'), half(rangeIn, high, 'high end', '52 week high')];
  }
  if (!holds(amountAndPercentIn)) return [whole];
  const amount = half(amountAndPercentIn, 0, 'amount');
  const fits = new Map([...amount.fits].filter(([concept]) => kindOfConcept(concept) !== 'ratio'));
  const percent = half(amountAndPercentIn, 1, 'percent');
  // Beside a ratio's own number, a percentage is its change.
  const isRatio = percent.fits.has('margin') || percent.fits.has('roe');
  return [{ ...amount, fits }, isRatio ? { ...percent, doubt: 'The cell holds two numbers.' } : percent];
}

const marksOf = ({ numbers }: Draft) => numbers.flatMap((written) => decimalMarkOf(written) ?? []);

/** Each column with its meaning and what its cells are like, judged from `sample`. */
export async function columnsOf(grid: Grid, sample: string[][], pause: Pause): Promise<Column[]> {
  const drafts: Draft[] = [];
  for (const [at, column] of grid.columns.entries()) {
    drafts.push(...draftsOf(column, at, sample));
    await pause();
  }
  const ownMarks = drafts.map(marksOf);
  const fileMarks = ownMarks.flatMap((marks) => agreedAmong(marks) ?? []);
  const unitColumns = drafts.filter(
    ({ naming }) => naming.own.includes('currency') || naming.own.includes('unit'),
  );
  const titlePower = grid.kind === 'table' ? powerOfTitles(grid.notes) : undefined;
  const seen = new Map<string, number>();
  return drafts.map((draft, at) => {
    const name = draft.heading.toLowerCase();
    seen.set(name, (seen.get(name) ?? 0) + 1);
    const marks = ownMarks[at]!.length > 0 ? ownMarks[at]! : fileMarks;
    const hasCommas = draft.numbers.some(({ digits }) => digits.includes(','));
    return {
      ...draft,
      key: `${seen.get(name)} ${name}`,
      decimalMark: marks.length === 0 && !hasCommas ? '.' : agreedAmong(marks),
      unitsOf: unitsReader(draft, unitColumns, titlePower),
    };
  });
}
