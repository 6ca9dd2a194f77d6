import { DAY_MS, MINUTE_MS } from '@/utils/time';

import type { ProviderProfile } from '../profile/profileSchema';
import { PERIODS, spanOf, type Limits, type Period } from './limits';
import { totalCost } from './requestCost';
import { SECOND_MS, type RequestCount } from './RequestCount';

export type JobKind = 'scan' | 'quote';

/** What a provider's jobs cost, and what has been used of its plan at the time `at`. */
export type Budget = {
  costs: Record<JobKind, number>;
  limits: Limits;
  used: Record<Period, number>;
  at: number;
};

export type Forecast = {
  requests: number;
  /** What the day and the month still allow. Null with neither limit. */
  leftToday: number | null;
  /** How many of the jobs can run before an hour's, a day's or a month's limit is met. */
  fitNow: number;
  /** The provider's days that the jobs stretch over, today included. Null if one job is larger than a limit. */
  days: number | null;
  /** The least time that the plan's pace leaves for those that fit now. */
  leastMs: number;
};

export function quoteRequestsOf({ requests, quoteRequests }: ProviderProfile): string[] {
  return quoteRequests ?? Object.keys(requests);
}

export function costsOf(profile: ProviderProfile): Budget['costs'] {
  const { requests } = profile;
  const forQuote = quoteRequestsOf(profile).map((name) => requests[name]!);
  return { scan: totalCost(Object.values(requests)), quote: totalCost(forQuote) };
}

export function usedOf(count: RequestCount, limits: Limits): Budget['used'] {
  const used = (period: Period) => count.used(period, limits).all;
  return { perHour: used('perHour'), perDay: used('perDay'), perMonth: used('perMonth') };
}

export function budgetOf(profile: ProviderProfile, count: RequestCount): Budget {
  const { limits = {} } = profile;
  return { costs: costsOf(profile), limits, used: usedOf(count, limits), at: count.now() };
}

function leftIn({ limits, used }: Pick<Budget, 'limits' | 'used'>, periods: readonly Period[]): number {
  return Math.max(0, Math.min(...periods.map((period) => (limits[period] ?? Infinity) - used[period])));
}

export function leftToday(budget: Pick<Budget, 'limits' | 'used'>): number | null {
  const left = leftIn(budget, ['perDay', 'perMonth']);
  return left === Infinity ? null : left;
}

/** The least time that so many requests take on an unused plan. */
export function leastMsFor({ perSecond = Infinity, perMinute = Infinity }: Limits, requests: number): number {
  const turns = (most: number) => Math.max(0, Math.ceil(requests / most) - 1);
  return Math.max(turns(perSecond) * SECOND_MS, turns(perMinute) * MINUTE_MS);
}

function daysFor(budget: Budget, cost: number, jobs: number): number | null {
  const { limits, at } = budget;
  if (PERIODS.some((period) => cost > (limits[period] ?? Infinity))) return null;
  const used = { ...budget.used };
  let time = at;
  for (let left = jobs; ;) {
    const run = Math.min(left, Math.floor(leftIn({ limits, used }, PERIODS) / cost));
    left -= run;
    time += leastMsFor(limits, run * cost);
    if (left === 0)
      return 1 + (spanOf('perDay', time, limits).start - spanOf('perDay', at, limits).start) / DAY_MS;
    for (const period of PERIODS) used[period] += run * cost;
    const spent = PERIODS.find((period) => leftIn({ limits, used }, [period]) < cost)!;
    for (const period of PERIODS) {
      const next = spanOf(spent, time, limits).end;
      if (spanOf(period, next, limits).start === next) used[period] = 0;
    }
    time = spanOf(spent, time, limits).end;
  }
}

/** What so many scans or quotes would take, if nothing else used the plan. */
export function forecastOf(budget: Budget, kind: JobKind, jobs: number): Forecast {
  const cost = budget.costs[kind];
  const fitNow = Math.min(jobs, Math.floor(leftIn(budget, PERIODS) / cost));
  return {
    requests: jobs * cost,
    leftToday: leftToday(budget),
    fitNow,
    days: daysFor(budget, cost, jobs),
    leastMs: leastMsFor(budget.limits, fitNow * cost),
  };
}
