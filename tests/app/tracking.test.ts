import { definedTasks } from 'expo-task-manager';

import { readAlerts, setAlertActive } from '@/features/alerts/alertStore';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { removeKey } from '@/services/provider/gateway/providerSetup';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { eventually, fireEvent, foreground, gone, open, press, screen, sees, type } from '../support/app';
import { clock } from '../support/clock';
import { device } from '../support/device';
import { KEY } from '../support/loopbackProvider';
import { givenAlert, givenHolding, givenPremium, givenScan, withProvider } from '../support/records';
import { aMoment } from '../support/waiting';

const provider = withProvider();
const runInBackground = () => definedTasks.get('price-alert-check')();

beforeEach(givenPremium);

describe('Portfolio', () => {
  test('a holding is added from Result, in its quote’s currency, with the date picked', async () => {
    await open(`/result/${(await givenScan('VOD.L', { currency: 'GBP', price: 2.4308 })).id}`);
    await press('Add holding');
    await screen.findByDisplayValue('GBP');
    await type('Shares', '0');
    await type('Average cost', '1,234');
    await press('Save holding');
    await sees('Enter a number above 0.');
    await sees(/^Does 1,234 mean/);
    await type('Shares', '1 000');
    await type('Average cost', '2.70');
    await press('10 Mar 2027');
    fireEvent(await screen.findByLabelText('Bought on'), 'valueChange', {}, new Date(2024, 7, 15, 23, 59));
    await sees('15 Aug 2024');
    await press('Save holding');
    await sees('The six factors');
    expect(await readHoldings()).toMatchObject([
      { ticker: 'VOD.L', shares: '1000', avgCost: '270', currency: 'GBP', boughtOn: '2024-08-15' },
    ]);
  });

  test('a holding is edited and deleted, and unsaved typing is not lost without a question', async () => {
    await givenHolding({ ticker: 'ORRIN.DEMO' });
    await open('/portfolio');
    await press('Edit ORRIN.DEMO holding');
    await type('Shares', '20');
    await screen.findByDisplayValue('20');
    await press('Back');
    await sees('Discard your changes?');
    await press('Cancel');
    await press('Save holding');
    await sees('$2,400.00');
    await press('Edit ORRIN.DEMO holding');
    await press('Delete holding');
    await press('Delete');
    expect(await sees('Add your first holding.')).toBeTruthy();
  });

  test('offline it shows the last known price, marked, and says what the total leaves out', async () => {
    await givenScan('ACME', { price: 0.03502 });
    await givenScan('EURO', { currency: 'EUR' });
    await Promise.all([
      givenHolding({ shares: '100000' }),
      givenHolding({ ticker: 'EURO' }),
      givenHolding({ ticker: 'NONE' }),
    ]);
    clock.pass(2 * HOUR_MS);
    provider.close();
    await open('/portfolio');
    await sees(/^Last known price \$0\.03502, fetched 2 h ago\. No connection/);
    await sees(/^The price is in EUR and this holding is in USD/);
    await sees('Leaves out 2 holdings with no price in USD.');
    expect(screen.getAllByText('$3,502.00')).toHaveLength(2);
  });

  test('a price’s age keeps counting after it was fetched', async () => {
    await givenScan('ACME', { quotedAt: new Date(clock.now().getTime() - 12 * DAY_MS).toISOString() });
    await givenHolding();
    clock.pass(3 * DAY_MS);
    provider.close();
    await open('/portfolio');
    expect(await sees(/15 days old/)).toBeTruthy();
  });

  test('under Halal only the total holds only what is shown, and says so', async () => {
    await givenScan('ACME');
    await givenScan('BANK', { industry: 'Banks' });
    for (const ticker of ['ACME', 'BANK']) {
      await givenHolding({ ticker });
      provider.stock(ticker);
    }
    await open('/portfolio');
    await sees('$2,000.00');
    await press('Halal only', 'checkbox');
    await sees('Total in USD, Halal only');
    await eventually(() => expect(screen.getAllByText('$1,000.00')).toHaveLength(2));
    expect(screen.queryByText('$2,000.00')).toBeNull();
  });

  test('a compliant stock whose price falls under its edge reads Re-check, and a tap scans it again', async () => {
    const figures = {
      marketCap: 1000e6,
      debt: 250e6,
      cashAndSecurities: 50e6,
      revenue: 400e6,
      impureIncome: 1e6,
    };
    await givenScan('ACME', figures);
    await givenHolding();
    provider.stock('ACME', { ...figures, price: 75, marketCap: 750e6 });
    await open('/portfolio');
    await sees(/^0 compliant, 1 to re-check/);
    await press(/Re-check/);
    await sees('The six factors');
    expect((await readNewestOf(['ACME'])).ACME).toMatchObject({ price: 75, halalStatus: 'NON_COMPLIANT' });
  });
});

describe('Splits', () => {
  beforeEach(async () => {
    await givenScan('ACME', { price: 120 });
    await givenHolding();
    provider.stock('ACME', { price: 31 });
  });

  test('a jump withholds the gain, and recording the split once scales the holding and its alert', async () => {
    await givenAlert();
    await open('/portfolio');
    await sees('The price went from $120.00 to $31.00, which may be a split.');
    await sees('Leaves out 1 holding that may have split.');
    expect(screen.queryByText(/69%/)).toBeNull();
    await press('Record a split');
    await type('New shares', '4');
    await sees('Becomes 40 shares at $25.00');
    await sees('Becomes at or above $37.50');
    const button = await screen.findByRole('button', { name: 'Record the split' });
    fireEvent.press(button);
    fireEvent.press(button);
    await sees('+240.00 (+24%)');
    expect([await readHoldings(), await readAlerts()]).toMatchObject([
      [{ shares: '40' }],
      [{ target: '37.5' }],
    ]);
  });

  test('with no split, the loss shows', async () => {
    await open('/portfolio');
    await press('There was no split');
    expect(await sees('−690.00 (−69%)')).toBeTruthy();
  });

  test('any holding can record one, and a lot that is left out stays as it is', async () => {
    await givenHolding({ shares: '7', boughtOn: '2027-03-01' });
    provider.stock('ACME', { price: 80 });
    await open('/portfolio');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Edit ACME holding' }))[0]);
    await press('Record a split');
    await type('New shares', '3');
    await type('For old shares', '2');
    await press(/^7 shares/, 'checkbox');
    await sees('Stays as it is');
    await press('Record the split');
    await sees('+200.00 (+20%)');
    expect((await readHoldings()).map(({ shares }) => shares)).toEqual(['15', '7']);
  });
});

describe('Alerts', () => {
  test('the first alert asks for permission, says that it was already met until it is re-armed, and registers the task', async () => {
    provider.stock('ACME', { price: 151 });
    await open('/alerts?ticker=ACME');
    await press('Create alert');
    await sees('Enter a number.');
    expect(device.permissionPrompts).toBe(0);
    await type('Target price', '150');
    await press('Create alert');
    await sees('The ACME alert was already met, so it has triggered.');
    expect([device.permissionPrompts, device.notified.length]).toEqual([1, 1]);
    await press(/^Alert for ACME/, 'switch');
    await gone(/already met/);
    await eventually(() => expect([...device.registeredTasks.values()]).toEqual([{ minimumInterval: 30 }]));
  });

  test('a paused alert that is met fires when it is turned on', async () => {
    provider.stock('ACME', { price: 155 });
    await setAlertActive(await givenAlert(), false);
    await open('/alerts');
    await press(/^Alert for ACME/, 'switch');
    await sees('Triggered');
    expect(provider.requests).toHaveLength(1);
  });

  test('an alert is paused, resumed, deleted and brought back', async () => {
    await givenAlert();
    await open('/alerts');
    await press(/^Alert for ACME/, 'switch');
    await sees('Paused');
    await press(/^Alert for ACME/, 'switch');
    await sees('Active');
    await press(/^Delete alert/);
    await sees(/^No alerts yet/);
    expect(await readAlerts()).toEqual([]);
    await press('Undo');
    await sees('Active');
    expect(await readAlerts()).toMatchObject([{ ticker: 'ACME', target: '150' }]);
  });

  test('a new alert on a stock quoted in pence is in pounds, and fires', async () => {
    provider.stock('VOD.L', { price: 72.5, currency: 'GBp' });
    await open('/alerts');
    await type('Ticker', 'vod.l');
    await type('Target price', '0.70');
    await press('Create alert');
    await sees('The VOD.L alert was already met, so it has triggered.');
    expect(await readAlerts()).toMatchObject([{ currency: 'GBP', triggeredPrice: 0.725 }]);
  });

  test('an alert whose price turns out to be in another currency is not kept, and none is made twice', async () => {
    provider.stock('ACME', { currency: 'EUR' });
    await givenAlert({ ticker: 'KILN.DEMO' });
    await open('/alerts?ticker=ACME');
    await type('Target price', '150');
    await press('Create alert');
    await sees(/^ACME is priced in EUR, so an alert in USD/);
    await eventually(async () => expect(await readAlerts()).toHaveLength(1));
    await screen.findByDisplayValue('150');
    await type('Currency', 'EUR');
    await gone(/^ACME is priced in EUR/);
    await type('Currency', 'USD');
    await type('Ticker', 'kiln.demo');
    await type('Target price', '150.00');
    await screen.findByDisplayValue('USD');
    await press('Create alert');
    await sees(/^You already have an alert for KILN\.DEMO/);
    await press(/^Delete alert for KILN/);
    await gone(/^You already have/);
  });

  test('a foreground and a background check at once send one notification', async () => {
    await givenAlert();
    device.permission = 'granted';
    const release = provider.hold('ACME', { price: 151 });
    await open('/alerts');
    const background = runInBackground();
    await eventually(() => expect(provider.asked('/stock/ACME')).toBe(1));
    await aMoment();
    clock.pass(1);
    release();
    expect(await background).toBe(1);
    await sees('Triggered');
    expect([device.notified.length, provider.requests.length]).toEqual([1, 1]);
  });

  test('a notification tapped while the app is open leads to Alerts', async () => {
    const app = await open();
    await sees('Recent scans');
    await eventually(() => expect(device.tapListeners.size).toBe(1));
    device.tapListeners.forEach((listener) => listener());
    await sees('New alert');
    expect(app.getPathname()).toBe('/alerts');
  });

  test('with permission denied, a background trigger is a banner at next open, until dismissed', async () => {
    await givenAlert();
    device.permission = 'denied';
    provider.stock('ACME', { price: 151 });
    await runInBackground();
    await open();
    await sees(/^ACME reached \$151\.00/);
    await foreground();
    await press('Dismiss');
    await gone(/^ACME reached/);
    expect(device.notified).toEqual([]);
  });
});

test('Alerts asks for a key that has gone, and then checks', async () => {
  await givenAlert();
  provider.stock('ACME', { price: 151 });
  await removeKey();
  await open('/alerts');
  await type('Provider key', KEY);
  await press('Save key');
  await eventually(async () => expect(await readAlerts()).toMatchObject([{ state: 'TRIGGERED' }]));
});
