import { isKnownWord, wordSet, wordsOf } from '../meaning/words';
import { dateColumnOf, timeOf } from './dates';
import { numberIn } from './numberForms';
import { periodKeysOf, periodOfLabel } from './periods';
import { stepInto, type Place } from './place';
import { filterStep, identifier, isRecord, keyStep, literal, type Row } from './syntax';
import { FIRST_CELL, newestRow, splitByPeriod } from './tables';

const MOST_ROWS = 400;
const MOST_COLUMNS = 300;
const SAMPLE_ROWS = 30;
// Date, open, high, low, close: the usual order of a price bar with no names.
const CLOSE_CELL = 4;
const CODE_WORDS = wordSet('code concept tag field');

const columnsOf = (row: Row) => Object.keys(row).slice(0, MOST_COLUMNS);

/** The key whose values name what each row holds, as in `{ label: 'Total debt', value: 5 }`. Codes outlast labels. */
function labelKeyOf(rows: Row[]): string | undefined {
  const sample = rows.slice(0, SAMPLE_ROWS);
  const scored = columnsOf(sample[0] ?? {}).flatMap((key) => {
    const labels = [...new Set(sample.map((row) => row[key]))].filter((label) => typeof label === 'string');
    const named = labels.filter(
      (label) => numberIn(label) === null && timeOf(label) === null && wordsOf(label).some(isKnownWord),
    );
    const isCode = wordsOf(key).some((word) => CODE_WORDS.has(word));
    const isLabel =
      named.length >= 2 && named.length * 2 >= labels.length && !wordsOf(key).includes('symbol');
    return isLabel ? [{ key, score: named.length * (isCode ? 1.5 : 1) }] : [];
  });
  return scored.sort((a, b) => b.score - a.score)[0]?.key;
}

function byLabel(list: Place, rows: Row[], key: string): Place[] {
  const labels = [...new Set(rows.map((row) => row[key]))].filter((label) => typeof label === 'string');
  return labels
    .filter((label) => !/(?:19|20)\d\d/.test(label))
    .slice(0, MOST_ROWS)
    .map((label) => {
      const kept = rows.filter((row) => row[key] === label);
      return stepInto(list, filterStep(`${identifier(key)} == ${literal(label)}`), kept, label);
    });
}

/** Rows that each hold something else, under a key of their own. */
function byOwnKey(list: Place, rows: Row[]): Place[] {
  const keys = rows.flatMap(columnsOf);
  return rows.flatMap((row) =>
    columnsOf(row)
      .filter((key) => keys.indexOf(key) === keys.lastIndexOf(key))
      .map((key) => stepInto(list, `[*]${keyStep(key)} | [0]`, row[key], key)),
  );
}

function openRecords(list: Place, rows: Row[], first: Row): Place[] {
  const keys = columnsOf(first);
  const column = dateColumnOf(first, keys);
  const only = stepInto(list, '[0]', first);
  if (column) {
    const sample = rows.slice(0, MOST_ROWS);
    const mixedKey = periodKeysOf(first, keys).find(
      (key) => new Set(sample.map((row) => periodOfLabel(key, row[key]) ?? 'other')).size > 1,
    );
    if (mixedKey) return splitByPeriod(list, mixedKey);
    const isStamp =
      !list.period && periodKeysOf(first, keys).length === 0 && String(column.read(first)).length > 10;
    if (rows.length === 1 && (list.table || isStamp || typeof column.read(first) === 'number')) return [only];
    const newest = newestRow(list, column);
    const labelKey = newest.guessed && labelKeyOf(rows);
    return labelKey ? byLabel(list, rows.slice(0, MOST_ROWS * 10), labelKey) : [newest];
  }
  if (rows.length === 1) return [only];
  const labelKey = labelKeyOf(rows);
  if (labelKey) return byLabel(list, rows.slice(0, MOST_ROWS), labelKey);
  return [...byOwnKey(list, rows.slice(0, SAMPLE_ROWS)), { ...only, guessed: true }];
}

/** What a list holds: its newest row, its labelled rows, or its only item. */
export function openList(list: Place): Place[] {
  const items = list.value as unknown[];
  const [first] = items;
  if (isRecord(first)) return openRecords(list, items.filter(isRecord), first);
  if (Array.isArray(first)) {
    if (timeOf(first[0]) === null) return items.length === 1 ? [stepInto(list, '[0]', first)] : [];
    const row = newestRow(list, FIRST_CELL);
    const cells = row.value as unknown[];
    if (cells.length === 2) return [stepInto(row, '[1]', cells[1])];
    return [{ ...stepInto(row, `[${CLOSE_CELL}]`, cells[CLOSE_CELL], 'close'), guessed: true }];
  }
  const { axis } = list;
  if (axis?.dates.length === items.length && items.length > 1 && axis.dates !== items) {
    const pairs = {
      ...list,
      path: `zip(${axis.path}, ${list.path})`,
      value: axis.dates.map((date, at) => [date, items[at]]),
    };
    const row = newestRow(pairs, FIRST_CELL, axis.path);
    return [stepInto(row, '[1]', (row.value as unknown[])[1])];
  }
  return items.length === 1 ? [stepInto(list, '[0]', first)] : [];
}
