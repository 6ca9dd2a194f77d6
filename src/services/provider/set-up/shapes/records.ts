import { wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { periodOfRecord } from '@/services/figure-finder/periods';
import { stepInto, type Place } from '@/services/figure-finder/place';
import { isRecord, type Row } from '@/services/figure-finder/rows';
import { timeOf } from '../../profile/rowDates';
import { isAnotherCompany, underTicker } from './companyKeys';
import { filterStep, identifier, keyStep, quoted } from './syntax';
import { FIRST_CELL, newestRow } from './tables';

const MOST_KEYS = 1000;
const MOST_ODD_KEYS = 3;
const MOST_GRID_COLUMNS = 20;
const AXIS_WORDS = wordSet('date time t period year day');

function openDated(place: Place, record: Row, keys: string[]): Place[] {
  const odd = keys.filter((key) => !/\d{4}/.test(key)).slice(0, MOST_ODD_KEYS);
  const withoutOdd = odd.length ? filterStep(odd.map((key) => `@[0] != ${quoted(key)}`).join(' && ')) : '';
  const pairs = keys.filter((key) => !odd.includes(key)).map((key) => [key, record[key]]);
  const row = newestRow(stepInto(place, ` | items(@)${withoutOdd}`, pairs), FIRST_CELL);
  return [
    stepInto(row, '[1]', (row.value as unknown[])[1]),
    ...odd.map((key) => stepInto(place, keyStep(key), record[key], key)),
  ];
}

/** Rows of bare cells, as objects keyed by the list of column names beside them. */
function withColumnNames(child: Place, siblings: Place[]): Place {
  const [row] = Array.isArray(child.value) ? child.value : [];
  if (!Array.isArray(row)) return child;
  for (const { path, value } of siblings) {
    if (!Array.isArray(value) || value.length !== row.length) continue;
    const isNested = isRecord(value[0]);
    const names: unknown[] = isNested ? value.map((column) => column?.name) : value;
    if (!names.every((name) => typeof name === 'string')) continue;
    const header = `($ | ${path}${isNested ? '[*].name' : ''})`;
    const rows = (child.value as (unknown[] | null)[]).map((cells) => {
      const named: Row = {};
      names.forEach((name, at) => (named[name] = cells?.[at]));
      return named;
    });
    return stepInto(child, ` | map(&from_items(zip(${header}, @)), @)`, rows);
  }
  return child;
}

/** Rows keyed by column, as objects keyed by what a heading row beside them calls those columns: a label and dates. */
function withHeadingRow(child: Place, siblings: Place[]): Place {
  const [row] = Array.isArray(child.value) ? child.value : [];
  const columns = isRecord(row) ? Object.keys(row) : [];
  if (columns.length < 3 || columns.length > MOST_GRID_COLUMNS) return child;
  const cellsOf = (record: unknown) => columns.map((column) => (record as Row | null)?.[column]);
  const heading = siblings.find(({ value }) => {
    const names = cellsOf(value);
    const isText = names.every((name) => typeof name === 'string');
    // A long number is an amount, though it may also read as a Unix time.
    const holdsAmount = isText && names.some((name) => /^\d{9}/.test(name));
    return isText && !holdsAmount && names.filter((name) => timeOf(name) === null).length === 1;
  });
  if (!heading) return child;
  const cells = `[${columns.map(identifier).join(', ')}]`;
  const names = cellsOf(heading.value);
  const rows = (child.value as unknown[]).map((one) =>
    Object.fromEntries(cellsOf(one).map((cell, at) => [names[at], cell])),
  );
  return stepInto(child, ` | map(&from_items(zip(($ | ${heading.path} | ${cells}), ${cells})), @)`, rows);
}

function axisAmong(children: Place[]): Place['axis'] {
  const dates = children.find(
    ({ value, trail }) =>
      Array.isArray(value) &&
      timeOf(value[0]) !== null &&
      wordsOf(trail.at(-1) ?? '').some((word) => AXIS_WORDS.has(word)),
  );
  return dates && { path: dates.path, dates: dates.value as unknown[] };
}

/** What an object holds. A key that is the example's ticker, or a date, never enters a path. */
export function openRecord(place: Place, ticker: string): Place[] {
  const record = place.value as Row;
  const allKeys = Object.keys(record);
  const keys = allKeys.slice(0, MOST_KEYS);
  const sample = keys.slice(0, 20);
  const dated = sample.filter((key) => timeOf(key) !== null).length;
  if (dated > 0 && dated * 2 >= sample.length && sample.length - dated <= MOST_ODD_KEYS)
    return openDated(place, record, allKeys);
  if (keys[0] === '0' && keys.every((key) => /^\d+$/.test(key)))
    return [stepInto(place, ' | values(@)', Object.values(record))];

  const period = place.period ?? periodOfRecord(record, keys);
  const guessed = place.guessed || (place.trail.length > 0 && isAnotherCompany(record, keys, ticker));
  const holder = { ...place, record, period, guessed };
  const keyed = underTicker(holder, keys, ticker);
  const children = (keyed?.rest ?? keys)
    .filter((key) => !/(?:19|20)\d\d/.test(key))
    .map((key) => stepInto(holder, keyStep(key), record[key], key));
  const axis = axisAmong(children) ?? place.axis;
  const opened = children.map((child) => ({
    ...withHeadingRow(withColumnNames(child, children), children),
    axis,
  }));
  return keyed ? [keyed.company, ...opened] : opened;
}
