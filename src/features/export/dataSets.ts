import { halalToday } from '@/features/halal/halalToday';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { valueHolding } from '@/features/portfolio/valuation';
import type { ListView } from '@/features/saved-scans/listView';
import { scanEntity } from '@/features/saved-scans/scanCodec';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { readWatchlist } from '@/features/watchlist/watchStore';

import {
  HISTORY_COLUMNS,
  PORTFOLIO_COLUMNS,
  sampleMark,
  shownHalal,
  WATCHLIST_COLUMNS,
  type Columns,
} from './columns';
import type { ExportEntry } from './formats';
import { readEveryScan, readIdsToRecheck, readMatches, type TakeScans } from './scanBatches';

export type DataSet = 'watchlist' | 'history' | 'portfolio';

/** A null entry is a damaged record. `total` counts the whole data set. */
type TakeBatch = (entries: (ExportEntry | null)[], total: number) => Promise<void>;
/** With `matching`, History holds the newest scan of each stock in that view, in its order. */
type Source = { headings: string[]; read: (take: TakeBatch, matching?: ListView) => Promise<void> };

function entryOf<Row>(columns: Columns<Row>, row: Row, entity: object): ExportEntry {
  return { entity, cells: () => Object.values(columns).map((cellOf) => cellOf(row)) };
}

/** JSON keeps the record as it was made, and adds today's Halal verdict where that differs. */
function scanEntry(scan: Scan, needsRecheck: boolean): ExportEntry {
  const halalStatus = shownHalal({ halalStatus: halalToday(scan).status, needsRecheck });
  const today = halalStatus === scan.halal.status ? {} : { halalStatusToday: halalStatus };
  return entryOf(HISTORY_COLUMNS, { scan, halalStatus }, { ...scanEntity(scan), ...today });
}

export const SOURCES: Record<DataSet, Source> = {
  watchlist: {
    headings: Object.keys(WATCHLIST_COLUMNS),
    async read(take) {
      const entries = (await readWatchlist()).map((row) =>
        entryOf(WATCHLIST_COLUMNS, row, { ...row.item, sample: sampleMark(row.item.ticker) }),
      );
      await take(entries, entries.length);
    },
  },
  portfolio: {
    headings: Object.keys(PORTFOLIO_COLUMNS),
    async read(take) {
      const holdings = await readHoldings();
      const scans = await readNewestOf(holdings.map(({ ticker }) => ticker));
      const entries = holdings.map((priced) => {
        const { id, ticker, shares, avgCost, currency, boughtOn, note } = priced;
        const entity = { id, ticker, shares, avgCost, currency, boughtOn, note, sample: sampleMark(ticker) };
        const row = { ...priced, valuation: valueHolding(priced), scan: scans[ticker] ?? null };
        return entryOf(PORTFOLIO_COLUMNS, row, entity);
      });
      await take(entries, entries.length);
    },
  },
  history: {
    headings: Object.keys(HISTORY_COLUMNS),
    async read(take, matching) {
      const toRecheck = await readIdsToRecheck();
      const takeScans: TakeScans = (scans, total) =>
        take(
          scans.map((scan) => scan && scanEntry(scan, toRecheck.has(scan.id))),
          total,
        );
      await (matching ? readMatches(matching, takeScans) : readEveryScan(takeScans));
    },
  },
};
