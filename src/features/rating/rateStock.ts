import { finiteOrNull, percentChange } from '@/utils/finite';
import { DEFAULT_CURRENCY } from '@/utils/money';

import { FACTOR_KEYS, type FactorKey } from './bands';
import { cautionsFor } from './cautions';
import type { SetAside } from './contradictions';
import type { FactorValues } from './factors';
import { scoreFactors, type Scoring } from './score';
import { explain, type Explained } from './sentences';
import { isUndervalued } from './undervalued';

export type RatingFigures = Omit<FactorValues, 'upsidePct'> & { price: number; analystTarget: number | null };

type RatingInput = RatingFigures & {
  currency?: string;
  targetCurrency?: string | null;
  equity?: number | null;
  setAside?: SetAside;
  /** Such as "17 months old", when the quote is too old to trust. */
  oldQuote?: string | null;
};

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

/** The whole rating for one stock whose price is above zero. */
export function rateStock(input: RatingInput): Appraisal {
  const { price, currency = DEFAULT_CURRENCY, setAside = {}, oldQuote = null } = input;
  const faults = {
    revenueGrowth: setAside.revenueGrowthPct,
    profitMargin: setAside.profitMarginPct,
    peRatio: setAside.peRatio,
    roe: setAside.roePct ?? equityFault(input),
    upside: targetFault(input),
    momentum: setAside.momentum6mPct,
  };
  const analystTarget = faults.upside ? null : finiteOrNull(input.analystTarget);
  const figures = {
    price,
    analystTarget,
    upsidePct: analystTarget === null ? null : percentChange(price, analystTarget),
    revenueGrowthPct: finiteOrNull(input.revenueGrowthPct),
    profitMarginPct: finiteOrNull(input.profitMarginPct),
    peRatio: finiteOrNull(input.peRatio),
    roePct: faults.roe ? null : finiteOrNull(input.roePct),
    momentum6mPct: finiteOrNull(input.momentum6mPct),
  };
  const scored = {
    ...figures,
    ...scoreFactors(figures),
    factorsSetAside: FACTOR_KEYS.filter((factor) => faults[factor]),
  };
  return {
    ...scored,
    undervalued: isUndervalued(scored, oldQuote),
    ...explain(scored, faults, currency),
    cautions: cautionsFor(scored, oldQuote),
  };
}
