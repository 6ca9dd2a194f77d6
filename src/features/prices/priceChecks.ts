import { change, selectAll, type Sql } from '@/services/database/database';

type PriceCheck = { ticker: string; attemptedAt: string | null; failure: string | null };

/** When each ticker was last asked for, in Unix milliseconds. */
export async function readAttempts(tickers: string[]): Promise<Map<string, number>> {
  const rows = await selectAll<PriceCheck>(
    'SELECT * FROM priceChecks WHERE ticker IN (SELECT value FROM json_each(?))',
    [JSON.stringify(tickers)],
  );
  return new Map(rows.map(({ ticker, attemptedAt }) => [ticker, Date.parse(attemptedAt ?? '') || 0]));
}

/** Why a ticker has no fresh price, for each whose last try failed. */
export async function readPriceFailures(): Promise<Record<string, string | undefined>> {
  const rows = await selectAll<{ ticker: string; failure: string }>(
    'SELECT ticker, failure FROM priceChecks WHERE failure IS NOT NULL',
  );
  return Object.fromEntries(rows.map(({ ticker, failure }) => [ticker, failure]));
}

/** Without `attemptedAt` the tickers keep their turn. Nothing is written for one that was deleted meanwhile. */
export async function saveChecks(
  sql: Sql,
  tickers: string[],
  check: Omit<PriceCheck, 'ticker'>,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO priceChecks (ticker, attemptedAt, failure)
     SELECT value, ?, ? FROM json_each(?) WHERE value IN trackedTickers
     ON CONFLICT (ticker) DO UPDATE SET attemptedAt = ifnull(excluded.attemptedAt, attemptedAt), failure = excluded.failure`,
    [check.attemptedAt, check.failure, JSON.stringify(tickers)],
  );
}

/** After the key or the profile changes, those failures no longer say anything. */
export async function forgetPriceFailures(): Promise<void> {
  await change('DELETE FROM priceChecks WHERE failure IS NOT NULL');
}
