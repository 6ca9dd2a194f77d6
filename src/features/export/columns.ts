import type { Holding } from '@/features/portfolio/holding';
import { mayHaveSplit, type valueHolding } from '@/features/portfolio/valuation';
import type { LastPrice, Priced } from '@/features/prices/lastPrices';
import { quoteDay } from '@/features/prices/priceAge';
import { RATINGS } from '@/features/rating/bands';
import type { Scan } from '@/features/saved-scans/scanRecord';
import type { ScanSummary } from '@/features/saved-scans/scanSummary';
import type { WatchedStock } from '@/features/watchlist/watchStore';
import { toMainUnits } from '@/utils/money';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

export type Cell = string | number | boolean | null | undefined;

/** A table's headings in order, each with the way to its cell. People's sheets rely on them: add only at the end. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export type ValuedHolding = Priced<Holding> & {
  valuation: ReturnType<typeof valueHolding>;
  scan: ScanSummary | null;
};

/** A whole scan with the Halal verdict that the app shows for it today. */
export type ShownScan = { scan: Scan; halalStatus: ShownHalal };

type Standing = Pick<ScanSummary, 'halalStatus' | 'needsRecheck'>;
type ShownHalal = Standing['halalStatus'] | 'RECHECK';
type Rated = Pick<
  Scan,
  'companyName' | 'scannedAt' | 'rating' | 'score' | 'insufficientData' | 'undervalued'
>;

export function shownHalal({ halalStatus, needsRecheck }: Standing): ShownHalal {
  return halalStatus === 'COMPLIANT' && needsRecheck ? 'RECHECK' : halalStatus;
}

const asOf = (scan: Pick<Scan, 'quotedAt'> | null) => scan?.quotedAt && quoteDay(scan.quotedAt);
const pricedAt = (lastPrice: LastPrice | null) => lastPrice?.quotedAt ?? lastPrice?.fetchedAt;

export const sampleMark = (ticker: string) => (isSampleTicker(ticker) ? SAMPLE_LABEL : null);

const RATING_COLUMNS: Columns<{ scan: Rated | null }> = {
  companyName: ({ scan }) => scan?.companyName,
  scannedAt: ({ scan }) => scan?.scannedAt,
  rating: ({ scan }) => scan && RATINGS[scan.rating].label,
  score: ({ scan }) => (scan?.insufficientData ? null : scan?.score),
  insufficientData: ({ scan }) => scan?.insufficientData,
  undervalued: ({ scan }) => scan?.undervalued,
};

const VERDICT_COLUMNS: Columns<{ scan: (Rated & Pick<Scan, 'price' | 'currency'>) | null }> = {
  ...RATING_COLUMNS,
  price: ({ scan }) => scan?.price,
  currency: ({ scan }) => scan?.currency,
};

export const WATCHLIST_COLUMNS: Columns<WatchedStock> = {
  ticker: ({ item }) => item.ticker,
  addedAt: ({ item }) => item.addedAt,
  ...VERDICT_COLUMNS,
  halalStatus: ({ scan }) => scan && shownHalal(scan),
  sample: ({ item }) => sampleMark(item.ticker),
  analystTarget: ({ scan }) => scan?.analystTarget,
  upsidePct: ({ scan }) => scan?.upsidePct,
  lastPrice: ({ lastPrice }) => lastPrice?.price,
  lastPriceCurrency: ({ lastPrice }) => lastPrice?.currency,
  lastPricedAt: ({ lastPrice }) => pricedAt(lastPrice),
  source: ({ scan }) => scan?.source,
  asOf: ({ scan }) => asOf(scan),
};

export const HISTORY_COLUMNS: Columns<ShownScan> = {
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
  halalStatus: ({ halalStatus }) => halalStatus,
  debtRatio: ({ scan }) => scan.halal.debtRatio,
  cashInterestRatio: ({ scan }) => scan.halal.cashInterestRatio,
  impureIncomeRatio: ({ scan }) => scan.halal.impureIncomeRatio,
  sector: ({ scan }) => scan.sector,
  industry: ({ scan }) => scan.industry,
  cautions: ({ scan }) => scan.cautions.join(' '),
  quotedAt: ({ scan }) => scan.quotedAt,
  source: ({ scan }) => scan.source,
  asOf: ({ scan }) => asOf(scan),
};

export const PORTFOLIO_COLUMNS: Columns<ValuedHolding> = {
  ticker: ({ ticker }) => ticker,
  shares: ({ shares }) => shares,
  avgCost: ({ avgCost, currency }) => toMainUnits(avgCost, currency).toFixed(),
  currency: ({ currency }) => currency,
  boughtOn: ({ boughtOn }) => boughtOn,
  price: ({ lastPrice }) => lastPrice?.price,
  priceCurrency: ({ lastPrice }) => lastPrice?.currency,
  pricedAt: ({ lastPrice }) => pricedAt(lastPrice),
  value: ({ valuation }) => valuation?.value.toFixed(),
  gain: ({ valuation }) => valuation?.gain.toFixed(),
  gainPct: ({ valuation }) => valuation?.gainPct?.round(2).toFixed(),
  note: ({ note }) => note,
  sample: ({ ticker }) => sampleMark(ticker),
  ...RATING_COLUMNS,
  halalStatus: ({ scan }) => scan && shownHalal(scan),
  source: ({ scan }) => scan?.source,
  asOf: ({ scan }) => asOf(scan),
  mayHaveSplit,
};
