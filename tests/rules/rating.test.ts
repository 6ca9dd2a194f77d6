import * as fc from 'fast-check';

import { bandOf, BANDS, FACTOR_KEYS } from '@/features/rating/bands';
import { FACTORS, factorValueText, rangeText } from '@/features/rating/factors';
import { rateStock } from '@/features/rating/rateStock';
import { ratingOf } from '@/features/rating/score';
import { sumText } from '@/features/rating/whyText';
import { SAMPLE_STOCKS } from '@/services/market-data/sampleCompanies';

import { anyFigures } from '../support/arbitraries';
import { MIDDLING, SPARSE, STRONG } from '../support/loopbackProvider';
import { scanOf } from '../support/records';

const rate = (figures = {}) => rateStock({ ...STRONG, ...figures });
const asNumber = (text) => Number(text.replace('−', '-').replace(/[%,]/g, ''));

// Each edge, with the sub-score just below it, on it and just above it.
const EDGES = {
  revenueGrowth: [
    [20, 1, 1, 2],
    [10, 0, 1, 1],
    [0, -1, 0, 0],
    [-10, -2, -1, -1],
  ],
  profitMargin: [
    [20, 1, 1, 2],
    [10, 0, 1, 1],
    [0, -2, 0, 0],
  ],
  peRatio: [
    [40, 0, 0, -1],
    [25, 1, 1, 0],
    [15, 2, 1, 1],
    [0, -1, -1, 2],
  ],
  roe: [
    [20, 1, 1, 2],
    [10, 0, 1, 1],
    [0, -2, 0, 0],
  ],
  upside: [
    [25, 1, 1, 2],
    [10, 0, 1, 1],
    [-5, -1, 0, 0],
    [-15, -2, -1, -1],
  ],
  momentum: [
    [15, 1, 1, 2],
    [5, 0, 1, 1],
    [-5, -1, 0, 0],
    [-15, -2, -1, -1],
  ],
};

test.each(Object.entries(EDGES))('%s scores each side of every edge', (factor, edges) => {
  for (const [edge, ...points] of edges) {
    expect([edge - 1e-6, edge, edge + 1e-6].map((value) => bandOf(factor, value).points)).toEqual(points);
  }
});

test('bands are put into words that say which side owns an edge', () => {
  const ranges = (factor) => BANDS[factor].map((band) => rangeText(factor, band));
  expect(ranges('peRatio')).toEqual([
    'above 40',
    'above 25 to 40',
    '15 to 25',
    'above 0 to under 15',
    '0 or below',
  ]);
  expect(ranges('roe')).toEqual(['above 20%', '10% to 20%', '0% to under 10%', 'below 0%']);
});

test('ratings change at 60, 20, −20 and −60', () => {
  expect([60, 59, 20, 19, -19, -20, -59, -60].map(ratingOf).join()).toBe(
    'STRONG_BUY,BUY,BUY,HOLD,HOLD,SELL,SELL,STRONG_SELL',
  );
});

test.each([
  [3, 3.3, 10, 1],
  [0.7, 0.77, 10, 1],
  [2.2, 2.09, -5, 0],
])('upside from %p to %p is exactly %p%%', (price, analystTarget, upsidePct, upside) => {
  expect(rate({ price, analystTarget })).toMatchObject({ upsidePct, factorScores: { upside } });
});

test('the score rounds halves away from zero and is never −0', () => {
  const four = { analystTarget: null, roePct: null };
  expect(
    rate({ ...four, revenueGrowthPct: -30, profitMarginPct: -1, peRatio: 60, momentum6mPct: 0 }).score,
  ).toBe(-63);
  expect(rate({ ...four, peRatio: 20, momentum6mPct: 0 }).score).toBe(63);
  expect(rate({ ...MIDDLING, revenueGrowthPct: -1, roePct: 11 }).score).toBe(0);
});

test('a missing P/E scores −1 and is labelled in the sum, but is not a reported factor', () => {
  const result = rate({ peRatio: null, roePct: null });
  expect(result).toMatchObject({ factorsReported: 4, score: 70 });
  expect(sumText(result)).toBe('(2 + 2 − 1 [P/E not reported] + 2 + 2) ÷ 5 × 50 = 70');
  expect(
    rate({ peRatio: null, roePct: null, analystTarget: null, momentum6mPct: null }).insufficientData,
  ).toBe(true);
});

test('under three factors the rating is Hold, with a seventh sentence first and no sum or Undervalued', () => {
  const result = rate({ ...SPARSE, analystTarget: 150, revenueGrowthPct: null });
  expect(result).toMatchObject({ rating: 'HOLD', score: 100, insufficientData: true, undervalued: false });
  expect(result.explanation).toHaveLength(7);
  expect(result.explanation[0]).toContain('insufficient data');
  expect(sumText(result)).toBeNull();
});

test.each([
  [{ analystTarget: 120.01, peRatio: 19.99 }, true],
  [{ analystTarget: 120 }, false],
  [{ peRatio: 20 }, false],
  [{ peRatio: 0 }, false],
  [{ analystTarget: 400 }, true],
  [{ analystTarget: 400.01 }, false],
])('Undervalued with %j is %p', (figures, expected) => {
  expect(rate(figures).undervalued).toBe(expected);
});

test.each([
  [{ analystTarget: -4 }, 'upside', /zero or less/],
  [{ targetCurrency: 'EUR' }, 'upside', /another currency/],
  [{ equity: 0 }, 'roe', /equity is zero or negative/],
  [{ momentum6mPct: NaN }, 'momentum', /not reported/],
  [{ profitMarginPct: Infinity }, 'profitMargin', /not reported/],
])('%j leaves out %s and says why', (figures, factor, reason) => {
  const result = rate(figures);
  expect([result[FACTORS[factor].field], result.factorScores[factor]]).toEqual([null, null]);
  expect(result.sentences[factor]).toMatch(reason);
  expect(result.explanation[FACTOR_KEYS.indexOf(factor)]).toBe(result.sentences[factor]);
});

test.each([
  [{}, []],
  [{ analystTarget: 99 }, [/buy band.*below the price/]],
  [{ revenueGrowthPct: -20, profitMarginPct: -2, roePct: -2, peRatio: -1 }, [/sell band.*25%/]],
  [{ analystTarget: 200 }, []],
  [{ analystTarget: 200.01 }, [/over twice the price.*share split.*another currency/]],
  [{ ...MIDDLING, analystTarget: 24 }, [/under a quarter/]],
  [{ ...MIDDLING, analystTarget: 25 }, []],
  [{ roePct: 100.1 }, [/over 100%/]],
  [{ roePct: null }, [/Only 5 of the 6/]],
])('cautions for %j', (figures, expected) => {
  expect(rate(figures).cautions).toEqual(expected.map((pattern) => expect.stringMatching(pattern)));
});

test('a shown value gains digits only where it would otherwise read as an edge', () => {
  expect([20.04, 20, 19.96, 12.34, -0.004].map((value) => factorValueText('profitMargin', value))).toEqual([
    '20.04%',
    '20.0%',
    '19.96%',
    '12.3%',
    '−0.004%',
  ]);
  expect(rate({ revenueGrowthPct: 20.04 }).explanation[0]).toContain('20.04%');
});

test('property: a shown value lies in the band that was scored', () => {
  fc.assert(
    fc.property(anyFigures, (figures) => {
      const result = rateStock(figures);
      for (const factor of FACTOR_KEYS) {
        const value = result[FACTORS[factor].field];
        if (value !== null)
          expect(bandOf(factor, asNumber(factorValueText(factor, value))).points).toBe(
            result.factorScores[factor],
          );
      }
    }),
  );
});

test('property: the shown sum, worked by hand, gives the score', () => {
  fc.assert(
    fc.property(anyFigures, (figures) => {
      const result = rateStock(figures);
      fc.pre(!result.insufficientData);
      const [, terms, count, score] = sumText(result)
        .replace(/ \[.*\]/, '')
        .match(/^\((.*)\) ÷ (\d) × 50 = (.*)$/);
      const mean =
        (terms
          .replace(/([+−]) /g, '$1')
          .split(' ')
          .reduce((sum, term) => sum + asNumber(term), 0) *
          50) /
        count;
      expect(asNumber(score)).toBe(Math.sign(mean) * Math.round(Math.abs(mean)));
      expect(asNumber(score)).toBe(result.score);
    }),
  );
});

test('the samples show every rating, Undervalued, sparse data and every Halal verdict', () => {
  const scans = Object.entries(SAMPLE_STOCKS).map(([ticker, data]) => scanOf(ticker, data));
  expect(new Set(scans.filter((scan) => !scan.insufficientData).map((scan) => scan.rating)).size).toBe(5);
  expect(new Set(scans.map((scan) => scan.halal.status)).size).toBe(4);
  expect([scans.some((scan) => scan.undervalued), scans.some((scan) => scan.insufficientData)]).toEqual([
    true,
    true,
  ]);
  expect(scans.filter((scan) => !/^[A-Z]{1,5}\.DEMO$/.test(scan.ticker))).toEqual([]);
});
