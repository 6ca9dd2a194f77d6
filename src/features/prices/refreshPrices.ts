import { failureKindOf, MarketDataError } from '@/services/market-data/failures';
import { sourceFor } from '@/services/market-data/sourceFor';
import type { NamedSource } from '@/services/market-data/types';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { isSampleTicker } from '@/utils/ticker';

import { readLastPrices, saveLastPrices, type LastPrice } from './lastPrices';

const AT_A_TIME = 4;

/** Why each ticker that got no fresh price did not. */
export type PriceFailures = Record<string, string>;

/**
 * Asks `getQuote` once per ticker, a few at a time, and uses no scan. A rate limit or a refused key stops it,
 * so the oldest prices go first and none is always the one left out.
 */
export async function refreshPrices(
  tickers: string[],
  onPrice?: (price: LastPrice) => Promise<void>,
): Promise<PriceFailures> {
  const known = await readLastPrices(tickers);
  const fetchedAt = (ticker: string) => Date.parse(known.get(ticker)?.fetchedAt ?? '') || 0;
  const waiting = [...new Set(tickers)].sort((a, b) => fetchedAt(a) - fetchedAt(b));
  const fresh: LastPrice[] = [];
  const failures: PriceFailures = {};
  let provider: Promise<NamedSource> | undefined;
  let stoppedBy: unknown;

  const sources = {
    samples: services.samples,
    connectProvider: () => (provider ??= services.connectProvider()),
  };

  async function fetchPrice(ticker: string): Promise<LastPrice | null> {
    try {
      if (stoppedBy instanceof MarketDataError && !isSampleTicker(ticker)) throw stoppedBy;
      const quote = await (await sourceFor(ticker, sources)).source.getQuote(ticker);
      return { ticker, ...quote, fetchedAt: services.now().toISOString() };
    } catch (error) {
      if (failureKindOf(error) === 'rateLimit' || failureKindOf(error) === 'badKey') stoppedBy = error;
      failures[ticker] = causeOf(error);
      return null;
    }
  }

  async function work(): Promise<void> {
    for (let ticker = waiting.shift(); ticker; ticker = waiting.shift()) {
      const price = await fetchPrice(ticker);
      if (!price) continue;
      fresh.push(price);
      await onPrice?.(price);
    }
  }

  await Promise.all(Array.from({ length: AT_A_TIME }, work));
  if (fresh.length > 0) await saveLastPrices(fresh);
  return failures;
}
