import { jumpOf, type JumpColumns, type PriceJump } from '@/features/splits/priceJump';
import { selectAll, type Sql } from '@/services/database/database';
import type { Quote } from '@/services/market-data/types';

export type LastPrice = Quote & { ticker: string; fetchedAt: string; jump: PriceJump | null };

/** A row of `quotes`, which has one for each held or alerted ticker that has had a price. */
export type StoredQuote = Omit<LastPrice, 'jump'> & JumpColumns & { isBeforeSplit: number };

// Figures that a person entered are no quote.
const SCANNED_PRICES = `
  SELECT ticker, price, currency, quotedAt, scannedAt FROM json_each(?1) JOIN scans ON seq =
    (SELECT seq FROM scans WHERE ticker = value AND NOT isEntered ORDER BY seq DESC LIMIT 1)
  WHERE ticker NOT IN (SELECT ticker FROM quotes)`;

/** A ticker's last price: its stored quote, or else its newest scan's. */
export async function readLastPrices(tickers: string[]): Promise<Map<string, LastPrice>> {
  const rows = await selectAll<StoredQuote>(
    `SELECT ticker, price, currency, quotedAt, fetchedAt, jumpedFrom, jumpedTo, jumpedAt FROM quotes
     WHERE ticker IN (SELECT value FROM json_each(?1)) AND NOT isBeforeSplit
     UNION ALL SELECT *, NULL, NULL, NULL FROM (${SCANNED_PRICES})`,
    [JSON.stringify([...new Set(tickers)])],
  );
  return new Map(
    rows.map(({ ticker, price, currency, quotedAt, fetchedAt, ...jump }) => [
      ticker,
      { ticker, price, currency, quotedAt, fetchedAt, jump: jumpOf(jump) },
    ]),
  );
}

export type Priced<T> = T & { lastPrice: LastPrice | null };

export async function withLastPrices<T extends { ticker: string }>(records: T[]): Promise<Priced<T>[]> {
  const prices = await readLastPrices(records.map(({ ticker }) => ticker));
  return records.map((record) => ({ ...record, lastPrice: prices.get(record.ticker) ?? null }));
}

/** Gives a newly tracked ticker its scan's price, so that the next one is compared with it. */
export async function keepScannedPrice(sql: Sql, ticker: string): Promise<void> {
  await sql.runAsync(`INSERT INTO quotes (ticker, price, currency, quotedAt, fetchedAt) ${SCANNED_PRICES}`, [
    JSON.stringify([ticker]),
  ]);
}

export function forgetUntrackedPrices(sql: Sql): Promise<void> {
  return sql.execAsync(
    'DELETE FROM quotes WHERE ticker NOT IN trackedTickers; DELETE FROM priceChecks WHERE ticker NOT IN trackedTickers',
  );
}
