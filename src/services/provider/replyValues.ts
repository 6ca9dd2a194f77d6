import { parseISO } from 'date-fns/parseISO';

import { Decimal } from '@/utils/decimal';
import { percentChange } from '@/utils/finite';
import { DAY_MS } from '@/utils/time';

import { SERIES_EDGES, type SeriesFault } from '../market-data/types';

const MAX_TEXT_LENGTH = 200;
// Only one unit can put a Unix time between these years, and none puts a date written as 20270105 there.
const UNIX_YEARS = { from: Date.UTC(1980, 0), to: Date.UTC(2200, 0) };
const UNITS_PER_SECOND = [1, 1e3, 1e6, 1e9];

/** A finite number or a plain numeric string. Anything else is missing, never 0. */
export function strictNumber(value: unknown): number | null {
  const isNumeric =
    typeof value === 'string' && /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i.test(value.trim());
  const number = isNumeric ? Number(value) : value;
  // Adding 0 turns −0 into 0.
  return typeof number === 'number' && Number.isFinite(number) ? number + 0 : null;
}

/** Without line breaks, terminal codes or other control characters. */
export function oneLine(text: string): string {
  return text.replace(/[\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]+/g, ' ').trim();
}

/** One line of text, or null for the words that providers send in place of nothing. */
export function plainText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const text = oneLine(value.slice(0, MAX_TEXT_LENGTH));
  return /^(?:none|null|n\/?a|unknown|not available|-*)$/i.test(text) ? null : text;
}

function unixMoment(count: number): Date | null {
  const time = UNITS_PER_SECOND.map((units) => Math.round((count / units) * 1000)).find(
    (ms) => ms >= UNIX_YEARS.from && ms < UNIX_YEARS.to,
  );
  return time === undefined ? null : new Date(time);
}

/** ISO text or a Unix time. Text with no zone is read as UTC, so that it means the same on every device. */
export function momentOf(value: unknown): Date | null {
  const count = strictNumber(value);
  if (count !== null) return unixMoment(count);
  const parts = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:[\d:.]+) ?(Z|[-+][\d:]+)?)?$/.exec(plainText(value) ?? '');
  if (!parts) return null;
  const [, day, time = '00:00', zone = 'Z'] = parts;
  const moment = parseISO(`${day}T${time}${zone}`);
  return Number.isNaN(moment.getTime()) ? null : moment;
}

/** The last millisecond of the UTC day six calendar months earlier; 31 August gives the end of February. */
function sixMonthsBefore(moment: Date): number {
  const [year, month] = [moment.getUTCFullYear(), moment.getUTCMonth() - 6];
  const lastDate = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return Date.UTC(year, month, Math.min(moment.getUTCDate(), lastDate) + 1) - 1;
}

const differInUnit = (a: number, b: number) =>
  Decimal(Math.min(a, b)).times(SERIES_EDGES.unitChangeTimes).lte(Math.max(a, b));

function changeOrFault(pairs: unknown): { change: number | null; fault?: SeriesFault } {
  const newestFirst = (Array.isArray(pairs) ? pairs : [])
    .flatMap((pair: unknown) => {
      const [at, price] = Array.isArray(pair) ? [momentOf(pair[0]), strictNumber(pair[1])] : [];
      return at && price && price > 0 ? [{ at, price }] : [];
    })
    .sort((a, b) => b.at.getTime() - a.at.getTime());
  const [newest] = newestFirst;
  if (!newest) return { change: null };

  const cutoff = sixMonthsBefore(newest.at);
  const start = newestFirst.find(({ at }) => at.getTime() <= cutoff);
  if (!start || Math.floor((cutoff - start.at.getTime()) / DAY_MS) > SERIES_EDGES.maxDaysEarly)
    return { change: null, fault: 'noStart' };

  const prices = newestFirst.slice(0, newestFirst.indexOf(start) + 1).map(({ price }) => price);
  if (prices.some((price, i) => differInUnit(price, prices[i + 1] ?? price)))
    return { change: null, fault: 'unitChange' };
  return { change: percentChange(start.price, newest.price) };
}

/** The percent change over six months in `[date, price]` pairs of any order. */
export function sixMonthChange(pairs: unknown): number | null {
  return changeOrFault(pairs).change;
}

/** Why pairs that hold prices give no six-month change. */
export function seriesFaultOf(pairs: unknown): SeriesFault | undefined {
  return changeOrFault(pairs).fault;
}
