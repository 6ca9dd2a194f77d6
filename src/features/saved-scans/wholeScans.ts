import { selectAll } from '@/services/database/database';

import { decodeScan } from './scanCodec';
import type { Scan } from './scanRecord';

export type ScanWithPrevious = { scan: Scan; previous: Scan | null };

export async function readScan(id: string): Promise<ScanWithPrevious | null> {
  const rows = await selectAll<{ record: string }>(
    `SELECT record FROM scans wanted
     JOIN scans ON scans.ticker = wanted.ticker AND scans.seq <= wanted.seq
     JOIN scanRecords ON scanRecords.seq = scans.seq
     WHERE wanted.id = ? ORDER BY scans.seq DESC LIMIT 2`,
    [id],
  );
  const [scan, previous = null] = rows.map(({ record }) => decodeScan(record));
  return scan ? { scan, previous } : null;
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
