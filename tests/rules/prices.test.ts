import { deleteHolding } from '@/features/portfolio/holdingStore';
import { readLastPrices } from '@/features/prices/lastPrices';
import { compareQuoteTimes } from '@/features/prices/priceAge';
import { readPriceFailures } from '@/features/prices/priceChecks';
import { refreshPrices } from '@/features/rounds/refreshPrices';
import { runScan } from '@/features/scan/runScan';
import { readWatchlist, watch } from '@/features/watchlist/watchStore';
import { removeProvider } from '@/services/provider/gateway/providerSetup';
import { MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { tickersOf } from '../support/loopbackProvider';
import { givenAlert, givenHolding, givenScan, rowCount, withProvider } from '../support/records';
import { until } from '../support/waiting';

const provider = withProvider();
const refresh = (tickers, purpose = 'portfolio') =>
  refreshPrices(tickers, { purpose, since: clock.now().getTime() });
const priceOf = async (ticker) => (await readLastPrices([ticker])).get(ticker)?.price;

async function givenHeld(count) {
  const tickers = tickersOf(count);
  for (const ticker of tickers) {
    await givenHolding({ ticker });
    provider.stock(ticker);
  }
  return tickers;
}

test('a scan at 110 is not undone by a slow refresh that holds 100', async () => {
  await givenHolding();
  const release = provider.hold('ACME', { price: 100 });
  const slow = refresh(['ACME']);
  await until(() => provider.requests.length === 1);
  provider.stock('ACME', { price: 110 });
  await runScan('ACME', true);
  release();
  await slow;
  expect(await priceOf('ACME')).toBe(110);
});

test('a quote that the provider dates earlier does not replace a later one', async () => {
  await givenHolding();
  for (const [price, time] of [
    [110, '14:30'],
    [100, '14:00'],
  ]) {
    provider.stock('ACME', { price, quotedAt: `2027-03-09T${time}:00Z` });
    await refresh(['ACME']);
  }
  expect(await priceOf('ACME')).toBe(110);
});

test.each([
  ['a bare date against a time on that day', '2027-03-09T00:00:00.000Z', '2027-03-09T14:00:00.000Z'],
  ['a stored time far in the future', '2027-03-09T14:00:00.000Z', '2099-01-01T01:00:00.000Z'],
  ['no time', null, '2027-03-09T14:00:00.000Z'],
])('%s cannot say which quote is newer', (_what, arrived, stored) =>
  expect(compareQuoteTimes(arrived, stored, clock.now())).toBe(0),
);

test('each ticker keeps its own failure, until its own success', async () => {
  const tickers = await givenHeld(3);
  provider.fail('T00', 404);
  provider.fail('T01', 402);
  await refresh(tickers);
  expect(await readPriceFailures()).toEqual({
    T00: 'Symbol not found',
    T01: expect.stringContaining('Your plan'),
  });
  provider.stock('T01');
  await runScan('T01', true);
  await until(async () => Object.keys(await readPriceFailures()).join() === 'T00');
});

test.each([
  ['is unreachable', (ticker) => provider.drop(ticker), 'No connection to the data provider'],
  ['answers 500', (ticker) => provider.fail(ticker, 500), 'The data provider is not answering'],
  ['refuses the key', (ticker) => provider.fail(ticker, 401), 'The data provider refused your key'],
])('a run stops when the provider %s, and says so beside every ticker', async (_how, arrange, message) => {
  const tickers = await givenHeld(20);
  tickers.forEach(arrange);
  await refresh(tickers);
  expect(provider.requests.length).toBeLessThanOrEqual(4);
  expect(Object.values(await readPriceFailures())).toEqual(Array(20).fill(message));
});

test('one ticker’s 500 does not stop an alert check', async () => {
  const tickers = await givenHeld(12);
  tickers.forEach((ticker) => provider.slow(ticker, 50));
  provider.fail('T00', 500);
  await refresh(tickers, 'alerts');
  expect([await rowCount('quotes'), Object.keys(await readPriceFailures())]).toEqual([11, ['T00']]);
});

test('Portfolio leaves the requests that an alert check needs', async () => {
  const tickers = await givenHeld(20);
  await provider.connect({ limits: { perDay: 24 } });
  const alerted = tickers.slice(-8);
  for (const ticker of alerted) await givenAlert({ ticker });
  await refresh(tickers);
  clock.pass(MINUTE_MS);
  await refresh(alerted, 'alerts');
  expect(alerted.map((ticker) => provider.asked(`/stock/${ticker}`))).toEqual(Array(8).fill(1));
});

test('with no provider, that is said beside every real ticker, and samples are still priced', async () => {
  const tickers = await givenHeld(6);
  await givenHolding({ ticker: 'ALDER.DEMO' });
  await removeProvider();
  await refresh([...tickers, 'ALDER.DEMO']);
  expect([Object.keys(await readPriceFailures()).sort(), await rowCount('quotes')]).toEqual([tickers, 1]);
});

test('after a rate limit, the tickers that were left out go first', async () => {
  const tickers = await givenHeld(12);
  provider.limit(6, MINUTE_MS, clock.now);
  await refresh([...tickers, ...tickers]);
  const leftOut = Object.keys(await readPriceFailures());
  expect(leftOut).toHaveLength(6);

  clock.pass(MINUTE_MS);
  await refresh(tickers);
  expect([await rowCount('quotes'), await rowCount('usage')]).toEqual([12, 0]);
});

test('runs side by side share their requests, and one that is called off does not cost the other a price', async () => {
  const tickers = await givenHeld(6);
  await provider.connect({ limits: { perSecond: 2 } });
  const leaving = new AbortController();
  const since = clock.now().getTime() - 1;
  const left = refreshPrices(tickers, { since, purpose: 'portfolio', stop: leaving.signal });
  const staying = refreshPrices(tickers, { since, purpose: 'alerts' });
  await until(async () => (await rowCount('quotes')) === 2);
  leaving.abort();
  await left;
  await until(
    async () => (await rowCount('quotes')) === 6,
    () => clock.pass(500),
  );
  await staying;
  expect(provider.requests).toHaveLength(6);
});

test('the watchlist reads the newer price, and deleting the holding forgets it', async () => {
  await Promise.all([givenScan('ACME', { price: 90 }), watch('ACME')]);
  const { id } = await givenHolding();
  provider.stock('ACME', { price: 120 });
  await refresh(['ACME']);
  expect(await readWatchlist()).toMatchObject([{ scan: { price: 90 }, lastPrice: { price: 120 } }]);
  await deleteHolding(id);
  expect([await rowCount('quotes'), await rowCount('priceChecks')]).toEqual([0, 0]);
});
