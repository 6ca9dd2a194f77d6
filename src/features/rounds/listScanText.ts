import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import { countText } from '@/utils/numberText';
import { MINUTE_MS } from '@/utils/time';

import { FRESH_MINUTES, type ListScan } from './listScan';

export function progressText({ left, savedIds, failures, msLeft, waitSeconds = 0 }: ListScan): string {
  const done = savedIds.length + failures.length;
  const progress = `Scanning: ${done} of ${done + left.length} done`;
  if (msLeft === undefined) return progress;
  const ms = Math.max(msLeft, waitSeconds * 1000, 1);
  const time = ms < MINUTE_MS ? `${Math.ceil(ms / 1000)} s` : `${Math.round(ms / MINUTE_MS)} min`;
  return `${progress}, about ${time} left`;
}

/** What a round changed. `scans` are the ones that it saved. */
export function outcomeText(
  { failures, skipped, left }: ListScan,
  scans: ScanSummary[],
  seesHalal: boolean,
): string {
  const fresh = `scanned in the last ${FRESH_MINUTES} minutes`;
  if (skipped > 0 && scans.length + failures.length + left.length === 0)
    return `Nothing was due: ${countText(skipped, 'stock')} skipped as ${fresh}.`;

  const count = (applies: (scan: ScanSummary) => unknown) => scans.filter(applies).length;
  const complianceChanges = (isCompliant: boolean) =>
    count(
      ({ previousHalalStatus: was, halalStatus: is }) =>
        seesHalal &&
        was !== null &&
        (is === 'COMPLIANT') === isCompliant &&
        (was === 'COMPLIANT') !== isCompliant,
    );
  const ratings = count(({ previousRating, rating }) => previousRating !== null && previousRating !== rating);
  const parts: [number, string][] = [
    [count((scan) => scan.undervalued && scan.wasUndervalued === false), 'newly Undervalued'],
    [count((scan) => !scan.undervalued && scan.wasUndervalued), 'no longer Undervalued'],
    [complianceChanges(true), 'newly compliant'],
    [complianceChanges(false), 'no longer compliant'],
    [count((scan) => scan.insufficientData), 'with insufficient data'],
    [failures.length, 'failed'],
    [left.length, 'not reached'],
    [skipped, `skipped as ${fresh}`],
  ];
  const wereCompared = scans.some(({ previousRating }) => previousRating !== null);
  const details = [
    ...(wereCompared ? [`${ratings === 0 ? 'no rating' : countText(ratings, 'rating')} changed`] : []),
    ...parts.flatMap(([number, words]) => (number > 0 ? [`${number} ${words}`] : [])),
  ];
  return `${scans.length} scanned${details.length > 0 ? ': ' : ''}${details.join(', ')}.`;
}

/** Each cause once, after the tickers that met it. */
export function failureLines({ failures }: ListScan): string[] {
  return [...new Set(failures.map(({ message }) => message))].map((cause) => {
    const tickers = failures.filter(({ message }) => message === cause).map(({ ticker }) => ticker);
    return `${tickers.join(', ')}: ${cause}`;
  });
}
