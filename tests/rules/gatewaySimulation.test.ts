// The whole gateway, with its stored count and key, against a provider that keeps books of its own.
import * as fc from 'fast-check';

import { AllowanceSpentError, MarketDataError, TimedOutError } from '@/services/market-data/failures';
import { PURPOSES } from '@/services/provider/gateway/job';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { removeKey, saveKey, saveSetup } from '@/services/provider/gateway/providerSetup';
import * as transport from '@/services/provider/gateway/transport';
import { services } from '@/services/wiring';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { resetDevice } from '../support/device';
import { KEY, profileFor } from '../support/loopbackProvider';

const WORLDS = 50;
const JOBS_EACH = 200;
const START = Date.UTC(2027, 2, 8, 21, 30);

const weighted = (...pairs) => fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const limit = (min, max) => fc.option(fc.integer({ min, max }), { nil: undefined, freq: 4 });
const plans = fc.record({
  costs: fc.array(fc.integer({ min: 1, max: 2 }), { minLength: 1, maxLength: 4 }),
  limits: fc.record({
    perSecond: limit(2, 6),
    perMinute: limit(5, 40),
    perHour: limit(15, 80),
    perDay: limit(25, 150),
    perMonth: limit(250, 600),
    dayStartsAt: fc.constantFrom('00:00', '05:00', '22:30'),
  }),
});
const jobs = fc.record({
  kind: fc.constantFrom('getFundamentals', 'getFundamentals', 'getQuote', 'search'),
  purpose: fc.constantFrom(...PURPOSES, 'user', 'round'),
  fault: weighted([14, fc.constant(null)], [6, fc.constantFrom(404, 429, 500, 'offline', 'hang')]),
  replyMs: fc.nat(1500),
  isShared: weighted([9, fc.constant(false)], [1, fc.constant(true)]),
  then: weighted(
    [30, fc.constant({ passMs: 0 })],
    [25, fc.record({ passMs: fc.nat(3000) })],
    [25, fc.record({ passMs: fc.nat(2 * MINUTE_MS) })],
    [7, fc.record({ idleMs: fc.nat(12 * HOUR_MS) })],
    [4, fc.record({ abort: fc.constantFrom('signal', 'stop') })],
    [3, fc.constant({ restart: true })],
    [1, fc.constant({ removeKey: true })],
    [4, fc.record({ offsetMs: fc.constantFrom(0, 0, 0, -DAY_MS, -90_000, HOUR_MS, DAY_MS, 40 * DAY_MS) })],
  ),
});

const total = (requests) => requests.reduce((sum, { cost }) => sum + cost, 0);

function mostWithin(requests, spanMs) {
  const upTo = ({ elapsed }) =>
    requests.filter((one) => one.elapsed <= elapsed && one.elapsed > elapsed - spanMs);
  return Math.max(0, ...requests.map((request) => total(upTo(request))));
}

function mostInOne(requests, stampLength, dayStartsAt) {
  const totals = {};
  // A job that has begun is finished, even if the clock is then set back into a period that is spent.
  for (const { shownAt, cost } of requests.filter(({ isSetBack }) => !isSetBack)) {
    const stamp = new Date(shownAt - Date.parse(`1970-01-01T${dayStartsAt}Z`))
      .toISOString()
      .slice(0, stampLength);
    totals[stamp] = (totals[stamp] ?? 0) + cost;
  }
  return Math.max(0, ...Object.values(totals));
}

async function live({ costs, limits }, script) {
  await endGateway();
  resetDevice();
  clock.set(START);
  const requests = Object.fromEntries(
    costs.map((cost, i) => [i ? `more${i}` : 'stock', { path: `/${i}/{symbol}`, cost }]),
  );
  const search = { path: '/search/{query}', rows: 'rows' };
  const fields = { price: 'stock.price', currency: "'USD'" };
  await saveSetup(
    JSON.stringify(
      profileFor('https://api.example.com', { requests, quoteRequests: ['stock'], limits, search, fields }),
    ),
    KEY,
  );

  // No program can tell a clock that jumps ahead from time that passes, so `elapsed` counts both.
  const world = {
    elapsed: 0,
    offsetMs: 0,
    hasKey: true,
    received: [],
    keyless: 0,
    inFlight: new Set(),
    outcomes: [],
  };
  transport.sendGet.mockImplementation((url, { signal }) => {
    const [, part, ticker] = new URL(url).pathname.split('/');
    const { fault, replyMs } = script[Number(ticker.slice(1))];
    world.keyless += Number(!world.hasKey);
    if (fault === 'offline') return Promise.reject(new transport.NoConnectionError('unreachable'));
    const shownAt = clock.now().getTime();
    const earlier =
      Number(part) > 0 && world.received.findLast((one) => one.ticker === ticker && one.part === '0');
    const isSetBack = earlier?.offsetMs > world.offsetMs;
    world.received.push({
      ticker,
      part,
      cost: costs[part] ?? 1,
      shownAt,
      isSetBack,
      elapsed: world.elapsed,
      offsetMs: world.offsetMs,
    });
    return new Promise((resolve, reject) => {
      const answer = () =>
        fault === 'hang'
          ? reject(new TimedOutError())
          : resolve({ status: fault ?? 200, text: '{"price":5}' });
      world.inFlight.add({ dueAt: world.elapsed + (fault === 'hang' ? 15_000 : replyMs), answer });
      signal.addEventListener('abort', () => reject(new MarketDataError('cancelled')));
    });
  });

  async function pass(ms, steps) {
    for (let step = 0; step < steps; step += 1) {
      world.elapsed += Math.floor(ms / steps);
      clock.pass(Math.floor(ms / steps));
      for (const request of world.inFlight)
        if (request.dueAt <= world.elapsed && world.inFlight.delete(request)) request.answer();
      await jest.advanceTimersByTimeAsync(250);
    }
  }
  function setClock(offsetMs) {
    clock.pass(offsetMs - world.offsetMs);
    world.elapsed += Math.max(0, offsetMs - world.offsetMs);
    world.offsetMs = offsetMs;
  }

  for (const [index, { kind, purpose, isShared, then }] of script.entries()) {
    const ticker = isShared ? 'T0' : `T${index}`;
    const aborters = { signal: new AbortController(), stop: new AbortController() };
    const job = { purpose, signal: aborters.signal.signal, stop: aborters.stop.signal };
    void services
      .openGateway()
      .then((gateway) => gateway[kind](ticker, job))
      .then(
        () => null,
        (error) => error,
      )
      .then((failure) => world.outcomes.push({ kind, ticker, failure }));
    await pass(then.passMs ?? then.idleMs ?? 0, then.passMs ? 3 : 1);
    aborters[then.abort]?.abort();
    if (then.restart) await endGateway();
    if (then.offsetMs !== undefined) setClock(then.offsetMs);
    if (then.removeKey) {
      world.hasKey = false;
      await removeKey();
    } else if (!world.hasKey && index % 3 === 0) {
      await saveKey(KEY, false);
      world.hasKey = true;
    }
  }
  for (let minutes = 0; world.outcomes.length < script.length && minutes < 200; minutes += 1)
    await pass(MINUTE_MS, 1);
  setClock(0);
  await endGateway();
  return world;
}

jest.mock('@/services/provider/gateway/transport', () => ({
  ...jest.requireActual('@/services/provider/gateway/transport'),
  sendGet: jest.fn(),
}));
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('10,000 mixed jobs, with faults, restarts and clock changes, keep every limit and an exact count', async () => {
  const seen = { sent: 0, refused: 0 };
  const scripts = fc.array(jobs, { minLength: JOBS_EACH, maxLength: JOBS_EACH });
  for (const [plan, script] of fc.sample(fc.tuple(plans, scripts), { numRuns: WORLDS, unbiased: true })) {
    const { received, keyless, outcomes } = await live(plan, script);
    const { limits, costs } = plan;
    const most = {
      perSecond: mostWithin(received, 1000),
      perMinute: mostWithin(received, MINUTE_MS),
      perHour: mostInOne(received, 13, limits.dayStartsAt),
      perDay: mostInOne(received, 10, limits.dayStartsAt),
      perMonth: mostInOne(received, 7, limits.dayStartsAt),
    };
    expect(Object.entries(most).filter(([name, count]) => count > (limits[name] ?? Infinity))).toEqual([]);
    expect([outcomes.length, keyless]).toEqual([JOBS_EACH, 0]);
    expect((await services.readBudget()).used.perMonth).toBe(total(received));

    for (const { kind, ticker, failure } of outcomes.filter((outcome) => outcome.ticker !== 'T0')) {
      const sent = received.filter((request) => request.ticker === ticker).length;
      if (failure === null) expect(sent).toBe(kind === 'getFundamentals' ? costs.length : 1);
      else if (failure instanceof AllowanceSpentError) expect(sent).toBe(0);
      else expect(failure).toBeInstanceOf(MarketDataError);
      seen.sent += Number(failure === null);
      seen.refused += Number(failure instanceof AllowanceSpentError);
    }
  }
  // Otherwise the limits were never met, and nothing was shown.
  expect(Math.min(seen.sent, seen.refused)).toBeGreaterThan(1500);
}, 180_000);
