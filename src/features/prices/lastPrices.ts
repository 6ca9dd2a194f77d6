import { change, selectAll, transaction } from '@/services/database/database';
import type { Quote } from '@/services/market-data/types';

export type LastPrice = Quote & { ticker: string; fetchedAt: string };

/** A ticker's last price: its stored quote, which every scan also updates, or else its newest scan's. */
export async function readLastPrices(tickers: string[]): Promise<Map<string, LastPrice>> {
  const rows = await selectAll<LastPrice>(
    `SELECT ticker, price, currency, quotedAt, fetchedAt FROM quotes WHERE ticker IN (SELECT value FROM json_each(?1))
     UNION ALL
     SELECT ticker, price, currency, quotedAt, scannedAt FROM newestScans
     WHERE ticker IN (SELECT value FROM json_each(?1)) AND ticker NOT IN (SELECT ticker FROM quotes)`,
    [JSON.stringify(tickers)],
  );
  return new Map(rows.map((row) => [row.ticker, row]));
}

export type Priced<T> = T & { lastPrice: LastPrice | null };

export async function withLastPrices<T extends { ticker: string }>(records: T[]): Promise<Priced<T>[]> {
  const prices = await readLastPrices(records.map(({ ticker }) => ticker));
  return records.map((record) => ({ ...record, lastPrice: prices.get(record.ticker) ?? null }));
}

/** Stores only quotes that a holding or an alert still needs, so nothing is written back after a deletion. */
export async function saveLastPrices(prices: LastPrice[]): Promise<void> {
  await change(
    `INSERT OR REPLACE INTO quotes
     SELECT value ->> 'ticker', value ->> 'price', value ->> 'currency', value ->> 'quotedAt', value ->> 'fetchedAt'
     FROM json_each(?) WHERE value ->> 'ticker' IN trackedTickers`,
    [JSON.stringify(prices)],
  );
}

/** Writes to a holding or an alert, and forgets any quote that nothing needs afterwards. */
export function changeTracked(statement: string, params: (string | null)[]): Promise<void> {
  return transaction(async (sql) => {
    await sql.runAsync(statement, params);
    await sql.execAsync('DELETE FROM quotes WHERE ticker NOT IN trackedTickers');
  });
}
