import { readHoldings } from '@/features/portfolio/holdingStore';
import { valueHolding } from '@/features/portfolio/valuation';
import { scanEntity } from '@/features/saved-scans/scanCodec';
import { countScans } from '@/features/saved-scans/scanHistory';
import { readScansAfter } from '@/features/saved-scans/wholeScans';
import { readWatchlist } from '@/features/watchlist/watchStore';

import { HISTORY_COLUMNS, PORTFOLIO_COLUMNS, sampleMark, WATCHLIST_COLUMNS, type Columns } from './columns';
import type { ExportEntry } from './formats';

const BATCH_SIZE = 250;

export type DataSet = 'watchlist' | 'history' | 'portfolio';

/** A null entry is a damaged record. `total` counts the whole data set. */
type TakeBatch = (entries: (ExportEntry | null)[], total: number) => Promise<void>;
type Source = { headings: string[]; read: (take: TakeBatch) => Promise<void> };

function entryOf<Row>(columns: Columns<Row>, row: Row, entity: object): ExportEntry {
  return { entity, cells: () => Object.values(columns).map((cellOf) => cellOf(row)) };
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
      const entries = (await readHoldings()).map((priced) => {
        const { id, ticker, shares, avgCost, currency, boughtOn, note } = priced;
        const entity = { id, ticker, shares, avgCost, currency, boughtOn, note, sample: sampleMark(ticker) };
        return entryOf(PORTFOLIO_COLUMNS, { ...priced, valuation: valueHolding(priced) }, entity);
      });
      await take(entries, entries.length);
    },
  },
  history: {
    headings: Object.keys(HISTORY_COLUMNS),
    // In batches, so that a long history is never in memory whole and never holds the screen for long.
    async read(take) {
      const total = await countScans();
      let rows = await readScansAfter(0, BATCH_SIZE);
      for (let last = rows.at(-1); last; last = rows.at(-1)) {
        await take(
          rows.map(({ scan }) => scan && entryOf(HISTORY_COLUMNS, { scan }, scanEntity(scan))),
          total,
        );
        rows = await readScansAfter(last.seq, BATCH_SIZE);
      }
    },
  },
};
