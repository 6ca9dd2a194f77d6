import { deleteAlert, readAlerts, restoreAlert, setAlertActive } from '@/features/alerts/alertStore';
import { checkAlerts } from '@/features/alerts/checkAlerts';
import { createAlert } from '@/features/alerts/createAlert';
import { readBannerAlerts } from '@/features/alerts/dueAlerts';
import { readPriceFailures } from '@/features/prices/priceChecks';
import { recordQuote } from '@/features/prices/recordQuote';
import { refreshPriceNow } from '@/features/rounds/refreshPrices';
import { runScan } from '@/features/scan/runScan';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { deferred, STRONG, tickersOf } from '../support/loopbackProvider';
import { givenAlert, givenPremium, givenScan, rowCount, withProvider } from '../support/records';
import { aMoment, until, withTimePassing } from '../support/waiting';

const provider = withProvider();
const states = async () => (await readAlerts()).map(({ state }) => state).reverse();

beforeEach(async () => {
  await givenPremium();
  await givenAlert();
  device.permission = 'granted';
  provider.stock('ACME', { price: 151 });
});

test('alerts fire at or past their target, in their own currency, on one quote per ticker', async () => {
  await givenAlert({ target: '151' });
  await givenAlert({ target: '151.001' });
  await givenAlert({ direction: 'BELOW', target: '151' });
  await givenAlert({ currency: 'EUR' });
  await checkAlerts();
  expect(await states()).toEqual(['TRIGGERED', 'TRIGGERED', 'ACTIVE', 'TRIGGERED', 'ACTIVE']);
  expect([device.notified.length, provider.requests.length, await rowCount('usage')]).toEqual([3, 1, 0]);
  expect(await readBannerAlerts()).toEqual([]);
});

test('overlapping and later checks notify once, until the alert is re-armed', async () => {
  await Promise.all([checkAlerts(), checkAlerts()]);
  await checkAlerts();
  expect(device.notified).toHaveLength(1);
  await setAlertActive((await readAlerts())[0].id, true);
  expect(await readAlerts()).toMatchObject([{ state: 'ACTIVE', triggeredAt: null, triggeredPrice: null }]);
  await checkAlerts();
  expect(device.notified).toHaveLength(2);
});

test('a saved price never fires an alert', async () => {
  await givenScan('ACME', { price: 999 });
  provider.drop('ACME');
  await checkAlerts();
  expect(await readPriceFailures()).toEqual({ ACME: 'No connection to the data provider' });
  expect(await states()).toEqual(['ACTIVE']);
});

test.each([
  [10, 'TRIGGERED'],
  [10.1, 'ACTIVE'],
  [200, 'ACTIVE'],
])('after a quote %d days old the alert is %s', async (days, state) => {
  const quotedAt = new Date(clock.now().getTime() - days * DAY_MS).toISOString();
  provider.stock('ACME', { price: 151, quotedAt });
  await checkAlerts();
  expect(await states()).toEqual([state]);
});

test('a quote that is discarded for a later one fires nothing', async () => {
  const quote = (price, time) => ({ price, currency: 'USD', quotedAt: time && `2027-03-09T${time}:00.000Z` });
  const slow = deferred();
  const overtaken = recordQuote('ACME', slow.promise);
  await recordQuote('ACME', Promise.resolve(quote(149, '14:30')));
  slow.resolve(quote(152, null));
  await overtaken;
  await recordQuote('ACME', Promise.resolve(quote(151, '14:00')));
  expect(await readAlerts()).toMatchObject([{ state: 'ACTIVE', lastPrice: { price: 149 } }]);
});

test('Undo brings back an alert with its banner, its price, its jump and its last failure', async () => {
  device.permission = 'denied';
  await recordQuote('ACME', Promise.resolve({ price: 15, currency: 'USD', quotedAt: null }));
  await checkAlerts();
  provider.fail('ACME', 404);
  await refreshPriceNow('ACME');
  const everything = () => Promise.all([readAlerts(), readBannerAlerts(), readPriceFailures()]);
  const before = await everything();
  expect(before).toMatchObject([
    [{ lastPrice: { jump: { jumpedFrom: 15 } } }],
    [{}],
    { ACME: 'Symbol not found' },
  ]);
  const deleted = await deleteAlert(before[0][0].id);
  expect(await everything()).toEqual([[], [], {}]);
  await restoreAlert(deleted);
  expect(await everything()).toEqual(before);
});

test('Undo does not double an alert that was made again meanwhile', async () => {
  const deleted = await deleteAlert((await readAlerts())[0].id);
  await givenAlert();
  await restoreAlert(deleted);
  expect(await states()).toEqual(['ACTIVE']);
});

test.each([
  ['deleted', (id) => deleteAlert(id)],
  ['wiped with all data', deleteAllData],
])('an alert %s during a check does not notify, and nothing is written back', async (_how, remove) => {
  const asked = deferred();
  provider.route('/stock/ACME', asked.resolve);
  const check = checkAlerts();
  const response = await asked.promise;
  await remove((await readAlerts())[0].id);
  response.end(JSON.stringify({ ...STRONG, price: 151 }));
  await check;
  expect([device.notified, await rowCount('alerts'), await rowCount('quotes')]).toEqual([[], 0, 0]);
});

test.each([
  ['denied', () => (device.permission = 'denied')],
  ['failing', () => (device.broken.notifications = true)],
])('with notifications %s, a banner is owed', async (_how, arrange) => {
  arrange();
  await checkAlerts();
  expect(await readBannerAlerts()).toMatchObject([{ ticker: 'ACME', triggeredPrice: 151 }]);
});

test.each([
  ['paused', async () => setAlertActive((await readAlerts())[0].id, false)],
  ['the notice is not accepted', () => device.preferences.delete('noticeAcceptance')],
  ['Premium has lapsed', () => clock.pass(8 * DAY_MS)],
])('nothing is requested when %s', async (_when, arrange) => {
  await arrange();
  await checkAlerts();
  expect([provider.requests, await rowCount('alerts')]).toEqual([[], 1]);
});

test('an alert fires on its own ticker’s price only', async () => {
  await givenAlert({ ticker: 'OTHER' });
  provider.stock('OTHER', { price: 149 });
  await checkAlerts();
  expect(await states()).toEqual(['TRIGGERED', 'ACTIVE']);
});

test('a scan’s quote fires an alert once, but not after a lapse', async () => {
  await Promise.all([runScan('ACME', true), runScan('ACME', true)]);
  await until(() => device.notified.length > 0);
  await givenAlert({ target: '140' });
  clock.pass(8 * DAY_MS);
  await runScan('ACME', false);
  await aMoment();
  expect([await states(), device.notified.length]).toEqual([['TRIGGERED', 'ACTIVE'], 1]);
});

test.each([
  ['stated in the profile', { perMinute: 5 }, 1],
  ['not stated', undefined, 2],
])(
  'on five requests a minute %s, five met alerts all fire beside a mistyped one',
  async (_how, limits, checks) => {
    await provider.connect({ limits });
    provider.limit(5, MINUTE_MS, clock.now);
    await givenAlert({ ticker: 'AAATYPO' });
    for (const ticker of tickersOf(4)) {
      await givenAlert({ ticker });
      provider.stock(ticker, { price: 151 });
    }
    for (let i = 0; i < checks; i += 1) {
      await withTimePassing(checkAlerts(), MINUTE_MS);
      clock.pass(MINUTE_MS);
    }
    expect(device.notified).toHaveLength(5);
  },
);

test('an identical alert is not made twice, and one that can never match is refused', async () => {
  const terms = { ticker: 'ACME', direction: 'ABOVE', target: '150', currency: 'USD' };
  await expect(createAlert(terms)).rejects.toThrow('You already have an alert for ACME at or above $150.00.');
  await checkAlerts();
  await createAlert(terms);
  await expect(createAlert({ ...terms, currency: 'EUR' })).rejects.toThrow(
    'ACME is priced in USD, so an alert in EUR',
  );
  expect(await states()).toEqual(['ACTIVE']);
});
