import { freeScansLeft } from '@/features/premium/freeTier';
import { sourcesFor } from '@/features/prices/sourcesFor';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { saveScan } from '@/features/saved-scans/scanStore';
import { fetchScan } from '@/features/scan/runScan';
import { logFailure } from '@/services/failureLog';
import { failureKindOf, MarketDataError, stopsEveryTicker } from '@/services/market-data/failures';
import { anySignal } from '@/services/provider/errand';
import { lineSignal } from '@/services/provider/providerLine';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { inTurns } from '@/utils/inTurns';
import { isSampleTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { dueForScan, type ListScan } from './listScan';

// Shorter waits are the ordinary pace of a per-second limit.
const SHORT_WAIT_MS = 2000;

type Options = { isPremium: boolean; stop: AbortSignal; onProgress: (round: ListScan) => void };

/** Scans what is left of a round. Each scan is saved as it lands, so ending midway loses none. */
export async function runListScan(
  start: ListScan,
  { isPremium, stop, onProgress }: Options,
): Promise<ListScan> {
  let round: ListScan = { ...start, state: 'running', error: undefined, msLeft: undefined, waitSeconds: 0 };
  const update = (changes: Partial<ListScan>) => onProgress((round = { ...round, ...changes }));
  const without = (ticker: string) => round.left.filter((other) => other !== ticker);

  const signal = anySignal(await lineSignal(), stop);
  const halt = new AbortController();
  const onWait = (ms: number) => {
    const waitSeconds = ms > SHORT_WAIT_MS ? Math.ceil(ms / 1000) : 0;
    if (waitSeconds !== round.waitSeconds) update({ waitSeconds });
  };
  const sources = sourcesFor({ purpose: 'list', signal, dropWaiting: halt.signal, onWait });
  const haltAt = (error: unknown) => {
    logFailure(error);
    round = { ...round, error: round.error ?? error };
    halt.abort();
  };

  const startedAt = services.now().getTime();
  const saves: Promise<void>[] = [];
  let leastMsFor = (_scans: number) => 0;
  let finished = 0;

  function finish(ticker: string, changes: Partial<ListScan>): void {
    const left = without(ticker);
    finished += 1;
    // The plan is no longer unused, so the scan just made is counted again.
    const atThisPace = ((services.now().getTime() - startedAt) / finished) * left.length;
    update({
      ...changes,
      left,
      msLeft: Math.max(atThisPace, left.length > 0 ? leastMsFor(left.length + 1) : 0),
    });
  }

  async function save(scan: Scan): Promise<void> {
    if (!(await saveScan(scan, isPremium))) return halt.abort();
    finish(scan.ticker, { savedIds: [...round.savedIds, scan.id] });
    refreshStoredSoon();
  }

  /** True when it gave a scan. */
  async function scanOne(ticker: string): Promise<boolean> {
    try {
      const scan = await fetchScan(ticker, sources);
      // The next request does not wait for the disk.
      if (!signal.aborted) saves.push(save(scan).catch(haltAt));
      return true;
    } catch (error) {
      if (failureKindOf(error) === 'cancelled') return false;
      if (stopsEveryTicker(error)) {
        // It goes last, in case the fault is its own and would stop every Continue too.
        round = { ...round, left: [...without(ticker), ticker] };
        haltAt(error);
      } else finish(ticker, { failures: [...round.failures, { ticker, message: causeOf(error) }] });
      return false;
    }
  }

  try {
    const due = await dueForScan(round.left, services.now());
    const isContinued = start.state !== 'running';
    update({
      left: isContinued ? round.left.filter((ticker) => due.includes(ticker)) : due,
      skipped: round.skipped + round.left.length - due.length,
    });
    if (!due.every(isSampleTicker)) {
      // A failure to connect is met again, and reported, by the first real ticker.
      leastMsFor = (await sources.connectProvider().catch(() => null))?.leastMsFor ?? leastMsFor;
      update({ msLeft: leastMsFor(due.length) || undefined });
    }

    // A free user's requests stop at the day's remainder, and a ticker that fails passes its place on.
    let room = isPremium ? Infinity : await freeScansLeft(localDay(services.now()));
    const isOver = () => signal.aborted || halt.signal.aborted;
    for (let waiting = round.left; room > 0 && waiting.length > 0 && !isOver();) {
      const batch = waiting.slice(0, room);
      waiting = waiting.slice(batch.length);
      await inTurns(batch, async (ticker) => {
        if (!isOver() && (await scanOne(ticker))) room -= 1;
      });
    }
  } catch (error) {
    haltAt(error);
  }
  await Promise.all(saves);

  if (round.error) return { ...round, state: 'failed' };
  if (round.left.length === 0) return { ...round, state: 'done' };
  if (stop.aborted) return { ...round, state: 'stopped' };
  return signal.aborted
    ? { ...round, state: 'failed', error: new MarketDataError('cancelled') }
    : { ...round, state: 'limit' };
}
