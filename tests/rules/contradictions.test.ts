import * as fc from 'fast-check';

import { withoutContradictions } from '@/features/rating/contradictions';
import { undervaluedText } from '@/features/rating/undervalued';
import { sumText } from '@/features/rating/whyText';
import { SAMPLE_STOCKS } from '@/services/market-data/sampleCompanies';
import { services } from '@/services/wiring';
import { DAY_MS } from '@/utils/time';

import { anyFigures } from '../support/arbitraries';
import { STRONG } from '../support/loopbackProvider';
import { scanOf } from '../support/records';

const setAside = (figures) => Object.keys(withoutContradictions({ ...STRONG, ...figures }).setAside).sort();

const ZEROS = { revenueGrowthPct: 0, profitMarginPct: 0, roePct: 0 };
// Widened, it runs from 40 to 250.
const RANGE = { low52: 60, high52: 500 / 3 };
// P/E × margin × revenue is 1,200.
const SIZE = { peRatio: 15, profitMarginPct: 10, revenue: 800 };

test.each([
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
  [{ ...RANGE, price: 39, momentum6mPct: 900 }, []],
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
  const amount = fc.oneof(fc.constantFrom(null, 0, -5, NaN), fc.double({ min: 1e-3, max: 1e12 }));
  const names = ['eps', 'revenue', 'marketCap', 'cashAndSecurities', 'debt', 'low52', 'high52'];
  const amounts = fc.record(Object.fromEntries(names.map((name) => [name, amount])));
  fc.assert(
    fc.property(anyFigures, amounts, (figures, others) => {
      const given = Object.freeze({ ...STRONG, ...figures, ...others });
      const checked = withoutContradictions(given);
      for (const [field, value] of Object.entries(given)) {
        const isEmptied = checked.setAside[field] || Number.isNaN(value);
        expect(checked[field]).toBe(isEmptied ? null : value);
      }
      expect(withoutContradictions(checked).setAside).toEqual({});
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
  const scan = aged(400 * DAY_MS);
  expect(scan).toMatchObject({ rating: 'STRONG_BUY', undervalued: false });
  expect(scan.cautions[0]).toMatch(/^The price is 13 months old\./);
  expect(undervaluedText(scan, '13 months old').reason).toBe(
    'upside and P/E pass, but the price is 13 months old.',
  );
});
