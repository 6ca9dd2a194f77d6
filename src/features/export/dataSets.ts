import type { Holding } from '@/features/portfolio/holding';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { valueHolding } from '@/features/portfolio/valuation';
import type { Priced } from '@/features/prices/lastPrices';
import { FACTOR_KEYS, RATINGS } from '@/features/rating/bands';
import { FACTORS } from '@/features/rating/factors';
import { countScans } from '@/features/saved-scans/scanHistory';
import type { Scan } from '@/features/saved-scans/scanRecord';
import type { ScanSummary } from '@/features/saved-scans/scanStore';
import { readScansAfter } from '@/features/saved-scans/wholeScans';
import { readWatchlist, type WatchedStock } from '@/features/watchlist/watchStore';
import { toMainUnits } from '@/utils/money';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

import type { ExportEntry } from './formats';

const BATCH_SIZE = 250;

export type DataSet = 'watchlist' | 'history' | 'portfolio';
type EntryBatch = { entries: ExportEntry[]; total: number };

const sampleMark = (ticker: string) => (isSampleTicker(ticker) ? SAMPLE_LABEL : null);

function verdictCells(scan: Omit<ScanSummary, 'halalStatus'> | null) {
  return {
    companyName: scan?.companyName,
    scannedAt: scan?.scannedAt,
    rating: scan && RATINGS[scan.rating].label,
    score: scan?.insufficientData ? null : scan?.score,
    insufficientData: scan?.insufficientData,
    undervalued: scan?.undervalued,
    price: scan?.price,
    currency: scan?.currency,
  };
}

function watchEntry({ item, scan }: WatchedStock): ExportEntry {
  const { ticker, addedAt } = item;
  const sample = sampleMark(ticker);
  return {
    entity: { ...item, sample },
    cells: { ticker, addedAt, ...verdictCells(scan), halalStatus: scan?.halalStatus, sample },
  };
}

function scanEntry(scan: Scan): ExportEntry {
  const { ticker, analystTarget, factorsReported, sector, industry, quotedAt, source, halal } = scan;
  const factors = FACTOR_KEYS.flatMap((factor) => [
    [FACTORS[factor].field, scan[FACTORS[factor].field]],
    [`${factor}Score`, scan.factorScores[factor]],
  ]);
  const cells = {
    ...{ ticker, ...verdictCells(scan), analystTarget, ...Object.fromEntries(factors), factorsReported },
    ...scan.advanced,
    halalStatus: halal.status,
    debtRatio: halal.debtRatio,
    cashInterestRatio: halal.cashInterestRatio,
    impureIncomeRatio: halal.impureIncomeRatio,
    ...{ sector, industry, cautions: scan.cautions.join(' '), quotedAt, source },
  };
  return { entity: scan, cells };
}

function holdingEntry(priced: Priced<Holding>): ExportEntry {
  const { lastPrice, ...holding } = priced;
  const { ticker, shares, avgCost, currency, boughtOn, note } = holding;
  const valuation = valueHolding(priced);
  const sample = sampleMark(ticker);
  const cells = {
    ...{ ticker, shares, avgCost: toMainUnits(avgCost, currency).toFixed(), currency, boughtOn },
    price: lastPrice?.price,
    priceCurrency: lastPrice?.currency,
    pricedAt: lastPrice?.quotedAt ?? lastPrice?.fetchedAt,
    value: valuation?.value.toFixed(),
    gain: valuation?.gain.toFixed(),
    gainPct: valuation?.gainPct?.round(2).toFixed(),
    ...{ note, sample },
  };
  return { entity: { ...holding, sample }, cells };
}

/** Hands a data set over in batches, so that a long history never holds the screen for long. */
export async function readDataSet(dataSet: DataSet, take: (batch: EntryBatch) => void): Promise<void> {
  if (dataSet !== 'history') {
    const entries =
      dataSet === 'watchlist'
        ? (await readWatchlist()).map(watchEntry)
        : (await readHoldings()).map(holdingEntry);
    if (entries.length > 0) take({ entries, total: entries.length });
    return;
  }
  const total = await countScans();
  let rows = await readScansAfter(0, BATCH_SIZE);
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    take({ entries: rows.flatMap(({ scan }) => (scan ? [scanEntry(scan)] : [])), total });
    rows = await readScansAfter(last.seq, BATCH_SIZE);
  }
}
