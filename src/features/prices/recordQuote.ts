import { fireAlertsOn } from '@/features/alert-triggers/fireAlerts';
import { jumpAfter, jumpOf } from '@/features/splits/priceJump';
import { selectFirst, transaction, type Sql } from '@/services/database/database';
import { failureKindOf } from '@/services/market-data/failures';
import type { Quote } from '@/services/market-data/types';
import { refreshStoredSoon } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { causeOf } from '@/utils/explainedError';

import { insertRow } from './insertRow';
import { forgetUntrackedPrices, type LastPrice, type StoredQuote } from './lastPrices';
import { compareQuoteTimes } from './priceAge';
import { saveChecks } from './priceChecks';

// Replies overtake each other only within one run of the app, and a count cannot jump as a clock can.
let asked = 0;
const latestAnswered = new Map<string, number>();
const isOvertaken = (ticker: string, turn: number) => turn < (latestAnswered.get(ticker) ?? 0);

async function isTracked(ticker: string): Promise<boolean> {
  return (await selectFirst('SELECT 1 FROM trackedTickers WHERE ticker = ? LIMIT 1', [ticker])) !== null;
}

/** The last price that this quote makes, or null when the stored one is newer. */
async function lastPriceFrom(
  sql: Sql,
  ticker: string,
  { price, currency, quotedAt }: Quote,
  turn: number,
): Promise<LastPrice | null> {
  const now = services.now();
  const fetchedAt = now.toISOString();
  const stored = await sql.getFirstAsync<StoredQuote>('SELECT * FROM quotes WHERE ticker = ?', [ticker]);
  const order = compareQuoteTimes(quotedAt, stored?.quotedAt ?? null, now);
  if (stored && (order < 0 || (order === 0 && isOvertaken(ticker, turn)))) return null;
  const isComparable = stored?.currency === currency && !stored.isBeforeSplit;
  const jump = isComparable ? jumpAfter(jumpOf(stored), stored.price, price, fetchedAt) : null;
  return { ticker, price, currency, quotedAt, fetchedAt, jump };
}

async function recordPrice(ticker: string, quote: Quote, turn: number): Promise<void> {
  const taken: LastPrice[] = [];
  try {
    await transaction(async (sql) => {
      const lastPrice = await lastPriceFrom(sql, ticker, quote, turn);
      if (lastPrice) {
        taken.push(lastPrice);
        const { jump, ...row } = lastPrice;
        await insertRow(sql, 'quotes', { ...row, ...jump }, 'REPLACE');
      }
      await saveChecks(sql, [ticker], { attemptedAt: services.now().toISOString(), failure: null });
      // Its last holding or alert may have been deleted meanwhile.
      await forgetUntrackedPrices(sql);
    });
  } finally {
    // A failure to store the price must not cost an alert.
    for (const lastPrice of taken) await fireAlertsOn(lastPrice);
  }
}

/** Stores what becomes of a quote that has just been asked for, and checks a price that is kept against the alerts. */
export async function recordQuote(ticker: string, reply: Promise<Quote>): Promise<void> {
  const turn = (asked += 1);
  const [outcome] = await Promise.allSettled([reply]);
  const kind = outcome.status === 'rejected' ? failureKindOf(outcome.reason) : null;
  if (kind === 'cancelled' || !(await isTracked(ticker))) return;

  if (outcome.status === 'fulfilled') {
    if (!isOvertaken(ticker, turn)) latestAnswered.set(ticker, turn);
    await recordPrice(ticker, outcome.value, turn);
  } else if (!isOvertaken(ticker, turn)) {
    // A rate limit says nothing about this ticker, so it does not lose its turn.
    const check = {
      attemptedAt: kind === 'rateLimit' ? null : services.now().toISOString(),
      failure: causeOf(outcome.reason),
    };
    await transaction((sql) => saveChecks(sql, [ticker], check));
  }
  refreshStoredSoon();
}
