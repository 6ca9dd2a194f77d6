/** The Premium metrics. No verdict rests on them, though they help to find figures that contradict each other. */
export const ADVANCED_FUNDAMENTALS = ['beta', 'eps', 'low52', 'high52', 'dividendYieldPct'] as const;

export const NUMBER_FUNDAMENTALS = [
  'analystTarget',
  'revenueGrowthPct',
  'profitMarginPct',
  'peRatio',
  'roePct',
  'equity',
  'momentum6mPct',
  'marketCap',
  'debt',
  'cashAndSecurities',
  'impureIncome',
  'revenue',
  ...ADVANCED_FUNDAMENTALS,
] as const;

export type NumberFundamental = (typeof NUMBER_FUNDAMENTALS)[number];

export const TEXT_FUNDAMENTALS = [
  'companyName',
  'sector',
  'industry',
  'targetCurrency',
  'statementCurrency',
] as const;

/** Amounts are in the currency's main unit. */
export type Quote = { price: number; currency: string; quotedAt: string | null };

/** Why a price series gave no momentum: no price from six months back, or a jump from one unit to another. */
export type SeriesFault = 'noStart' | 'unitChange';

export const SERIES_EDGES = { maxDaysEarly: 35, unitChangeTimes: 20 };

export type Fundamentals = Record<NumberFundamental, number | null> &
  Record<(typeof TEXT_FUNDAMENTALS)[number], string | null> & {
    /** The newest statement's date, as an ISO time. */
    statementsAt?: string | null;
    seriesFault?: SeriesFault;
    /** Figures that are missing because the user's plan refused the request that holds them. */
    notInPlan?: NumberFundamental[];
  };

export type StockData = Quote & Fundamentals;

/** Both methods reject with a `MarketDataError`. */
export type MarketDataSource = {
  getQuote(ticker: string): Promise<Quote>;
  getFundamentals(ticker: string): Promise<Fundamentals>;
};

export type SymbolMatch = { ticker: string; name: string };
