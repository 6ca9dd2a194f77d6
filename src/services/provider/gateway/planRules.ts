import { MINUTE_MS } from '@/utils/time';

import { MarketDataError } from '../../market-data/failures';
import type { Purpose } from './job';
import { PERIODS, spanOf, type Limits } from './limits';
import { SECOND_MS, type RequestCount, type Sent, type Used } from './RequestCount';
import { keptBack, planSpent } from './spentPlan';

/** A plan's limits, and what a scan costs on it. */
export type Plan = { limits: Limits; scanCost: number };

/** A whole job's cost, and what it must leave for alerts. */
export type Demand = { purpose: Purpose; cost: number; keptForAlerts?: number };

export function isAutomatic(purpose: Purpose): boolean {
  return purpose !== 'user' && purpose !== 'round';
}

/** Why a job must not begin, or null. `besides` is what other jobs will add to the count, or take off it. */
export function refusalOf(
  { purpose, cost, keptForAlerts }: Demand,
  { limits, scanCost }: Plan,
  count: RequestCount,
  besides: Used,
): MarketDataError | null {
  const periods = PERIODS.flatMap((period) => {
    const most = limits[period] ?? Infinity;
    if (most === Infinity) return [];
    const { all, automatic } = count.used(period, limits);
    const left = Math.max(0, most - all - besides.all);
    const shareLeft = most / 2 - automatic - besides.automatic;
    return [{ period, most, left, shareLeft, endsAt: spanOf(period, count.now(), limits).end }];
  });
  const spent = periods.find(({ most }) => cost > most) ?? periods.find(({ left }) => cost > left);
  if (spent) return planSpent({ ...spent, cost });

  for (const limit of periods) {
    const { most, left, shareLeft } = limit;
    if (left - cost < (keptForAlerts ?? 0)) return keptBack('alerts', limit);
    if (!isAutomatic(purpose)) continue;
    if (cost > shareLeft || (left >= scanCost && left - cost < scanCost)) return keptBack('scans', limit);
    const alertsPart = keptForAlerts === 0 ? 0 : Math.max(Math.floor(most / 4), keptForAlerts ?? 0);
    if (purpose !== 'alerts' && shareLeft - cost < alertsPart) return keptBack('alerts', limit);
  }
  return isAutomatic(purpose) && count.wasJustRateLimited() ? new MarketDataError('rateLimit') : null;
}

/** When `cost` more fits among the requests of the last `spanMs`. One that costs more than `most` goes alone. */
function freeAt(recent: Sent[], cost: number, most: number, spanMs: number): number {
  if (most === Infinity) return 0;
  let room = most - cost;
  const inTheWay = [...recent].sort((a, b) => b.at - a.at).find((sent) => (room -= sent.cost) < 0);
  return inTheWay ? inTheWay.at + spanMs : 0;
}

/** How long the per-second and per-minute limits hold a request back. */
export function paceWaitMs(cost: number, { limits }: Plan, count: RequestCount): number {
  const { perSecond = Infinity, perMinute = Infinity } = limits;
  const recent = count.recent();
  const at = Math.max(freeAt(recent, cost, perSecond, SECOND_MS), freeAt(recent, cost, perMinute, MINUTE_MS));
  return Math.max(0, at - count.now());
}

/**
 * How long automatic work waits for its share of the minute: at most half, and no more than leaves room for a scan.
 * Where that is less than one job, jobs go singly, so that alerts still work on the smallest plans.
 */
export function shareWaitMs(jobCost: number, { limits, scanCost }: Plan, count: RequestCount): number {
  const { perMinute = Infinity } = limits;
  const share = Math.min(Math.floor(perMinute / 2), perMinute - scanCost);
  const automatic = count.recent().filter((sent) => sent.automatic);
  const spanMs = jobCost > perMinute / 2 ? 2 * MINUTE_MS : MINUTE_MS;
  return Math.max(0, freeAt(automatic, jobCost, share, spanMs) - count.now());
}
