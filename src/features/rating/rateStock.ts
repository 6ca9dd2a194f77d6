import { Decimal } from '@/utils/decimal';

import { UNDERVALUED } from './bands';
import { cautionsFor, isTargetFarAbove } from './cautions';
import type { FactorValues } from './factors';
import { scoreFactors, type Scoring } from './score';
import { explain, SET_ASIDE, type SetAside } from './sentences';

export type RatingInput = Omit<FactorValues, 'upsidePct'> & {
  price: number;
  analystTarget: number | null;
  currency?: string;
  targetCurrency?: string | null;
  equity?: number | null;
};

export type Appraisal = FactorValues &
  Scoring & {
    price: number;
    analystTarget: number | null;
    undervalued: boolean;
    explanation: string[];
    cautions: string[];
  };

const finite = (value: number | null | undefined) =>
  typeof value === 'number' && Number.isFinite(value) ? value : null;

function targetFault(target: number | null, { currency, targetCurrency }: RatingInput): string | undefined {
  if (target === null) return undefined;
  if (target <= 0) return SET_ASIDE.targetNotPositive;
  return targetCurrency && targetCurrency !== currency ? SET_ASIDE.targetInOtherCurrency : undefined;
}

function upsideOf(price: number, target: number | null): number | null {
  return target === null ? null : finite(Decimal(target).minus(price).times(100).div(price).toNumber());
}

function isCheapWithUpside({ upsidePct, peRatio }: FactorValues): boolean {
  if (upsidePct === null || peRatio === null) return false;
  return upsidePct > UNDERVALUED.upsideAbove && peRatio > 0 && peRatio < UNDERVALUED.peBelow;
}

/** The whole rating for one stock whose price is above zero. */
export function rateStock(input: RatingInput): Appraisal {
  const target = finite(input.analystTarget);
  const equity = finite(input.equity);
  const setAside: SetAside = {
    upside: targetFault(target, input),
    roe: equity !== null && equity <= 0 ? SET_ASIDE.noEquity : undefined,
  };
  const analystTarget = setAside.upside ? null : target;
  const figures = {
    price: input.price,
    analystTarget,
    upsidePct: upsideOf(input.price, analystTarget),
    revenueGrowthPct: finite(input.revenueGrowthPct),
    profitMarginPct: finite(input.profitMarginPct),
    peRatio: finite(input.peRatio),
    roePct: setAside.roe ? null : finite(input.roePct),
    momentum6mPct: finite(input.momentum6mPct),
  };
  const scoring = scoreFactors(figures);
  return {
    ...figures,
    ...scoring,
    undervalued: !scoring.insufficientData && isCheapWithUpside(figures) && !isTargetFarAbove(figures),
    explanation: explain(figures, scoring, setAside),
    cautions: cautionsFor({ ...figures, ...scoring }),
  };
}
