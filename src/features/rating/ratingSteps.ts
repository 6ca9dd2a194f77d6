import {
  bandOf,
  BANDS,
  FACTOR_KEYS,
  RATING_BANDS,
  RATINGS,
  type FactorBand,
  type FactorKey,
  type Rating,
} from './bands';
import { valueOf, type FactorValues } from './factors';
import { ratingOf, scoreOf, type FactorScores, type Scoring } from './score';

export type Direction = 'up' | 'down';

/** One factor moving from its `value` into `band`, `steps` bands away. */
export type FactorMove = {
  factor: FactorKey;
  value: number;
  band: FactorBand;
  steps: number;
  /** The last edge crossed, whether the value comes to it from below, and whether reaching it is enough. */
  edge: number;
  rises: boolean;
  reachingIsEnough: boolean;
  /** From the value to each edge crossed, summed. */
  distance: number;
};

export type RatingPath = { rating: Rating; factorScores: FactorScores; steps: number; moves: FactorMove[] };

/** A company with no profit is further from a scored P/E than any figure is from an edge. */
const NO_PROFIT_DISTANCE = 1e12;

/** The factor's moves one way: of one step, of two, and so on. */
function movesOf(factor: FactorKey, value: number, direction: Direction): FactorMove[] {
  const bands = BANDS[factor];
  const sign = direction === 'up' ? 1 : -1;
  const { points } = bandOf(factor, value);
  // A P/E never steps through zero: no profit stands level with over 40, next to the band that ends at 40.
  const isPe = factor === 'peRatio';
  const ladder = (isPe ? bands.slice(0, -1) : bands)
    .filter((band) => sign * band.points > sign * points)
    .sort((a, b) => sign * (a.points - b.points));
  const rises = isPe === (direction === 'down');

  let distance = isPe && value <= 0 ? NO_PROFIT_DISTANCE : 0;
  return ladder.map((band, index) => {
    const { floor, includesFloor } = rises ? band : bands[bands.indexOf(band) - 1]!;
    distance += Math.abs(floor - value);
    const reachingIsEnough = includesFloor === rises;
    return { factor, value, band, steps: index + 1, edge: floor, rises, reachingIsEnough, distance };
  });
}

/** Every way to share exactly `steps` among the factors. */
function waysToSpend(steps: number, [own, ...others]: FactorMove[][]): FactorMove[][] {
  if (steps === 0) return [[]];
  if (!own) return [];
  return [
    ...own
      .slice(0, steps)
      .flatMap((move) => waysToSpend(steps - move.steps, others).map((rest) => [move, ...rest])),
    ...waysToSpend(steps, others),
  ];
}

const distanceOf = (moves: FactorMove[]) => moves.reduce((sum, { distance }) => sum + distance, 0);

function pathOf(stock: FactorValues & Scoring, direction: Direction): RatingPath | null {
  const next = RATING_BANDS[RATING_BANDS.indexOf(RATINGS[stock.rating]) + (direction === 'up' ? -1 : 1)];
  if (!next || stock.insufficientData) return null;
  const choices = FACTOR_KEYS.map((factor) => {
    const value = valueOf(factor, stock);
    return value === null ? [] : movesOf(factor, value, direction);
  });
  const scoresAfter = (moves: FactorMove[]): FactorScores => ({
    ...stock.factorScores,
    ...Object.fromEntries(moves.map(({ factor, band }) => [factor, band.points])),
  });

  // Taking the nearest edge each time would miss that a margin or a return crossing zero is worth two points.
  for (let steps = 1; steps <= choices.flat().length; steps += 1) {
    const moves = waysToSpend(steps, choices)
      .sort((a, b) => distanceOf(a) - distanceOf(b))
      .find((way) => ratingOf(scoreOf(scoresAfter(way))) === next.rating);
    if (moves) {
      moves.sort((a, b) => a.distance - b.distance);
      return { rating: next.rating, factorScores: scoresAfter(moves), steps, moves };
    }
  }
  return null;
}

/** The fewest steps to the next rating each way, by the nearest edges. Null at an end of the scale, or with no rating. */
export function ratingSteps(stock: FactorValues & Scoring): Record<Direction, RatingPath | null> {
  return { up: pathOf(stock, 'up'), down: pathOf(stock, 'down') };
}
