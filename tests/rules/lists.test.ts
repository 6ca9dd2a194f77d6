import * as fc from 'fast-check';

import { chartSummary } from '@/features/history/chartSummary';
import {
  clearHistory,
  countHiddenByHalal,
  countScans,
  deleteScan,
  readScorePoints,
  readTickerHistory,
} from '@/features/saved-scans/scanHistory';
import { readNewestScans, searchSavedStocks } from '@/features/saved-scans/scanStore';
import { readScan } from '@/features/saved-scans/wholeScans';
import { filterWatchlist } from '@/features/watchlist/watchFilter';
import { readWatchlist, reorderWatchlist, watch } from '@/features/watchlist/watchStore';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE } from '../support/loopbackProvider';
import { givenScan, rowCount } from '../support/records';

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

  test('Halal only keeps COMPLIANT alone, and counts what it hides', async () => {
    const stocks = {
      OK: {},
      HOTEL: { industry: 'Lodging' },
      GAP: { debt: null },
      DEBT: { debt: 900 },
      FLAT: MIDDLING,
    };
    for (const [ticker, figures] of Object.entries(stocks))
      await Promise.all([givenScan(ticker, figures), watch(ticker)]);
    const filter = { halalOnly: true, undervaluedOnly: true };
    expect(filterWatchlist(await readWatchlist(), [], filter)).toMatchObject({
      shown: [{ item: { ticker: 'OK' } }],
      hiddenByHalal: 3,
    });
    expect(filterWatchlist(await readWatchlist(), ['HOLD'], {}).shown).toMatchObject([
      { item: { ticker: 'FLAT' } },
    ]);
    expect(await readNewestScans(PAGE, filter)).toMatchObject([{ ticker: 'OK' }]);
    expect(await countHiddenByHalal(true)).toBe(3);
  });
});

describe('history', () => {
  test('a scan reads back whole, with the one before it, even after the clock is set back', async () => {
    const previous = await givenScan('ACME', MIDDLING);
    await givenScan('OTHER');
    clock.pass(-DAY_MS);
    const scan = await givenScan('ACME');
    expect(await readScan(scan.id)).toEqual({ scan, previous });
    expect(await readNewestScans(PAGE)).toMatchObject([{ id: scan.id, scanCount: 2 }, { ticker: 'OTHER' }]);
  });

  test('insufficient data stays out of rating changes and the chart', async () => {
    for (const figures of [{}, SPARSE, MIDDLING]) await givenScan('ACME', figures);
    expect((await readTickerHistory('ACME', PAGE)).map((entry) => entry.previousRating)).toEqual([
      'STRONG_BUY',
      null,
      null,
    ]);
    expect((await readScorePoints('ACME')).points.map(({ score }) => score)).toEqual([100, 0]);
  });

  test('a thousand scans are thinned, and keep their ends and their one spike', async () => {
    for (let i = 0; i < 1000; i += 1) {
      await givenScan('ACME', i === 617 ? {} : MIDDLING);
      clock.pass(HOUR_MS);
    }
    const { points, count } = await readScorePoints('ACME');
    expect(points.length).toBeLessThanOrEqual(102);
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
