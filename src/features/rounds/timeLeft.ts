import { freeScansLeft } from '@/features/premium/freeTier';
import { services } from '@/services/wiring';
import { isSampleTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import type { RoundList } from './round';

type Pace = { startedAt: number; mostNow: number; leastMsFor: (stocks: number) => number };

export async function readPace(list: RoundList, tickers: string[], isPremium: boolean): Promise<Pace> {
  const free = isPremium ? Infinity : await freeScansLeft(localDay(services.now()));
  const provider =
    list === 'prices' || tickers.every(isSampleTicker)
      ? null
      : await services.connectProvider().catch(() => null);
  return {
    startedAt: services.now().getTime(),
    mostNow: Math.min(free, provider?.scansADay ?? Infinity),
    leastMsFor: provider?.leastMsFor ?? (() => 0),
  };
}

/** For the stocks that the plan still allows: the pace so far, or what its limits force if that is longer. */
export function msLeftAt(now: Date, pace: Pace, finished: number, left: number): number | undefined {
  const { startedAt, mostNow, leastMsFor } = pace;
  const toCome = Math.min(left, mostNow - finished);
  if (toCome <= 0) return undefined;
  if (finished === 0) return leastMsFor(toCome) || undefined;
  const atThisPace = ((now.getTime() - startedAt) / finished) * toCome;
  // The plan is no longer unused, so the stock just finished is counted again.
  return Math.max(atThisPace, leastMsFor(toCome + 1));
}
