import { fireAlertsOn } from '@/features/alert-triggers/fireAlerts';
import { selectFirst, transaction, type Sql } from '@/services/database/database';
import { failureKindOf } from '@/services/market-data/failures';
import type { Quote } from '@/services/market-data/types';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';

import { compareQuoteTimes } from './priceAge';
import { saveChecks } from './priceChecks';

// Replies overtake each other only within one run of the app, and a count cannot jump as a clock can.
let asked = 0;
const latestAnswered = new Map<string, number>();

async function isTracked(ticker: string): Promise<boolean> {
  return (await selectFirst('SELECT 1 FROM trackedTickers WHERE ticker = ? LIMIT 1', [ticker])) !== null;
}

async function saveUnlessOlder(sql: Sql, ticker: string, quote: Quote, isOvertaken: boolean): Promise<void> {
  const now = services.now();
  const stored = await sql.getFirstAsync<Quote>('SELECT * FROM quotes WHERE ticker = ?', [ticker]);
  const order = compareQuoteTimes(quote.quotedAt, stored?.quotedAt ?? null, now);
  if (stored && (order < 0 || (order === 0 && isOvertaken))) return;
  await sql.runAsync('INSERT OR REPLACE INTO quotes SELECT ?1, ?2, ?3, ?4, ?5 WHERE ?1 IN trackedTickers', [
    ticker,
    quote.price,
    quote.currency,
    quote.quotedAt,
    now.toISOString(),
  ]);
}

/** Stores what becomes of a quote that has just been asked for, and checks it against the alerts. */
export async function recordQuote(ticker: string, reply: Promise<Quote>): Promise<void> {
  const turn = (asked += 1);
  const [outcome] = await Promise.allSettled([reply]);
  const kind = outcome.status === 'rejected' ? failureKindOf(outcome.reason) : null;
  if (kind === 'cancelled' || !(await isTracked(ticker))) return;

  const isOvertaken = turn < (latestAnswered.get(ticker) ?? 0);
  const attemptedAt = services.now().toISOString();
  if (outcome.status === 'fulfilled') {
    if (!isOvertaken) latestAnswered.set(ticker, turn);
    // First, so that a failure to store the price cannot cost an alert.
    await fireAlertsOn(ticker, outcome.value);
    await transaction(async (sql) => {
      await saveUnlessOlder(sql, ticker, outcome.value, turn < (latestAnswered.get(ticker) ?? 0));
      await saveChecks(sql, [ticker], { attemptedAt, failure: null });
    });
  } else if (!isOvertaken) {
    // A rate limit says nothing about this ticker, so it does not lose its turn.
    const check = {
      attemptedAt: kind === 'rateLimit' ? null : attemptedAt,
      failure: causeOf(outcome.reason),
    };
    await transaction((sql) => saveChecks(sql, [ticker], check));
  }
  refreshStoredSoon();
}
