import type { NumberFundamental, StockData } from '@/services/market-data/types';
import { finiteOrNull, percentChange } from '@/utils/finite';

import { FACTOR_KEYS, type FactorKey } from './bands';
import { cautionsFor } from './cautions';
import type { SetAside } from './contradictions';
import type { FactorValues } from './factors';
import { oldQuoteAge, UNRATED_QUOTE_DAYS } from './quoteAge';
import { scoreFactors, type Scoring } from './score';
import { explain, notInPlanText, type Explained } from './sentences';
import { isUndervalued } from './undervalued';

type RatingInput = StockData & { scannedAt: string; setAside?: SetAside };

export type Appraisal = FactorValues &
  Scoring &
  Explained & {
    price: number;
    analystTarget: number | null;
    undervalued: boolean;
    /** The factors whose figure was reported but could not be used. */
    factorsSetAside: FactorKey[];
    cautions: string[];
  };

/** A rating beside what is needed to show its prices. Every scan is one. */
export type RatedStock = Appraisal & { currency: string; quotedAt: string | null; scannedAt: string };

function targetFault({ analystTarget, currency, targetCurrency }: RatingInput): string | undefined {
  const target = finiteOrNull(analystTarget);
  if (target === null) return undefined;
  if (target <= 0) return 'The analyst target is zero or less, which is not a real forecast';
  return targetCurrency && targetCurrency !== currency
    ? 'The analyst target is in another currency than the price and cannot be compared with it'
    : undefined;
}

function equityFault({ equity }: RatingInput): string | undefined {
  return (finiteOrNull(equity) ?? 1) <= 0
    ? 'Shareholders’ equity is zero or negative, which makes return on equity meaningless (a loss can read as a gain)'
    : undefined;
}

/** The figure that each factor is made from. */
const FIGURE_OF = {
  revenueGrowth: 'revenueGrowthPct',
  profitMargin: 'profitMarginPct',
  peRatio: 'peRatio',
  roe: 'roePct',
  upside: 'analystTarget',
  momentum: 'momentum6mPct',
} as const satisfies Record<FactorKey, NumberFundamental>;

/** The whole rating for one stock whose price is above zero. */
export function rateStock(input: RatingInput): Appraisal {
  const { price, currency, setAside = {}, notInPlan = [], quotedAt, scannedAt } = input;
  const ownFaults: Partial<Record<FactorKey, string>> = {
    roe: equityFault(input),
    upside: targetFault(input),
  };
  const faultOf = (factor: FactorKey) => setAside[FIGURE_OF[factor]] ?? ownFaults[factor];
  const usable = (factor: FactorKey) => (faultOf(factor) ? null : finiteOrNull(input[FIGURE_OF[factor]]));
  const analystTarget = usable('upside');
  const figures = {
    price,
    analystTarget,
    upsidePct: analystTarget === null ? null : percentChange(price, analystTarget),
    revenueGrowthPct: usable('revenueGrowth'),
    profitMarginPct: usable('profitMargin'),
    peRatio: usable('peRatio'),
    roePct: usable('roe'),
    momentum6mPct: usable('momentum'),
  };
  const oldQuote = oldQuoteAge(quotedAt, scannedAt);
  const isTooOld = oldQuoteAge(quotedAt, scannedAt, UNRATED_QUOTE_DAYS) !== null;
  const scored = {
    ...figures,
    ...scoreFactors(figures, isTooOld),
    factorsSetAside: FACTOR_KEYS.filter(faultOf),
  };
  const gapOf = (factor: FactorKey) =>
    faultOf(factor) ?? (notInPlan.includes(FIGURE_OF[factor]) ? notInPlanText(factor) : undefined);
  return {
    ...scored,
    undervalued: isUndervalued(scored, oldQuote),
    ...explain(scored, gapOf, currency, isTooOld ? oldQuote : null),
    cautions: cautionsFor(scored, oldQuote),
  };
}
