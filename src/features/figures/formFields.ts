import { FIGURES } from './figureNames';
import type { TypedName } from './typedStock';

/** The typed form's parts. The later two stay folded until they are wanted. */
export const RATING_FIELDS: TypedName[] = [
  'price',
  'analystTarget',
  'revenueGrowthPct',
  'profitMarginPct',
  'peRatio',
  'roePct',
  'momentum6mPct',
];

export const HALAL_FIELDS: TypedName[] = [
  'companyName',
  'industry',
  'marketCap',
  'debt',
  'cashAndSecurities',
  'revenue',
  'impureIncome',
  'statementCurrency',
];

export const OTHER_FIELDS: TypedName[] = [
  'sector',
  'statementsAt',
  'equity',
  'targetCurrency',
  'eps',
  'low52',
  'high52',
  'beta',
  'dividendYieldPct',
];

/** Mostly where a finance page has the figure. */
export const FIELD_HINTS: Partial<Record<TypedName, string>> = {
  analystTarget: 'The average or 1-year price target.',
  revenueGrowthPct: 'Year on year (YoY). Not over five years.',
  profitMarginPct: 'The profit or net margin. Not the gross or operating one.',
  peRatio: 'P/E (TTM) or trailing P/E. Not the forward one.',
  roePct: 'Often shown as ROE.',
  momentum6mPct: 'The change on the price chart when it is set to 6M.',
  industry: 'As the company’s profile gives it, such as Semiconductors.',
  marketCap: 'Market cap, such as 71.6B.',
  debt: 'Total debt, such as 13.9B.',
  cashAndSecurities: 'Cash and short-term investments.',
  revenue: 'Over the last twelve months.',
  impureIncome: 'Over the same twelve months, with any other impermissible income.',
  statementCurrency:
    'Only if debt, cash and revenue are not in the price’s currency. N/A if you do not know.',
  statementsAt: 'The newest statement’s last day, as YYYY-MM-DD.',
  equity: 'Shareholders’ equity. If it is negative, return on equity is left out.',
  targetCurrency: 'Only if it is not the price’s.',
};

export function fieldLabel(name: TypedName): string {
  if (name === 'price') return 'Price';
  return name.endsWith('Pct') ? `${FIGURES[name].name} (%)` : FIGURES[name].name;
}
