import { withLastPrices, type LastPrice } from '@/features/prices/lastPrices';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { change, selectAll, selectFirst, transaction, type Sql } from '@/services/database/database';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';

export const WATCHLIST_LIMIT = 100;

export type WatchItem = { ticker: string; addedAt: string; sortOrder: number; lastScanId: string | null };
export type WatchedStock = { item: WatchItem; scan: ScanSummary | null; lastPrice: LastPrice | null };

/** The last scan is looked up, not stored, so deleting one can never leave a row pointing at nothing. */
export async function readWatchlist(): Promise<WatchedStock[]> {
  const items = await selectAll<Omit<WatchItem, 'lastScanId'>>(
    'SELECT ticker, addedAt, sortOrder FROM watchItems ORDER BY sortOrder',
  );
  const scans = await readNewestOf(items.map(({ ticker }) => ticker));
  return (await withLastPrices(items)).map(({ lastPrice, ...item }) => {
    const scan = scans[item.ticker] ?? null;
    return { item: { ...item, lastScanId: scan?.id ?? null }, scan, lastPrice };
  });
}

export async function isWatched(ticker: string): Promise<boolean> {
  return (await selectFirst('SELECT 1 FROM watchItems WHERE ticker = ?', [ticker])) !== null;
}

/** What became of each ticker that was offered to the watchlist. */
export type Additions = { added: string[]; duplicates: string[]; pastLimit: string[] };

export const WATCHLIST_FULL = `Watchlist is full (${WATCHLIST_LIMIT})`;

async function sortOut(sql: Sql, tickers: string[]): Promise<Additions> {
  const items = await sql.getAllAsync<WatchItem>('SELECT ticker FROM watchItems');
  const taken = new Set(items.map(({ ticker }) => ticker));
  const additions: Additions = { added: [], duplicates: [], pastLimit: [] };
  for (const ticker of tickers) {
    const hasRoom = items.length + additions.added.length < WATCHLIST_LIMIT;
    additions[taken.has(ticker) ? 'duplicates' : hasRoom ? 'added' : 'pastLimit'].push(ticker);
    taken.add(ticker);
  }
  return additions;
}

/** Adds at the end of the list, in the order given. */
export function watchAll(tickers: string[]): Promise<Additions> {
  return transaction(async (sql) => {
    const additions = await sortOut(sql, tickers);
    await sql.runAsync(
      `INSERT INTO watchItems (ticker, addedAt, sortOrder)
       SELECT value, ?, key + (SELECT ifnull(MAX(sortOrder) + 1, 0) FROM watchItems) FROM json_each(?)`,
      [services.now().toISOString(), JSON.stringify(additions.added)],
    );
    return additions;
  });
}

export async function watch(ticker: string): Promise<void> {
  const { duplicates, pastLimit } = await watchAll([ticker]);
  if (duplicates.length > 0) throw new ExplainedError(`${ticker} is already on your watchlist`);
  if (pastLimit.length > 0) throw new ExplainedError(WATCHLIST_FULL);
}

/** Undoes a removal, putting the row back in its place. */
export function restoreWatched({ ticker, addedAt, sortOrder }: WatchItem): Promise<void> {
  return transaction(async (sql) => {
    const { duplicates, pastLimit } = await sortOut(sql, [ticker]);
    if (duplicates.length > 0) return;
    if (pastLimit.length > 0) throw new ExplainedError(WATCHLIST_FULL);
    // Room is made only if a later row took the place, so that other removed rows still find theirs.
    await sql.runAsync(
      `UPDATE watchItems SET sortOrder = sortOrder + 1
       WHERE sortOrder >= ?1 AND ?1 IN (SELECT sortOrder FROM watchItems)`,
      [sortOrder],
    );
    await sql.runAsync('INSERT INTO watchItems (ticker, addedAt, sortOrder) VALUES (?, ?, ?)', [
      ticker,
      addedAt,
      sortOrder,
    ]);
  });
}

export async function unwatch(...tickers: string[]): Promise<void> {
  await change('DELETE FROM watchItems WHERE ticker IN (SELECT value FROM json_each(?))', [
    JSON.stringify(tickers),
  ]);
}

/** The given tickers swap among the places they already hold, so rows hidden by a filter stay where they are. */
export function reorderWatchlist(shownOrder: string[]): Promise<void> {
  return transaction(async (sql) => {
    const places = await sql.getAllAsync<WatchItem>(
      'SELECT ticker, sortOrder FROM watchItems WHERE ticker IN (SELECT value FROM json_each(?)) ORDER BY sortOrder',
      [JSON.stringify(shownOrder)],
    );
    const stillWatched = shownOrder.filter((ticker) => places.some((place) => place.ticker === ticker));
    await sql.runAsync(
      'UPDATE watchItems SET sortOrder = moved.value FROM json_each(?) moved WHERE ticker = moved.key',
      [JSON.stringify(Object.fromEntries(stillWatched.map((ticker, i) => [ticker, places[i]?.sortOrder])))],
    );
  });
}
