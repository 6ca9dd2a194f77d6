import { strictNumber } from '@/utils/reportedValues';
import { DAY_MS } from '@/utils/time';

import { periodEndOf } from './rowDates';

// A yearly statement can be a year behind a quarterly one, and some years have 53 weeks.
const USUAL_LAG_MS = 375 * DAY_MS;
const HIGHEST_RATE = 0.25;
const SLIGHT_INTEREST = 0.005;

const listOf = (values: unknown): unknown[] => (Array.isArray(values) ? values : [values]);

/** The largest of one amount or a list of them. None can be negative. */
function largest(values: unknown, ceiling = Infinity): number | null {
  const amounts = listOf(values)
    .map(strictNumber)
    .filter((amount): amount is number => amount !== null && amount >= 0 && amount <= ceiling);
  return amounts.length > 0 ? amounts.reduce((a, b) => Math.max(a, b)) : null;
}

/** Providers' totals often leave a part out, so the larger of the total and its parts counts. */
export function debtOf(totals: unknown, longTerm: unknown, current: unknown): number | null {
  const [total, long, short] = [largest(totals), largest(longTerm), largest(current) ?? 0];
  if (long !== null) return Math.max(total ?? 0, long + short);
  // A total that only repeats the short-term debt says nothing of the rest.
  return short > 0 && (total ?? 0) <= short ? null : total;
}

/**
 * The debt, or null when a year's interest is too high for it: then most of it is on a line that the provider lacks.
 * Slight interest shows nothing, since fees and leases cause it too.
 */
export function debtBearing(debt: unknown, interest: unknown, revenue: unknown): number | null {
  const [owed, paid, sales] = [
    strictNumber(debt),
    Math.abs(strictNumber(interest) ?? 0),
    strictNumber(revenue),
  ];
  if (owed === null || sales === null || sales <= 0) return owed;
  return paid > owed * HIGHEST_RATE && paid > sales * SLIGHT_INTEREST ? null : owed;
}

/** The larger of the total and its parts. An amount above the current assets counts something twice. */
export function cashOf(
  totals: unknown,
  cash: unknown,
  investments: unknown,
  currentAssets: unknown,
): number | null {
  const ceiling = largest(currentAssets) || Infinity;
  const inHand = largest(cash);
  const sum = inHand === null ? null : inHand + (largest(investments) ?? 0);
  const whole = largest([...listOf(totals), sum], ceiling);
  // Where a part is missing or the sum is left out, the total must still cover each part.
  return whole === null ? null : largest([whole, inHand, largest(investments, ceiling)], ceiling);
}

/** The newest of several statements' dates, unless one has fallen behind: its age must not hide behind the others. */
export function statementDate(dates: unknown): string | null {
  const times = listOf(dates)
    .flatMap((date) => periodEndOf(date)?.getTime() ?? [])
    .sort((a, b) => a - b);
  const [oldest, newest] = [times[0], times.at(-1)];
  if (oldest === undefined || newest === undefined) return null;
  return new Date(newest - oldest > USUAL_LAG_MS ? oldest : newest).toISOString();
}
