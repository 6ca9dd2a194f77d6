import type { HalalStatus } from '@/features/halal/screenHalal';
import type { Rating } from '@/features/rating/bands';

import type { Scan } from './scanRecord';

/** The parts of a scan that have columns of their own, so that lists never read a whole record. */
export const SUMMARY_FIELDS = [
  'id',
  'ticker',
  'companyName',
  'scannedAt',
  'quotedAt',
  'price',
  'currency',
  'analystTarget',
  'upsidePct',
  'score',
  'rating',
  'insufficientData',
  'undervalued',
] as const;

/** What a list row shows of a scan. The earlier verdicts are null where there is nothing to compare with. */
export type ScanSummary = Pick<Scan, (typeof SUMMARY_FIELDS)[number]> & {
  halalStatus: HalalStatus;
  previousRating: Rating | null;
  wasUndervalued: boolean | null;
  previousHalalStatus: HalalStatus | null;
};

/** SQLite gives booleans back as 0 and 1. */
export function withFlags<Row extends ScanSummary>(row: Row): Row {
  return {
    ...row,
    insufficientData: Boolean(row.insufficientData),
    undervalued: Boolean(row.undervalued),
    wasUndervalued: row.wasUndervalued === null ? null : Boolean(row.wasUndervalued),
  };
}
