import { freeScansLeft } from '@/features/premium/freeTier';
import { readSummaries } from '@/features/saved-scans/scanStore';
import { NEW_LIST_SCAN } from '@/features/rounds/listScan';
import { failureLines, outcomeText, progressText } from '@/features/rounds/listScanText';
import { runListScan } from '@/features/rounds/runListScan';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { MIDDLING, THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import { givenScan, rowCount, withProvider } from '../support/records';
import { until, withTimePassing } from '../support/waiting';

const provider = withProvider();
const TICKERS = tickersOf(12);

const run = (round, options) =>
  runListScan(round, {
    isPremium: true,
    stop: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
const scanAll = (listed = TICKERS, options) =>
  run({ ...NEW_LIST_SCAN, left: [...listed], list: { readTickers: async () => listed } }, options);
const outcomeOf = async (round, seesHalal = true) =>
  outcomeText(round, await readSummaries(round.savedIds), seesHalal);

beforeEach(() => TICKERS.forEach((ticker) => provider.stock(ticker)));

test('it sends exactly the scans’ requests, and a second round at once sends none', async () => {
  await provider.connect(THREE_REQUESTS);
  expect(await outcomeOf(await scanAll())).toBe('12 scanned.');
  expect(await outcomeOf(await scanAll())).toBe(
    'Nothing was due: 12 stocks skipped as scanned in the last 15 minutes.',
  );
  expect([provider.requests.length, await rowCount('scans')]).toEqual([36, 12]);
});

test('the never scanned go first, then the oldest, and those of the last 15 minutes are skipped', async () => {
  await provider.connect({ limits: { perSecond: 1 } });
  for (const ticker of ['T02', 'T00', 'T01']) {
    await givenScan(ticker);
    clock.pass(MINUTE_MS);
  }
  clock.pass(13 * MINUTE_MS);
  const round = await withTimePassing(scanAll(TICKERS.slice(0, 4)), 1000);
  expect(provider.requests.map(({ path }) => path.slice(-3))).toEqual(['T03', 'T02', 'T00']);
  expect(await outcomeOf(round)).toBe(
    '3 scanned: no rating changed, 1 skipped as scanned in the last 15 minutes.',
  );
});

test('it ends with what changed, and tells a free user nothing about compliance', async () => {
  for (const [ticker, figures] of Object.entries({ T00: MIDDLING, T01: {}, T02: {}, T03: {} }))
    await givenScan(ticker, figures);
  clock.pass(7 * DAY_MS);
  provider.stock('T01', MIDDLING);
  provider.stock('T02', { debt: 900 });
  provider.fail('T04', 404);
  provider.fail('T05', 404);
  const round = await scanAll(TICKERS.slice(0, 7));
  const changes = '5 scanned: 2 ratings changed, 1 newly Undervalued, 1 no longer Undervalued,';
  expect(await outcomeOf(round)).toBe(`${changes} 1 no longer compliant, 2 failed.`);
  expect(await outcomeOf(round, false)).toBe(`${changes} 2 failed.`);
  expect(failureLines(round)).toEqual([expect.stringMatching(/^T0[45], T0[45]: Symbol not found$/)]);
});

test('a free user gets the day’s remainder, with no request past it, and a bad ticker passes its place on', async () => {
  await Promise.all([givenScan('A'), givenScan('B')]);
  provider.fail('T01', 404);
  const round = await scanAll(TICKERS, { isPremium: false });
  expect([round.state, round.savedIds.length, provider.requests.length]).toEqual(['limit', 3, 4]);
  expect(await freeScansLeft('2027-03-10')).toBe(0);
});

test.each([
  ['a rate limit', () => provider.fail('T00', 429), 'rateLimit'],
  ['a refused key', () => provider.fail('T00', 401), 'badKey'],
  ['no connection', () => provider.drop('T00'), 'unreachable'],
])('%s stops it, and Continue scans only the rest, with that ticker last', async (_what, arrange, kind) => {
  TICKERS.forEach((ticker) => provider.slow(ticker, 300));
  arrange();
  const stopped = await scanAll();
  expect([stopped.state, stopped.error.kind, provider.requests.length]).toEqual(['failed', kind, 4]);
  expect(stopped.left.at(-1)).toBe('T00');
  provider.stock('T00');
  expect(await outcomeOf(await run(stopped))).toBe('12 scanned.');
  expect(provider.requests).toHaveLength(13);
});

test('a ticker that alone answers 500 is named, and stops nothing', async () => {
  provider.fail('T01', 500);
  const round = await scanAll();
  expect([round.state, await outcomeOf(round), provider.requests.length]).toEqual([
    'done',
    '11 scanned: 1 failed.',
    12,
  ]);
  expect(failureLines(round)).toEqual(['T01: The data provider is not answering']);
});

test.each([
  [0, 2],
  [0, 12],
  [5, 12],
])(
  'a provider that answers 500 after %i of %i stocks stops it, and blames none',
  async (answered, listed) => {
    TICKERS.slice(answered).forEach((ticker) => provider.fail(ticker, 500));
    const { state, error, failures, left } = await scanAll(TICKERS.slice(0, listed));
    expect([state, error.message, failures]).toEqual(['failed', 'The data provider is not answering', []]);
    expect([left.length, provider.requests.length]).toEqual([
      listed - answered,
      Math.min(listed, answered + 4),
    ]);
  },
);

test('a free user’s last places are not passed down the whole list of a failing provider', async () => {
  TICKERS.slice(3).forEach((ticker) => provider.fail(ticker, 500));
  const { state } = await scanAll(TICKERS, { isPremium: false });
  expect([state, provider.requests.length]).toEqual(['failed', 7]);
});

test('a free user’s last place is passed on by a ticker that answers 500', async () => {
  await Promise.all(['A', 'B', 'C', 'D'].map((ticker) => givenScan(ticker)));
  provider.fail('T00', 500);
  expect(await outcomeOf(await scanAll(TICKERS, { isPremium: false }))).toBe(
    '1 scanned: 1 failed, 10 not reached.',
  );
});

test('a stock that is removed while it waits for the plan is not asked for', async () => {
  await provider.connect({ limits: { perMinute: 2 } });
  const listed = TICKERS.slice(0, 4);
  let latest;
  const running = scanAll(listed, { onProgress: (round) => (latest = round) });
  await until(() => latest?.savedIds.length === 2);
  listed.pop();
  expect(await outcomeOf(await withTimePassing(running, 20_000))).toBe('3 scanned.');
  expect(provider.requests).toHaveLength(3);
});

test('the time left is never less than the wait in hand', () => {
  expect(progressText({ ...NEW_LIST_SCAN, left: ['A'], msLeft: 21_000, waitSeconds: 52 })).toMatch(
    /52 s left$/,
  );
});

test('Continue passes over the stocks that were removed meanwhile', async () => {
  const listed = [...TICKERS];
  TICKERS.forEach((ticker) => provider.fail(ticker, 429));
  const stopped = await scanAll(listed, { isPremium: false });
  listed.splice(2);
  TICKERS.forEach((ticker) => provider.stock(ticker));
  expect(await outcomeOf(await run(stopped, { isPremium: false }))).toBe('2 scanned.');
  expect(await freeScansLeft('2027-03-10')).toBe(3);
});

test('a stock that is scanned or removed during the round is not asked for at its turn', async () => {
  const listed = TICKERS.slice(0, 7);
  const releases = TICKERS.slice(0, 4).map((ticker) => provider.hold(ticker));
  const running = scanAll(listed);
  await until(() => provider.requests.length === 4);
  await givenScan('T05');
  listed.pop();
  clock.pass(5000);
  releases.forEach((release) => release());
  expect(await outcomeOf(await running)).toBe('5 scanned: 1 skipped as scanned in the last 15 minutes.');
  expect(provider.requests).toHaveLength(5);
});

test.each([{}, { perSecond: 1 }])('the plan’s day goes to whole scans only, at the pace %j', async (pace) => {
  await provider.connect({ ...THREE_REQUESTS, limits: { ...pace, perDay: 17 } });
  const { state, error, savedIds } = await withTimePassing(scanAll(), 1000);
  expect([state, savedIds.length, provider.requests.length]).toEqual(['failed', 5, 15]);
  expect(error.message).toBe('Your provider plan has too few requests left today (2 of 17)');
});

test('a full disk stops it, and no more is asked for than was already on its way', async () => {
  await rowCount('scans');
  TICKERS.forEach((ticker) => provider.slow(ticker, 200));
  device.broken.sql = [/INTO scans/, 'database or disk is full'];
  const { state, error, left } = await scanAll();
  expect([state, left.length, error.message]).toEqual([
    'failed',
    12,
    expect.stringContaining('storage is full'),
  ]);
  expect(provider.requests.length).toBeLessThanOrEqual(8);
});

test.each([
  ['Stop keeps what was saved', (stopping) => stopping.abort(), 'stopped', 2],
  ['Delete all data leaves nothing', deleteAllData, 'failed', 0],
])('%s, and sends no more', async (_what, act, state, kept) => {
  TICKERS.slice(2).forEach((ticker) => provider.hold(ticker));
  const stopping = new AbortController();
  const running = scanAll(TICKERS, { stop: stopping.signal });
  await until(async () => provider.requests.length === 6 && (await rowCount('scans')) === 2);
  await act(stopping);
  expect([(await running).state, await rowCount('scans'), provider.requests.length]).toEqual([
    state,
    kept,
    6,
  ]);
});

test.each([
  ['the whole list', {}, true, '5 min'],
  ['the free scans', {}, false, '1 min'],
  ['the plan’s day', { perDay: 21 }, true, '2 min'],
])('the time left is what the plan’s limits force for %s', async (_what, limits, isPremium, time) => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perMinute: 6, ...limits } });
  const stopping = new AbortController();
  let latest;
  const running = scanAll(TICKERS, {
    isPremium,
    stop: stopping.signal,
    onProgress: (round) => (latest = round),
  });
  await until(() => latest?.savedIds.length === 2 && latest.waitSeconds > 0);
  expect(progressText(latest)).toBe(`Scanning: 2 of 12 done, about ${time} left`);
  stopping.abort();
  await running;
});
