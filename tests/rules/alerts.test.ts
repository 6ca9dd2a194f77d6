import { deleteAlert, readAlerts, readBannerAlerts, setAlertActive } from '@/features/alerts/alertStore';
import { checkAlerts } from '@/features/alerts/checkAlerts';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { DAY_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { deferred, STRONG } from '../support/loopbackProvider';
import { givenAlert, givenPremium, givenScan, rowCount, withProvider } from '../support/records';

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
  await checkAlerts();
  expect(device.notified).toHaveLength(2);
});

test('a saved price never fires an alert', async () => {
  await givenScan('ACME', { price: 999 });
  provider.drop('ACME');
  expect(await checkAlerts()).toEqual({ ACME: 'No connection to the data provider' });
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
