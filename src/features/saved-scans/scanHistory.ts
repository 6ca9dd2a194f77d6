import type { Rating } from '@/features/rating/bands';
import { change, selectAll, selectFirst, transaction, type Sql } from '@/services/database/database';
import type { PageRange } from '@/services/queries/useStored';
import { selectSummaries, type ScanSummary } from './scanSummary';

const CHART_SLICES = 50;
export const MARKED_CHANGES = 20;

/** `changedFrom` is the rating before, where this scan changed it. */
export type ScorePoint = { scannedAt: string; score: number; rating: Rating; changedFrom: Rating | null };

export async function countHistory(): Promise<{ stocks: number; scans: number }> {
  return (await selectFirst('SELECT COUNT(*) AS stocks, TOTAL(scanCount) AS scans FROM stocks'))!;
}

export async function countScans(): Promise<number> {
  return (await countHistory()).scans;
}

/** Newest first. */
export function readTickerHistory(ticker: string, { limit, offset }: PageRange): Promise<ScanSummary[]> {
  const page = 'SELECT seq FROM scans WHERE ticker = ? ORDER BY seq DESC LIMIT ? OFFSET ?';
  return selectSummaries('own', page, [ticker, limit, offset]);
}

/** Oldest first. A long history is thinned to each slice's lowest and highest score, its two ends and its latest rating changes. */
export async function readScorePoints(ticker: string): Promise<{ points: ScorePoint[]; count: number }> {
  const scored = 'FROM scans WHERE ticker = ?1 AND NOT insufficientData';
  const span = await selectFirst<{ count: number; first: number; last: number }>(
    `SELECT COUNT(*) AS count, MIN(seq) AS first, MAX(seq) AS last ${scored}`,
    [ticker],
  );
  if (!span?.count) return { points: [], count: 0 };
  const sliceSize =
    span.count <= 2 * CHART_SLICES ? 1 : Math.ceil((span.last - span.first + 1) / CHART_SLICES);
  const extremes = (pick: string) =>
    `SELECT seq FROM (SELECT seq, ${pick}(score) ${scored} GROUP BY CAST((seq - ?2) / ?4 AS INTEGER))`;
  const points = await selectAll<ScorePoint>(
    `WITH marked AS (
       SELECT seq, was FROM verdictChanges WHERE ticker = ?1 AND kind = 'rating' ORDER BY seq DESC LIMIT ${MARKED_CHANGES}
     )
     SELECT scannedAt, score, rating, was AS changedFrom FROM scans LEFT JOIN marked USING (seq)
     WHERE seq IN (${extremes('MIN')} UNION ${extremes('MAX')} UNION SELECT seq FROM marked UNION VALUES (?2), (?3))
     ORDER BY scannedAt, seq`,
    [ticker, span.first, span.last, sliceSize],
  );
  return { points, count: span.count };
}

export async function deleteScan(id: string): Promise<void> {
  await change('DELETE FROM scans WHERE id = ?', [id]);
}

export function deleteAllScans(sql: Sql): Promise<void> {
  // Emptying the dependent tables first leaves the per-row trigger nothing to do.
  return sql.execAsync(
    'DELETE FROM stocks; DELETE FROM verdictChanges; DELETE FROM scanRecords; DELETE FROM scans',
  );
}

export function clearHistory(): Promise<void> {
  return transaction(deleteAllScans);
}
