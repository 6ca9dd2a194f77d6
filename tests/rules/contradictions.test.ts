import * as fc from 'fast-check';

import { withoutContradictions } from '@/features/rating/contradictions';
import { stepsAnswers } from '@/features/rating/stepsText';
import { undervaluedText } from '@/features/rating/undervalued';
import { sumText } from '@/features/rating/whyText';
import { SAMPLE_STOCKS } from '@/services/market-data/sampleCompanies';
import { services } from '@/services/wiring';
import { withoutNoise } from '@/utils/floatNoise';
import { DAY_MS } from '@/utils/time';

import { anyFigures } from '../support/arbitraries';
import { STRONG } from '../support/loopbackProvider';
import { scanOf } from '../support/records';

const SCANNED_AT = '2027-03-10T12:00:00.000Z';
const checked = (figures) => withoutContradictions({ ...STRONG, ...figures }, SCANNED_AT);
const setAside = (figures) => Object.keys(checked(figures).setAside).sort();
const daysAgo = (days) => new Date(services.now() - days * DAY_MS).toISOString();

const ZEROS = { revenueGrowthPct: 0, profitMarginPct: 0, roePct: 0 };
// Widened, it runs from 40 to 250.
const RANGE = { low52: 60, high52: 500 / 3 };
// P/E × margin × revenue is 1,200.
const SIZE = { peRatio: 15, profitMarginPct: 10, revenue: 800 };
// Price ÷ EPS × margin × revenue is 1,200 too.
const LOSS = { peRatio: null, eps: -10, profitMarginPct: -15, roePct: -8, revenue: 800 };
const FROM_STATEMENTS = [
  'cashAndSecurities',
  'debt',
  'impureIncome',
  'profitMarginPct',
  'revenue',
  'revenueGrowthPct',
  'roePct',
];

test.each([
  [{ quotedAt: '2027-02-08T12:00:00.000Z' }, []],
  [{ quotedAt: '2027-02-08T11:59:59.000Z' }, ['marketCap']],
  [{ statementsAt: '2025-09-10T12:00:00.000Z' }, []],
  [{ statementsAt: '2025-09-09T00:00:00.000Z' }, FROM_STATEMENTS],
  [{ statementsAt: '2025-09-09T00:00:00.000Z', quotedAt: '2027-03-05T00:00:00.000Z' }, []],
  [{ revenueGrowthPct: -100 }, []],
  [{ revenueGrowthPct: -100.01 }, ['revenueGrowthPct']],
  [{ roePct: 9998.99 }, []],
  [{ roePct: 9999 }, ['roePct']],
  [{ roePct: -99_999.99 }, ['roePct']],
  [{ ...LOSS, roePct: 60, equity: null }, ['roePct']],
  [{ ...LOSS, roePct: 60, equity: 10 }, []],
  [{ ...LOSS, roePct: 60, equity: null, eps: null }, []],
  [{ ...LOSS, peRatio: 9, eps: null }, ['peRatio']],
  [{ ...LOSS, peRatio: 9, eps: null, roePct: 3 }, []],
  [{ ...LOSS, peRatio: 9, eps: null, roePct: -20_000 }, ['roePct']],
  [{ ...LOSS, peRatio: 9, eps: 2 }, []],
  [{ peRatio: -6 }, ['peRatio']],
  [{ peRatio: -6, eps: null }, []],
  [{ ...RANGE, price: 39, momentum6mPct: 1 }, ['analystTarget']],
  [{ ...RANGE, price: 39, momentum6mPct: 1, targetCurrency: 'USD' }, ['analystTarget']],
  [{ ...RANGE, price: 40, momentum6mPct: -1 }, []],
  [{ ...RANGE, price: 39, analystTarget: 39.9 }, []],
  [{ ...RANGE, price: 1000, analystTarget: 120 }, ['analystTarget']],
  [{ ...LOSS, marketCap: 36_000 }, []],
  [{ ...LOSS, marketCap: 36_001 }, ['marketCap']],
  [{ ...LOSS, marketCap: 1e9, profitMarginPct: -0.9 }, []],
  [{ ...SIZE, debt: 360, marketCap: 2160 }, []],
  [{ ...SIZE, debt: 360, marketCap: 2161 }, ['marketCap']],
  [{ ...LOSS, cashAndSecurities: 360, marketCap: 2161 }, ['marketCap']],
  [{ ...SIZE, debt: 360, cashAndSecurities: null, marketCap: 2161 }, ['marketCap']],
  [{ ...SIZE, debt: 359, marketCap: 2161 }, []],
  [{ ...SIZE, debt: 900, marketCap: 3000 }, []],
  [ZEROS, ['profitMarginPct', 'revenueGrowthPct', 'roePct']],
  [{ ...ZEROS, peRatio: 0 }, ['peRatio', 'profitMarginPct', 'revenueGrowthPct', 'roePct']],
  [{ ...ZEROS, roePct: 0.01, peRatio: 0 }, []],
  [{ ...ZEROS, roePct: null }, []],
  [{ cashAndSecurities: 0 }, ['cashAndSecurities']],
  [{ cashAndSecurities: 0, debt: 0, impureIncome: 0 }, ['cashAndSecurities', 'debt', 'impureIncome']],
  [{ debt: 0 }, []],
  [{ eps: -0.01 }, ['peRatio']],
  [{ eps: -4, peRatio: -25 }, []],
  [{ eps: 0 }, []],
  [{ revenue: -1 }, ['profitMarginPct']],
  [{ revenue: -1, profitMarginPct: null }, []],
  [{ momentum6mPct: -100 }, ['momentum6mPct']],
  [{ momentum6mPct: -99.9, low52: null }, []],
  [{ ...RANGE, momentum6mPct: 150 }, []],
  [{ ...RANGE, momentum6mPct: 150.01 }, ['momentum6mPct']],
  [{ ...RANGE, momentum6mPct: -59.99 }, []],
  [{ ...RANGE, momentum6mPct: -60.01 }, ['momentum6mPct']],
  [{ ...RANGE, price: 39, analystTarget: null, momentum6mPct: 900 }, []],
  [{ ...SIZE, marketCap: 36_000 }, []],
  [{ ...SIZE, marketCap: 36_001 }, ['marketCap']],
  [{ ...SIZE, marketCap: 40 }, []],
  [{ ...SIZE, marketCap: 39.9 }, ['marketCap']],
  [{ ...SIZE, marketCap: 1e9, profitMarginPct: 0.9 }, []],
  [{ ...SIZE, marketCap: 1e9, peRatio: 0.9 }, []],
])('%j sets aside %j', (figures, fields) => {
  expect(setAside(figures)).toEqual(fields);
});

test('no sample company contradicts itself', () => {
  expect(Object.values(SAMPLE_STOCKS).flatMap(setAside)).toEqual([]);
});

test('property: a figure is kept as it is or emptied with a reason, and a second pass finds nothing', () => {
  const amount = fc.oneof(
    fc.constantFrom(null, 0, -5, NaN),
    fc.integer({ min: 1, max: 1e9 }).map((count) => count / 1000),
  );
  const names = ['eps', 'revenue', 'marketCap', 'cashAndSecurities', 'debt', 'low52', 'high52'];
  const amounts = fc.record(Object.fromEntries(names.map((name) => [name, amount])));
  fc.assert(
    fc.property(anyFigures, amounts, (figures, others) => {
      const given = Object.freeze({ ...STRONG, ...figures, ...others });
      const result = withoutContradictions(given, SCANNED_AT);
      for (const [field, value] of Object.entries(given)) {
        const isEmptied = result.setAside[field] || Number.isNaN(value);
        expect(result[field]).toEqual(
          isEmptied ? null : typeof value === 'number' ? expect.closeTo(value, 9) : value,
        );
      }
      expect(checked(result).setAside).toEqual({});
    }),
  );
});

test('a P/E beside a loss scores −1, is not Undervalued, and says why', () => {
  const scan = scanOf('ACME', { peRatio: 3.1, eps: -7 });
  expect(scan).toMatchObject({ peRatio: null, factorScores: { peRatio: -1 }, undervalued: false });
  expect(scan.sentences.peRatio).toMatch(/earnings per share show a loss.*scores −1/);
  expect(sumText(scan)).toContain('− 1 [P/E set aside]');
  expect(scan.cautions).toEqual([expect.stringMatching(/^Only 5 of the 6.*The data for P\/E was set aside/)]);
});

test('zeros in place of figures are insufficient data, not a Sell', () => {
  const scan = scanOf('FUND', { ...ZEROS, peRatio: 0, analystTarget: null, momentum6mPct: -20 });
  expect(scan).toMatchObject({ rating: 'HOLD', insufficientData: true, factorsReported: 1 });
  expect(scan.sentences.roe).toMatch(/all exactly 0/);
});

test.each([
  [{ momentum6mPct: -90 }, /outside the past year’s price range/],
  [{ momentum6mPct: null, seriesFault: 'unitChange' }, /changes unit/],
  [{ momentum6mPct: null, seriesFault: 'noStart' }, /no price from about six months ago/],
])('%j leaves momentum out, with the reason', (figures, reason) => {
  expect(scanOf('ACME', figures)).toMatchObject({
    factorScores: { momentum: null },
    sentences: { momentum: expect.stringMatching(reason) },
  });
});

test.each([
  [{ debt: 0, cashAndSecurities: 0, impureIncome: 0 }, 3, /Cash is given as exactly 0/],
  [{ marketCap: 200_000, debt: 1600 }, 2, /in pence or in millions/],
  [{ marketCap: 200_000, debt: 1600, eps: -1 }, 2, /in pence or in millions/],
  [{ marketCap: 200_000, statementCurrency: 'JPY' }, 2, /price’s currency/],
])('%j is not compliant but unknown, with the reason', (figures, count, reason) => {
  expect(scanOf('ACME', figures).halal).toMatchObject({
    status: 'UNKNOWN',
    reasons: Array(count).fill(expect.stringMatching(reason)),
  });
});

test('a quote over 10 days old withholds Undervalued, and its age is the first caution', () => {
  const aged = (ms) => scanOf('ACME', { roePct: 140, quotedAt: new Date(services.now() - ms).toISOString() });
  expect(aged(10 * DAY_MS)).toMatchObject({ undervalued: true, cautions: [expect.any(String)] });
  expect(aged(10 * DAY_MS + 1).undervalued).toBe(false);
  const scan = aged(30 * DAY_MS);
  expect(scan).toMatchObject({ rating: 'STRONG_BUY', undervalued: false, halal: { status: 'COMPLIANT' } });
  expect(scan.cautions[0]).toMatch(/^The price is 30 days old\./);
  expect(undervaluedText(scan).reason).toBe('upside and P/E pass, but the price is 30 days old.');
});

test('a quote over 30 days old gives no rating and no Halal pass, and says why', () => {
  const scan = scanOf('ACME', { quotedAt: daysAgo(200) });
  expect(scan).toMatchObject({
    rating: 'HOLD',
    insufficientData: true,
    undervalued: false,
    factorsReported: 6,
  });
  expect(scan.explanation).toHaveLength(7);
  expect(scan.explanation[0]).toMatch(/insufficient data.*last 30 days and this one is 6 months old/);
  expect(stepsAnswers(scan)[0].lead).toMatch(/^Only newer data/);
  expect(scan.halal).toMatchObject({
    status: 'UNKNOWN',
    reasons: Array(2).fill(expect.stringMatching(/over 30 days old/)),
  });
});

test('old statements leave their factors and ratios out, and the scan keeps their date', () => {
  const statementsAt = daysAgo(5000);
  const scan = scanOf('ACME', { statementsAt });
  expect(scan).toMatchObject({ statementsAt, factorsReported: 3, halal: { status: 'UNKNOWN' } });
  for (const text of [scan.sentences.roe, ...scan.halal.reasons]) expect(text).toMatch(/18 months older/);
});

test('a target from before a split makes no stock Undervalued', () => {
  const scan = scanOf('ACME', { price: 33, momentum6mPct: null });
  expect(scan).toMatchObject({
    analystTarget: null,
    upsidePct: null,
    undervalued: false,
    factorsSetAside: ['upside'],
  });
  expect(scan.sentences.upside).toMatch(/from before a share split/);
});

test('property: raising the market value alone, by over 1.8 times, never turns a failing debt or cash ratio into a pass', () => {
  const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((count) => count / 100);
  const company = fc.record({
    margin: between(1, 60),
    multiple: between(1, 90),
    revenue: fc.integer({ min: 1e5, max: 1e11 }),
    isLoss: fc.boolean(),
    failing: fc.constantFrom(['debt', 'debtRatio'], ['cashAndSecurities', 'cashInterestRatio']),
    share: between(0.31, 5),
    otherShare: fc.option(between(0.01, 5)),
  });
  const times = fc.oneof(between(1.81, 4), between(4, 1000));
  fc.assert(
    fc.property(
      company,
      times,
      ({ margin, multiple, revenue, isLoss, failing, share, otherShare }, scale) => {
        const [part, ratio] = failing;
        const marketCap = (multiple * margin * revenue) / 100;
        const other = otherShare && otherShare * marketCap;
        const figures = {
          ...(isLoss
            ? { profitMarginPct: -margin, eps: -100 / multiple, peRatio: null }
            : { profitMarginPct: margin, peRatio: multiple }),
          ...{
            revenue,
            impureIncome: 1,
            marketCap,
            debt: other,
            cashAndSecurities: other,
            [part]: share * marketCap,
          },
        };
        expect(scanOf('ACME', figures).halal[ratio]).toBeGreaterThan(0.3);
        const { status, [ratio]: scaled } = scanOf('ACME', {
          ...figures,
          marketCap: marketCap * scale,
        }).halal;
        // Either the market value is set aside, or the stock still fails on it.
        expect(status).toBe(scaled === null ? 'UNKNOWN' : 'NON_COMPLIANT');
      },
    ),
    { numRuns: 400 },
  );
});

test.each([
  [{ profitMarginPct: 100.5, peRatio: 3 }, /^The profit margin is over 100%/],
  [{ profitMarginPct: -2 }, /^The P\/E implies a profit while the margin shows a loss/],
])('%j is kept, with a caution', (figures, caution) => {
  expect(scanOf('ACME', figures)).toMatchObject({
    factorsReported: 6,
    cautions: [expect.stringMatching(caution)],
  });
});

describe('float noise', () => {
  test.each([
    [
      { price: 3, analystTarget: 3.6000000000000005, low52: null },
      { upsidePct: 20, undervalued: false },
    ],
    [
      { price: 0.1 + 0.2, analystTarget: 0.33, low52: null },
      { price: 0.3, upsidePct: 10 },
    ],
    [{ peRatio: 14.999999999999998 }, { factorScores: { peRatio: 1 } }],
    [
      { revenueGrowthPct: (0.3 / 0.1 - 3) * 100 },
      { revenueGrowthPct: 0, factorScores: { revenueGrowth: 0 } },
    ],
    [
      { debt: 0.7 - 0.4, marketCap: 1, cashAndSecurities: 0.1, peRatio: null },
      { halal: { status: 'NON_COMPLIANT' } },
    ],
    [{ profitMarginPct: 20.000001 }, { factorScores: { profitMargin: 2 } }],
  ])('%j is read as %j', (figures, expected) => {
    expect(scanOf('ACME', figures)).toMatchObject(expected);
  });

  test('property: a product of two short decimals comes out as that product exactly', () => {
    const hundredths = fc.integer({ min: -1e6, max: 1e6 });
    fc.assert(
      fc.property(hundredths, hundredths, (a, b) => {
        expect(withoutNoise((a / 100) * (b / 100))).toBe((a * b) / 1e4 + 0);
      }),
    );
  });
});

describe('a figure that the plan did not give', () => {
  test.each([
    ['peRatio', 'peRatio', /the P\/E, so .* scores −1\.$/],
    ['analystTarget', 'upside', /an analyst price target, so this factor is left out\.$/],
    ['roePct', 'roe', /the return on equity, so this factor is left out\.$/],
  ])('%s is blamed on the plan, and scores as any missing figure does', (field, factor, ending) => {
    const scan = scanOf('ACME', { [field]: null, notInPlan: [field] });
    expect(scan.sentences[factor]).toMatch(/^Your plan with the provider did not give /);
    expect(scan.sentences[factor]).toMatch(ending);
    expect(scan).toMatchObject({ score: scanOf('ACME', { [field]: null }).score, factorsSetAside: [] });
  });

  test('the Halal reason says so too', () => {
    expect(scanOf('ACME', { debt: null, notInPlan: ['debt'] }).halal.reasons).toEqual([
      expect.stringMatching(/^Interest-bearing debt could not be checked\. Your plan/),
    ]);
  });
});
