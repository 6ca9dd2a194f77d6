import { Decimal } from '@/utils/decimal';

import {
  bandOf,
  FACTOR_KEYS,
  MIN_FACTORS,
  MISSING_PE_POINTS,
  RATING_BANDS,
  SCORE_PER_POINT,
  type FactorKey,
  type Rating,
  type SubScore,
} from './bands';
import { valueOf, type FactorValues } from './factors';

export type FactorScores = Record<FactorKey, SubScore | null>;

export type Scoring = {
  factorScores: FactorScores;
  score: number;
  rating: Rating;
  factorsReported: number;
  insufficientData: boolean;
};

function subScoreOf(factor: FactorKey, value: number | null): SubScore | null {
  if (value !== null) return bandOf(factor, value).points;
  return factor === 'peRatio' ? MISSING_PE_POINTS : null;
}

export function scoreOf(factorScores: FactorScores): number {
  // Never empty, since P/E always scores.
  const points = Object.values(factorScores).filter((subScore) => subScore !== null);
  const total = points.reduce<number>((sum, subScore) => sum + subScore, 0);
  return Decimal(total).times(SCORE_PER_POINT).div(points.length).round().toNumber();
}

export function ratingOf(score: number): Rating {
  return RATING_BANDS.find((band) => score >= band.floor)?.rating ?? 'STRONG_SELL';
}

/** With `isTooOld`, the figures are scored but give no rating. */
export function scoreFactors(values: FactorValues, isTooOld = false): Scoring {
  const factorScores = Object.fromEntries(
    FACTOR_KEYS.map((factor) => [factor, subScoreOf(factor, valueOf(factor, values))]),
  ) as FactorScores;
  const score = scoreOf(factorScores);
  const factorsReported = FACTOR_KEYS.filter((factor) => valueOf(factor, values) !== null).length;
  const insufficientData = isTooOld || factorsReported < MIN_FACTORS;
  return {
    factorScores,
    score,
    rating: insufficientData ? 'HOLD' : ratingOf(score),
    factorsReported,
    insufficientData,
  };
}
