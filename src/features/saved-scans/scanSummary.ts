import type { HalalStatus } from '@/features/halal/screenHalal';
import type { Rating } from '@/features/rating/bands';
import type { Doubt } from '@/features/rating/doubt';
import type { FactorValues } from '@/features/rating/factors';
import { selectAll } from '@/services/database/database';

import { holdLabelsToToday } from './labelCheck';
import type { Scan } from './scanRecord';

/** The parts of a scan that have columns of their own, so that lists never read a whole record. */
export type ScanColumns = FactorValues &
  Pick<Scan, 'id' | 'ticker' | 'companyName' | 'sector' | 'industry' | 'source' | 'scannedAt' | 'quotedAt'> &
  Pick<
    Scan,
    'price' | 'currency' | 'analystTarget' | 'score' | 'rating' | 'insufficientData' | 'undervalued'
  > & {
    isEntered: boolean;
    /** Under today's label rules, whatever the record says. */
    halalStatus: HalalStatus;
    halalAbove: number | null;
    doubt: Doubt | null;
  };

type Change<Verdict> = { was: Verdict; at: string };

export type Changes = { rating?: Change<Rating>; undervalued?: Change<0 | 1>; halal?: Change<HalalStatus> };

/** What a list row shows of a scan. */
export type ScanSummary = ScanColumns & {
  /** For a stock's row, each verdict's latest change. For one scan among several, its own. */
  changes: Changes;
  /** The last price has been at or under `halalAbove` since this scan. */
  needsRecheck: boolean;
  scanCount: number;
};

export function isCompliantNow(scan?: Pick<ScanSummary, 'halalStatus' | 'needsRecheck'> | null): boolean {
  return scan?.halalStatus === 'COMPLIANT' && !scan.needsRecheck;
}

type Params = (string | number)[];

/** For any query that reads a Halal verdict from the lists' tables. */
export async function selectListed<Row>(query: string, params?: Params): Promise<Row[]> {
  await holdLabelsToToday();
  return selectAll<Row>(query, params);
}

/** The changes that led to a verdict which the row of `stocks` still has. */
export const STANDING_CHANGES = `verdictChanges c WHERE c.ticker = stocks.ticker
  AND became = CASE kind WHEN 'rating' THEN stocks.rating WHEN 'halal' THEN stocks.halalStatus ELSE stocks.undervalued END
  AND (kind = 'halal' OR NOT stocks.insufficientData)`;

const CHANGES = {
  latest: STANDING_CHANGES,
  own: "verdictChanges c WHERE c.ticker = scan.ticker AND kind IN ('rating', 'undervalued', 'halal') AND c.seq = scan.seq",
};

/** The scans whose seqs the query `chosen` gives, in its order. */
export async function selectSummaries(
  changes: keyof typeof CHANGES,
  chosen: string,
  params: Params,
): Promise<ScanSummary[]> {
  const rows = await selectListed<Omit<ScanSummary, 'changes'> & { changes: string }>(
    `SELECT scan.*, scanCount, needsRecheck AND newestSeq = scan.seq AS needsRecheck,
       (SELECT json_group_object(kind, json_object('was', was, 'at', changedAt))
        FROM (SELECT kind, was, changedAt, MAX(c.seq) FROM ${CHANGES[changes]} GROUP BY kind)) AS changes
     FROM json_each((WITH chosen (seq) AS (${chosen}) SELECT json_group_array(seq) FROM chosen)) place
     CROSS JOIN scans scan ON scan.seq = place.value CROSS JOIN stocks USING (ticker) ORDER BY place.key`,
    params,
  );
  // SQLite gives booleans back as 0 and 1.
  return rows.map((row) => ({
    ...row,
    changes: JSON.parse(row.changes),
    isEntered: Boolean(row.isEntered),
    needsRecheck: Boolean(row.needsRecheck),
    insufficientData: Boolean(row.insufficientData),
    undervalued: Boolean(row.undervalued),
  }));
}
