// Loaded late, since it brings the Halal vocabulary.
import { halalAbove } from '@/features/halal/halalAbove';
import { halalToday } from '@/features/halal/halalToday';
import { countFreeScan } from '@/features/premium/freeTier';
import { doubtOf } from '@/features/rating/doubt';
import { transaction, type Sql } from '@/services/database/database';
import { localDay } from '@/utils/time';

import { encodeScan } from './scanCodec';
import type { Scan } from './scanRecord';
import type { ScanColumns } from './scanSummary';

/** Each statement is a trip to the database's thread, and can bind 32,766 values. */
const SCANS_PER_STATEMENT = 250;

const COPIED = [
  ...(['id', 'ticker', 'companyName', 'sector', 'industry', 'source', 'scannedAt', 'quotedAt'] as const),
  ...(['price', 'currency', 'analystTarget', 'score', 'rating', 'insufficientData', 'undervalued'] as const),
  ...(['revenueGrowthPct', 'profitMarginPct', 'peRatio', 'roePct', 'upsidePct', 'momentum6mPct'] as const),
];

/** `record` is the scan's stored text, to be kept as it is. */
type NewScan = { scan: Scan; record?: string };

export function columnsOf(scan: Scan): ScanColumns {
  const halal = halalToday(scan);
  return {
    ...(Object.fromEntries(COPIED.map((field) => [field, scan[field]])) as Pick<
      Scan,
      (typeof COPIED)[number]
    >),
    isEntered: scan.entered !== null,
    halalStatus: halal.status,
    halalAbove: halalAbove({ price: scan.price, halal }),
    doubt: doubtOf(scan),
  };
}

async function insertSome(sql: Sql, scans: NewScan[]): Promise<void> {
  const rows = scans.map(({ scan }) => columnsOf(scan));
  const names = Object.keys(rows[0]!);
  const slots = `(${names.map(() => '?')})`;
  await sql.runAsync(
    `INSERT INTO scans (${names}) VALUES ${rows.map(() => slots)}`,
    rows.flatMap((row) => Object.values(row)),
  );
  await sql.runAsync(
    `INSERT INTO scanRecords (seq, record)
     SELECT seq, column2 FROM (VALUES ${scans.map(() => '(?, ?)')}) CROSS JOIN scans ON id = column1`,
    scans.flatMap(({ scan, record }) => [scan.id, record ?? encodeScan(scan)]),
  );
}

/** Adds scans, the oldest first, inside the caller's transaction. */
export async function insertScans(sql: Sql, scans: NewScan[]): Promise<void> {
  for (let start = 0; start < scans.length; start += SCANS_PER_STATEMENT) {
    await insertSome(sql, scans.slice(start, start + SCANS_PER_STATEMENT));
  }
}

/** Saves, and on the free plan counts, in one transaction. Gives how many were saved before that plan's limit. */
export function saveScans(scans: Scan[], isPremium: boolean): Promise<number> {
  return transaction(async (sql) => {
    const allowed: NewScan[] = [];
    for (const scan of scans) {
      if (!isPremium && !(await countFreeScan(sql, localDay(new Date(scan.scannedAt))))) break;
      allowed.push({ scan });
    }
    await insertScans(sql, allowed);
    return allowed.length;
  });
}
