import type { StockData, SymbolMatch } from './types';

type Maybe = number | null;
type SampleRow = [
  code: string,
  name: string,
  sector: string,
  industry: string,
  prices: [price: number, target: Maybe],
  factors: [growth: Maybe, margin: Maybe, pe: Maybe, roe: Maybe, momentum: Maybe],
  /** In millions, beside the market value and revenue below. */
  statements: [debt: Maybe, cash: Maybe, impureIncome: Maybe],
  advanced: [beta: Maybe, dividendYield: Maybe],
];

const MILLION = 1e6;
const MARKET_VALUE = 10_000 * MILLION;
const REVENUE = 4_000 * MILLION;

// Every company and figure is fictional.
// prettier-ignore
const ROWS: SampleRow[] = [
  ['ALDER', 'Alderquill Chips', 'Technology', 'Semiconductors', [100, 130], [25, 22, 12, 25, 20], [800, 1200, 40], [1.3, 0.8]],
  ['BRYN', 'Brynfallow Medical', 'Healthcare', 'Medical Devices', [64.2, 72.5], [12.4, 16.8, 22.5, 21.3, -7.2], [1400, 900, 28], [0.9, 1.4]],
  ['CORVA', 'Corvamere Freight', 'Industrials', 'Trucking', [38.75, 40.1], [3.1, 6.4, 27.8, 11.2, -2.4], [2100, 500, 12], [1.1, 2.2]],
  ['DUSK', 'Duskwater Paper', 'Materials', 'Paper Products', [18.4, 17], [-4.6, 2.1, 46.3, 3.4, -11.8], [4000, 300, 8], [1.2, 4.1]],
  ['EMBR', 'Emberlyte Motors', 'Consumer', 'Auto Manufacturers', [7.85, 6.1], [-18.2, -31.5, null, -44, -38.6], [6200, 1800, 60], [2.1, 0]],
  ['FERN', 'Fernhollow Labs', 'Healthcare', 'Biotechnology', [12.3, null], [41, null, null, null, 8.5], [null, null, null], [null, null]],
  ['GILT', 'Giltmarrow Bank', 'Financial Services', 'Banks - Regional', [45.6, 51], [6.2, 27.4, 10.8, 12.1, 9.3], [9000, 7500, 3100], [1, 3.6]],
  ['HAVEN', 'Havenmist Hotels', 'Consumer', 'Lodging', [82.1, 91.4], [11.3, 12.7, 24.1, 17.9, 6.1], [2200, 700, 20], [1.2, 1.1]],
  ['IVORY', 'Ivorygrain Brewing', 'Consumer', 'Beverages - Brewers', [56.9, 58], [1.8, 9.1, 19.4, 8.7, -6.3], [2600, 400, 10], [0.7, 3]],
  ['JUNO', 'Junovelle Software', 'Technology', 'Software - Application', [100, 80], [28.4, 24.9, 38.2, 31.6, 42.7], [200, 1500, 70], [1.5, 0]],
  ['KILN', 'Kilnwhistle Cement', 'Materials', 'Building Materials', [27.5, 34.4], [4.2, 11.6, 9.7, 13.8, -9.1], [1900, 600, 16], [1, 4.5]],
  ['LUMA', 'Lumaquay Solar', 'Technology', 'Solar', [0.8425, 1.25], [-22.7, -14.2, -6.4, -19.5, -46.1], [2400, 3400, 90], [2.4, 0]],
  ['MARL', 'Marlowick Water', 'Utilities', 'Utilities - Regulated Water', [71.3, null], [5.4, 18.2, 26.3, 9.6, 1.7], [2800, 200, null], [0.5, 2.7]],
  ['NIMB', 'Nimbrel Diners', 'Consumer', 'Restaurants', [143.2, 150], [7.7, 14.3, 29.5, null, 3.8], [2500, 350, 14], [0.8, 2]],
  ['ORRIN', 'Orrinvale Tools', 'Industrials', 'Tools & Accessories', [120, 138], [14.6, 20.04, 17.2, 22.8, 12.5], [1100, 850, 24], [1, 1.6]],
];

const inMillions = (amount: Maybe) => (amount === null ? null : amount * MILLION);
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
  return {
    ...{ companyName, sector, industry, price, analystTarget, quotedAt: null },
    ...{ currency: 'USD', targetCurrency: 'USD', statementCurrency: 'USD' },
    ...{ revenueGrowthPct, profitMarginPct, peRatio, roePct, momentum6mPct, equity: null },
    ...{ marketCap: MARKET_VALUE, revenue: REVENUE, beta, dividendYieldPct },
    debt: inMillions(debt),
    cashAndSecurities: inMillions(cash),
    impureIncome: inMillions(impureIncome),
    eps: peRatio ? toCents(price / peRatio) : null,
    low52: toCents(Math.min(price, priceSixMonthsAgo) * 0.9),
    high52: toCents(Math.max(price, priceSixMonthsAgo) * 1.08),
  };
}

export const SAMPLE_STOCKS: Record<string, StockData> = Object.fromEntries(
  ROWS.map((row) => [`${row[0]}.DEMO`, toStock(row)]),
);

export const SAMPLE_SYMBOLS: SymbolMatch[] = ROWS.map(([code, name]) => ({ ticker: `${code}.DEMO`, name }));
