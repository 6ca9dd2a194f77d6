import { isValid } from 'date-fns/isValid';

import type { Reading } from './reading';
import { localDay, noonOf } from './time';

/** A calendar date as YYYY-MM-DD, no later than `latest`. */
export function readDay(day: string, latest: string): Reading<string> {
  if (!isValid(noonOf(day)) || localDay(noonOf(day)) !== day) return { problem: 'Enter a whole date.' };
  // A date field reads a year typed as 26 as the year 26.
  if (day < '1900') return { problem: 'Enter the year’s four digits, from 1900 on.' };
  return day > latest ? { problem: 'The date cannot be in the future.' } : { value: day };
}
