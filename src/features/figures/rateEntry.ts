import { oldQuoteAge } from '@/features/rating/quoteAge';
import { buildScan, type Scan } from '@/features/saved-scans/scanRecord';
import type { StockData } from '@/services/market-data/types';
import { numberText } from '@/utils/numberText';
import { pacer } from '@/utils/pacer';

import type { StockRow } from './reading/types';

/** Figures from any of the three ways in. `key` changes whenever the stocks would. */
export type Entry = { key: string; source: string; stocks: (quotedAt: string) => Iterable<StockRow> };

export type EnteredScan = Scan & { entered: StockData };

/** The scans are not saved, and have no id yet. */
export type RatedEntry = { scans: EnteredScan[]; badRows: string[]; unreadCells: string[] };

/** A day with no time of its own, which reads the same in every time zone. */
export const dateOnly = (day: string) => `${day}T00:00:00.000Z`;

function rate(origin: Pick<Scan, 'id' | 'ticker' | 'scannedAt' | 'source'>, data: StockData): EnteredScan {
  return buildScan({ ...origin, isEntered: true }, data) as EnteredScan;
}

/** `asOf` is a calendar date. The work is done in slices, and ends early once `signal` is aborted. */
export async function rateEntry(
  { source, stocks }: Entry,
  asOf: string,
  now: Date,
  signal?: AbortSignal,
): Promise<RatedEntry> {
  const scannedAt = now.toISOString();
  const rated: RatedEntry = { scans: [], badRows: [], unreadCells: [] };
  // Not in the task that has just drawn the review.
  await new Promise((resolve) => setTimeout(resolve));
  const pause = pacer();
  for (const stock of stocks(dateOnly(asOf))) {
    if (stock.problem !== undefined) {
      rated.badRows.push(`Row ${numberText(stock.row)}: ${stock.problem}`);
    } else {
      rated.scans.push(rate({ id: '', ticker: stock.ticker, scannedAt, source }, stock.data));
      rated.unreadCells.push(...stock.unread.map((cell) => `${stock.ticker}: ${cell}`));
    }
    await pause();
    if (signal?.aborted) break;
  }
  return rated;
}

/** A previewed scan as it is saved. It is rated again only if its price has grown older meanwhile. */
export function stamped(scan: EnteredScan, id: string, scannedAt: string): EnteredScan {
  const { ticker, source, quotedAt, entered } = scan;
  return oldQuoteAge(quotedAt, scannedAt) === oldQuoteAge(quotedAt, scan.scannedAt)
    ? { ...scan, id, scannedAt }
    : rate({ id, ticker, scannedAt, source }, entered);
}
