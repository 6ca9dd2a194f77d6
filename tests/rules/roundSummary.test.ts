import { listForecast, restForecast, scanAllForecast } from '@/features/rounds/forecast';
import { toneOf } from '@/features/rounds/roundSummary';
import { watchAll } from '@/features/watchlist/watchStore';
import { removeKey, removeProvider } from '@/services/provider/gateway/providerSetup';
import { DAY_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE, THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import { givenScan, withProvider } from '../support/records';
import { continueRound, startRound } from '../support/rounds';

const provider = withProvider();
const INDEBTED = { debt: 900 };
const NO_DEBT_FIGURE = { debt: null };

/** Each stock's figures last week and today. */
async function roundOf(stocks, options) {
  for (const [ticker, [before, after]] of Object.entries(stocks)) {
    if (before) await givenScan(ticker, before);
    provider.stock(ticker, after);
  }
  clock.pass(7 * DAY_MS);
  return startRound('list', { tickers: Object.keys(stocks), ...options });
}
const linesOf = ({ news }) =>
  news.map(({ title, stocks }) => `${title}: ${stocks.map(({ label }) => label).join(', ')}`);

describe('the summary', () => {
  test('names the stocks, the worst news first, with Unknown apart, and no Halal verdict to a free user', async () => {
    const round = await roundOf({
      ROSE: [MIDDLING, {}],
      DIPS: [{}, { ...MIDDLING, analystTarget: 130, peRatio: 12, profitMarginPct: 22 }],
      FELL: [{}, MIDDLING],
      FAILS: [{}, INDEBTED],
      PASSES: [INDEBTED, {}],
      LOST: [{}, NO_DEBT_FIGURE],
      FOUND: [NO_DEBT_FIGURE, {}],
      THIN: [{}, SPARSE],
      SAME: [{}, {}],
      NEW: [null, {}],
    });
    expect(linesOf(round)).toEqual([
      'No longer compliant: FAILS now non-compliant',
      'Rating fell: FELL Strong Buy→Hold, DIPS Strong Buy→Buy',
      'No longer Undervalued: FELL',
      'Halal verdict now unknown: LOST',
      'Insufficient data: THIN',
      'Halal verdict no longer unknown: FOUND now compliant',
      'Rating rose: ROSE Hold→Strong Buy',
      'Newly Undervalued: ROSE',
      'Newly compliant: PASSES',
    ]);
    expect(linesOf(await continueRound('list', { isPremium: false })).join()).not.toMatch(/halal|compliant/i);
  });

  test.each([
    ['negative', 'a fall', { A: [{}, MIDDLING], B: [MIDDLING, {}] }, true],
    ['negative', 'a failed Halal screen', { A: [{}, INDEBTED] }, true],
    ['neutral', 'the same, to a free user', { A: [{}, INDEBTED] }, false],
    ['caution', 'a stock that was not found', { A: [MIDDLING, {}], B: [null, { price: null }] }, true],
    ['neutral', 'no change', { A: [{}, {}] }, true],
    ['positive', 'good news alone', { A: [MIDDLING, {}] }, true],
  ])('is %s for %s', async (tone, _what, stocks, isPremium) =>
    expect(toneOf(await roundOf(stocks, { isPremium }))).toBe(tone),
  );
});

describe('the forecast', () => {
  test.each([
    [{}, 30, 'This list needs 90 requests.'],
    [{ perMinute: 5 }, 30, 'This list needs 90 requests. That takes at least 17 min.'],
    [{ perDay: 250 }, 30, 'This list needs 90 requests, with 250 left today.'],
    [
      { perDay: 25 },
      30,
      'This list needs 90 requests, with 25 left today. That takes 4 days, counting today.',
    ],
    [
      { perDay: 250 },
      5000,
      'This list needs 15,000 requests, with 250 left today. That takes 61 days, counting today.',
    ],
    [{ perHour: 60 }, 30, 'This list needs 90 requests. This hour’s limit allows 20 stocks.'],
    [
      { perDay: 2 },
      30,
      'This list needs 90 requests, and one stock alone takes more than your provider plan allows.',
    ],
  ])('on %j, for %i stocks, needs no key and sends nothing', async (limits, stocks, text) => {
    await provider.connect({ ...THREE_REQUESTS, limits });
    await removeKey();
    expect([await listForecast(tickersOf(stocks), true), provider.requests]).toEqual([text, []]);
  });

  test('counts a free user’s days by the free scans, and leaves out samples and fresh stocks', async () => {
    await givenScan('T00');
    expect(await listForecast([...tickersOf(11), 'ALDER.DEMO'], false)).toBe(
      'This list needs 10 requests. That takes 3 days, counting today. You have 4 free scans left today. ' +
        '1 stock will be skipped as scanned in the last 15 minutes.',
    );
  });

  test('says when there is no provider', async () => {
    await removeProvider();
    expect(await listForecast(['T00'], true)).toBe('Real stocks need a data provider, and none is set up.');
    expect(await listForecast(['ALDER.DEMO'], true)).toBe('This list needs no request.');
  });

  test('says what becomes of an unfinished list', async () => {
    await provider.connect({ limits: { perDay: 4 } });
    tickersOf(10).forEach((ticker) => provider.stock(ticker));
    await startRound('list', { tickers: tickersOf(10) });
    expect(await restForecast('list', true)).toBe(
      'The rest needs 6 requests, with 0 left today. That takes 3 days, counting today.',
    );
    clock.pass(DAY_MS);
    expect(await listForecast(tickersOf(7), true)).toBe(
      'This list needs 3 requests, with 4 left today. It carries on the unfinished list, and leaves out the 4 done there. ' +
        '3 stocks that the unfinished list has left will be dropped.',
    );
  });

  test('stands by Scan all only on a plan that can run out', async () => {
    await watchAll(tickersOf(3));
    expect(await scanAllForecast('watchlist', true)).toBeNull();
    await provider.connect({ ...THREE_REQUESTS, limits: { perDay: 25 } });
    expect(await scanAllForecast('watchlist', true)).toBe('Scan all needs 9 requests, with 25 left today.');
  });
});
