import type { Figure } from '@/services/figure-finder/figures';
import { wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { columnsOf } from '@/services/figure-finder/rows';
import { DAY_MS } from '@/utils/time';
import { earlierNumber, operand, rowDate } from '../findings/proposals';

const PERIOD_END_WORDS = wordSet('reporting fiscal period end date');

const A_YEAR = { days: 365, slack: 20 };
// Some companies' quarters are 12 and 16 weeks long.
const THREE_QUARTERS = { days: 273, slack: 30 };

const isYearApart = (later = NaN, earlier = NaN) =>
  Math.abs((later - earlier) / DAY_MS - A_YEAR.days) <= A_YEAR.slack;

/** A summary says nothing of a period's end. One statement by itself does, and may be a quarter's. */
function isSummary({ table, record = {} }: Figure): boolean {
  const namesPeriodEnd = (key: string) => {
    const words = wordsOf(key);
    return words.length > 1 && words.every((word) => PERIOD_END_WORDS.has(word));
  };
  return !table && !columnsOf(record).some((key) => typeof record[key] === 'string' && namesPeriodEnd(key));
}

/** A year or the last twelve months. A summary's figure that names no period is taken for the latter. */
export const coversYear = (figure: Figure) =>
  figure.period ? figure.period === 'year' || figure.period === 'trailing' : isSummary(figure);

/** How many rows back the same period of the year before stands, if the table has it. */
export const rowsToYearBefore = ({ table }: Figure) =>
  [1, 4].find((rows) => isYearApart(table?.times[0], table?.times[rows]));

/** A figure from `back` rows older, but null unless that is `span` ago: another company may report twice a year. */
export function earlierOperand(figure: Figure, back: number, { days, slack } = A_YEAR): string {
  const apart = `days_between(${rowDate(figure, back)}, ${rowDate(figure)})`;
  return `num(abs(${apart} - \`${days}\`) <= \`${slack}\` && ${operand(figure, back)})`;
}

/** The last four quarters added up, where the table has them. */
export function fourQuarters(figure: Figure): string | undefined {
  const isWhole =
    figure.period === 'quarter' &&
    figure.table?.period === 'quarter' &&
    Number.isFinite(earlierNumber(figure, 3));
  if (!isWhole) return undefined;
  const later = [0, 1, 2].map((back) => operand(figure, back));
  return `(${[...later, earlierOperand(figure, 3, THREE_QUARTERS)].join(' + ')})`;
}
