import { DAY_MS } from '@/utils/time';

import { wordSet, wordsOf } from './meaning/words';
import { columnsOf, isRecord, type Row } from './rows';

/** `day` stands for any step shorter than a quarter. */
export type Period = 'trailing' | 'year' | 'quarter' | 'day';

const PERIOD_KEY_WORDS = wordSet('period type quarter fp dimension');
const ABOUT_ITS_HOLDER = /^(?:id|key|header|period|meta(?:[ _]?data)?)$/i;
const LABELS: [RegExp, Period][] = [
  [/^(?:ttm|ltm|trailing.*|.*ttm)$/i, 'trailing'],
  [/^(?:fy|a|y|annual.*|year(?:ly)?|12m|10-k|20-f|40-f)$/i, 'year'],
  [/^(?:q[1-4]?|[1-4]q|qtr|quarter.*|3m|10-q)$/i, 'quarter'],
];

export function periodIn(words: string[]): Period | undefined {
  const named = (['trailing', 'quarter', 'year'] as const).filter((period) => words.includes(period));
  return named[0];
}

export function periodOfLabel(key: string, label: unknown): Period | undefined {
  // Where quarters are numbered, 0 stands for the whole year.
  if (/^[0-4]$/.test(String(label)) && /quarter/i.test(key)) return Number(label) === 0 ? 'year' : 'quarter';
  return typeof label === 'string' ? LABELS.find(([pattern]) => pattern.test(label))?.[1] : undefined;
}

/** The keys at which a row says which kind of period it covers. */
export function periodKeysOf(row: Row, keys: string[]): string[] {
  return keys.filter(
    (key) => periodOfLabel(key, row[key]) && wordsOf(key).some((word) => PERIOD_KEY_WORDS.has(word)),
  );
}

/** What an object says that it covers, itself or in a part that describes it. */
export function periodOfRecord(record: Row, keys = columnsOf(record)): Period | undefined {
  const [key] = periodKeysOf(record, keys);
  if (key !== undefined) return periodOfLabel(key, record[key]);
  const parts = keys.filter((name) => ABOUT_ITS_HOLDER.test(name)).map((name) => record[name]);
  const stated = parts.filter(isRecord).find((part) => periodKeysOf(part, columnsOf(part)).length > 0);
  return stated && periodOfRecord(stated);
}

/** From the steps between dates, newest first. Uneven steps are no period. */
export function periodOfSteps(times: number[]): Period | undefined {
  const steps = times.slice(1).map((time, at) => ((times[at] ?? 0) - time) / DAY_MS);
  const within = (least: number, most: number) =>
    steps.length > 0 && steps.slice(0, 3).every((step) => step >= least && step <= most);
  if (within(345, 385)) return 'year';
  if (within(75, 120)) return 'quarter';
  return within(0, 35) ? 'day' : undefined;
}

/** From a setting in the request's address, such as `period=quarter`. */
export function periodAskedFor(path: string): Period | undefined {
  const settings = (path.split('?')[1] ?? '').split('&').map((setting) => setting.split('='));
  return periodOfRecord(Object.fromEntries(settings));
}
