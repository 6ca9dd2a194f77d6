import { freeScansLeft } from '@/features/premium/freeTier';
import { sourcesFor } from '@/features/prices/sourcesFor';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { saveScan } from '@/features/saved-scans/scanStore';
import { fetchScan } from '@/features/scan/runScan';
import { logFailure } from '@/services/failureLog';
import {
  failureKindOf,
  MarketDataError,
  ProviderDownError,
  stopsEveryTicker,
} from '@/services/market-data/failures';
import { anySignal, isLongWait } from '@/services/provider/gateway/errand';
import { lineSignal } from '@/services/provider/gateway/providerLine';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { AT_A_TIME, inTurns } from '@/utils/inTurns';
import { isSampleTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { listReader, type ListScan } from './listScan';
import { msLeftAt, type Pace } from './timeLeft';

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
  const haltAt = (error: unknown) => {
    logFailure(error);
    round = { ...round, error: round.error ?? error };
    halt.abort();
  };

  const pace: Pace = { startedAt: services.now().getTime(), mostToday: Infinity, leastMsFor: () => 0 };
  const saves: Promise<void>[] = [];
  const readList = listReader(start.list, services.now);
  const unanswered = new Map<string, ProviderDownError>();
  let finished = 0;

  function finish(ticker: string, changes: Partial<ListScan>): void {
    const left = without(ticker);
    finished += 1;
    update({ ...changes, left, msLeft: msLeftAt(services.now(), pace, finished, left.length) });
  }

  function fail(ticker: string, error: unknown): void {
    finish(ticker, { failures: [...round.failures, { ticker, message: causeOf(error) }] });
  }

  async function save(scan: Scan): Promise<void> {
    if (!(await saveScan(scan, isPremium))) return halt.abort();
    finish(scan.ticker, { savedIds: [...round.savedIds, scan.id] });
    refreshStoredSoon();
  }

  async function dropUnlessDue(ticker: string, dropped: AbortController): Promise<void> {
    const { listed, due } = await readList();
    if (due.includes(ticker) || !round.left.includes(ticker)) return;
    dropped.abort();
    update({ left: without(ticker), skipped: round.skipped + Number(listed.includes(ticker)) });
  }

  /** True when it gave a scan. */
  async function scanOne(ticker: string): Promise<boolean> {
    const dropped = new AbortController();
    const onWait = (ms: number) => {
      const waitSeconds = isLongWait(ms) ? Math.ceil(ms / 1000) : 0;
      if (waitSeconds !== round.waitSeconds) update({ waitSeconds });
      if (waitSeconds > 0) dropUnlessDue(ticker, dropped).catch(haltAt);
    };
    try {
      await dropUnlessDue(ticker, dropped);
      if (dropped.signal.aborted) return false;
      const dropWaiting = anySignal(halt.signal, dropped.signal);
      const scan = await fetchScan(ticker, sourcesFor({ purpose: 'list', signal, dropWaiting, onWait }));
      // The next request does not wait for the disk.
      if (!signal.aborted) saves.push(save(scan).catch(haltAt));
      return true;
    } catch (error) {
      if (failureKindOf(error) === 'cancelled') return false;
      if (stopsEveryTicker(error)) {
        // It goes last, in case the fault is its own and would stop every Continue too.
        round = { ...round, left: [...without(ticker), ticker] };
        if (error instanceof ProviderDownError) unanswered.set(ticker, error);
        else haltAt(error);
      } else fail(ticker, error);
      return false;
    }
  }

  try {
    const { listed, due } = await readList();
    const kept = round.left.filter((ticker) => listed.includes(ticker));
    // A continued round keeps its own order.
    const [order, others] = start.state === 'running' ? [due, kept] : [kept, due];
    const left = order.filter((ticker) => others.includes(ticker));
    update({ left, skipped: round.skipped + kept.length - left.length });

    // A free user's requests stop at the day's remainder, and a ticker that fails passes its place on.
    let room = isPremium ? Infinity : await freeScansLeft(localDay(services.now()));
    // A failure to connect is met again, and reported, by the first real ticker.
    const provider = left.every(isSampleTicker) ? null : await services.connectProvider().catch(() => null);
    if (provider) pace.leastMsFor = provider.leastMsFor;
    pace.mostToday = Math.min(room, provider?.scansADay ?? Infinity);
    update({ msLeft: msLeftAt(services.now(), pace, 0, left.length) || undefined });

    const isOver = () => signal.aborted || halt.signal.aborted;
    for (let waiting = left; room > 0 && waiting.length > 0 && !isOver();) {
      const batch = waiting.slice(0, room);
      waiting = waiting.slice(batch.length);
      await inTurns(batch, async (ticker) => {
        if (!isOver() && (await scanOne(ticker))) room -= 1;
        // A 5xx may be this ticker's own. If it is the provider's, every turn soon ends at one.
        return unanswered.has(ticker) ? 'retire' : undefined;
      });
      const [outage] = unanswered.values();
      if (unanswered.size >= (saves.length > 0 ? AT_A_TIME : 2)) haltAt(outage);
    }
  } catch (error) {
    haltAt(error);
  }
  await Promise.all(saves);

  if (round.error) return { ...round, state: 'failed' };
  unanswered.forEach((error, ticker) => fail(ticker, error));
  if (round.left.length === 0) return { ...round, state: 'done' };
  if (stop.aborted) return { ...round, state: 'stopped' };
  return signal.aborted
    ? { ...round, state: 'failed', error: new MarketDataError('cancelled') }
    : { ...round, state: 'limit' };
}
