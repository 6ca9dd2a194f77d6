import { countFreeScan } from '@/features/premium/freeTier';
import { selectAll, selectFirst, transaction } from '@/services/database/database';
import type { SymbolMatch } from '@/services/market-data/types';
import type { PageRange } from '@/services/queries/useStored';
import { readTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { encodeScan } from './scanCodec';
import type { Scan } from './scanRecord';
import { SUMMARY_FIELDS, withFlags, type ScanSummary } from './scanSummary';

type OwnSummary = Omit<ScanSummary, 'previousRating' | 'wasUndervalued' | 'previousHalalStatus'>;
export type { OwnSummary as ScanSummary };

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

export type StockFilter = { halalOnly: boolean; undervaluedOnly: boolean };
type NewestScan = ScanSummary & { scanCount: number };

/** Each ticker's newest scan, the most recent first. */
export async function readNewestScans(
  { limit, offset }: PageRange,
  filter?: StockFilter,
): Promise<NewestScan[]> {
  const rows = await selectAll<NewestScan>(
    `SELECT * FROM newestScans WHERE (NOT ? OR halalStatus = 'COMPLIANT') AND (NOT ? OR undervalued)
     ORDER BY newestSeq DESC LIMIT ? OFFSET ?`,
    [filter?.halalOnly ? 1 : 0, filter?.undervaluedOnly ? 1 : 0, limit, offset],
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
