import { definedTasks } from 'expo-task-manager';

import { readAcceptance } from '@/features/disclaimer/acceptance';
import { NOTICE_VERSION } from '@/features/disclaimer/wording';
import { services } from '@/services/wiring';

import { eventually, everythingShown, foreground, launch, open, press, screen, sees } from '../support/app';
import { device } from '../support/device';
import {
  givenAlert,
  givenHolding,
  givenPremium,
  givenScan,
  rowCount,
  withProvider,
} from '../support/records';
import { ROUTES } from '../support/routes';

const provider = withProvider();

test.each(ROUTES)('%s shows nothing but the notice before acceptance', async (route) => {
  await givenScan('ACME');
  launch(route);
  expect(everythingShown().trim()).toBe('');
  await sees('I understand');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(everythingShown()).not.toContain('ACME');
});

test('acceptance stores the time and version, and opens the link that the user came for', async () => {
  const { id } = await givenScan('ACME');
  const app = launch(`/result/${id}`);
  await press('I understand');
  await sees('The six factors');
  expect(app.getPathname()).toBe(`/result/${id}`);
  expect(JSON.parse(device.preferences.get('noticeAcceptance'))).toEqual({
    acceptedAt: services.now().toISOString(),
    version: NOTICE_VERSION,
  });
});

test('accepting at /disclaimer goes on to Scan', async () => {
  const app = launch('/disclaimer');
  await press('I understand');
  await sees('Recent scans');
  expect(app.getPathname()).toBe('/');
});

test('before acceptance there is no request, store call, background check or permission prompt', async () => {
  await services.billing.purchase();
  await Promise.all([givenAlert(), givenHolding()]);
  const store = jest.spyOn(services.billing, 'currentEntitlement');
  launch('/portfolio');
  await sees('I understand');
  await foreground();
  await definedTasks.get('price-alert-check')();
  expect([
    provider.requests,
    store.mock.calls,
    device.registeredTasks.size,
    device.permissionPrompts,
  ]).toEqual([[], [], 0, 0]);
});

test('a notification tap waits for acceptance, and then opens Alerts', async () => {
  await services.billing.purchase();
  device.lastTap = {};
  const app = launch();
  await sees('I understand');
  expect(screen.queryByText('Price alerts')).toBeNull();
  await press('I understand');
  await sees('New alert');
  expect(app.getPathname()).toBe('/alerts');
});

test('a new version asks again, says why, and leaves the data', async () => {
  await givenScan('ACME');
  device.preferences.set(
    'noticeAcceptance',
    JSON.stringify({ acceptedAt: '2026-01-01T00:00:00.000Z', version: NOTICE_VERSION - 1 }),
  );
  launch();
  await sees(/wording of this notice has changed/);
  await press('I understand');
  await sees('ACME');
  expect(await rowCount('scans')).toBe(1);
});

test.each([
  '',
  'true',
  'null',
  '{"version":1',
  '{"version":1}',
  '{"version":1,"acceptedAt":null}',
  '{"version":"1","acceptedAt":"2026-01-01T00:00:00.000Z"}',
])('the damaged record %p is not an acceptance', async (record) => {
  device.preferences.set('noticeAcceptance', record);
  expect(await readAcceptance()).toEqual({ status: 'never' });
});

test('unreadable storage is not an acceptance', async () => {
  await givenPremium();
  device.broken.preferenceReads = true;
  launch();
  expect(await sees('I understand')).toBeTruthy();
});

test('when saving fails it says so and stays, until saving works', async () => {
  device.broken.preferenceWrites = true;
  launch();
  await press('I understand');
  await sees(/^Could not save to this device/);
  expect(screen.queryByText('Recent scans')).toBeNull();
  device.broken.preferenceWrites = false;
  await press('I understand');
  await sees('Recent scans');
});

test('Settings opens the same notice read-only, with the date accepted', async () => {
  await open('/settings');
  await press(/^Disclaimer/);
  await sees('Accepted on 10 Mar 2027, 09:00');
  await sees('You can lose money');
  expect(screen.queryByText('I understand')).toBeNull();
});

test.each([
  '/',
  '/watchlist',
  '/history',
  '/history/ACME',
  '/portfolio',
  '/alerts',
  '/paywall',
  '/method',
  '/export',
])('%s shows the short notice, which opens the full one', async (route) => {
  await givenPremium();
  const app = await open(route);
  await press(/^Not financial advice/);
  await eventually(() => expect(app.getPathname()).toBe('/disclaimer'));
});
