import { readAttempts, readPriceFailures, saveChecks } from '@/features/prices/priceChecks';
import { sourcesFor } from '@/features/prices/sourcesFor';
import { transaction } from '@/services/database/database';
import { failureKindOf } from '@/services/market-data/failures';
import { sourceFor } from '@/services/market-data/sourceFor';
import type { Purpose } from '@/services/provider/gateway/errand';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';

import { markStock } from './roundStore';
import { workThrough, type Turn, type Work, type WorkEnd } from './workThrough';

/** Quotes on their way, so that runs side by side share them. */
const underWay = new Map<string, Promise<void>>();

async function fetchPrice(ticker: string, purpose: Purpose, { stop, onWait }: Turn): Promise<void> {
  const sources = sourcesFor({ purpose, dropWaiting: stop, onWait });
  try {
    await (await sourceFor(ticker, sources)).source.getQuote(ticker);
  } finally {
    await sources.recorded(ticker);
  }
  await markStock('prices', ticker, 'done');
}

/** Asks for a ticker's quote, and settles once it is recorded. */
export async function askPrice(ticker: string, purpose: Purpose, turn: Turn): Promise<boolean> {
  const own = fetchPrice(ticker, purpose, turn).finally(() => underWay.delete(ticker));
  underWay.set(ticker, own);
  await own;
  return true;
}

/** A failure that ended a run stands beside each ticker that was left out, and they keep their turn. */
export async function noteMissedPrices({ error, missed }: WorkEnd): Promise<void> {
  if (!error || failureKindOf(error) === 'cancelled' || missed.length === 0) return;
  await transaction((sql) => saveChecks(sql, missed, { attemptedAt: null, failure: causeOf(error) }));
  refreshStoredSoon();
}

type Refresh = Pick<Work, 'stop' | 'onWait'> & {
  purpose: Purpose;
  /** A ticker that was tried after this time is left out. */
  since: number;
  skipsFailed?: boolean;
};

/** Asks `getQuote` once for each ticker, the longest untried first. Gives the failure that ended it early, if any. */
export async function refreshPrices(tickers: string[], refresh: Refresh): Promise<unknown> {
  const { purpose, since, skipsFailed, ...control } = refresh;
  const failures = skipsFailed ? await readPriceFailures() : {};
  const attempts = await readAttempts(tickers);
  const isDue = (attemptedAt = 0) => attemptedAt <= since || attemptedAt > services.now().getTime();
  const due = [...new Set(tickers)]
    .filter((ticker) => !failures[ticker] && isDue(attempts.get(ticker)))
    .sort((a, b) => (attempts.get(a) ?? 0) - (attempts.get(b) ?? 0));

  const end = await workThrough(due, {
    ...control,
    ask: async (ticker, turn) => {
      await underWay.get(ticker)?.catch(() => undefined);
      return isDue((await readAttempts([ticker])).get(ticker)) && askPrice(ticker, purpose, turn);
    },
  });
  await noteMissedPrices(end);
  return end.error;
}

/** Asks anew for one price that the user is waiting for, and settles once it or its failure is recorded. */
export async function refreshPriceNow(ticker: string): Promise<void> {
  await noteMissedPrices(
    await workThrough([ticker], { ask: (_ticker, turn) => askPrice(ticker, 'user', turn) }),
  );
}
