import * as fc from 'fast-check';

import { FACTOR_KEYS, RATING_BANDS } from '@/features/rating/bands';
import { FACTORS } from '@/features/rating/factors';
import { rateStock } from '@/features/rating/rateStock';
import { nearestSteps, ratingSteps } from '@/features/rating/ratingSteps';
import { ratingOf, scoreFactors, scoreOf } from '@/features/rating/score';
import { stepsAnswers, stepsLine } from '@/features/rating/stepsText';

import { anyFigures } from '../support/arbitraries';
import { MIDDLING, SPARSE, STRONG } from '../support/loopbackProvider';

const lines = (figures) => stepsAnswers(rateStock({ ...STRONG, ...figures })).map(stepsLine);
const rated = anyFigures.map(rateStock).filter((stock) => !stock.insufficientData);

const ORDER = RATING_BANDS.map(({ rating }) => rating);
const FULL = [-2, -1, 0, 1, 2];
const LADDERS = { profitMargin: [-2, 0, 1, 2], roe: [-2, 0, 1, 2], peRatio: [-1, 0, 1, 2] };

/** Breadth first over sub-scores, sharing nothing with the code under test. */
function fewestSteps(stock, sign) {
  const rankOf = (scores) => {
    const points = scores.filter((point) => point !== null);
    const score = (points.reduce((a, b) => a + b) * 50) / points.length;
    return (
      [-59.5, -19.5].filter((edge) => score > edge).length +
      [19.5, 59.5].filter((edge) => score >= edge).length
    );
  };
  const start = FACTOR_KEYS.map((factor) => stock.factorScores[factor]);
  const stepsFrom = (scores) =>
    FACTOR_KEYS.flatMap((factor, i) => {
      const ladder = LADDERS[factor] ?? FULL;
      const next = ladder[ladder.indexOf(scores[i]) + sign];
      return stock[FACTORS[factor].field] === null || next === undefined ? [] : [scores.with(i, next)];
    });
  for (let reached = [start], steps = 0; reached.length > 0; steps += 1) {
    if (reached.some((scores) => rankOf(scores) !== rankOf(start))) return steps;
    reached = [...new Map(reached.flatMap(stepsFrom).map((scores) => [scores.join(), scores])).values()];
  }
  return undefined;
}

test('property: doing what the words say gives the next rating, each way but at the ends', () => {
  fc.assert(
    fc.property(rated, (stock) => {
      const paths = nearestSteps(stock);
      for (const { direction, moves } of stepsAnswers(stock)) {
        const next = ORDER[ORDER.indexOf(stock.rating) + (direction === 'up' ? -1 : 1)];
        expect(paths[direction]?.rating).toBe(next);
        if (!next) continue;
        const moved = moves.map((text) => {
          const { field } = Object.values(FACTORS).find(({ mention }) => text.includes(`${mention} `));
          const [, side, edge] = text.replace('−', '-').match(/(above |below )?(-?\d+)%?(?: or less)? \(now/);
          return [field, Number(edge) + ({ 'above ': 1e-6, 'below ': -1e-6 }[side] ?? 0)];
        });
        expect(scoreFactors({ ...stock, ...Object.fromEntries(moved) })).toMatchObject({
          rating: next,
          factorScores: paths[direction].factorScores,
        });
      }
    }),
    { numRuns: 500 },
  );
});

test('property: no shorter way exists', () => {
  fc.assert(
    fc.property(rated, (stock) => {
      const { up, down } = ratingSteps(stock);
      expect([up?.steps, down?.steps]).toEqual([fewestSteps(stock, 1), fewestSteps(stock, -1)]);
    }),
  );
});

test('the factors nearest their edges are taken, the nearest first', () => {
  expect(lines({ ...MIDDLING, roePct: 12, revenueGrowthPct: 8.5, momentum6mPct: 4.5 })[0]).toBe(
    'Two steps from Buy: momentum reaching 5% (now 4.5%), and sales growth reaching 10% (now 8.5%).',
  );
});

test('property: the way in words is at most one step longer than the shortest, and needs every move', () => {
  fc.assert(
    fc.property(rated, (stock) => {
      const shortest = ratingSteps(stock);
      for (const [direction, path] of Object.entries(nearestSteps(stock)).filter(([, found]) => found)) {
        expect([0, 1]).toContain(path.steps - shortest[direction].steps);
        for (const { factor } of path.moves)
          expect(ratingOf(scoreOf({ ...path.factorScores, [factor]: stock.factorScores[factor] }))).toBe(
            stock.rating,
          );
      }
    }),
  );
});

test('a margin that turns negative is the shortest way, but the words give two nearer steps', () => {
  const figures = { ...MIDDLING, revenueGrowthPct: -3, momentum6mPct: 1, analystTarget: 100, peRatio: 26 };
  expect(ratingSteps(rateStock({ ...STRONG, ...figures })).down).toMatchObject({
    steps: 1,
    factorScores: { profitMargin: -2 },
  });
  expect(lines(figures)[1]).toBe(
    'Two steps from Sell: upside falling below −5% (now 0.0%), and momentum falling below −5% (now 1.0%).',
  );
  expect(lines({ ...figures, profitMarginPct: 0.8 })[1]).toBe(
    'One step from Sell: margin falling below 0% (now 0.8%).',
  );
});

test('a P/E never steps through zero', () => {
  const only = { analystTarget: null, roePct: null, momentum6mPct: null };
  expect(lines({ ...only, peRatio: 0.5, revenueGrowthPct: 15, profitMarginPct: 15 })[1]).not.toMatch(/P\/E/);
  expect(lines({ ...only, peRatio: -3 })[0]).toBe(
    'One step from Strong Buy: a profit, at a P/E of 40 or less (now no profit).',
  );
});

test('the ends of the scale and insufficient data have answers too', () => {
  expect(lines()[0]).toBe('Strong Buy is the highest rating.');
  expect(lines(SPARSE)).toEqual([expect.stringMatching(/^Only more data/)]);
  expect(ratingSteps(rateStock({ ...STRONG, ...SPARSE }))).toEqual({ up: null, down: null });
});
