import * as fc from 'fast-check';

import { freeScansLeft } from '@/features/premium/freeTier';
import { failureLines, progressText } from '@/features/rounds/roundText';
import { AT_A_TIME, workThrough } from '@/features/rounds/workThrough';
import { saveScan } from '@/features/saved-scans/scanStore';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { unwatch, watchAll } from '@/features/watchlist/watchStore';
import { change } from '@/services/database/database';
import { MarketDataError, ProviderDownError } from '@/services/market-data/failures';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { removeProvider, saveKey } from '@/services/provider/gateway/providerSetup';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import { givenHolding, givenScan, rowCount, scanOf, withProvider } from '../support/records';
import { continueRound, startRound } from '../support/rounds';
import { until, withTimePassing } from '../support/waiting';

const provider = withProvider();
const TICKERS = tickersOf(12);
const FREE = { isPremium: false };
const FIVE_REQUESTS = {
  ...THREE_REQUESTS,
  requests: {
    ...THREE_REQUESTS.requests,
    income: { path: '/income/{symbol}', optional: true },
    balance: { path: '/balance/{symbol}', optional: true },
  },
};

async function scanAll(listed = TICKERS, options) {
  await watchAll(listed);
  return startRound('watchlist', options);
}
const askedTickers = () => provider.requests.map(({ path }) => path.split('/').at(-1));

beforeEach(() => tickersOf(30).forEach((ticker) => provider.stock(ticker)));

describe('what a round asks for', () => {
  test('exactly the scans’ requests, and none for a second round at once', async () => {
    await provider.connect(THREE_REQUESTS);
    expect((await scanAll()).text).toBe('12 scanned.');
    expect((await scanAll()).text).toBe(
      'Nothing was due: 12 stocks skipped as scanned in the last 15 minutes.',
    );
    expect([provider.requests.length, await rowCount('scans')]).toEqual([36, 12]);
  });

  test('the never scanned first, then the oldest, and none of the last 15 minutes', async () => {
    await provider.connect({ limits: { perSecond: 1 } });
    for (const ticker of ['T02', 'T00', 'T01']) {
      await givenScan(ticker);
      clock.pass(MINUTE_MS);
    }
    clock.pass(13 * MINUTE_MS);
    const { text } = await withTimePassing(scanAll(TICKERS.slice(0, 4)), 1000);
    expect(askedTickers()).toEqual(['T03', 'T02', 'T00']);
    expect(text).toBe('3 scanned, 1 skipped as scanned in the last 15 minutes.');
  });

  test('a stock that needs a re-check, however new its scan', async () => {
    await givenScan('T00');
    await change('UPDATE stocks SET needsRecheck = TRUE');
    expect((await scanAll(['T00'])).text).toBe('1 scanned.');
  });

  test('figures that a person entered do not stand in for a scan', async () => {
    const enter = (ticker) => saveScan({ ...scanOf(ticker), entered: { price: 100 } }, true);
    await enter('T00');
    const stopping = new AbortController();
    stopping.abort();
    await scanAll(['T00', 'T01'], { stopping });
    await enter('T01');
    expect((await continueRound('watchlist')).text).toBe('2 scanned.');
    expect(provider.requests).toHaveLength(2);
  });

  test('no stock that is scanned by hand or removed before its turn', async () => {
    const releases = TICKERS.slice(0, 4).map((ticker) => provider.hold(ticker));
    const running = scanAll(TICKERS.slice(0, 7));
    await until(() => provider.requests.length === 4);
    await givenScan('T05');
    await unwatch('T06');
    clock.pass(5000);
    releases.forEach((release) => release());
    expect((await running).text).toBe('6 scanned.');
    expect(provider.requests).toHaveLength(5);
  });

  test('no stock that is removed while it waits for the plan', async () => {
    await provider.connect({ limits: { perMinute: 2 } });
    const running = scanAll(TICKERS.slice(0, 4));
    await until(async () => (await rowCount('scans')) === 2);
    await unwatch('T03');
    expect((await withTimePassing(running, 20_000)).text).toBe('3 scanned.');
    expect(provider.requests).toHaveLength(3);
  });

  test('each stock once, when two lists that share it run side by side', async () => {
    TICKERS.forEach((ticker) => provider.slow(ticker, 30));
    await watchAll(TICKERS);
    const rounds = await Promise.all([
      startRound('watchlist'),
      startRound('list', { tickers: TICKERS.slice(2) }),
    ]);
    expect(rounds.map(({ tally }) => tally.done + tally.fresh)).toEqual([12, 10]);
    expect(askedTickers().sort()).toEqual(TICKERS);
  });

  test('no quote again that a price refresh has just fetched', async () => {
    await provider.connect(THREE_REQUESTS);
    for (const ticker of TICKERS.slice(0, 3)) await givenHolding({ ticker });
    await startRound('prices');
    expect((await startRound('portfolio')).text).toBe('3 scanned.');
    expect(provider.requests).toHaveLength(9);
  });

  test('its samples, though there is no provider for the rest', async () => {
    await removeProvider();
    const { text, error } = await scanAll([...TICKERS, 'ALDER.DEMO']);
    expect([text, error.kind]).toEqual(['1 scanned, 12 left.', 'noProvider']);
  });
});

describe('a round that takes days', () => {
  test.each([
    ['Continue', continueRound],
    ['Scan all', startRound],
  ])(
    '30 stocks of 5 requests, on 25 a day, take 150 and 6 days of restarts and %s',
    async (_tap, carryOn) => {
      await provider.connect({ ...FIVE_REQUESTS, limits: { perDay: 25 } });
      let round = await scanAll(tickersOf(30));
      const sentByDay = [provider.requests.length];
      while (round.tally.left > 0 && sentByDay.length < 10) {
        expect(round.error.message).toMatch(/25 requests for today are used/);
        clock.pass(DAY_MS);
        await endGateway();
        round = await carryOn('watchlist');
        sentByDay.push(provider.requests.length);
      }
      expect([round.text, round.error]).toEqual(['30 scanned.', undefined]);
      expect(sentByDay).toEqual([25, 50, 75, 100, 125, 150]);
    },
  );

  test.each([{}, { perSecond: 1 }])(
    'the plan’s day goes to whole scans only, at the pace %j',
    async (pace) => {
      await provider.connect({ ...THREE_REQUESTS, limits: { ...pace, perDay: 8 } });
      const { text, error } = await withTimePassing(scanAll(), 1000);
      expect([text, provider.requests.length]).toEqual(['2 scanned, 10 left.', 6]);
      expect(error.message).toMatch(/^Your provider plan has too few requests left today \(2 of 8\)/);
    },
  );

  test('a refused key costs one scan’s requests of a small plan', async () => {
    await provider.connect({ ...FIVE_REQUESTS, limits: { perDay: 25 } });
    await saveKey('a-mistyped-key', false);
    expect((await scanAll()).error.message).toMatch(/refused your key/);
    expect(provider.requests).toHaveLength(5);
  });

  test('Continue passes over the stocks that were removed meanwhile', async () => {
    TICKERS.forEach((ticker) => provider.fail(ticker, 429));
    await scanAll(TICKERS, FREE);
    await unwatch(...TICKERS.slice(2));
    TICKERS.forEach((ticker) => provider.stock(ticker));
    expect((await continueRound('watchlist', FREE)).text).toBe('2 scanned.');
    expect(await freeScansLeft('2027-03-10')).toBe(3);
  });

  test('the same list pasted again carries on, and another takes its place', async () => {
    await startRound('list', { tickers: TICKERS, ...FREE });
    clock.pass(DAY_MS);
    expect((await startRound('list', { tickers: TICKERS, ...FREE })).text).toBe('10 scanned, 2 left.');
    expect(new Set(askedTickers()).size).toBe(10);
    clock.pass(DAY_MS);
    expect((await startRound('list', { tickers: ['T00'], ...FREE })).text).toBe('1 scanned.');
    expect(provider.asked('/stock/T00')).toBe(2);
  });

  test('a price refresh is continued after a restart, and leaves no summary once it is whole', async () => {
    for (const ticker of TICKERS) await givenHolding({ ticker });
    provider.limit(6, MINUTE_MS, clock.now);
    expect((await startRound('prices')).text).toBe('6 prices refreshed, 6 left.');
    clock.pass(DAY_MS);
    await endGateway();
    provider.requests.length = 0;
    expect(await continueRound('prices')).toEqual({ text: null });
    expect([provider.requests.length, await rowCount('quotes')]).toEqual([6, 12]);
  });
});

describe('a free user', () => {
  test('gets the day’s remainder, with no request past it, and a bad ticker passes its place on', async () => {
    await Promise.all([givenScan('A'), givenScan('B')]);
    provider.fail('T01', 404);
    provider.fail('T02', 500);
    const { text, error } = await scanAll(TICKERS, FREE);
    expect([text, error, provider.requests.length]).toEqual(['3 scanned, 2 failed, 7 left.', undefined, 5]);
    expect(await freeScansLeft('2027-03-10')).toBe(0);
  });

  test('does not have the last places passed down the whole list of a failing provider', async () => {
    TICKERS.slice(3).forEach((ticker) => provider.fail(ticker, 500));
    expect((await scanAll(TICKERS, FREE)).error).toBeInstanceOf(ProviderDownError);
    expect(provider.requests).toHaveLength(7);
  });
});

describe('failures', () => {
  test.each([
    [429, 'rateLimit'],
    [401, 'badKey'],
  ])('a %i stops it, and Continue scans the rest before that ticker', async (status, kind) => {
    TICKERS.forEach((ticker) => provider.slow(ticker, 300));
    provider.fail('T00', status);
    const { error, text } = await scanAll();
    expect([error.kind, text, provider.requests.length]).toEqual([kind, '3 scanned, 9 left.', 4]);
    expect((await continueRound('watchlist')).text).toBe('11 scanned, 1 left.');
  });

  test.each([
    ['answers 500', () => provider.fail('T01', 500), 'T01: The data provider is not answering'],
    ['drops the connection', () => provider.drop('T01'), 'T01: No connection to the data provider'],
  ])(
    'a ticker that alone %s is named, stops nothing, and alone is tried again',
    async (_how, arrange, line) => {
      arrange();
      const { text, error, failures } = await scanAll();
      expect([text, error, failureLines(failures)]).toEqual(['11 scanned, 1 failed.', undefined, [line]]);
      provider.stock('T01');
      provider.requests.length = 0;
      expect([(await continueRound('watchlist')).text, askedTickers()]).toEqual(['12 scanned.', ['T01']]);
    },
  );

  test('a ticker that hangs is named and passed over', async () => {
    provider.hold('T00');
    const running = scanAll();
    await until(async () => (await rowCount('scans')) === 11);
    expect(failureLines((await running).failures)).toEqual([
      'T00: The data provider did not answer within 15 seconds',
    ]);
  });

  test('an unknown ticker is not asked for again', async () => {
    ['T00', 'T01'].forEach((ticker) => provider.fail(ticker, 404));
    expect(failureLines((await scanAll()).failures)).toEqual(['T00, T01: Symbol not found']);
    await continueRound('watchlist');
    expect(provider.requests).toHaveLength(12);
  });

  test('an outage costs four turns, and tickers that always fail cannot stop the rest for good', async () => {
    TICKERS.slice(0, 5).forEach((ticker) => provider.fail(ticker, 503));
    const { error, text } = await scanAll();
    expect([error.message, text]).toEqual([
      'The data provider is not answering',
      '0 scanned, 4 failed, 8 left.',
    ]);
    expect(provider.requests).toHaveLength(4);
    expect((await continueRound('watchlist')).text).toBe('7 scanned, 5 failed.');
  });

  test('a full disk stops it, and little more is asked for than was on its way', async () => {
    TICKERS.forEach((ticker) => provider.slow(ticker, 200));
    device.broken.sql = [/INTO scans/, 'database or disk is full'];
    const { text, error } = await scanAll();
    expect([text, error.message]).toEqual([
      '0 scanned, 12 left.',
      expect.stringContaining('storage is full'),
    ]);
    expect(provider.requests.length).toBeLessThanOrEqual(2 * AT_A_TIME);
  });

  test.each([
    ['Stop keeps the replies that were on their way', (stopping) => stopping.abort(), 6],
    ['Delete all data leaves nothing', deleteAllData, 0],
  ])('%s, and sends no more', async (_what, act, kept) => {
    const releases = TICKERS.slice(2).map((ticker) => provider.hold(ticker));
    const stopping = new AbortController();
    const running = scanAll(TICKERS, { stopping });
    await until(async () => provider.requests.length === 6 && (await rowCount('scans')) === 2);
    await act(stopping);
    releases.forEach((release) => release());
    await running;
    expect([await rowCount('scans'), provider.requests.length]).toEqual([kept, 6]);
  });

  test('whatever each ticker answers, it is asked at most once, or else reported as missed', async () => {
    const ANSWERS = {
      good: null,
      unknown: new MarketDataError('notFound'),
      down: new ProviderDownError(),
      busy: new MarketDataError('rateLimit'),
    };
    const answers = fc.array(fc.constantFrom('good', 'good', 'unknown', 'down', 'down', 'busy'), {
      maxLength: 20,
    });
    await fc.assert(
      fc.asyncProperty(answers, fc.scheduler(), async (kinds, scheduler) => {
        const tickers = tickersOf(kinds.length);
        const asked = [];
        let [open, mostOpen] = [0, 0];
        const ask = async (ticker) => {
          asked.push(ticker);
          mostOpen = Math.max(mostOpen, (open += 1));
          await scheduler.schedule(Promise.resolve());
          open -= 1;
          const failure = ANSWERS[kinds[tickers.indexOf(ticker)]];
          if (failure) throw failure;
          return true;
        };
        const { error, missed } = await scheduler.waitFor(workThrough(tickers, { ask }));
        expect([...asked, ...missed].sort()).toEqual(tickers);
        expect(mostOpen).toBeLessThanOrEqual(AT_A_TIME);
        const mayHalt = kinds.includes('busy') || kinds.filter((kind) => kind === 'down').length >= AT_A_TIME;
        if (!mayHalt) expect([error, missed]).toEqual([undefined, []]);
      }),
    );
  });
});

describe('the time left', () => {
  test('is never less than the wait in hand', () => {
    expect(progressText('list', { done: 0, total: 1, msLeft: 21_000, waitSeconds: 52 })).toMatch(
      /52 s left$/,
    );
  });

  test.each([
    ['the whole list', {}, true, '5 min'],
    ['the free scans', {}, false, '1 min'],
    ['the plan’s day', { perDay: 21 }, true, '2 min'],
  ])('is what the plan’s limits force for %s', async (_what, limits, isPremium, time) => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perMinute: 6, ...limits } });
    const stopping = new AbortController();
    let latest;
    const running = scanAll(TICKERS, { isPremium, stopping, onProgress: (progress) => (latest = progress) });
    await until(() => latest?.done === 2 && latest.waitSeconds > 0);
    expect(progressText('watchlist', latest)).toBe(`Scanning: 2 of 12 done, about ${time} left`);
    stopping.abort();
    await running;
  });
});
