import { wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { isRecord, type Row } from '@/services/figure-finder/rows';
import { MONTH_FIRST, timeOf, yearFirst } from '../../profile/rowDates';
import { fromHere, keyStep } from './syntax';

const DATE_WORDS = wordSet('date time t end period year day month quarter');
const PERIOD_NAME_WORDS = new Set([...DATE_WORDS, ...wordSet('reporting fiscal calendar trade')]);

/** A date in the form that sorts, in code and as an expression. */
export function sortable(value: unknown): string | number {
  return typeof value === 'number' ? value : yearFirst(String(value));
}

export function sortableExpression(steps: string, sample: unknown): string {
  const date = fromHere(steps);
  if (!MONTH_FIRST.test(String(sample))) return date;
  return `join('-', map(&pad_left(@, \`2\`, '0'), split(${date}, '/') | [@[2], @[0], @[1]]))`;
}

export type DateColumn = { steps: string; read: (row: unknown) => unknown; incidental?: boolean };

const INCIDENTAL = 3;

/** Lower is better. A filing's or a listing's date orders rows too, but does not say what they cover. */
function dateRank(key: string, value: unknown): number | null {
  const words = wordsOf(key);
  const isDate = words.some((word) => DATE_WORDS.has(word));
  if (!isDate && !/^\d{4}-\d\d-\d\d/.test(String(value))) return null;
  if (!isDate || /fil(?:ing|ed)/i.test(key) || !words.every((word) => PERIOD_NAME_WORDS.has(word)))
    return INCIDENTAL;
  return String(value).length <= 6 ? 2 : words.includes('end') ? 0 : 1;
}

/** The key that says which day or period a row is for: its end rather than its filing date. */
export function dateColumnOf(row: Row, keys: string[]): DateColumn | undefined {
  const columns = keys.flatMap((key) => {
    const cell = row[key];
    const inner = isRecord(cell)
      ? Object.keys(cell).find((name) => wordsOf(name).join() === 'value')
      : undefined;
    const read = (other: unknown) => {
      const value = (other as Row | null)?.[key];
      return inner === undefined ? value : (value as Row | null)?.[inner];
    };
    const rank = timeOf(read(row)) === null ? null : dateRank(key, read(row));
    return rank === null
      ? []
      : [
          {
            rank,
            read,
            incidental: rank === INCIDENTAL,
            steps: keyStep(key) + (inner === undefined ? '' : keyStep(inner)),
          },
        ];
  });
  return columns.sort((a, b) => a.rank - b.rank)[0];
}
