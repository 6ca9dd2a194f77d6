import { definedTasks } from 'expo-task-manager';

import { readAlerts, setAlertActive } from '@/features/alerts/alertStore';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { HOUR_MS } from '@/utils/time';

import { eventually, fireEvent, foreground, gone, open, press, screen, sees, type } from '../support/app';
import { clock } from '../support/clock';
import { device } from '../support/device';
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

  test('a new alert says when the price turns out to be in another currency, and is not made twice', async () => {
    provider.stock('ACME', { currency: 'EUR' });
    await givenAlert({ ticker: 'KILN.DEMO' });
    await open('/alerts?ticker=ACME');
    await type('Target price', '150');
    await press('Create alert');
    await eventually(() =>
      expect(screen.getAllByText(/^ACME is priced in EUR, so an alert in USD/)).toHaveLength(2),
    );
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
