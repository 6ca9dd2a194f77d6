import { readNewestOf } from '@/features/saved-scans/stockLists';
import { MINUTE_MS } from '@/utils/time';

export const FRESH_MINUTES = 15;

/** One round of Scan all, from its first tap through any Continue. */
export type ListScan = {
  state: 'running' | 'stopped' | 'failed' | 'limit' | 'done';
  /** Not yet saved or failed, in the order that they will be scanned. */
  left: string[];
  savedIds: string[];
  failures: { ticker: string; message: string }[];
  /** Left out as scanned a moment ago. */
  skipped: number;
  /** What ended a failed round. */
  error?: unknown;
  msLeft?: number;
  waitSeconds?: number;
};

export const NEW_LIST_SCAN: ListScan = { state: 'running', left: [], savedIds: [], failures: [], skipped: 0 };

/** Those of `tickers` that are due, the never scanned and then the oldest first. */
export async function dueForScan(tickers: string[], now: Date): Promise<string[]> {
  const newest = await readNewestOf(tickers);
  const ageOf = (ticker: string) => now.getTime() - (Date.parse(newest[ticker]?.scannedAt ?? '') || 0);
  // A scan dated ahead of the clock is of unknown age.
  const isFresh = (ticker: string) => ageOf(ticker) >= 0 && ageOf(ticker) < FRESH_MINUTES * MINUTE_MS;
  return tickers.filter((ticker) => !isFresh(ticker)).sort((a, b) => ageOf(b) - ageOf(a));
}
