import type { Holding } from '@/features/portfolio/holding';
import type { valueHolding } from '@/features/portfolio/valuation';
import type { Priced } from '@/features/prices/lastPrices';
import { RATINGS } from '@/features/rating/bands';
import type { Scan } from '@/features/saved-scans/scanRecord';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import type { WatchedStock } from '@/features/watchlist/watchStore';
import { toMainUnits } from '@/utils/money';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

export type Cell = string | number | boolean | null | undefined;

/** A table's headings in order, each with the way to its cell. People's sheets rely on them: add only at the end. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export type ValuedHolding = Priced<Holding> & { valuation: ReturnType<typeof valueHolding> };

type Verdict = Pick<
  ScanSummary,
  'companyName' | 'scannedAt' | 'rating' | 'score' | 'insufficientData' | 'undervalued' | 'price' | 'currency'
>;

export const sampleMark = (ticker: string) => (isSampleTicker(ticker) ? SAMPLE_LABEL : null);

const VERDICT_COLUMNS: Columns<{ scan: Verdict | null }> = {
  companyName: ({ scan }) => scan?.companyName,
  scannedAt: ({ scan }) => scan?.scannedAt,
  rating: ({ scan }) => scan && RATINGS[scan.rating].label,
  score: ({ scan }) => (scan?.insufficientData ? null : scan?.score),
  insufficientData: ({ scan }) => scan?.insufficientData,
  undervalued: ({ scan }) => scan?.undervalued,
  price: ({ scan }) => scan?.price,
  currency: ({ scan }) => scan?.currency,
};

export const WATCHLIST_COLUMNS: Columns<WatchedStock> = {
  ticker: ({ item }) => item.ticker,
  addedAt: ({ item }) => item.addedAt,
  ...VERDICT_COLUMNS,
  halalStatus: ({ scan }) => scan?.halalStatus,
  sample: ({ item }) => sampleMark(item.ticker),
  analystTarget: ({ scan }) => scan?.analystTarget,
  upsidePct: ({ scan }) => scan?.upsidePct,
};

export const HISTORY_COLUMNS: Columns<{ scan: Scan }> = {
  ticker: ({ scan }) => scan.ticker,
  ...VERDICT_COLUMNS,
  analystTarget: ({ scan }) => scan.analystTarget,
  revenueGrowthPct: ({ scan }) => scan.revenueGrowthPct,
  revenueGrowthScore: ({ scan }) => scan.factorScores.revenueGrowth,
  profitMarginPct: ({ scan }) => scan.profitMarginPct,
  profitMarginScore: ({ scan }) => scan.factorScores.profitMargin,
  peRatio: ({ scan }) => scan.peRatio,
  peRatioScore: ({ scan }) => scan.factorScores.peRatio,
  roePct: ({ scan }) => scan.roePct,
  roeScore: ({ scan }) => scan.factorScores.roe,
  upsidePct: ({ scan }) => scan.upsidePct,
  upsideScore: ({ scan }) => scan.factorScores.upside,
  momentum6mPct: ({ scan }) => scan.momentum6mPct,
  momentumScore: ({ scan }) => scan.factorScores.momentum,
  factorsReported: ({ scan }) => scan.factorsReported,
  beta: ({ scan }) => scan.advanced.beta,
  eps: ({ scan }) => scan.advanced.eps,
  low52: ({ scan }) => scan.advanced.low52,
  high52: ({ scan }) => scan.advanced.high52,
  dividendYieldPct: ({ scan }) => scan.advanced.dividendYieldPct,
  halalStatus: ({ scan }) => scan.halal.status,
  debtRatio: ({ scan }) => scan.halal.debtRatio,
  cashInterestRatio: ({ scan }) => scan.halal.cashInterestRatio,
  impureIncomeRatio: ({ scan }) => scan.halal.impureIncomeRatio,
  sector: ({ scan }) => scan.sector,
  industry: ({ scan }) => scan.industry,
  cautions: ({ scan }) => scan.cautions.join(' '),
  quotedAt: ({ scan }) => scan.quotedAt,
  source: ({ scan }) => scan.source,
};

export const PORTFOLIO_COLUMNS: Columns<ValuedHolding> = {
  ticker: ({ ticker }) => ticker,
  shares: ({ shares }) => shares,
  avgCost: ({ avgCost, currency }) => toMainUnits(avgCost, currency).toFixed(),
  currency: ({ currency }) => currency,
  boughtOn: ({ boughtOn }) => boughtOn,
  price: ({ lastPrice }) => lastPrice?.price,
  priceCurrency: ({ lastPrice }) => lastPrice?.currency,
  pricedAt: ({ lastPrice }) => lastPrice?.quotedAt ?? lastPrice?.fetchedAt,
  value: ({ valuation }) => valuation?.value.toFixed(),
  gain: ({ valuation }) => valuation?.gain.toFixed(),
  gainPct: ({ valuation }) => valuation?.gainPct?.round(2).toFixed(),
  note: ({ note }) => note,
  sample: ({ ticker }) => sampleMark(ticker),
};
