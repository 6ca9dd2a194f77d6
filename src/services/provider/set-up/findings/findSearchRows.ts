import { wordsOf } from '@/services/figure-finder/meaning/words';
import { isRecord, type Row } from '@/services/figure-finder/rows';
import { readTicker } from '@/utils/ticker';

import { fromHere, identifier, keyStep } from '../shapes/syntax';

const MOST_PLACES = 500;
const SAMPLE_ROWS = 20;

// Best first.
const SYMBOL_NAMES = [
  'symbol',
  'symbol symbol',
  'security symbol',
  'trade symbol',
  'symbol code',
  'code',
  'display symbol',
  's',
];
const COMPANY_NAMES = [
  'company name',
  'long name',
  'security name',
  'name',
  'short name',
  'display name',
  'company',
  'title',
  'description',
  'n',
];

function columnNamed(rows: Row[], names: string[], fits: (text: string) => boolean): string | undefined {
  const keys = [...new Set(rows.flatMap((row) => Object.keys(row).slice(0, 100)))];
  const share = (key: string) =>
    rows.filter((row) => typeof row[key] === 'string' && fits(row[key])).length / rows.length;
  return names
    .flatMap((name) => keys.filter((key) => wordsOf(key).join(' ') === name))
    .sort((a, b) => Number(share(b) === 1) - Number(share(a) === 1))
    .find((key) => share(key) >= 0.3);
}

function rowsExpression(steps: string, list: unknown[]): string | null {
  const rows = list.slice(0, SAMPLE_ROWS).filter(isRecord);
  const symbol =
    columnNamed(rows, SYMBOL_NAMES, (text) => /[A-Z]/i.test(text) && readTicker(text).value !== undefined) ??
    columnNamed(rows, SYMBOL_NAMES.slice(0, 1), Boolean);
  if (!symbol) return null;
  const name = columnNamed(rows, COMPANY_NAMES, Boolean);
  return `${steps ? fromHere(steps) : ''}[*].{symbol: ${identifier(symbol)}${name ? `, name: ${identifier(name)}` : ''}}`;
}

/** The `search.rows` expression for a symbol search's reply: its shallowest list of rows that hold a ticker. */
export function findSearchRows(reply: unknown): string | null {
  const places = [{ steps: '', value: reply }];
  for (const { steps, value } of places) {
    const expression = Array.isArray(value) && rowsExpression(steps, value);
    if (expression) return expression;
    if (places.length > MOST_PLACES) continue;
    if (Array.isArray(value)) places.push({ steps: `${steps}[0]`, value: value[0] });
    else if (isRecord(value))
      places.push(
        ...Object.keys(value)
          .slice(0, MOST_PLACES)
          .map((key) => ({ steps: steps + keyStep(key), value: value[key] })),
      );
  }
  return null;
}
