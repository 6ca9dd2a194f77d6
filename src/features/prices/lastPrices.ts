import { selectAll, transaction } from '@/services/database/database';
import type { Quote } from '@/services/market-data/types';

export type LastPrice = Quote & { ticker: string; fetchedAt: string };

/** A ticker's last price: its stored quote, kept while it is held or has an alert, or else its newest scan's. */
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

/** Writes to a holding or an alert, and forgets the price of any ticker that nothing needs afterwards. */
export function changeTracked(statement: string, params: (string | number | null)[]): Promise<void> {
  return transaction(async (sql) => {
    await sql.runAsync(statement, params);
    await sql.execAsync(
      'DELETE FROM quotes WHERE ticker NOT IN trackedTickers; DELETE FROM priceChecks WHERE ticker NOT IN trackedTickers',
    );
  });
}
