import { transaction } from '@/services/database/database';
import { failureKindOf, stopsEveryTicker } from '@/services/market-data/failures';
import { sourceFor } from '@/services/market-data/sourceFor';
import { anySignal, type Errand } from '@/services/provider/gateway/errand';
import { lineSignal } from '@/services/provider/gateway/providerLine';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { inTurns } from '@/utils/inTurns';
import { isSampleTicker } from '@/utils/ticker';

import { readAttempts, saveChecks } from './priceChecks';
import { sourcesFor, type RecordingSources } from './sourcesFor';

/** Quotes on their way, so that runs side by side share them. Each gives its failure, or null. */
const underWay = new Map<string, Promise<unknown>>();

async function ask(ticker: string, sources: RecordingSources): Promise<unknown> {
  const failure = await sourceFor(ticker, sources)
    .then(({ source }) => source.getQuote(ticker))
    .then(
      () => null,
      (error: unknown) => error,
    );
  await sources.recorded(ticker);
  return failure;
}

async function askOnce(ticker: string, sources: RecordingSources, since: number): Promise<unknown> {
  const attemptedAt = (await readAttempts([ticker])).get(ticker) ?? 0;
  if (attemptedAt > since && attemptedAt <= services.now().getTime()) return null;
  for (let shared = underWay.get(ticker); shared; shared = underWay.get(ticker)) {
    const failure = await shared;
    // The other run may have been called off while this one still wants the price.
    if (failureKindOf(failure) !== 'cancelled') return failure;
  }
  const own = ask(ticker, sources).finally(() => underWay.delete(ticker));
  underWay.set(ticker, own);
  return own;
}

/**
 * Asks `getQuote` once for each ticker not tried after `since`, the longest untried first, and uses no scan.
 * It stops at a failure that the rest would meet too, which then stands beside each of them.
 */
export async function refreshPrices(tickers: string[], since: number, errand: Errand): Promise<void> {
  const signal = anySignal(await lineSignal(), errand.signal);
  const stop = new AbortController();
  const sources = sourcesFor({ ...errand, signal, dropWaiting: anySignal(stop.signal, errand.dropWaiting) });
  const attempts = await readAttempts(tickers);
  const inOrder = [...new Set(tickers)].sort((a, b) => (attempts.get(a) ?? 0) - (attempts.get(b) ?? 0));
  const missed: string[] = [];
  let stoppedBy: unknown;

  await inTurns(inOrder, async (ticker) => {
    if (signal.aborted || errand.dropWaiting?.aborted) return;
    const failure = await askOnce(ticker, sources, since);
    if (!failure || !stopsEveryTicker(failure) || isSampleTicker(ticker)) return;
    if (failureKindOf(failure) !== 'cancelled') stoppedBy ??= failure;
    if (failureKindOf(failure) === 'cancelled' || !sources.recorded(ticker)) missed.push(ticker);
    stop.abort();
  });

  if (!stoppedBy || signal.aborted || missed.length === 0) return;
  await transaction((sql) => saveChecks(sql, missed, { attemptedAt: null, failure: causeOf(stoppedBy) }));
  refreshStoredSoon();
}
