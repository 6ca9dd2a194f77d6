import type { FieldName } from '@/services/provider/set-up/findings/types';

type FigureFacts = {
  name: string;
  /** What its absence costs. Without one, it is not worth a warning. */
  cost?: string;
};

const unscored = (factor: string) => `No ${factor}, so that factor is left out of the score.`;

/** A profile has no field for the ticker, which a file does give. */
export type NamedFigure = FieldName | 'ticker';

export const FIGURES: Record<NamedFigure, FigureFacts> = {
  ticker: { name: 'Ticker', cost: 'No ticker, so nothing can be rated.' },
  companyName: { name: 'Company name' },
  price: { name: 'Share price', cost: 'No share price, so nothing can be rated.' },
  currency: { name: 'Currency', cost: 'No currency for the price, so nothing can be rated.' },
  quotedAt: { name: 'Time of the price', cost: 'No time of the price, so an old one cannot be pointed out.' },
  revenueGrowthPct: { name: 'Revenue growth', cost: unscored('revenue growth') },
  profitMarginPct: { name: 'Profit margin', cost: unscored('profit margin') },
  peRatio: { name: 'P/E ratio', cost: 'No P/E ratio, so that factor scores −1.' },
  roePct: { name: 'Return on equity', cost: unscored('return on equity') },
  analystTarget: { name: 'Analyst target', cost: 'No analyst target, so no upside.' },
  momentum6mPct: { name: '6-month momentum', cost: unscored('6-month momentum') },
  targetCurrency: { name: 'Currency of the target' },
  equity: { name: 'Equity (for its sign)' },
  sector: { name: 'Sector' },
  industry: { name: 'Industry' },
  marketCap: { name: 'Market value' },
  debt: { name: 'Debt' },
  cashAndSecurities: { name: 'Cash and securities' },
  revenue: { name: 'Revenue' },
  impureIncome: { name: 'Interest income' },
  statementsAt: { name: 'Date of the statements' },
  statementCurrency: { name: 'Currency of the statements' },
  beta: { name: 'Beta' },
  eps: { name: 'Earnings per share' },
  low52: { name: '52-week low' },
  high52: { name: '52-week high' },
  dividendYieldPct: { name: 'Dividend yield' },
};

export const FIGURE_ORDER = Object.keys(FIGURES).filter((name): name is FieldName => name !== 'ticker');

const between = (first: FieldName, last: FieldName) =>
  FIGURE_ORDER.slice(FIGURE_ORDER.indexOf(first), FIGURE_ORDER.indexOf(last) + 1);

export const FIGURE_GROUPS: Record<string, FieldName[]> = {
  'The stock': between('companyName', 'quotedAt'),
  'For the rating': between('revenueGrowthPct', 'equity'),
  'For the Halal screen': between('sector', 'statementCurrency'),
  'Advanced metrics': between('beta', 'dividendYieldPct'),
};

export const NEEDED_TO_PASS: FieldName[] = [...between('industry', 'impureIncome'), 'statementCurrency'];

export const REQUIRED_FIGURES: NamedFigure[] = ['ticker', 'price', 'currency'];

/** A figure's name inside a sentence. */
export function nameInSentence(field: NamedFigure): string {
  return FIGURES[field].name.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
}

/** What the missing figures cost, a sentence each. */
export function costsOf(missing: NamedFigure[]): string[] {
  const names = NEEDED_TO_PASS.filter((field) => missing.includes(field))
    .map(nameInSentence)
    .join(', ')
    .replace(/, (?=[^,]*$)/, ' or ');
  return [
    ...missing.flatMap((field) => FIGURES[field].cost ?? []),
    ...(names ? [`No ${names}, so the Halal screen can fail a stock but never pass one.`] : []),
  ];
}
