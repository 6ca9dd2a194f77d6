import { getEventListeners } from 'node:events';

import { runScan } from '@/features/scan/runScan';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { KeyMissingError, TimedOutError } from '@/services/market-data/failures';
import { requestQuote, requestStock } from '@/services/market-data/stockRequests';
import { endGateway, gatewayLifetime } from '@/services/provider/gateway/lifetime';
import { removeKey, removeProvider, saveKey, saveSetup } from '@/services/provider/gateway/providerSetup';
import { openTrialHost } from '@/services/provider/gateway/savedGateway';
import { services } from '@/services/wiring';
import { DAY_MS, HOUR_MS, localDay, MINUTE_MS, momentText } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { KEY, THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import { rowCount, withProvider } from '../support/records';
import { runRate } from '../support/runRate';
import { aMoment, until, withTimePassing } from '../support/waiting';

const provider = withProvider();
const TICKERS = tickersOf(8);

const outcomeOf = (work) =>
  work.then(
    () => 'sent',
    (error) => error,
  );
const quote = (ticker, purpose, job) => outcomeOf(requestQuote(services, ticker, { purpose, ...job }));
const scan = (ticker, purpose, job) => outcomeOf(requestStock(services, ticker, { purpose, ...job }));
const paths = () => provider.requests.map(({ path }) => path.replace('/stock/', ''));
const usedToday = async () => (await services.readBudget()).used.perDay;

async function quotesUntilRefused(purpose, job) {
  let sent = 0;
  while ((await quote('T00', purpose, job)) === 'sent') sent += 1;
  return sent;
}

beforeEach(() => TICKERS.forEach((ticker) => provider.stock(ticker)));

describe('the pace', () => {
  test('on one request a second, every scan completes', async () => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
    provider.limit(1, 1000, clock.now);
    expect(await withTimePassing(Promise.all([scan('T00'), scan('T01')]), 1000)).toEqual(['sent', 'sent']);
    expect(provider.requests).toHaveLength(6);
  });

  test('the terminal keeps it too', async () => {
    provider.limit(1, 1000);
    const profile = provider.profile({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
    const { code } = await runRate(['T00', 'T01'], { profile });
    expect([code, provider.requests.length]).toEqual([0, 6]);
  });

  test('the user goes first, then alerts, a round, the portfolio and search', async () => {
    await provider.connect({ limits: { perSecond: 1 } });
    await quote('T00');
    const purposes = ['search', 'portfolio', 'round', 'alerts', 'user'];
    await withTimePassing(Promise.all(purposes.map((purpose, i) => quote(TICKERS[i + 1], purpose))), 1000);
    expect(paths()).toEqual(['T00', 'T05', 'T04', 'T03', 'T02', 'T01']);
  });

  test.each([
    [5, 2],
    [4, 1],
  ])(
    'of %i a minute automatic work takes %i, and a scan of that ticker waits for none of it',
    async (perMinute, taken) => {
      await provider.connect({ ...THREE_REQUESTS, limits: { perMinute } });
      const waits = [];
      const onWait = (ms) => waits.push(ms);
      const checks = Promise.all(TICKERS.slice(0, 3).map((ticker) => quote(ticker, 'alerts', { onWait })));
      await until(() => waits.includes(MINUTE_MS));
      expect(await scan('T02')).toBe('sent');
      expect(provider.requests).toHaveLength(taken + 3);
      // Far longer than a request may take, which waiting does not count toward.
      expect(await withTimePassing(checks, MINUTE_MS)).toEqual(['sent', 'sent', 'sent']);
      expect(provider.asked('/stock/T02')).toBe(1);
    },
  );

  test('alerts that wait for their share of the minute do not hold a round up', async () => {
    await provider.connect({ limits: { perMinute: 3 } });
    await quote('T00', 'alerts');
    const waits = [];
    const check = quote('T01', 'alerts', { onWait: (ms) => waits.push(ms) });
    await until(() => waits.length > 0);
    expect(await quote('T02', 'round')).toBe('sent');
    clock.pass(MINUTE_MS);
    await check;
    expect(paths()).toEqual(['T00', 'T02', 'T01']);
  });

  test('a clock set back holds a request up for no more than the minute', async () => {
    await provider.connect({ limits: { perMinute: 1 } });
    await quote('T00');
    clock.pass(-30 * MINUTE_MS);
    const waits = [];
    await withTimePassing(quote('T01', 'user', { onWait: (ms) => waits.push(ms) }), MINUTE_MS);
    expect([waits[0], paths()]).toEqual([MINUTE_MS, ['T00', 'T01']]);
  });

  test('for a minute after a rate limit no automatic job is sent', async () => {
    provider.fail('T00', 429);
    await quote('T00');
    clock.pass(MINUTE_MS - 1);
    for (const purpose of ['alerts', 'portfolio', 'search'])
      expect((await quote('T01', purpose)).kind).toBe('rateLimit');
    expect(await quote('T02')).toBe('sent');
    clock.pass(1);
    await quote('T03', 'search');
    expect(paths()).toEqual(['T00', 'T02', 'T03']);
  });
});

describe('the count', () => {
  test.each([
    [{ perHour: 2 }, 'this hour', '2027-03-10T16:00:00Z'],
    [{ perDay: 2 }, 'today', '2027-03-11T00:00:00Z'],
    [{ perDay: 2, dayStartsAt: '16:30' }, 'today', '2027-03-10T16:30:00Z'],
    [{ perDay: 2, perMonth: 2, dayStartsAt: '05:00' }, 'this month', '2027-04-01T05:00:00Z'],
  ])('of %j outlives a restart, and is spent for %s until %s', async (limits, period, end) => {
    clock.set('2027-03-10T15:20:00Z');
    await provider.connect({ limits });
    await Promise.all([scan('T00'), scan('T01')]);
    await endGateway();
    clock.set(Date.parse(end) - 1);
    expect(await scan('T02')).toMatchObject({
      message: `Your provider plan’s 2 requests for ${period} are used. The count starts again on ${momentText(end)}`,
      endsAt: new Date(end),
    });
    clock.pass(1);
    expect([await scan('T02'), provider.requests.length]).toEqual(['sent', 3]);
  });

  test('of two scans that the day cannot both pay for, one is sent whole and the other not at all', async () => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perDay: 5, perSecond: 1 } });
    const [first, second] = await withTimePassing(Promise.all([scan('T00'), scan('T01')]), 1000);
    expect([first, paths()]).toEqual(['sent', ['T00', '/stats/T00', '/series/T00']]);
    expect(second.message).toMatch(/^Your provider plan has too few requests left today \(2 of 5\)/);
  });

  test('a request counts by its cost, and a job larger than the plan says so', async () => {
    const requests = { stock: { path: '/stock/{symbol}', cost: 10 } };
    await provider.connect({ requests, limits: { perDay: 25 } });
    expect([await quotesUntilRefused('user'), await usedToday()]).toEqual([2, 20]);
    await provider.connect({ requests, limits: { perHour: 9 } });
    expect(await scan('T00')).toMatchObject({
      message: 'This takes 10 requests, and your provider plan allows 9 an hour',
      endsAt: null,
    });
  });

  test('attempts with no connection are given back, so that the saved result still opens', async () => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perDay: 6, perMinute: 6 } });
    await runScan('T00', true);
    provider.close();
    const together = await Promise.all(TICKERS.map((ticker) => scan(ticker, 'round')).slice(1));
    expect(new Set(together.map(({ kind }) => kind))).toEqual(new Set(['unreachable']));
    for (let attempt = 0; attempt < 3; attempt += 1) expect((await runScan('T00', true)).kind).toBe('stale');
    await endGateway();
    expect(await usedToday()).toBe(3);
  });

  test('a time-out counts, and is not called a lost connection', async () => {
    provider.hold('T00');
    const realTimeout = setTimeout;
    jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((run, ms) => realTimeout(run, ms === 15_000 ? 300 : ms));
    const failure = await quote('T00');
    expect(failure).toBeInstanceOf(TimedOutError);
    expect([failure.message, await usedToday()]).toEqual([
      'The data provider did not answer within 15 seconds',
      1,
    ]);
  });

  test.each([DAY_MS, 400 * DAY_MS, -DAY_MS])(
    'moving the clock by %i ms and back forgets nothing',
    async (ms) => {
      await provider.connect({ limits: { perDay: 3 } });
      await Promise.all(TICKERS.slice(0, 3).map((ticker) => scan(ticker)));
      clock.pass(ms);
      await scan('T03');
      await endGateway();
      clock.pass(-ms);
      expect((await scan('T04')).message).toMatch(/requests for today are used/);
      expect(await usedToday()).toBe(provider.requests.length);
      clock.pass(2 * DAY_MS);
      expect(await usedToday()).toBe(0);
    },
  );

  test.each([
    [0, 20],
    [-DAY_MS, 0],
  ])('one stored by version 1.1.0, %i ms from today, carries over as %i', async (ms, used) => {
    const day = localDay(new Date(clock.now().getTime() + ms));
    const spending = {
      day,
      today: 20,
      automaticToday: 4,
      recent: [{ at: 1, automatic: true }],
      rateLimitedAt: null,
    };
    device.preferences.set('providerSpending', JSON.stringify({ [provider.url]: spending }));
    expect(await usedToday()).toBe(used);
  });

  test.each(['{', '7', '{"x":null}', '{"x":{"perDay":[{}]}}'])(
    'a damaged one, %p, costs no scan',
    async (text) => {
      device.preferences.set('providerSpending', text.replace('x', provider.url));
      expect(await scan('T00')).toBe('sent');
    },
  );

  test('a trial draws on it, and cannot lift the saved limit', async () => {
    await provider.connect({ limits: { perDay: 2 } });
    const trial = async (limits) => {
      const host = await openTrialHost(
        { ...provider.profile({ limits }), key: undefined, errors: [] },
        '',
        clock.now,
      );
      return outcomeOf(host.sendOne({ path: '/stock/T00' }));
    };
    await scan('T00');
    expect((await trial({ perDay: 1 })).kind).toBe('rateLimit');
    await trial({ perDay: 100 });
    const refusals = [await trial({ perDay: 100 }), await trial(undefined), await scan('T01')];
    expect([refusals.map(({ kind }) => kind), provider.requests.length]).toEqual([
      Array(3).fill('rateLimit'),
      2,
    ]);
  });

  test('nothing is sent while the database cannot be opened, as in a second tab', async () => {
    device.broken.sql = [/SELECT 1/, 'locked'];
    expect([(await scan('T00')) === 'sent', provider.requests]).toEqual([false, []]);
    device.broken = {};
    expect(await scan('T00')).toBe('sent');
  });
});

describe('shares of the day', () => {
  beforeEach(() => provider.connect({ ...THREE_REQUESTS, limits: { perDay: 24 } }));

  test.each([
    [undefined, 6],
    [0, 12],
    [9, 3],
  ])('with %p alerts Portfolio takes %i, and alerts the rest of the half', async (keepForAlerts, taken) => {
    expect(await quotesUntilRefused('portfolio', { keepForAlerts })).toBe(taken);
    expect(await quotesUntilRefused('alerts')).toBe(12 - taken);
    expect(await scan('T01')).toBe('sent');
  });

  test('a tapped refresh leaves what an alert check needs', async () => {
    expect(await quotesUntilRefused('round', { keepForAlerts: 2 })).toBe(22);
    expect(await quotesUntilRefused('alerts')).toBe(2);
  });

  test('automatic work never takes the last scan', async () => {
    for (let scans = 0; scans < 6; scans += 1) await scan('T01');
    expect(await quotesUntilRefused('alerts')).toBe(3);
    expect((await quote('T00', 'alerts')).message).toMatch(
      /^The requests that are left today are kept for scans\./,
    );
    expect(await scan('T01')).toBe('sent');
  });
});

describe('quotes', () => {
  beforeEach(() => provider.connect(THREE_REQUESTS));

  test('a round reuses one under a minute old, and every other job asks anew', async () => {
    const seen = [];
    const job = { onQuote: (reply) => seen.push(reply) };
    await quote('T00', 'portfolio', job);
    clock.pass(MINUTE_MS - 1);
    await scan('T00', 'round', job);
    expect([provider.asked('/stock/T00'), provider.requests.length]).toEqual([1, 3]);
    clock.pass(1);
    await scan('T00', 'round', job);
    await scan('T00', 'user', job);
    for (const purpose of ['round', 'alerts']) await quote('T00', purpose, job);
    expect([provider.asked('/stock/T00'), (await Promise.all(seen)).length]).toEqual([5, 5]);
  });

  test('jobs side by side share one, and ask for themselves if its job is called off', async () => {
    await Promise.all([quote('T00', 'alerts'), quote('T00', 'portfolio'), scan('T00', 'round')]);
    expect(provider.asked('/stock/T00')).toBe(1);

    const [release, leaving] = [provider.hold('T01'), new AbortController()];
    const both = Promise.all([quote('T01', 'portfolio', { signal: leaving.signal }), quote('T01', 'alerts')]);
    await until(() => provider.asked('/stock/T01') === 1);
    leaving.abort();
    release();
    expect(await both).toMatchObject([{ kind: 'cancelled' }, 'sent']);
  });

  test('a scan’s is made known though the rest of the scan fails', async () => {
    provider.route('/stats/T00', (response) => response.writeHead(500).end());
    const seen = [];
    expect((await scan('T00', 'user', { onQuote: (reply) => seen.push(reply) })).kind).toBe('unreachable');
    expect(await Promise.all(seen)).toMatchObject([{ price: 100 }]);
  });

  test('a currency that is known, in pence too, needs no second request for a week', async () => {
    const fields = { price: 'stock.price', currency: 'stats.currency' };
    await provider.connect({ ...THREE_REQUESTS, quoteRequests: ['stock', 'stats'], fields });
    provider.route('/stats/T00', { currency: 'GBp' });
    await scan('T00');
    await endGateway();
    expect(await requestQuote(services, 'T00')).toMatchObject({ price: 1, currency: 'GBP' });
    expect(provider.asked('/stats/T00')).toBe(1);
    clock.pass(7 * 24 * HOUR_MS);
    provider.route('/stats/T00', { currency: 'EUR' });
    expect(await requestQuote(services, 'T00')).toMatchObject({ price: 100, currency: 'EUR' });
  });
});

describe('calling jobs off', () => {
  test('a scan that has failed, or was left, sends none of the requests that were waiting', async () => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
    expect((await scan('NONE')).kind).toBe('notFound');
    const leaving = new AbortController();
    expect((await scan('T00', 'user', { signal: leaving.signal, onWait: () => leaving.abort() })).kind).toBe(
      'cancelled',
    );
    clock.pass(MINUTE_MS);
    await aMoment();
    expect([paths(), await usedToday()]).toEqual([['NONE'], 1]);
  });

  test('a stop lets the scan that has begun finish, and drops the one behind it', async () => {
    await provider.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
    const stopping = new AbortController();
    const both = Promise.all(
      ['T00', 'T01'].map((ticker) => scan(ticker, 'round', { stop: stopping.signal })),
    );
    await until(() => provider.requests.length === 1);
    stopping.abort();
    expect(await withTimePassing(both, 1000)).toMatchObject(['sent', { kind: 'cancelled' }]);
    expect(provider.requests).toHaveLength(3);
  });

  test('finished jobs leave no listener on a long-lived signal', async () => {
    const { signal } = new AbortController();
    for (const ticker of [...TICKERS, 'NONE']) await scan(ticker, 'round', { signal, stop: signal });
    const counts = [signal, await gatewayLifetime()].map((one) => getEventListeners(one, 'abort').length);
    expect(counts).toEqual([0, 1]);
  });

  test.each([
    ['removing the key', removeKey],
    ['replacing the key', () => saveSetup(JSON.stringify(provider.profile()), 'another-key')],
    ['changing the profile', () => provider.connect({ name: 'Renamed' })],
    ['removing the provider', removeProvider],
    ['deleting all data', deleteAllData],
  ])(
    '%s cancels what is in flight, what is waiting, and what the older gateway is asked',
    async (_how, change) => {
      await provider.connect({ limits: { perSecond: 1 } });
      provider.hold('T00');
      const older = await services.openGateway();
      const scans = Promise.allSettled([runScan('T00', true), runScan('T01', true)]);
      await until(() => provider.requests.length === 1);
      await change();
      expect((await scans).map(({ reason }) => reason.kind)).toEqual(['cancelled', 'cancelled']);
      clock.pass(MINUTE_MS);
      await expect(older.getQuote('T02')).rejects.toMatchObject({ kind: 'cancelled' });
      await aMoment();
      expect([paths(), await rowCount('scans')]).toEqual([['T00'], 0]);
      expect(device.preferences.has('providerSpending')).toBe(change !== deleteAllData);
    },
  );

  test('a missing key is told apart from a missing provider, and can be given alone', async () => {
    await removeKey();
    expect(await scan('T00')).toBeInstanceOf(KeyMissingError);
    await expect(saveKey('two words', false)).rejects.toThrow('no spaces');
    await saveKey(` ${KEY}\n`, false);
    expect(await scan('T00')).toBe('sent');
    await removeProvider();
    expect(await scan('T00')).not.toBeInstanceOf(KeyMissingError);
  });
});
