import { wordSet, wordsOf } from '../meaning/words';
import { timeOf } from './dates';
import { periodKeysOf, periodOfLabel } from './periods';
import { stepInto, type Place } from './place';
import { filterStep, isRecord, keyStep, quoted, type Row } from './syntax';
import { FIRST_CELL, newestRow } from './tables';

const MOST_KEYS = 1000;
const MOST_ODD_KEYS = 3;
const AXIS_WORDS = wordSet('date time t period year day');

const bare = (symbol: string) => symbol.toUpperCase().replace(/[^A-Z0-9]/g, '');

/** Whether text is the ticker, with or without an exchange before or after it. */
export function isTicker(text: string, ticker: string): boolean {
  const forms = [text, text.replace(/[.:][A-Za-z]+$/, ''), text.replace(/^[A-Za-z_]+[:|.]/, '')];
  return forms.some((form) => bare(form) === bare(ticker));
}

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
    const rows = (child.value as unknown[][]).map((cells) =>
      Object.fromEntries(names.map((name, at) => [name, cells?.[at]])),
    );
    return stepInto(child, ` | map(&from_items(zip(${header}, @)), @)`, rows);
  }
  return child;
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

  const [periodKey] = periodKeysOf(record, keys);
  const period =
    place.period ?? (periodKey === undefined ? undefined : periodOfLabel(periodKey, record[periodKey]));
  const holder = { ...place, record, period };
  const nested = keys.filter((key) => typeof record[key] === 'object' && record[key] !== null);
  const children = keys.flatMap((key) => {
    if (/(?:19|20)\d\d/.test(key)) return [];
    // A lone letter beside others is a price bar's, even where the ticker is C.
    const isCompany =
      isTicker(key, ticker) &&
      (keys.length === 1 || (nested.includes(key) && (key.length > 1 || key === ticker)));
    if (!isCompany) return [stepInto(holder, keyStep(key), record[key], key)];
    if (keys.length === 1) return [stepInto(holder, ' | values(@)[0]', record[key])];
    const others = keys.filter((other) => other !== key).map(quoted);
    return [stepInto(holder, ` | items(@)[?!contains([${others.join(', ')}], @[0])] | [0][1]`, record[key])];
  });
  const axis = axisAmong(children) ?? place.axis;
  return children.map((child) => ({ ...withColumnNames(child, children), axis }));
}
