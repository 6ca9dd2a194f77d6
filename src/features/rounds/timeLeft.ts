import { freeScansLeft } from '@/features/premium/freeTier';
import { forecastOf, leastMsFor, type Budget } from '@/services/provider/gateway/budget';
import { services } from '@/services/wiring';
import { localDay } from '@/utils/time';

import type { RoundList } from './round';

type Pace = { startedAt: number; mostNow: number; leastMsFor: (stocks: number) => number };

export async function readPace(
  list: RoundList,
  tickers: string[],
  isPremium: boolean,
  budget: Budget | null,
): Promise<Pace> {
  const free = isPremium ? Infinity : await freeScansLeft(localDay(services.now()));
  const kind = list === 'prices' ? 'quote' : 'scan';
  return {
    startedAt: services.now().getTime(),
    mostNow: Math.min(free, budget ? forecastOf(budget, kind, tickers.length).fitNow : Infinity),
    leastMsFor: (stocks) => (budget ? leastMsFor(budget.limits, stocks * budget.costs[kind]) : 0),
  };
}

/** For the stocks that the plan still allows: the pace so far, or what its limits force if that is longer. */
export function msLeftAt(now: Date, pace: Pace, finished: number, left: number): number | undefined {
  const toCome = Math.min(left, pace.mostNow - finished);
  if (toCome <= 0) return undefined;
  if (finished === 0) return pace.leastMsFor(toCome) || undefined;
  const atThisPace = ((now.getTime() - pace.startedAt) / finished) * toCome;
  // The plan is no longer unused, so the stock just finished is counted again.
  return Math.max(atThisPace, pace.leastMsFor(toCome + 1));
}
