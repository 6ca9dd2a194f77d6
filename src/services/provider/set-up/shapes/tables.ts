import { byKeys } from '@/services/figure-finder/compare';
import { periodOfLabel, periodOfSteps, type Period } from '@/services/figure-finder/periods';
import { stepInto, type Place } from '@/services/figure-finder/place';
import { isRecord } from '@/services/figure-finder/rows';
import { DAY_MS } from '@/utils/time';

import { timeOf } from '../../profile/rowDates';
import { sortable, sortableExpression, type DateColumn } from './dates';
import { filterStep, identifier, literal } from './syntax';

const RECENT_ROWS = 8;
const SAMPLE_ROWS = 400;
const LONG_TABLE = 500;
const REACH_MS = 245 * DAY_MS;

export const FIRST_CELL: DateColumn = { steps: '[0]', read: (row) => (row as unknown[] | null)?.[0] };

/** The newest few rows. A price history can have a hundred thousand, so those that cannot be among them are not sorted. */
function recentRows(rows: unknown[], column: DateColumn): unknown[] {
  const keyOf = (row: unknown) => sortable(column.read(row));
  const byDate = (a: unknown, b: unknown) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
  const dated = rows.filter(column.read);
  const ends =
    dated.length > 2 * RECENT_ROWS ? [...dated.slice(0, RECENT_ROWS), ...dated.slice(-RECENT_ROWS)] : [];
  const floor = ends.length > 0 ? keyOf(ends.sort(byDate)[RECENT_ROWS]) : undefined;
  const candidates = floor === undefined ? dated : dated.filter((row) => keyOf(row) >= floor);
  return candidates.sort(byDate).slice(-RECENT_ROWS).reverse();
}

function lastMonths(rows: unknown[], column: DateColumn, newest: unknown): unknown[] {
  const date = column.read(newest);
  const end = timeOf(date) ?? 0;
  const start = end - REACH_MS;
  if (Number(date) > 0) return rows.filter((row) => Number(column.read(row)) >= (Number(date) * start) / end);
  const firstDay = new Date(start).toISOString().slice(0, 10);
  return rows.filter((row) => column.read(row) && sortable(column.read(row)) >= firstDay);
}

/** The newest row of a dated list, found by its date and never by where it happens to stand. */
export function newestRow(list: Place, column: DateColumn, id = list.path): Place {
  const rows = list.value as unknown[];
  const recent = recentRows(rows, column);
  const times = recent.map((row) => timeOf(column.read(row)) ?? NaN);
  const date = sortableExpression(column.steps, column.read(recent[0]));
  const sorted = `${list.path} | sort_by(@[?${date}], &${date})`;
  const period = periodOfSteps(times);
  const lately =
    period === 'day' && rows.length > LONG_TABLE ? lastMonths(rows, column, recent[0]) : undefined;
  const table = { id, rows: list.path, date, sorted, recent, times, period, lately };
  return {
    ...list,
    path: `${sorted}[-1]`,
    value: recent[0],
    table,
    guessed: list.guessed || times[0] === times[1],
  };
}

const isForm = (label: unknown) => /^\d\d-[KQF]$/i.test(String(label));

/** One list for each kind of period, since years, quarters and trailing figures can share a list. */
export function splitByPeriod(list: Place, keys: string[], column: DateColumn): Place[] {
  const rows = (list.value as unknown[]).filter(isRecord);
  const kindsAt = (key: string) =>
    new Set(rows.slice(0, SAMPLE_ROWS).map((row) => periodOfLabel(key, row[key]))).size;
  const [key = ''] = [...keys].sort(byKeys((other) => [isForm(rows[0]?.[other]), -kindsAt(other)]));
  // Among quarters, the row from an annual filing may hold the year or only its last quarter.
  const isUnclear =
    isForm(rows[0]?.[key]) && kindsAt(key) > 1 && newestRow(list, column).table?.period === 'quarter';
  const labels = [...new Set(rows.map((row) => row[key]))];
  const labelsOf = (period: Period) => labels.filter((label) => periodOfLabel(key, label) === period);
  return (['trailing', 'year', 'quarter'] as const).flatMap((period) => {
    const own = labelsOf(period);
    if (own.length === 0) return [];
    const wanted = everyQuarter(own).map(literal);
    const condition =
      wanted.length === 1
        ? `${identifier(key)} == ${wanted[0]}`
        : `contains([${wanted.join(', ')}], ${identifier(key)})`;
    const kept = rows.filter((row) => own.includes(row[key]));
    return [
      {
        ...stepInto(list, filterStep(condition), kept),
        period,
        guessed: list.guessed || (isUnclear && period === 'year'),
      },
    ];
  });
}

/** The example may show only some of the four quarters' labels. */
function everyQuarter(labels: unknown[]): unknown[] {
  const spelled = labels.flatMap((label) =>
    /^q?[1-4]q?$/i.test(String(label))
      ? [1, 2, 3, 4].map((n) => (typeof label === 'number' ? n : String(label).replace(/\d/, String(n))))
      : [label],
  );
  return [...new Set(spelled)];
}
