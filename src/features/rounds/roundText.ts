import { countText, numberText } from '@/utils/numberText';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { FRESH_MINUTES, type RoundList, type RoundProgress } from './round';
import type { StockFailure, Tally } from './roundStore';

export const SKIPPED_AS_FRESH = `skipped as scanned in the last ${FRESH_MINUTES} minutes`;

export function durationText(ms: number): string {
  if (ms < MINUTE_MS) return `${Math.max(1, Math.ceil(ms / 1000))} s`;
  return ms < 2 * HOUR_MS ? `${Math.round(ms / MINUTE_MS)} min` : `${numberText(Math.round(ms / HOUR_MS))} h`;
}

export function progressText(list: RoundList, progress?: RoundProgress): string {
  const doing = list === 'prices' ? 'Refreshing prices' : 'Scanning';
  if (!progress) return `${doing}…`;
  const { done, total, msLeft, waitSeconds } = progress;
  const count = `${doing}: ${numberText(done)} of ${numberText(total)} done`;
  return msLeft === undefined
    ? count
    : `${count}, about ${durationText(Math.max(msLeft, waitSeconds * 1000))} left`;
}

export function tallyText(list: RoundList, { done, fresh, failed, unanswered, left, total }: Tally): string {
  if (fresh === total) return `Nothing was due: ${countText(fresh, 'stock')} ${SKIPPED_AS_FRESH}.`;
  const others: [number, string][] = [
    [failed + unanswered, 'failed'],
    [left, 'left'],
    [fresh, SKIPPED_AS_FRESH],
  ];
  return `${[
    list === 'prices' ? `${countText(done, 'price')} refreshed` : `${numberText(done)} scanned`,
    ...others.flatMap(([count, words]) => (count > 0 ? [`${numberText(count)} ${words}`] : [])),
  ].join(', ')}.`;
}

/** Each cause once, after the tickers that met it. */
export function failureLines(failures: StockFailure[]): string[] {
  return [...new Set(failures.map(({ failure }) => failure))].map((cause) => {
    const tickers = failures.filter(({ failure }) => failure === cause).map(({ ticker }) => ticker);
    return `${tickers.join(', ')}: ${cause}`;
  });
}
