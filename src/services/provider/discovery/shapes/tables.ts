import { byKeys } from '../compare';
import { sortable, sortableExpression, timeOf, type DateColumn } from './dates';
import { periodOfLabel, periodOfSteps, type Period } from './periods';
import { stepInto, type Place } from './place';
import { filterStep, identifier, isRecord, literal } from './syntax';

const RECENT_ROWS = 8;
const SAMPLE_ROWS = 400;

export const FIRST_CELL: DateColumn = { steps: '[0]', read: (row) => (row as unknown[] | null)?.[0] };

/** The newest few rows, in one pass: a price history can have a hundred thousand. */
function recentRows(rows: unknown[], column: DateColumn): unknown[] {
  const recent: { row: unknown; key: string | number }[] = [];
  for (const row of rows) {
    const date = column.read(row);
    if (!date) continue;
    const key = sortable(date);
    const at = recent.findIndex((other) => other.key <= key);
    recent.splice(at < 0 ? recent.length : at, 0, { row, key });
    if (recent.length > RECENT_ROWS) recent.pop();
  }
  return recent.map(({ row }) => row);
}

/** The newest row of a dated list, found by its date and never by where it happens to stand. */
export function newestRow(list: Place, column: DateColumn, id = list.path): Place {
  const recent = recentRows(list.value as unknown[], column);
  const times = recent.map((row) => timeOf(column.read(row)) ?? NaN);
  const date = sortableExpression(column.steps, column.read(recent[0]));
  const sorted = `${list.path} | sort_by(@[?${date}], &${date})`;
  const table = { id, rows: list.path, date, sorted, recent, times, period: periodOfSteps(times) };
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
