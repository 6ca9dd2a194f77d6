import * as fc from 'fast-check';

import { halalChanges } from '@/features/halal/halalChanges';
import { HALAL_RATIOS, isNearLimit } from '@/features/halal/ratios';
import { chartEnds } from '@/features/history/chartSummary';
import { FACTOR_KEYS } from '@/features/rating/bands';
import { FACTORS } from '@/features/rating/factors';
import { changesBetween } from '@/features/rating/sinceLastScan';
import { undervaluedText } from '@/features/rating/undervalued';
import { summaryOf } from '@/features/rating/whyText';
import { industryText } from '@/features/result/industryText';

import { anyFigures } from '../support/arbitraries';
import { MIDDLING, SPARSE } from '../support/loopbackProvider';
import { scanOf } from '../support/records';

const scan = (figures) => scanOf('ACME', figures);

describe('the line of why', () => {
  test.each([
    [{}, 'Lifted by all six factors.'],
    [MIDDLING, 'No factor lifts it or holds it back.'],
    [{ ...MIDDLING, peRatio: 9 }, 'Lifted by P/E; five other factors are neutral.'],
    [
      { ...MIDDLING, profitMarginPct: 15, roePct: 30, momentum6mPct: 9, peRatio: 44 },
      'Lifted by return on equity, margin and momentum; held back by P/E.',
    ],
    [
      { ...MIDDLING, peRatio: null, profitMarginPct: -4, revenueGrowthPct: 12 },
      'Held back by margin and a missing P/E; lifted by sales growth.',
    ],
  ])('%j', (figures, line) => expect(summaryOf(scan(figures))).toBe(line));

  test('property: it names each factor on the side that it pulls, and no other', () => {
    fc.assert(
      fc.property(anyFigures, (figures) => {
        const result = scan(figures);
        fc.pre(!result.insufficientData);
        const side = (verb) => summaryOf(result).match(new RegExp(`${verb} by [^;]*`, 'i'))?.[0] ?? '';
        for (const factor of FACTOR_KEYS) {
          const names = (text) => Number(text.includes(FACTORS[factor].mention) || text.includes('all six'));
          expect(names(side('lifted')) - names(side('held back'))).toBe(
            Math.sign(result.factorScores[factor]),
          );
        }
      }),
    );
  });
});

test.each([
  [{}, 'Undervalued: upside (30.0%) is over 20% and P/E (12.0) is under 20.'],
  [{ peRatio: 20 }, 'Not Undervalued: upside passes (30.0%), P/E does not (20.0; needs under 20).'],
  [
    { analystTarget: 119.99 },
    'Not Undervalued: P/E passes (12.0), upside does not (19.99%; needs over 20%).',
  ],
  [
    { analystTarget: null, peRatio: -2, eps: -50 },
    'Not Undervalued: upside does not pass (no usable target), nor does P/E (no profit).',
  ],
  [{ analystTarget: 401 }, 'Not Undervalued: upside and P/E pass, but the target is over 4 times the price.'],
  [
    { ...SPARSE, revenueGrowthPct: null, analystTarget: 130 },
    'Not Undervalued: upside and P/E pass, but there is insufficient data.',
  ],
])('Undervalued or why not, for %j', (figures, line) => {
  expect(Object.values(undervaluedText(scan(figures))).join(': ')).toBe(line);
});

describe('sentences', () => {
  test('each gives the meaning, then the number once with its unit, in under 100 words for all six', () => {
    const { explanation } = scan({
      profitMarginPct: 24.01,
      revenueGrowthPct: 9.9,
      roePct: -3.5,
      analystTarget: 109.9,
    });
    expect(explanation).toEqual([
      'Sales grew 9.9% from a year earlier, short of double digits.',
      'It keeps $24 of every $100 of sales, a wide margin.',
      'Its shares cost 12.0 times a year’s profit, a low price.',
      'It loses $3.50 a year on every $100 of shareholders’ money, a negative return.',
      'Analysts’ target is 9.9% above the share price, too small a gap to count.',
      'The share price rose 20.0% in six months, a strong gain.',
    ]);
    expect(explanation.join(' ').split(' ').length).toBeLessThan(100);
  });

  test.each([
    [{ currency: 'GBP', profitMarginPct: 20.04 }, '£20.04 of every £100 '],
    [{ currency: 'JPY', profitMarginPct: 7.25 }, '¥7.3 of every ¥100 '],
    [{ profitMarginPct: -0.004 }, 'loses $0.004 on every $100 '],
  ])('%j is money in the stock’s currency, and agrees with its band', (figures, words) => {
    expect(scan(figures).sentences.profitMargin).toContain(words);
  });
});

describe('what changed', () => {
  test('the rating and each factor that moved', () => {
    expect(changesBetween(scan(MIDDLING), scan({ ...MIDDLING, peRatio: 12, roePct: null }))).toEqual({
      verdicts: ['The rating changed: Hold→Buy. The score went from 0 to 20.'],
      figures: [
        'P/E ratio: from 31.0 (scores 0) to 12.0 (scores +2)',
        'Return on equity: from 7.0% (scores 0) to N/A (left out)',
      ],
    });
    expect(changesBetween(scan(SPARSE), scan()).verdicts).toEqual([
      expect.stringMatching(/not compared/),
      'It is now marked Undervalued.',
    ]);
  });

  test('a price and a target that fell together, with no percentage across currencies', () => {
    expect(changesBetween(scan(), scan({ price: 70, analystTarget: 91 })).figures).toEqual([
      'Price: from $100.00 to $70.00 (−30.0%)',
      'Analyst target: from $130.00 to $91.00 (−30.0%)',
    ]);
    expect(changesBetween(scan(), scan({ currency: 'EUR', price: 90 })).figures[0]).toBe(
      'Price: from $100.00 to €90.00',
    );
  });

  test('the Halal verdict, with the test that moved it', () => {
    expect(halalChanges(scan(), scan({ debt: 700, cashAndSecurities: 200 }))).toEqual({
      verdicts: [
        'The Halal verdict changed: compliant→non-compliant. Interest-bearing debt: from 12.0% (passes) to 35.0% (fails).',
      ],
      figures: ['Cash and interest-bearing securities: from 9.0% (passes) to 10.0% (passes)'],
    });
    expect(halalChanges(scan(), scan({ industry: 'Tobacco' })).verdicts[0]).toMatch(
      /to Tobacco \(excluded\)\.$/,
    );
    expect(halalChanges(scan(), scan())).toEqual({ verdicts: [], figures: [] });
  });
});

test('a ratio is near its limit within a tenth of it', () => {
  const [debt, , income] = HALAL_RATIOS;
  const near = (ratio) => (fraction) => isNearLimit(ratio, { [ratio.key]: fraction });
  expect([0.2699, 0.27, 0.33, 0.3301, null].map(near(debt))).toEqual([false, true, true, false, false]);
  expect([0.0449, 0.045].map(near(income))).toEqual([false, true]);
});

test('the chart’s ends are days, or times within one day', () => {
  const at = (...moments) =>
    chartEnds(moments.map((moment) => ({ scannedAt: new Date(moment).toISOString() })));
  expect(at('2027-01-02T09:00', '2027-01-03T09:00', '2027-02-01T09:00')).toEqual([
    '2 Jan 2027',
    '1 Feb 2027',
  ]);
  expect(at('2027-01-02T09:00', '2027-01-02T17:30')).toEqual(['09:00', '17:30']);
});

test.each([
  [
    'peRatio',
    { median: 34, count: 12, place: 3 },
    'Median 34 among your 12 Semiconductors; this one is 3rd lowest.',
  ],
  [
    'roe',
    { median: 20.04, count: 6, place: 1 },
    'Median 20.04% among your 6 Semiconductors; this one is the highest.',
  ],
  [
    'upside',
    { median: -3.333, count: 1200, place: 112 },
    'Median −3.3% among your 1,200 Semiconductors; this one is 112th highest.',
  ],
  [
    'momentum',
    { median: 7, count: 30, place: 21 },
    'Median 7% among your 30 Semiconductors; this one is 21st highest.',
  ],
  [
    'roe',
    { median: 9, count: 6, place: 6 },
    'Median 9% among your 6 Semiconductors; this one is the lowest.',
  ],
  ['peRatio', { median: 18.25, count: 5, place: null }, 'Median 18.3 among your 5 Semiconductors.'],
])('the industry line for %s at %j', (factor, place, line) => {
  expect(industryText(factor, 'Semiconductors', place)).toBe(line);
});
