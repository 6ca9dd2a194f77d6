import { readNewestOf } from '@/features/saved-scans/stockLists';
import { MINUTE_MS } from '@/utils/time';

export const FRESH_MINUTES = 15;

// Reading the list at every turn would make a quick provider wait for the disk.
const READ_AGAIN_MS = 5000;

export type StockList = { name: 'watchlist' | 'portfolio'; readTickers: () => Promise<string[]> };

/** One round of Scan all, from its first tap through any Continue. */
export type ListScan = {
  list: StockList;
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

export const NEW_LIST_SCAN: Omit<ListScan, 'list'> = {
  state: 'running',
  left: [],
  savedIds: [],
  failures: [],
  skipped: 0,
};

/** Those of `tickers` that are due, the never scanned and then the oldest first. */
async function dueForScan(tickers: string[], now: Date): Promise<string[]> {
  const newest = await readNewestOf(tickers);
  const ageOf = (ticker: string) => now.getTime() - (Date.parse(newest[ticker]?.scannedAt ?? '') || 0);
  // A scan dated ahead of the clock is of unknown age.
  const isFresh = (ticker: string) => ageOf(ticker) >= 0 && ageOf(ticker) < FRESH_MINUTES * MINUTE_MS;
  return tickers.filter((ticker) => !isFresh(ticker)).sort((a, b) => ageOf(b) - ageOf(a));
}

/** Reads a list as it is by now, since stocks are removed, or scanned by themselves, while a round runs. */
export function listReader({ readTickers }: StockList, now: () => Date) {
  const read = async () => {
    const listed = await readTickers();
    return { listed, due: await dueForScan([...new Set(listed)], now()) };
  };
  let last: { at: number; reading: ReturnType<typeof read> } | undefined;
  return () => {
    const at = now().getTime();
    if (!last || Math.abs(at - last.at) >= READ_AGAIN_MS) last = { at, reading: read() };
    return last.reading;
  };
}
