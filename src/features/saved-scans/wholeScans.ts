import { selectAll, selectFirst } from '@/services/database/database';

import { decodeScan } from './scanCodec';
import type { Scan } from './scanRecord';

/** `scan` is null when its record is damaged, and `previous` when there is none that can be read. */
export type SavedScan = {
  ticker: string;
  scan: Scan | null;
  previous: Scan | null;
  newerId: string | null;
  needsRecheck: boolean;
};

const recordOf = (seq: string) =>
  `ifnull((SELECT record FROM scanRecords WHERE scanRecords.seq = ${seq}), '')`;

/** Null when no scan has this id. */
export async function readScan(id: string): Promise<SavedScan | null> {
  const row = await selectFirst<
    Record<'ticker' | 'record' | 'earlier' | 'newestId', string> & { needsRecheck: number }
  >(
    `SELECT ticker, ${recordOf('scan.seq')} AS record, ${recordOf('previousSeq')} AS earlier, needsRecheck,
       (SELECT id FROM scans WHERE seq = newestSeq) AS newestId
     FROM comparedScans scan JOIN stocks USING (ticker) WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const isNewest = row.newestId === id;
  return {
    ticker: row.ticker,
    scan: decodeScan(row.record),
    previous: decodeScan(row.earlier),
    newerId: isNewest ? null : row.newestId,
    needsRecheck: isNewest && Boolean(row.needsRecheck),
  };
}

/** In the order given, with null for a scan that is damaged or gone. */
export async function readScansById(ids: string[]): Promise<(Scan | null)[]> {
  const rows = await selectAll<{ record: string }>(
    `SELECT ${recordOf('scans.seq')} AS record FROM json_each(?) given LEFT JOIN scans ON scans.id = given.value
     ORDER BY given.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ record }) => decodeScan(record));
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
