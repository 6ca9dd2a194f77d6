import { selectAll } from '@/services/database/database';

import { decodeScan } from './scanCodec';
import type { Scan } from './scanRecord';

/** `scan` is null when its record is damaged, and `previous` when there is none that can be read. */
export type SavedScan = { ticker: string; scan: Scan | null; previous: Scan | null; newerId: string | null };

/** Null when no scan has this id. */
export async function readScan(id: string): Promise<SavedScan | null> {
  const [wanted, before] = await selectAll<{ ticker: string; record: string; newestId: string }>(
    `SELECT wanted.ticker, IFNULL(record, '') AS record, newestScans.id AS newestId FROM scans wanted
     JOIN newestScans ON newestScans.ticker = wanted.ticker
     JOIN scans ON scans.ticker = wanted.ticker AND scans.seq <= wanted.seq
     LEFT JOIN scanRecords ON scanRecords.seq = scans.seq
     WHERE wanted.id = ? ORDER BY scans.seq DESC LIMIT 2`,
    [id],
  );
  if (!wanted) return null;
  return {
    ticker: wanted.ticker,
    scan: decodeScan(wanted.record),
    previous: before ? decodeScan(before.record) : null,
    newerId: wanted.newestId === id ? null : wanted.newestId,
  };
}

/** Oldest first, with null for a damaged record. Pass the last `seq` seen to continue. */
export async function readScansAfter(
  seq: number,
  limit: number,
): Promise<{ seq: number; scan: Scan | null }[]> {
  const rows = await selectAll<{ seq: number; record: string }>(
    'SELECT seq, record FROM scanRecords WHERE seq > ? ORDER BY seq LIMIT ?',
    [seq, limit],
  );
  return rows.map((row) => ({ seq: row.seq, scan: decodeScan(row.record) }));
}
