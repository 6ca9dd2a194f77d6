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

/** How a way is chosen: the nearest of those up to `slack` steps longer than the shortest, with distances weighed. */
type Preference = { slack: number; weights: Partial<Record<FactorKey, number>> };

const SHORTEST: Preference = { slack: 0, weights: {} };
// A margin or a return changes far more slowly than a price, so a point of either is a longer way.
const NEAREST: Preference = { slack: 1, weights: { profitMargin: 4, roe: 4 } };

function pathOf(
  stock: FactorValues & Scoring,
  direction: Direction,
  { slack, weights }: Preference,
): RatingPath | null {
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
  const distanceOf = (moves: FactorMove[]) =>
    moves.reduce((sum, { factor, distance }) => sum + distance * (weights[factor] ?? 1), 0);

  // Taking the nearest edge each time would miss that a margin or a return crossing zero is worth two points.
  let nearest: RatingPath | null = null;
  let mostSteps = choices.flat().length;
  for (let steps = 1; steps <= mostSteps; steps += 1) {
    const moves = waysToSpend(steps, choices)
      .sort((a, b) => distanceOf(a) - distanceOf(b))
      .find((way) => ratingOf(scoreOf(scoresAfter(way))) === next.rating);
    if (!moves || (nearest && distanceOf(nearest.moves) <= distanceOf(moves))) continue;
    mostSteps = Math.min(mostSteps, steps + slack);
    moves.sort((a, b) => distanceOf([a]) - distanceOf([b]));
    nearest = { rating: next.rating, factorScores: scoresAfter(moves), steps, moves };
  }
  return nearest;
}

type Paths = Record<Direction, RatingPath | null>;

/** The fewest steps to the next rating each way, by the nearest edges. Null at an end of the scale, or with no rating. */
export function ratingSteps(stock: FactorValues & Scoring): Paths {
  return { up: pathOf(stock, 'up', SHORTEST), down: pathOf(stock, 'down', SHORTEST) };
}

/** The ways to put in words. One more step is taken where it is nearer, as two small moves are than a margin turning negative. */
export function nearestSteps(stock: FactorValues & Scoring): Paths {
  return { up: pathOf(stock, 'up', NEAREST), down: pathOf(stock, 'down', NEAREST) };
}
