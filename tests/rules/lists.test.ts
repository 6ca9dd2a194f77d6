import * as fc from 'fast-check';

import { chartMarksText, chartSummary } from '@/features/history/chartSummary';
import { SORTS } from '@/features/saved-scans/listView';
import {
  clearHistory,
  countScans,
  deleteScan,
  readScorePoints,
  readTickerHistory,
} from '@/features/saved-scans/scanHistory';
import { searchSavedStocks } from '@/features/saved-scans/scanStore';
import { countHiddenByHalal, pickTickers, readNewestScans } from '@/features/saved-scans/stockLists';
import { readScan } from '@/features/saved-scans/wholeScans';
import {
  readWatchlist,
  reorderWatchlist,
  restoreWatched,
  unwatch,
  watch,
  watchAll,
} from '@/features/watchlist/watchStore';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE, tickersOf } from '../support/loopbackProvider';
import { givenScan, rowCount } from '../support/records';
import { PLAIN_VIEW } from '../support/views';

const PAGE = { limit: 50, offset: 0 };
const order = async () => (await readWatchlist()).map(({ item }) => item.ticker);

describe('watchlist', () => {
  test('a duplicate is refused', async () => {
    await watch('ACME');
    await expect(watch('ACME')).rejects.toThrow('ACME is already on your watchlist');
  });

  test('a row falls back to the scan before, and then to none', async () => {
    const [older, newer] = [await givenScan('ACME', MIDDLING), await givenScan('ACME')];
    await watch('ACME');
    await deleteScan(newer.id);
    expect(await readWatchlist()).toMatchObject([
      { item: { lastScanId: older.id }, scan: { rating: 'HOLD' } },
    ]);
    await deleteScan(older.id);
    expect(await readWatchlist()).toMatchObject([{ item: { ticker: 'ACME', lastScanId: null }, scan: null }]);
  });

  test('property: reordering some rows leaves the hidden ones in their places', async () => {
    const tickers = ['A', 'B', '7203', 'D.L', 'E', 'F'];
    for (const ticker of tickers) await watch(ticker);
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(tickers), async (shown) => {
        const mask = (all) => all.map((ticker) => (shown.includes(ticker) ? '*' : ticker));
        const before = await order();
        await reorderWatchlist(shown);
        const after = await order();
        expect(mask(after)).toEqual(mask(before));
        expect(after.filter((ticker) => shown.includes(ticker))).toEqual(shown);
      }),
      { numRuns: 60 },
    );
  });

  test('an undone removal goes back to its place, and not past the limit', async () => {
    await watchAll(['A', 'B', 'C']);
    const [, second, third] = (await readWatchlist()).map(({ item }) => item);
    await Promise.all([unwatch('B'), unwatch('C')]);
    await watch('D');
    await restoreWatched(second);
    expect(await order()).toEqual(['A', 'B', 'D']);
    await watchAll(tickersOf(97));
    await expect(restoreWatched(third)).rejects.toThrow('Watchlist is full (100)');
  });
});

describe('filters and sorts', () => {
  const ALL = ['OK', 'NEW', 'HOTEL', 'GAP', 'DEBT', 'FLAT', 'THIN'];
  const viewOf = (choices) => ({ ...PLAIN_VIEW, seesHalal: true, ...choices });

  /** A list of given tickers and the list of all scanned stocks must agree on the scanned ones. */
  async function listed(choices) {
    const picked = await pickTickers(ALL, viewOf(choices));
    const scanned = (await readNewestScans(PAGE, viewOf(choices))).map(({ ticker }) => ticker);
    expect(choices.sort ? scanned : scanned.reverse()).toEqual(picked.filter((ticker) => ticker !== 'NEW'));
    return picked.join(' ');
  }

  beforeEach(async () => {
    for (const ticker of ['OK', 'DEBT', 'FLAT', 'THIN']) await givenScan(ticker);
    const stocks = {
      OK: { analystTarget: 140 },
      HOTEL: { industry: 'Lodging', analystTarget: 122 },
      GAP: { debt: null },
      DEBT: { debt: 900, analystTarget: 135 },
      FLAT: { ...MIDDLING, analystTarget: 80 },
      THIN: SPARSE,
    };
    for (const [ticker, figures] of Object.entries(stocks)) await givenScan(ticker, figures);
  });

  test.each([
    [{ halalOnly: true }, 'OK FLAT THIN'],
    [{ halalOnly: true, undervaluedOnly: true }, 'OK'],
    [{ ratings: ['HOLD', 'SELL'] }, 'FLAT THIN'],
    [{ changedOnly: true }, 'DEBT FLAT'],
    [{ sort: 'upside' }, 'OK DEBT GAP HOTEL FLAT THIN NEW'],
    [{ sort: 'score' }, 'DEBT GAP OK HOTEL FLAT THIN NEW'],
    [{ sort: 'name' }, 'DEBT FLAT GAP HOTEL NEW OK THIN'],
  ])('%j lists %s', async (choices, tickers) => expect(await listed(choices)).toBe(tickers));

  test('Halal only counts what it alone hides', async () => {
    const view = viewOf({ halalOnly: true, undervaluedOnly: true });
    expect([
      await countHiddenByHalal(view),
      await countHiddenByHalal({ ...view, undervaluedOnly: false }, ALL),
    ]).toEqual([3, 4]);
  });

  test('on the free plan no filter depends on a Halal verdict', async () => {
    expect(await listed({ changedOnly: true, seesHalal: false })).toBe('FLAT');
    expect(await listed({ halalOnly: true, seesHalal: false })).toBe(ALL.join(' '));
  });

  test.each(Object.keys(SORTS))('pages sorted by %s follow on from each other', async (sort) => {
    const page = (limit, offset) => readNewestScans({ limit, offset }, viewOf({ sort }));
    expect([...(await page(4, 0)), ...(await page(4, 4))]).toEqual(await page(50, 0));
  });
});

describe('history', () => {
  test('a scan reads back whole, with the one before it, even after the clock is set back', async () => {
    const previous = await givenScan('ACME', MIDDLING);
    await givenScan('OTHER');
    clock.pass(-DAY_MS);
    const scan = await givenScan('ACME');
    expect(await readScan(scan.id)).toMatchObject({ scan, previous });
    expect(await readNewestScans(PAGE, PLAIN_VIEW)).toMatchObject([
      { id: scan.id, scanCount: 2 },
      { ticker: 'OTHER' },
    ]);
  });

  test('insufficient data stays out of rating changes and the chart', async () => {
    for (const figures of [{}, SPARSE, MIDDLING]) {
      await givenScan('OTHER', { ...MIDDLING, peRatio: 10, roePct: 15 });
      await givenScan('ACME', figures);
    }
    expect((await readTickerHistory('ACME', PAGE)).map((entry) => entry.changes.rating?.was ?? null)).toEqual(
      ['STRONG_BUY', null, null],
    );
    expect((await readScorePoints('ACME')).points.map(({ score }) => score)).toEqual([100, 0]);
  });

  test('a thousand scans are thinned, and keep their ends and their one spike', async () => {
    for (let i = 0; i < 1000; i += 1) {
      await givenScan('ACME', i === 617 ? {} : MIDDLING);
      clock.pass(HOUR_MS);
    }
    const { points, count } = await readScorePoints('ACME');
    expect(points.length).toBeLessThanOrEqual(104);
    expect(chartMarksText(points)).toMatch(
      /^A triangle marks each change of rating: Strong Buy→Hold on \d Apr 2027, Hold→Strong Buy on \d Apr 2027\.$/,
    );
    expect(chartSummary(points, count)).toMatch(
      /^1,000 scores, from 0 on 10 Mar 2027 to 0 on 2[01] Apr 2027\. Lowest 0, highest 100\.$/,
    );
  });

  test('clearing leaves no scan and keeps the watchlist', async () => {
    await Promise.all([givenScan('ACME'), givenScan('ACME'), watch('ACME')]);
    await clearHistory();
    expect([
      await countScans(),
      await rowCount('scans'),
      await rowCount('scanRecords'),
      await order(),
    ]).toEqual([0, 0, 0, ['ACME']]);
  });

  test('saved stocks match by ticker or by a word of the name, and the query stays text', async () => {
    await givenScan('MUV2.DE', { companyName: 'Münchener Rück' });
    const found = async (query) => (await searchSavedStocks(query, 5)).length;
    expect(await Promise.all(['muv', 'rück', 'MÜNCH', '%', "' OR 1 --"].map(found))).toEqual([1, 1, 1, 0, 0]);
  });
});
