import { countFreeScan } from '@/features/premium/freeTier';
import { selectAll, selectFirst, transaction } from '@/services/database/database';
import type { SymbolMatch } from '@/services/market-data/types';
import { readTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { encodeScan } from './scanCodec';
import type { Scan } from './scanRecord';
import { SUMMARY_FIELDS, withFlags, type ScanSummary } from './scanSummary';

/** Saves, and on the free plan counts, in one transaction. False, with nothing saved, at that plan's limit. */
export function saveScan(scan: Scan, isPremium: boolean): Promise<boolean> {
  return transaction(async (sql) => {
    if (!isPremium && !(await countFreeScan(sql, localDay(new Date(scan.scannedAt))))) return false;
    const values = SUMMARY_FIELDS.map((field) => scan[field]);
    const { lastInsertRowId } = await sql.runAsync(
      `INSERT INTO scans (halalStatus, ${SUMMARY_FIELDS}) VALUES (?, ${values.map(() => '?')})`,
      [scan.halal.status, ...values],
    );
    await sql.runAsync('INSERT INTO scanRecords VALUES (?, ?)', [lastInsertRowId, encodeScan(scan)]);
    return true;
  });
}

export async function newestScanId(ticker: string): Promise<string | null> {
  return (
    (await selectFirst<{ id: string }>('SELECT id FROM newestScans WHERE ticker = ?', [ticker]))?.id ?? null
  );
}

export async function readSummaries(ids: string[]): Promise<ScanSummary[]> {
  const rows = await selectAll<ScanSummary>(
    'SELECT * FROM comparedScans WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(withFlags);
}

export function searchSavedStocks(query: string, limit: number): Promise<SymbolMatch[]> {
  // instr() takes the query as plain text, where LIKE would read % and _ as wildcards.
  // SQLite's upper() leaves accented letters alone, so the query is tried with those in both cases.
  return selectAll(
    `SELECT ticker, companyName AS name FROM newestScans
     WHERE instr(ticker, ?1) = 1 OR instr(' ' || upper(companyName), ' ' || ?2) OR instr(' ' || upper(companyName), ' ' || upper(?3))
     ORDER BY ticker = ?1 DESC, instr(ticker, ?1) = 1 DESC, newestSeq DESC LIMIT ?4`,
    [readTicker(query).value ?? query, query.toUpperCase(), query.toLowerCase(), limit],
  );
}
