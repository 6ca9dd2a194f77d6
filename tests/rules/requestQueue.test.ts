import * as fc from 'fast-check';

import { runScan } from '@/features/scan/runScan';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { Allowance } from '@/services/provider/gateway/allowance';
import { line } from '@/services/provider/gateway/providerLine';
import { removeKey, removeProvider, saveSetup } from '@/services/provider/gateway/providerSetup';
import { services } from '@/services/wiring';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import { rowCount, withProvider } from '../support/records';
import { runRate } from '../support/runRate';
import { aMoment, until, withTimePassing } from '../support/waiting';

const provider = withProvider();
const TICKERS = tickersOf(8);

const quote = async (ticker, purpose, errand) =>
  (await services.connectProvider({ purpose, ...errand })).source.getQuote(ticker).then(
    () => 'sent',
    (error) => error,
  );
const paths = () => provider.requests.map(({ path }) => path.replace('/stock/', ''));

beforeEach(() => TICKERS.forEach((ticker) => provider.stock(ticker)));

test('property: no second, minute or day holds more than its limit, nor automatic work more than half', () => {
  const limit = (max) => fc.option(fc.integer({ min: 1, max }), { nil: undefined });
  const step = fc.record({ automatic: fc.boolean(), idleMs: fc.nat(20_000), replyMs: fc.nat(300) });
  fc.assert(
    fc.property(
      fc.record({ perSecond: limit(3), perMinute: limit(9), perDay: limit(30) }),
      fc.array(step, { minLength: 20, maxLength: 40 }),
      (limits, steps) => {
        clock.set('2027-03-10T09:00:00');
        const allowance = Object.assign(new Allowance(clock.now), { limits });
        const sent = [];
        for (const { automatic, idleMs, replyMs } of steps) {
          clock.pass(idleMs % 3 === 0 ? idleMs : 0);
          if (allowance.refusal(automatic)) continue;
          clock.pass(allowance.waitMs(automatic));
          expect(allowance.waitMs(automatic)).toBe(0);
          sent.push({ at: clock.now().getTime(), automatic });
          const finish = allowance.spend(automatic);
          clock.pass(replyMs);
          finish();
        }
        const most = (all, spanMs) =>
          Math.max(
            0,
            ...all.map(({ at }) => all.filter((other) => other.at <= at && other.at > at - spanMs).length),
          );
        const automatic = sent.filter((one) => one.automatic);
        const { perSecond = Infinity, perMinute = Infinity, perDay = Infinity } = limits;
        expect(most(sent, 1000)).toBeLessThanOrEqual(perSecond);
        expect(most(sent, MINUTE_MS)).toBeLessThanOrEqual(perMinute);
        expect(sent.length).toBeLessThanOrEqual(perDay);
        expect(most(automatic, MINUTE_MS)).toBeLessThanOrEqual(Math.max(1, perMinute / 2));
        expect(automatic.length).toBeLessThanOrEqual(perDay / 2);
      },
    ),
  );
});

test('on one request a second, every scan completes', async () => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
  provider.limit(1, 1000, clock.now);
  const scans = Promise.all([runScan('T00', true), runScan('T01', true)]);
  expect((await withTimePassing(scans, 1000)).map(({ kind }) => kind)).toEqual(['saved', 'saved']);
  expect(provider.requests).toHaveLength(6);
});

test('the terminal keeps the limits too', async () => {
  provider.limit(1, 1000);
  const profile = provider.profile({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
  const { code } = await runRate(['T00', 'T01'], { profile });
  expect([code, provider.requests.length]).toEqual([0, 6]);
});

test('the user goes first, then alerts, a list, the portfolio and search', async () => {
  await provider.connect({ limits: { perSecond: 1 } });
  await quote('T00', 'user');
  const all = Promise.all(
    ['search', 'portfolio', 'list', 'alerts', 'user'].map((purpose, i) => quote(TICKERS[i + 1], purpose)),
  );
  await withTimePassing(all, 1000);
  expect(paths()).toEqual(['T00', 'T05', 'T04', 'T03', 'T02', 'T01']);
});

test('automatic work waits at half of the minute, and a scan passes it', async () => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perMinute: 5 } });
  const waits = [];
  const checks = Promise.all(
    TICKERS.slice(0, 3).map((ticker) => quote(ticker, 'alerts', { onWait: (ms) => waits.push(ms) })),
  );
  await until(() => waits.includes(MINUTE_MS));
  expect((await runScan('T07', true)).kind).toBe('saved');
  expect(provider.requests).toHaveLength(5);
  // Far longer than a request may take, which waiting does not count toward.
  clock.pass(MINUTE_MS);
  expect(await checks).toEqual(['sent', 'sent', 'sent']);
});

test('alerts that wait for their half of the minute do not hold a list up', async () => {
  await provider.connect({ limits: { perMinute: 3 } });
  await quote('T00', 'alerts');
  const waits = [];
  const check = quote('T01', 'alerts', { onWait: (ms) => waits.push(ms) });
  await until(() => waits.length > 0);
  expect(await quote('T02', 'list')).toBe('sent');
  clock.pass(MINUTE_MS);
  await check;
  expect(paths()).toEqual(['T00', 'T02', 'T01']);
});

test('the day’s count outlives a restart, keeps half for scans, and starts again the next day', async () => {
  await provider.connect({ limits: { perDay: 5 } });
  for (const ticker of ['T00', 'T01']) await quote(ticker, 'portfolio');
  line.queues.clear();
  expect((await quote('T02', 'alerts')).message).toMatch(/used their half of today’s requests/);
  for (const ticker of ['T02', 'T03', 'T04']) await runScan(ticker, true);
  line.queues.clear();
  await expect(runScan('T05', true)).rejects.toThrow('Your provider plan’s 5 requests for today are used');
  expect(provider.requests).toHaveLength(5);
  clock.pass(DAY_MS);
  expect(await quote('T05', 'alerts')).toBe('sent');
});

test('a scan that the day’s remainder cannot finish sends nothing, and leaves it to alerts', async () => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perDay: 5 } });
  await runScan('T00', true);
  await expect(runScan('T01', true)).rejects.toThrow(
    'Your provider plan has too few requests left today (2 of 5)',
  );
  expect(provider.requests).toHaveLength(3);
  expect(await quote('T01', 'alerts')).toBe('sent');
});

test('a quote of two requests is not begun with one left of the automatic half', async () => {
  await provider.connect({ ...THREE_REQUESTS, quoteRequests: ['stock', 'stats'], limits: { perDay: 6 } });
  expect(await quote('T00', 'alerts')).toBe('sent');
  expect((await quote('T01', 'alerts')).message).toMatch(/used their half of today’s requests/);
  expect(provider.requests).toHaveLength(2);
});

test.each(['{', '7', '{"x":null}'])('a damaged count %p does not cost a scan', async (text) => {
  device.preferences.set('providerSpending', text.replace('x', provider.url));
  expect((await runScan('T00', true)).kind).toBe('saved');
});

test('a clock set back holds nothing up', async () => {
  await provider.connect({ limits: { perMinute: 1 } });
  await quote('T00', 'user');
  clock.pass(-30 * MINUTE_MS);
  expect(await quote('T01', 'user')).toBe('sent');
});

test('for a minute after a rate limit only the user’s requests are sent', async () => {
  provider.fail('T00', 429);
  await quote('T00', 'user');
  clock.pass(MINUTE_MS - 1);
  for (const purpose of ['alerts', 'portfolio', 'search'])
    expect((await quote('T01', purpose)).kind).toBe('rateLimit');
  expect(await quote('T02', 'user')).toBe('sent');
  clock.pass(1);
  await quote('T03', 'search');
  expect(paths()).toEqual(['T00', 'T02', 'T03']);
});

test('a scan that has failed, or was left, sends none of the requests that were waiting', async () => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
  await expect(runScan('NONE', true)).rejects.toThrow('Symbol not found');
  const leaving = new AbortController();
  const left = runScan('T00', true, { signal: leaving.signal, onWait: () => leaving.abort() });
  expect(await left).toEqual({ kind: 'left' });
  clock.pass(MINUTE_MS);
  await aMoment();
  expect(paths()).toEqual(['NONE']);
});

test.each([
  ['removing the key', removeKey],
  ['replacing the key', () => saveSetup(JSON.stringify(provider.profile()), 'another-key')],
  ['changing the profile', () => provider.connect({ name: 'Renamed' })],
  ['removing the provider', removeProvider],
  ['deleting all data', deleteAllData],
])(
  '%s cancels what is in flight, what is waiting, and what an older connection asks for',
  async (_how, change) => {
    await provider.connect({ limits: { perSecond: 1 } });
    provider.hold('T00');
    const older = await services.connectProvider();
    const scans = Promise.allSettled([runScan('T00', true), runScan('T01', true)]);
    await until(() => provider.requests.length === 1);
    await change();
    expect((await scans).map(({ reason }) => reason.kind)).toEqual(['cancelled', 'cancelled']);
    clock.pass(MINUTE_MS);
    await expect(older.source.getQuote('T02')).rejects.toMatchObject({ kind: 'cancelled' });
    await aMoment();
    expect([paths(), await rowCount('scans')]).toEqual([['T00'], 0]);
  },
);
