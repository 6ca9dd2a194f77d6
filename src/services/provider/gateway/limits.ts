import { DAY_MS, HOUR_MS } from '@/utils/time';

import type { ProviderProfile } from '../profile/profileSchema';

export type Limits = NonNullable<ProviderProfile['limits']>;

/** A job waits for a second or a minute to pass. Past the limit of one of these it is refused. */
export const PERIODS = ['perMonth', 'perDay', 'perHour'] as const;
const COUNTED_LIMITS = [...PERIODS, 'perMinute', 'perSecond'] as const;

export type Period = (typeof PERIODS)[number];
export type Span = { start: number; end: number };

/** The provider's hour, day or month around a moment. All three turn at `dayStartsAt`, in UTC. */
export function spanOf(period: Period, time: number, { dayStartsAt = '00:00' }: Limits): Span {
  const offset = Date.parse(`1970-01-01T${dayStartsAt}:00Z`);
  if (period === 'perMonth') {
    const moment = new Date(time - offset);
    const first = (months: number) =>
      Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() + months) + offset;
    return { start: first(0), end: first(1) };
  }
  const length = period === 'perDay' ? DAY_MS : HOUR_MS;
  const start = Math.floor((time - offset) / length) * length + offset;
  return { start, end: start + length };
}

/** The saved limits, lowered wherever the others are lower. The day stays the saved one. */
export function tightened(saved: Limits, others: Limits): Limits {
  const lowest = COUNTED_LIMITS.map((name) => [
    name,
    Math.min(saved[name] ?? Infinity, others[name] ?? Infinity),
  ]);
  return { ...Object.fromEntries(lowest), dayStartsAt: saved.dayStartsAt };
}
