import { periodKeysOf } from '@/services/figure-finder/periods';
import { stepInto, type Place } from '@/services/figure-finder/place';
import { columnsOf, isRecord, type Row } from '@/services/figure-finder/rows';
import { timeOf } from '../../profile/rowDates';
import { dateColumnOf } from './dates';
import { byLabel } from './labels';
import { keyStep } from './syntax';
import { FIRST_CELL, newestRow, splitByPeriod } from './tables';

const MOST_UNLIKE_ROWS = 400;
// Date, open, high, low, close: the usual order of a price bar with no names.
const CLOSE_CELL = 4;

/** Rows that each hold something else, under a key of their own. */
function byOwnKey(list: Place, rows: Row[]): Place[] {
  const counts = new Map<string, number>();
  for (const key of rows.flatMap(columnsOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return rows.flatMap((row) =>
    columnsOf(row)
      .filter((key) => counts.get(key) === 1 && !/\d{4}/.test(key) && !(key in {}))
      .map((key) => stepInto(list, `[*]${keyStep(key)} | [0]`, row[key], key)),
  );
}

function openRecords(list: Place, rows: Row[], first: Row): Place[] {
  const keys = columnsOf(first);
  const found = dateColumnOf(first, keys);
  // Dates of two types cannot be put in order.
  const isAlike = (date: unknown) => !date || typeof date === typeof found?.read(first);
  const column = rows.slice(0, MOST_UNLIKE_ROWS).every((row) => isAlike(found?.read(row)))
    ? found
    : undefined;
  const only = stepInto(list, '[0]', (list.value as unknown[])[0]);
  if (!column) {
    if (rows.length === 1) return [only];
    const unlike = byOwnKey(list, rows.slice(0, MOST_UNLIKE_ROWS));
    const labelled = unlike.length * 2 > rows.length && !('value' in first) ? null : byLabel(list, rows);
    return labelled ?? [...unlike.slice(0, MOST_UNLIKE_ROWS), { ...only, guessed: true }];
  }
  const periodKeys = list.period ? [] : periodKeysOf(first, keys);
  if (periodKeys.length > 0) return splitByPeriod(list, periodKeys, column);
  // A quote comes as a list of one, with the moment at which it was made.
  const date = column.read(first);
  const isMoment = String(date).length > 10 ? !/00:00:00/.test(String(date)) : Number(date) > 1e8;
  if (rows.length === 1 && (list.table || column.incidental || (isMoment && !list.period))) return [only];
  const newest = newestRow(list, column);
  return (newest.guessed && byLabel(list, rows)) || [newest];
}

/** Figures that run beside a list of dates. */
function alongAxis(list: Place, { path, dates }: NonNullable<Place['axis']>): Place {
  const items = list.value as unknown[];
  const pairs = {
    ...list,
    axis: undefined,
    path: `zip(${path}, ${list.path})`,
    value: dates.map((date, at) => [date, items[at]]),
  };
  const row = newestRow(pairs, FIRST_CELL, path);
  return stepInto(row, '[1]', (row.value as unknown[])[1]);
}

/** What a list holds: its newest row, its labelled rows, or its only item. */
export function openList(list: Place): Place[] {
  const { axis } = list;
  const items = list.value as unknown[];
  const first = items.find((item) => item !== null);
  const hasOwnDates = isRecord(first) ? dateColumnOf(first, columnsOf(first)) : Array.isArray(first);
  if (axis?.dates.length === items.length && items.length > 1 && axis.dates !== items && !hasOwnDates)
    return [alongAxis(list, axis)];
  if (isRecord(first)) return openRecords(list, items.filter(isRecord), first);
  if (Array.isArray(first)) {
    if (timeOf(first[0]) === null) return items.length === 1 ? [stepInto(list, '[0]', first)] : [];
    const row = newestRow(list, FIRST_CELL);
    const cells = row.value as unknown[];
    if (cells.length === 2) return [stepInto(row, '[1]', cells[1])];
    return [{ ...stepInto(row, `[${CLOSE_CELL}]`, cells[CLOSE_CELL], 'close'), guessed: true }];
  }
  return items.length === 1 ? [stepInto(list, '[0]', first)] : [];
}
