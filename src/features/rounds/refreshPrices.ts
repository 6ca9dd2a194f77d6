import { readAttempts, readPriceFailures, saveChecks } from '@/features/prices/priceChecks';
import { quoteRecorded, recordingQuote } from '@/features/scan/quoteRecording';
import { selectAll, transaction } from '@/services/database/database';
import { failureKindOf } from '@/services/market-data/failures';
import { requestQuote } from '@/services/market-data/stockRequests';
import type { JobOptions, Purpose } from '@/services/provider/gateway/job';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';
import { isSampleTicker } from '@/utils/ticker';

import { markStock } from './roundStore';
import { workThrough, type Work, type WorkEnd } from './workThrough';

/** Portfolio's quotes leave enough of the plan for one check of the alerts. */
export async function priceJobFor(purpose: Purpose): Promise<JobOptions> {
  if (purpose !== 'portfolio') return { purpose };
  const alerted = await selectAll<{ ticker: string }>(
    "SELECT DISTINCT ticker FROM alerts WHERE state = 'ACTIVE'",
  );
  return { purpose, keepForAlerts: alerted.filter(({ ticker }) => !isSampleTicker(ticker)).length };
}

/** A failure that ended a run stands beside each ticker that was left out, and they keep their turn. */
export async function noteMissedPrices({ error, missed }: WorkEnd): Promise<void> {
  if (!error || failureKindOf(error) === 'cancelled' || missed.length === 0) return;
  await transaction((sql) => saveChecks(sql, missed, { attemptedAt: null, failure: causeOf(error) }));
  refreshStoredSoon();
}

/** Asks for a ticker's quote, and settles once it or its failure is recorded. */
export async function askPrice(ticker: string, job: JobOptions): Promise<void> {
  const [reply] = await Promise.allSettled([requestQuote(services, ticker, recordingQuote(ticker, job))]);
  const recorded = quoteRecorded(ticker);
  await recorded;
  if (reply.status === 'fulfilled') return markStock('prices', ticker, 'done');
  if (!recorded) await noteMissedPrices({ error: reply.reason, missed: [ticker] });
  throw reply.reason;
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
  const job = await priceJobFor(purpose);
  const failures = skipsFailed ? await readPriceFailures() : {};
  const attempts = await readAttempts(tickers);
  const isDue = (attemptedAt = 0) => attemptedAt <= since || attemptedAt > services.now().getTime();
  const due = [...new Set(tickers)]
    .filter((ticker) => !failures[ticker] && isDue(attempts.get(ticker)))
    .sort((a, b) => (attempts.get(a) ?? 0) - (attempts.get(b) ?? 0));

  const end = await workThrough(due, {
    ...control,
    async ask(ticker, turn) {
      // A scan or another run may have asked meanwhile.
      await quoteRecorded(ticker);
      if (!isDue((await readAttempts([ticker])).get(ticker))) return false;
      await askPrice(ticker, { ...turn, ...job });
      return true;
    },
  });
  await noteMissedPrices(end);
  return end.error;
}

/** Asks anew for a price that the user is waiting for. A failure shows beside that price. */
export async function refreshPriceNow(ticker: string): Promise<void> {
  await askPrice(ticker, { purpose: 'user' }).catch((error) => {
    if (!failureKindOf(error)) throw error;
  });
}
