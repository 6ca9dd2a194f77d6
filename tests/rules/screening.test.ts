import * as fc from 'fast-check';

import { compareWithIndustry } from '@/features/saved-scans/industryComparison';
import { rowText } from '@/features/saved-scans/rowText';
import { saveScans } from '@/features/saved-scans/saveScans';
import { clearHistory } from '@/features/saved-scans/scanHistory';
import { buildScan } from '@/features/saved-scans/scanRecord';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import {
  countMatches,
  readIndustries,
  readMatchingIds,
  readMatchingTickers,
} from '@/features/saved-scans/stockLists';
import { viewAsLink, viewFromLink } from '@/features/saved-scans/viewLink';
import { readScansById } from '@/features/saved-scans/wholeScans';
import { DAY_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE, STRONG, tickersOf } from '../support/loopbackProvider';
import { givenScan, rowCount, scanOf } from '../support/records';
import { PLAIN_VIEW } from '../support/views';

const viewOf = (choices) => ({ ...PLAIN_VIEW, seesHalal: true, ...choices });
const listed = async (choices) => (await readMatchingTickers(viewOf(choices))).join(' ');
const givenScans = (stocks) =>
  saveScans(
    Object.entries(stocks).map((stock) => scanOf(...stock)),
    true,
  );
const daysAgo = (days) => new Date(clock.now().getTime() - days * DAY_MS).toISOString();
const textsOf = async (ticker) => rowText((await readNewestOf([ticker]))[ticker], null, clock.now());

describe('ranking', () => {
  beforeEach(() =>
    givenScans({
      WILD: { analystTarget: 9000, low52: null, high52: null, peRatio: 5 },
      OLD: { analystTarget: 180, quotedAt: daysAgo(15), peRatio: 6 },
      THIN: { ...SPARSE, analystTarget: 190, peRatio: null },
      GOOD: {},
      FLAT: MIDDLING,
      LOSS: { ...MIDDLING, analystTarget: null, peRatio: -4, eps: -25, profitMarginPct: -3, roePct: -2 },
    }),
  );

  test.each([
    ['upside', 'GOOD FLAT LOSS WILD THIN OLD'],
    ['score', 'GOOD FLAT LOSS OLD WILD THIN'],
    ['peRatio', 'WILD GOOD FLAT LOSS OLD THIN'],
  ])('by %s the doubtful follow the sound: %s', async (sort, order) =>
    expect(await listed({ sort })).toBe(order),
  );

  test('a doubtful row says why', async () => {
    const warnings = await Promise.all(
      ['WILD', 'OLD', 'GOOD'].map(async (ticker) => (await textsOf(ticker)).warning),
    );
    expect(warnings).toEqual(['Doubtful target', 'Price 15 days old', null]);
  });

  test('an export gets the matches whole, in the order shown', async () => {
    const view = viewFromLink(viewAsLink(viewOf({ sort: 'upside', ratings: ['STRONG_BUY'] })));
    const scans = await readScansById([...(await readMatchingIds(view)), 'gone']);
    expect(scans.map((scan) => scan?.ticker)).toEqual(['GOOD', 'WILD', 'OLD', undefined]);
    expect(await countMatches(view)).toBe(3);
  });
});

describe('search', () => {
  const NAMES = {
    F: 'Fjord Motors',
    'BRW.B': 'Brewster & Sons',
    MCQ: 'McQuill’s Diners',
    'RUK.DE': 'Münster Rück AG',
    CZ: 'Cocoa-Zest 100% Ltd.',
    SIB: 'Сибирь Сталь',
  };
  beforeEach(() =>
    givenScans(
      Object.fromEntries(Object.entries(NAMES).map(([ticker, companyName]) => [ticker, { companyName }])),
    ),
  );

  test.each([
    ['  fjord ', 'F'],
    ['motors FJORD', 'F'],
    ['brw.b', 'BRW.B'],
    ['BRW-B', 'BRW.B'],
    ['& sons', 'BRW.B'],
    ["mcquill's", 'MCQ'],
    ['mcquills', 'MCQ'],
    ['munster ruck', 'RUK.DE'],
    ['RÜCK', 'RUK.DE'],
    ['cocoa zest', 'CZ'],
    ['сибирь', 'SIB'],
    ['$mcq', 'MCQ'],
    ['fjord diners', ''],
    ['%', ''],
    ['*', ''],
    ["' OR 1 --", ''],
  ])('%j finds %j', async (search, found) => expect(await listed({ search })).toBe(found));

  test('a ticker’s own stock comes before the names that hold its letters', async () => {
    await givenScan('OFF', { companyName: 'Offshore' });
    expect(await listed({ search: 'f' })).toBe('F OFF');
  });

  test('property: no text is an error, and a whole name finds its stock', async () => {
    const text = fc.string({
      unit: fc.oneof(
        fc.constantFrom(...'[]^*?-\\ßİ'),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      ),
      maxLength: 12,
    });
    await fc.assert(fc.asyncProperty(text, async (search) => void (await listed({ search }))));
    for (const [ticker, search] of Object.entries(NAMES)) expect(await listed({ search })).toBe(ticker);
  });
});

test('industries are counted and filtered whatever their case, by each stock’s newest scan', async () => {
  await givenScan('A', { industry: 'Footwear' });
  await givenScans({
    A: {},
    B: { industry: 'SEMICONDUCTORS' },
    C: { industry: 'Steel' },
    D: { industry: null },
  });
  expect(await readIndustries()).toMatchObject([{ count: 2 }, { industry: 'Steel', count: 1 }]);
  expect(await listed({ industry: 'semiconductors' })).toBe('B A');
});

test.each(['', '{', 'null', '7', '{"ratings":["x\') OR 1 --"],"sort":"1; DROP","search":{}}'])(
  'the link %j is the plain view',
  (text) => expect(viewFromLink(text)).toEqual(PLAIN_VIEW),
);

test('an entered scan’s row gives its day and its source', async () => {
  const origin = { id: 'typed', ticker: 'ACME', scannedAt: daysAgo(0), source: 'index.csv', isEntered: true };
  await saveScans([buildScan(origin, { ...STRONG, quotedAt: '2027-03-08T00:00:00.000Z' })], true);
  expect((await textsOf('ACME')).origin).toBe('As of 8 Mar · index.csv');
});

test('the free plan saves the first of many scans up to its limit, and Premium saves them all in order', async () => {
  const scans = () => tickersOf(250).map((ticker) => scanOf(ticker));
  await givenScan('FIRST');
  expect([await saveScans(scans(), false), await listed({})]).toEqual([4, 'T03 T02 T01 T00 FIRST']);
  await clearHistory();
  expect([await saveScans(scans(), true), await rowCount('scanRecords')]).toEqual([250, 250]);
  expect(await listed({})).toBe(tickersOf(250).reverse().join(' '));
});

describe('the industry comparison', () => {
  const peers = (ratios, suffix = '') =>
    Object.fromEntries(ratios.map((peRatio, i) => [`P${i}${suffix}`, { peRatio, eps: null }]));
  const compared = async (ticker = 'ACME') =>
    compareWithIndustry(await givenScan(ticker, { peRatio: 20 / 1.3 }), clock.now());

  test('gives the median and the place, where a lower P/E is better and a tie shares its place', async () => {
    await givenScans({ ...peers([10, 20 / 1.3, 18, 30, 34, -5, null]), STEEL: { industry: 'Steel' } });
    const { peRatio, roe } = await compared();
    expect(peRatio).toEqual({ median: expect.closeTo(16.69, 2), count: 6, place: 2 });
    expect(roe).toEqual({ median: 25, count: 8, place: 1 });
  });

  test('needs five others, each by a newest scan of the last 30 days', async () => {
    await givenScan('AGED');
    clock.pass(2 * DAY_MS);
    await givenScans(peers([10, 11, 12, 13]));
    await givenScan('P0');
    expect((await compared()).peRatio.count).toBe(6);
    clock.pass(29 * DAY_MS);
    expect(await compared()).toEqual({});
  });

  test('keeps sample companies and real ones apart', async () => {
    await givenScans(peers([10, 11, 12, 13, 14], '.DEMO'));
    expect(await compared()).toEqual({});
    expect((await compared('ACME.DEMO')).peRatio.count).toBe(6);
  });
});
