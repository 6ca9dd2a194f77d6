// What the app sends of its own accord, with ten holdings, alerts on five, and one request a quote.
import { deleteHolding, readHoldings } from '@/features/portfolio/holdingStore';
import { removeKey } from '@/services/provider/gateway/providerSetup';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import {
  eventually,
  everythingShown,
  foreground,
  gone,
  open,
  press,
  scan,
  screen,
  sees,
  submit,
  type,
} from '../support/app';
import { clock } from '../support/clock';
import { device } from '../support/device';
import { THREE_REQUESTS, tickersOf } from '../support/loopbackProvider';
import {
  givenAlert,
  givenHolding,
  givenPremium,
  givenScan,
  rowCount,
  withProvider,
} from '../support/records';
import { aMoment } from '../support/waiting';

const provider = withProvider();
const HELD = tickersOf(10);

async function sent(count) {
  await eventually(() => expect(provider.requests.length).toBeGreaterThanOrEqual(count));
  await aMoment();
  expect(provider.requests).toHaveLength(count);
}

async function addHolding(ticker) {
  await press('Add holding');
  await screen.findByLabelText('Shares');
  for (const [label, text] of Object.entries({ Ticker: ticker, Shares: '1', 'Average cost': '1' }))
    await type(label, text);
  await press('Save holding');
}

beforeEach(async () => {
  await givenPremium();
  await provider.connect(THREE_REQUESTS);
  for (const ticker of HELD) {
    await givenHolding({ ticker });
    provider.stock(ticker);
  }
  for (const ticker of HELD.slice(0, 5)) await givenAlert({ ticker });
});

test('opening the app and then Portfolio sends ten, and adding a holding one, however long the form takes', async () => {
  await open();
  await sent(5);
  await press('Portfolio', 'tab');
  await sent(10);
  provider.stock('NEW');
  clock.pass(5 * MINUTE_MS);
  await addHolding('NEW');
  await sent(11);
  await press('Scan', 'tab');
  await press('Portfolio', 'tab');
  await sent(21);
});

test.each([429, 503])(
  'after a %i, adding a holding asks for no other, and deleting one for none',
  async (status) => {
    [...HELD, 'NEW'].forEach((ticker) => provider.fail(ticker, status));
    await open('/portfolio');
    await sees('10 prices could not be refreshed.');
    await gone('Refreshing…');
    await aMoment();
    clock.pass(2 * MINUTE_MS);
    provider.requests.length = 0;
    await addHolding('NEW');
    await sent(1);
    await press('Edit T00 holding');
    for (const name of ['Delete holding', 'Delete']) await press(name);
    await sees('10 prices could not be refreshed.');
    await sent(1);
  },
);

test('ten foregrounds check once at once, and share one more check later', async () => {
  await open();
  await sent(5);
  for (let i = 0; i < 10; i += 1) await foreground();
  await sent(10);
  await sent(15);
});

test('foregrounds just after a rate limit send nothing', async () => {
  provider.fail('BUSY', 429);
  await open();
  await sent(5);
  await submit('BUSY');
  await sees(/busy/);
  await sent(8);
  for (let i = 0; i < 5; i += 1) await foreground();
  await sent(8);
});

test.each([
  ['the key is removed', removeKey],
  ['Premium lapses', () => (clock.pass(8 * DAY_MS), foreground())],
])('a slow refresh sends no more once %s', async (_when, change) => {
  for (const { id } of await readHoldings()) await deleteHolding(id);
  const releases = HELD.map((ticker) => provider.hold(ticker));
  await open();
  await sent(4);
  await change();
  await aMoment();
  releases.forEach((release) => release());
  await sent(4);
  expect(await rowCount('quotes')).toBe(0);
});

test('prices show as they arrive while the provider hangs on the rest', async () => {
  HELD.slice(6).forEach((ticker) => provider.hold(ticker));
  await open('/portfolio');
  await sees('$6,000.00');
  expect(screen.getByText('Leaves out 4 holdings with no price in USD.')).toBeTruthy();
});

test('a holding that is deleted and added again gets the current price, not an old scan’s', async () => {
  await givenScan('T09', { price: 70 });
  await open('/portfolio');
  await sent(10);
  await deleteHolding((await readHoldings()).at(-1).id);
  provider.stock('T09', { price: 123 });
  await addHolding('T09');
  expect(await sees('$9,123.00')).toBeTruthy();
});

test('a failed check leaves no error once a later fetch works', async () => {
  HELD.forEach((ticker) => provider.fail(ticker, 500));
  await open('/portfolio');
  await sees('10 prices could not be refreshed.');
  await sees('No price yet. The data provider is not answering');
  HELD.forEach((ticker) => provider.stock(ticker));
  await gone('Refreshing…');
  await press('Refresh prices');
  await sees('$10,000.00');
  await gone(/could not be refreshed/);
  expect(everythingShown()).not.toMatch(/not answering|No connection/);
});

test.each([
  ['Re-scan', async () => `/result/${(await givenScan('T00')).id}`],
  ['Refresh prices', async () => '/portfolio'],
])('an alert above 150 fires once when %s sees 155', async (button, route) => {
  device.permission = 'granted';
  await open(await route());
  await eventually(async () => expect(await rowCount('quotes')).toBeGreaterThanOrEqual(5));
  await aMoment();
  provider.stock('T00', { price: 155 });
  await press(button);
  await eventually(() => expect(device.notified).toHaveLength(1));
  await foreground();
  await aMoment();
  expect(device.notified).toMatchObject([{ body: expect.stringContaining('T00 reached $155.00') }]);
});

test('a scan waits for no alert check, and one that must wait for its turn says so and can be left', async () => {
  await provider.connect({ ...THREE_REQUESTS, limits: { perMinute: 4 } });
  await open();
  await sent(1);
  await scan('T08');
  await press('Back');
  await submit('T09');
  await sees(/^Waiting for a turn within your provider plan’s limits \(6\d s\)/);
  await press('Cancel');
  await gone(/^Waiting/);
  clock.pass(MINUTE_MS);
  await sent(5);
  expect([provider.asked('/stock/T09'), await rowCount('scans')]).toEqual([0, 1]);
});
