import { withFlags, type ScanSummary } from '@/features/saved-scans/scanStore';
import { change, selectAll, selectFirst, transaction } from '@/services/database/database';
import { services } from '@/services/wiring';
import { ExplainedError } from '@/utils/explainedError';

export const WATCHLIST_LIMIT = 100;

export type WatchItem = { ticker: string; addedAt: string; sortOrder: number; lastScanId: string | null };
export type WatchedStock = { item: WatchItem; scan: ScanSummary | null };

/** The last scan is looked up, not stored, so deleting one can never leave a row pointing at nothing. */
export async function readWatchlist(): Promise<WatchedStock[]> {
  const rows = await selectAll<ScanSummary & Omit<WatchItem, 'lastScanId'>>(
    `SELECT scans.*, watchItems.* FROM watchItems
     LEFT JOIN stocks USING (ticker) LEFT JOIN scans ON scans.seq = stocks.newestSeq ORDER BY sortOrder`,
  );
  return rows.map(({ addedAt, sortOrder, ...scan }) => ({
    item: { ticker: scan.ticker, addedAt, sortOrder, lastScanId: scan.id },
    scan: scan.id ? withFlags(scan) : null,
  }));
}

export async function isWatched(ticker: string): Promise<boolean> {
  return (await selectFirst('SELECT 1 FROM watchItems WHERE ticker = ?', [ticker])) !== null;
}

export function watch(ticker: string): Promise<void> {
  return transaction(async (sql) => {
    const items = await sql.getAllAsync<WatchItem>(
      'SELECT ticker, sortOrder FROM watchItems ORDER BY sortOrder',
    );
    if (items.some((item) => item.ticker === ticker))
      throw new ExplainedError(`${ticker} is already on your watchlist`);
    if (items.length >= WATCHLIST_LIMIT) throw new ExplainedError(`Watchlist is full (${WATCHLIST_LIMIT})`);
    const sortOrder = (items.at(-1)?.sortOrder ?? -1) + 1;
    await sql.runAsync('INSERT INTO watchItems VALUES (?, ?, ?)', [
      ticker,
      services.now().toISOString(),
      sortOrder,
    ]);
  });
}

export async function unwatch(ticker: string): Promise<void> {
  await change('DELETE FROM watchItems WHERE ticker = ?', [ticker]);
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
