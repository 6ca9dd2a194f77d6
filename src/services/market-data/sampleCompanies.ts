import type { StockData, SymbolMatch } from './types';

type Maybe = number | null;
type SampleRow = [
  code: string,
  name: string,
  sector: string,
  industry: string,
  prices: [price: number, target: Maybe],
  factors: [growth: Maybe, margin: Maybe, pe: Maybe, roe: Maybe, momentum: Maybe],
  /** Percents: the first two of market value, and the third of revenue. */
  statements: [debt: Maybe, cash: Maybe, impureIncome: Maybe],
  advanced: [beta: Maybe, dividendYield: Maybe],
];

const MILLION = 1e6;
const MARKET_VALUE = 10_000 * MILLION;

// Every company and figure is fictional.
// prettier-ignore
const ROWS: SampleRow[] = [
  ['ALDER', 'Alderquill Chips', 'Technology', 'Semiconductors', [100, 130], [25, 22, 12, 25, 20], [8, 12, 1], [1.3, 0.8]],
  ['BRYN', 'Brynfallow Medical', 'Healthcare', 'Medical Devices', [64.2, 72.5], [12.4, 16.8, 22.5, 21.3, -7.2], [14, 9, 0.7], [0.9, 1.4]],
  ['CORVA', 'Corvamere Freight', 'Industrials', 'Trucking', [38.75, 40.1], [3.1, 6.4, 27.8, 11.2, -2.4], [21, 5, 0.3], [1.1, 2.2]],
  ['DUSK', 'Duskwater Paper', 'Materials', 'Paper Products', [18.4, 17], [-4.6, 2.1, 46.3, 3.4, -11.8], [40, 3, 0.2], [1.2, 4.1]],
  ['EMBR', 'Emberlyte Motors', 'Consumer', 'Auto Manufacturers', [7.85, 6.1], [-18.2, -31.5, null, -44, -38.6], [62, 18, 1.5], [2.1, 0]],
  ['FERN', 'Fernhollow Labs', 'Healthcare', 'Biotechnology', [12.3, null], [41, null, null, null, 8.5], [null, null, null], [null, null]],
  ['GILT', 'Giltmarrow Bank', 'Financial Services', 'Banks - Regional', [45.6, 51], [6.2, 27.4, 10.8, 12.1, 9.3], [90, 75, 77.5], [1, 3.6]],
  ['HAVEN', 'Havenmist Hotels', 'Consumer', 'Lodging', [82.1, 91.4], [11.3, 12.7, 24.1, 17.9, 6.1], [22, 7, 0.5], [1.2, 1.1]],
  ['IVORY', 'Ivorygrain Brewing', 'Consumer', 'Beverages - Brewers', [56.9, 58], [1.8, 9.1, 19.4, 8.7, -6.3], [26, 4, 0.25], [0.7, 3]],
  ['JUNO', 'Junovelle Software', 'Technology', 'Software - Application', [100, 80], [28.4, 24.9, 38.2, 31.6, 42.7], [2, 15, 1.75], [1.5, 0]],
  ['KILN', 'Kilnwhistle Cement', 'Materials', 'Building Materials', [27.5, 34.4], [4.2, 11.6, 9.7, 13.8, -9.1], [19, 6, 0.4], [1, 4.5]],
  ['LUMA', 'Lumaquay Solar', 'Technology', 'Solar', [0.8425, 1.25], [-22.7, -14.2, -6.4, -19.5, -46.1], [24, 34, 2.25], [2.4, 0]],
  ['MARL', 'Marlowick Water', 'Utilities', 'Utilities - Regulated Water', [71.3, null], [5.4, 18.2, 26.3, 9.6, 1.7], [28, 2, null], [0.5, 2.7]],
  ['NIMB', 'Nimbrel Diners', 'Consumer', 'Restaurants', [143.2, 150], [7.7, 14.3, 29.5, null, 3.8], [25, 3.5, 0.35], [0.8, 2]],
  ['ORRIN', 'Orrinvale Tools', 'Industrials', 'Tools & Accessories', [120, 138], [14.6, 20.04, 17.2, 22.8, 12.5], [11, 8.5, 0.6], [1, 1.6]],
];

const shareOf = (whole: number, percent: Maybe) =>
  percent === null ? null : Math.round((whole * percent) / 100);
const toCents = (amount: number) => Math.round(amount * 100) / 100;

function toStock([
  ,
  companyName,
  sector,
  industry,
  prices,
  factors,
  statements,
  advanced,
]: SampleRow): StockData {
  const [price, analystTarget] = prices;
  const [revenueGrowthPct, profitMarginPct, peRatio, roePct, momentum6mPct] = factors;
  const [debt, cash, impureIncome] = statements;
  const [beta, dividendYieldPct] = advanced;
  const priceSixMonthsAgo = price / (1 + (momentum6mPct ?? 0) / 100);
  // The revenue that the P/E and the margin imply, so that no sample contradicts itself.
  const salesMultiple = peRatio && profitMarginPct ? (peRatio * profitMarginPct) / 100 : 1;
  const revenue = Math.round(MARKET_VALUE / salesMultiple / MILLION) * MILLION;
  return {
    ...{ companyName, sector, industry, price, analystTarget, quotedAt: null },
    ...{ currency: 'USD', targetCurrency: 'USD', statementCurrency: 'USD' },
    ...{ revenueGrowthPct, profitMarginPct, peRatio, roePct, momentum6mPct, equity: null },
    ...{ marketCap: MARKET_VALUE, revenue, beta, dividendYieldPct },
    debt: shareOf(MARKET_VALUE, debt),
    cashAndSecurities: shareOf(MARKET_VALUE, cash),
    impureIncome: shareOf(revenue, impureIncome),
    eps: peRatio ? toCents(price / peRatio) : null,
    low52: toCents(Math.min(price, priceSixMonthsAgo) * 0.9),
    high52: toCents(Math.max(price, priceSixMonthsAgo) * 1.08),
  };
}

export const SAMPLE_STOCKS: Record<string, StockData> = Object.fromEntries(
  ROWS.map((row) => [`${row[0]}.DEMO`, toStock(row)]),
);

export const SAMPLE_SYMBOLS: SymbolMatch[] = ROWS.map(([code, name]) => ({ ticker: `${code}.DEMO`, name }));
