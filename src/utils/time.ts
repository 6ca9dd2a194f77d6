import { lightFormat } from 'date-fns/lightFormat';

import { countText } from './numberText';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** The local calendar date, as YYYY-MM-DD. */
export function localDay(moment: Date): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Noon, because some zones skip midnight when the clocks change. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** Works on the text alone, so a calendar date reads the same in every time zone. */
export function dayText(day: string): string {
  const [year, month, date] = day.split('-').map(Number);
  return `${date} ${MONTHS[(month ?? 0) - 1]} ${year}`;
}

export function momentText(iso: string): string {
  const moment = new Date(iso);
  return `${dayText(localDay(moment))}, ${lightFormat(moment, 'HH:mm')}`;
}

export function ageText(iso: string, now: Date): string {
  const age = now.getTime() - Date.parse(iso);
  // After the clock is set back, an age would be untrue.
  if (age < -MINUTE_MS) return `on ${momentText(iso)}`;
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return `${countText(Math.floor(age / DAY_MS), 'day')} ago`;
}
