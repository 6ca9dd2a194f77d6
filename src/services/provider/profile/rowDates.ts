import { momentOf } from '@/utils/reportedValues';
import { DAY_MS } from '@/utils/time';

export const MONTH_FIRST = /^(\d\d?)\/(\d\d?)\/(\d{4})$/;
const YEAR_FIRST = /^(?:FY ?)?((?:19|20)\d\d)(?:[-/ ]?Q([1-4])|[-/]?(0[1-9]|1[0-2])(?:[-/]?([0-3]\d))?)?$/i;
const EARLIEST_UNIX_SECOND = 3e8;

export function yearFirst(date: string): string {
  return date.replace(
    MONTH_FIRST,
    (_, month, day, year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

/** Milliseconds, for any way of writing a date that can be put in order. A year or a quarter gives its start. */
export function timeOf(value: unknown): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const [, year, quarter, month, day] = YEAR_FIRST.exec(yearFirst(String(value))) ?? [];
  if (year) return Date.UTC(+year, quarter ? +quarter * 3 - 3 : Number(month ?? 1) - 1, Number(day ?? 1));
  return Number(value) < EARLIEST_UNIX_SECOND ? null : (momentOf(value)?.getTime() ?? null);
}

/** The last day that a row's date covers: that of a year, a quarter or a month, or else the date itself. */
export function periodEndOf(value: unknown): Date | null {
  const time = timeOf(value);
  if (time === null) return null;
  const [, year, quarter, month, day] = YEAR_FIRST.exec(String(value)) ?? [];
  return new Date(year && !day ? Date.UTC(+year, quarter ? +quarter * 3 : Number(month ?? 12), 0) : time);
}

export function daysBetween(earlier: unknown, later: unknown): number | null {
  const [from, to] = [timeOf(earlier), timeOf(later)];
  return from === null || to === null ? null : (to - from) / DAY_MS;
}
