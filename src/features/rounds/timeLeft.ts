import type { ProviderConnection } from '@/services/provider/gateway/connection';

export type Pace = Pick<ProviderConnection, 'leastMsFor'> & { startedAt: number; mostToday: number };

/** For the scans that can still run today: the pace so far, or what the plan's limits force if that is longer. */
export function msLeftAt(
  now: Date,
  { startedAt, mostToday, leastMsFor }: Pace,
  finished: number,
  left: number,
): number {
  const toCome = Math.min(left, mostToday - finished);
  if (toCome <= 0) return 0;
  if (finished === 0) return leastMsFor(toCome);
  const atThisPace = ((now.getTime() - startedAt) / finished) * toCome;
  // The plan is no longer unused, so the scan just made is counted again.
  return Math.max(atThisPace, leastMsFor(toCome + 1));
}
