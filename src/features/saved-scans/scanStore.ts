import { selectAll, selectFirst } from '@/services/database/database';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import type { SymbolMatch } from '@/services/market-data/types';
import { readTicker } from '@/utils/ticker';

import type { Scan } from './scanRecord';
import { selectSummaries, type ScanSummary } from './scanSummary';

/** False, with nothing saved, at the free plan's limit. */
export async function saveScan(scan: Scan, isPremium: boolean): Promise<boolean> {
  const { saveScans } = await loadLateCode(() => import('./saveScans'));
  return (await saveScans([scan], isPremium)) === 1;
}

export async function newestScanId(ticker: string): Promise<string | null> {
  return (
    (await selectFirst<{ id: string }>('SELECT id FROM newestScans WHERE ticker = ?', [ticker]))?.id ?? null
  );
}

/** The newest scan of each of the stocks that were scanned last. */
export function readRecentScans(limit: number): Promise<ScanSummary[]> {
  return selectSummaries('latest', 'SELECT newestSeq FROM stocks ORDER BY newestSeq DESC LIMIT ?', [limit]);
}

/** The newest scan of each of `tickers` that has one. */
export async function readNewestOf(tickers: string[]): Promise<Record<string, ScanSummary | undefined>> {
  const scans = await selectSummaries(
    'latest',
    'SELECT newestSeq FROM stocks WHERE ticker IN (SELECT value FROM json_each(?))',
    [JSON.stringify(tickers)],
  );
  return Object.fromEntries(scans.map((scan) => [scan.ticker, scan]));
}

export function searchSavedStocks(query: string, limit: number): Promise<SymbolMatch[]> {
  // instr() takes the query as plain text, where LIKE would read % and _ as wildcards.
  // SQLite's upper() leaves accented letters alone, so the query is tried with those in both cases.
  return selectAll(
    `SELECT ticker, companyName AS name FROM (SELECT *, ' ' || upper(replace(companyName, '’', '''')) AS words FROM stocks)
     WHERE instr(ticker, ?1) = 1 OR instr(words, ' ' || ?2) OR instr(words, ' ' || upper(?3))
     ORDER BY ticker = ?1 DESC, instr(ticker, ?1) = 1 DESC, newestSeq DESC LIMIT ?4`,
    [readTicker(query).value ?? query, query.toUpperCase(), query.toLowerCase(), limit],
  );
}
