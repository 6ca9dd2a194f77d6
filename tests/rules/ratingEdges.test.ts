import * as fc from 'fast-check';

import { halalAbove, halalAboveText } from '@/features/halal/halalAbove';
import { doubtOf } from '@/features/rating/doubt';
import { undervaluedBelow, undervaluedPrice, undervaluedPriceText } from '@/features/rating/undervalued';
import { services } from '@/services/wiring';
import { DAY_MS } from '@/utils/time';

import { scanJson } from '../../scripts/scanReport';
import { SPARSE } from '../support/loopbackProvider';
import { scanOf } from '../support/records';

const scan = (figures) => scanOf('ACME', { low52: null, ...figures });
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((count) => count / 1000);

const STEP = 1e-6;
const company = fc
  .record({
    price: between(0.01, 5000),
    targetTimes: between(0.3, 3),
    peRatio: between(5, 120),
    debtShare: between(0, 0.299),
    cashShare: between(0.001, 0.299),
  })
  .map(({ price, targetTimes, peRatio, debtShare, cashShare }) => {
    const [revenue, profitMarginPct] = [1e9, 20];
    const marketCap = peRatio * 2e8;
    const accounts = {
      revenue,
      profitMarginPct,
      debt: debtShare * marketCap,
      cashAndSecurities: cashShare * marketCap,
    };
    return { price, analystTarget: price * targetTimes, peRatio, marketCap, ...accounts };
  });

/** The same company at another price: its P/E and market value move along. */
function pricedAt(figures, price) {
  const times = price / figures.price;
  return scan({ ...figures, price, peRatio: figures.peRatio * times, marketCap: figures.marketCap * times });
}

test('property: a step either side of undervaluedBelow flips the mark', () => {
  fc.assert(
    fc.property(company, (figures) => {
      const edge = scanJson(scan(figures)).undervaluedBelow;
      const isTargetTooFar = figures.analystTarget > 4 * edge * (1 - STEP);
      expect(pricedAt(figures, edge * (1 - STEP)).undervalued).toBe(!isTargetTooFar);
      expect(pricedAt(figures, edge * (1 + STEP)).undervalued).toBe(false);
    }),
    { numRuns: 200 },
  );
});

test('property: a step either side of halalAbove flips the verdict', () => {
  fc.assert(
    fc.property(company, (figures) => {
      const edge = scanJson(scan(figures)).halalAbove;
      expect(edge).toBeLessThan(figures.price);
      expect(pricedAt(figures, edge * (1 + STEP)).halal.status).toBe('COMPLIANT');
      expect(pricedAt(figures, edge * (1 - STEP)).halal.status).toBe('NON_COMPLIANT');
    }),
    { numRuns: 200 },
  );
});

test('property: the price shown is within 1% of the edge, and just under it the stock is Undervalued', () => {
  fc.assert(
    fc.property(company, (figures) => {
      const shown = Number(undervaluedPrice(scan(figures)));
      fc.pre(shown > 0);
      expect(shown / undervaluedBelow(scan(figures))).toBeGreaterThan(0.99);
      expect(pricedAt(figures, shown * (1 - STEP)).undervalued).toBe(true);
    }),
  );
});

test.each([
  [{ analystTarget: 110 }, '$91.66'],
  [{ peRatio: 30 }, '$66.66'],
  [{ analystTarget: 120 }, '$100.00'],
  [{ price: 0.05, analystTarget: 0.055 }, '$0.0458'],
  [{ price: 2500, analystTarget: 2600, currency: 'JPY' }, '¥2,166'],
])('%j would be Undervalued below %s', (figures, price) => {
  expect(undervaluedPriceText(scan(figures)).price).toBe(`Undervalued below ${price}`);
});

test.each([
  ['it is Undervalued already', {}],
  ['there is no target', { analystTarget: null }],
  ['there is no profit', { peRatio: -4, eps: null }],
  ['the target is too far above the price', { analystTarget: 500 }],
  ['the target would be too far above that price', { peRatio: 90 }],
  ['there is insufficient data', { ...SPARSE, revenueGrowthPct: null, analystTarget: 105 }],
])('no price is offered when %s', (_, figures) => {
  expect(undervaluedPrice(scan(figures))).toBeNull();
});

test('the edges are null without their figures', () => {
  expect(scanJson(scan({ peRatio: null, debt: 900 }))).toMatchObject({
    undervaluedBelow: null,
    halalAbove: null,
  });
  expect(scanJson(scan({ analystTarget: null, industry: 'Lodging' }))).toMatchObject({
    undervaluedBelow: null,
    halalAbove: null,
  });
});

test('the Halal edge is exact, and shown rounded up', () => {
  expect(halalAbove(scan({ price: 90, debt: 400, marketCap: 2400 }))).toBe(50);
  expect(halalAboveText(scan({ cashAndSecurities: 260 }))).toBe(
    'It would stop passing under $43.34, if debt, cash and the number of shares hold.',
  );
});

test.each([
  [{}, null],
  [{ analystTarget: 200 }, null],
  [{ analystTarget: 200.01 }, 'target'],
  [{ analystTarget: 24.99 }, 'target'],
  [SPARSE, 'insufficient'],
])('%j ranks with the doubt %p', (figures, doubt) => {
  expect(doubtOf(scan(figures))).toBe(doubt);
});

test('an old quote ranks as doubtful', () => {
  expect(doubtOf(scan({ quotedAt: new Date(services.now() - 11 * DAY_MS).toISOString() }))).toBe('oldQuote');
});
