import type { ConceptName } from '@/services/figure-finder/meaning/concepts';

import { NUMBER_FIGURES, type FigureName, type NumberFigure } from './types';

/** A level is a price per share, an amount is a company's total, and a plain number has no unit to settle. */
export type Kind = 'level' | 'percent' | 'amount' | 'plain';

export const KINDS: Record<NumberFigure, Kind> = {
  price: 'level',
  analystTarget: 'level',
  low52: 'level',
  high52: 'level',
  revenueGrowthPct: 'percent',
  profitMarginPct: 'percent',
  roePct: 'percent',
  momentum6mPct: 'percent',
  dividendYieldPct: 'percent',
  marketCap: 'amount',
  debt: 'amount',
  cashAndSecurities: 'amount',
  impureIncome: 'amount',
  revenue: 'amount',
  peRatio: 'plain',
  beta: 'plain',
  eps: 'plain',
  // Only its sign is used.
  equity: 'plain',
};

/** What the figure finder calls each figure. */
export const CONCEPT_OF = {
  price: 'price',
  analystTarget: 'target',
  low52: 'low52',
  high52: 'high52',
  revenueGrowthPct: 'growth',
  profitMarginPct: 'margin',
  roePct: 'roe',
  momentum6mPct: 'momentum',
  dividendYieldPct: 'dividendYield',
  marketCap: 'marketCap',
  debt: 'debt',
  cashAndSecurities: 'cashAndSecurities',
  impureIncome: 'interestIncome',
  revenue: 'revenue',
  peRatio: 'pe',
  beta: 'beta',
  eps: 'eps',
  equity: 'equity',
  currency: 'currency',
  statementCurrency: 'statementCurrency',
  companyName: 'companyName',
  sector: 'sector',
  industry: 'industry',
  statementsAt: 'statementDate',
} as const satisfies Record<Exclude<FigureName, 'ticker'>, ConceptName>;

export const isNumberFigure = (figure: FigureName): figure is NumberFigure =>
  (NUMBER_FIGURES as readonly string[]).includes(figure);
