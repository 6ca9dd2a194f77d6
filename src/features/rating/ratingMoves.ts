import { numberText } from '@/utils/numberText';

import {
  bandOf,
  FACTOR_KEYS,
  neighbours,
  RATINGS,
  type FactorBand,
  type FactorKey,
  type Rating,
} from './bands';
import { edgeText, FACTORS, factorValueText, valueOf } from './factors';
import type { Appraisal } from './rateStock';
import { ratingOf, scoreOf } from './score';

const MOVES_SHOWN = 3;

/** One factor crossing `edge` into the next band, and the rating that would follow. */
type RatingMove = {
  factor: FactorKey;
  value: number;
  edge: number;
  rises: boolean;
  /** Whether reaching the edge is enough, or it must be passed. */
  reachingIsEnough: boolean;
  score: number;
  rating: Rating;
};

function movesOf(factor: FactorKey, appraisal: Appraisal): RatingMove[] {
  const value = valueOf(factor, appraisal);
  if (value === null) return [];
  const outcome = ({ points }: FactorBand) => {
    const score = scoreOf({ ...appraisal.factorScores, [factor]: points });
    return { factor, value, score, rating: ratingOf(score) };
  };
  const band = bandOf(factor, value);
  const { higher, lower } = neighbours(factor, band);
  return [
    higher && { ...outcome(higher), rises: true, edge: higher.floor, reachingIsEnough: higher.includesFloor },
    lower && { ...outcome(lower), rises: false, edge: band.floor, reachingIsEnough: !band.includesFloor },
  ].filter((move) => move !== undefined);
}

/** The nearest one-band moves of a single factor that change the rating, up and down. */
export function ratingMoves(appraisal: Appraisal): { up: RatingMove[]; down: RatingMove[] } {
  const moves = (appraisal.insufficientData ? [] : FACTOR_KEYS)
    .flatMap((factor) => movesOf(factor, appraisal))
    .filter((move) => move.rating !== appraisal.rating)
    .sort((a, b) => Math.abs(a.edge - a.value) - Math.abs(b.edge - b.value));
  return {
    up: moves.filter((move) => move.score > appraisal.score).slice(0, MOVES_SHOWN),
    down: moves.filter((move) => move.score < appraisal.score).slice(0, MOVES_SHOWN),
  };
}

export function moveText({
  factor,
  value,
  edge,
  rises,
  reachingIsEnough,
  score,
  rating,
}: RatingMove): string {
  const crossing = reachingIsEnough ? '' : rises ? 'above ' : 'below ';
  const move = `from ${factorValueText(factor, value)} to ${crossing}${edgeText(factor, edge)}`;
  const outcome = `${RATINGS[rating].label} (score ${numberText(score)})`;
  return `${FACTORS[factor].name} ${rises ? 'rising' : 'falling'} ${move} would give ${outcome}.`;
}
