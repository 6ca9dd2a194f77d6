import { readAlerts } from '@/features/alerts/alertStore';
import * as whyText from '@/features/rating/whyText';
import { buildScan } from '@/features/saved-scans/scanRecord';
import { saveScan } from '@/features/saved-scans/scanStore';
import { change } from '@/services/database/database';
import * as lateCode from '@/services/lateCode/loadLateCode';

import { eventually, everythingShown, open, press, screen, sees } from '../support/app';
import { device } from '../support/device';
import { MIDDLING, STRONG } from '../support/loopbackProvider';
import { givenPremium, givenHolding, givenScan, rowCount, scanOf, withProvider } from '../support/records';

const provider = withProvider({ connected: false });

async function givenEntered() {
  const { id, ticker, scannedAt } = scanOf('ACME');
  const scan = buildScan(
    { id, ticker, scannedAt, source: 'screener.csv', isEntered: true },
    { ...STRONG, analystTarget: 110, quotedAt: '2027-03-08T00:00:00.000Z' },
  );
  await saveScan(scan, true);
  return scan;
}

describe('Result', () => {
  beforeEach(() => provider.connect());

  test('tapping a factor shows what it measures, its bands and this stock’s place', async () => {
    await open(`/result/${(await givenScan('ACME', { peRatio: 27.25 })).id}`);
    await press(/^P\/E ratio/);
    await sees(/^The share price divided by/);
    await sees('15 to 25');
    expect(await sees('This stock: 27.3')).toBeTruthy();
  });

  test('Re-scan counts, and says what changed and what would change the rating', async () => {
    const { id } = await givenScan('ACME');
    provider.stock('ACME', { ...MIDDLING, roePct: 12, profitMarginPct: 12, quotedAt: '2027-03-09' });
    await open(`/result/${id}`);
    await press('Re-scan');
    await sees('The rating changed: Strong Buy→Hold. The score went from 100 to 17.');
    await sees('Strong Buy→Hold');
    await sees('P/E ratio: from 12.0 (scores +2) to 31.0 (scores 0)');
    await sees('It is no longer marked Undervalued.');
    await sees('One step from Buy');
    await sees('Momentum reaching 5% (now 1.0%)');
    await sees(/steps from Sell$/);
    await sees('Source: Loopback Data. Scanned just now.');
    await sees('Acme Widgets, scanned 10 Mar 2027, 09:00. Quoted 9 Mar 2027. Statements’ date not given.');
    await press('Back');
    expect(await sees('3 of 5 free scans left today')).toBeTruthy();
  });

  test('a link to a deleted scan, or to nothing, says so', async () => {
    await open('/result/gone');
    expect(await sees(/^This scan is not saved/)).toBeTruthy();
    screen.unmount();
    await open('/nowhere');
    expect(await sees('Page not found')).toBeTruthy();
  });

  test('a damaged scan says so and can be scanned again, without being compared', async () => {
    const { id } = await givenScan('ACME');
    device.databases.get('stock-rating.db').run(`UPDATE scanRecords SET record = '{"ticker":"ACME"}'`);
    provider.stock('ACME');
    await open(`/result/${id}`);
    await sees('This saved scan is damaged and cannot be shown');
    await press('Re-scan');
    await sees('The six factors');
    expect(screen.queryByText('What changed')).toBeNull();
  });

  test('an older scan points to the newest, and an old price shows its age', async () => {
    const { id } = await givenScan('ACME');
    await givenScan('ACME', { quotedAt: '2026-12-01T00:00:00.000Z' });
    await open(`/result/${id}`);
    await press('See the newer scan');
    await sees('3 months old');
    await sees('Not Undervalued: upside and P/E pass, but the price is 3 months old.');
    expect(screen.getByRole('button', { name: '1 caution' })).toBeTruthy();
    expect(screen.queryByText('See the newer scan')).toBeNull();
  });

  test('a provider that is down is not called a lost connection', async () => {
    await open(`/result/${(await givenScan('ACME')).id}?stale=down`);
    expect(await sees('The provider is not answering – showing last saved result')).toBeTruthy();
  });

  test('a Halal change and a narrow pass show under Premium only', async () => {
    await givenScan('ACME', { debt: 700 });
    const { id } = await givenScan('ACME', { debt: 598 });
    await open(`/result/${id}`);
    await sees('Halal screening is part of Premium.');
    expect(everythingShown()).not.toMatch(/compliant|29\.9|35\.0/);
    screen.unmount();

    await givenPremium();
    await open(`/result/${id}`);
    await sees(/^The Halal verdict changed: non-compliant→compliant\. Interest-bearing debt: from 35\.0%/);
    expect(
      screen.getByLabelText(/^Interest-bearing debt: 29\.9%, near the limit.* Narrow pass\.$/),
    ).toBeTruthy();
  });

  test('the statements’ date is shown', async () => {
    await open(`/result/${(await givenScan('ACME', { statementsAt: '2026-12-31T00:00:00.000Z' })).id}`);
    expect(await sees(/Statements dated 31 Dec 2026\.$/)).toBeTruthy();
  });

  test('Alert me opens the Paywall for a free user, who sees no Halal price', async () => {
    const app = await open(`/result/${(await givenScan('ACME', { analystTarget: 110 })).id}`);
    await sees('Undervalued below $91.66, if the target and earnings hold.');
    await sees(/^Not Undervalued: P\/E passes/);
    expect(everythingShown()).not.toMatch(/stop passing|\$40/);
    await press('Alert me');
    await eventually(() => expect(app.getPathname()).toBe('/paywall'));
    expect(await rowCount('alerts')).toBe(0);
  });

  test('Alert me creates one alert, in the stock’s currency, with no request', async () => {
    await givenPremium();
    const euros = { analystTarget: 110, currency: 'EUR', statementCurrency: 'EUR' };
    await open(`/result/${(await givenScan('ACME', euros)).id}`);
    await sees(/^It would stop passing under €40\.00/);
    await press('Alert me');
    await sees('Alert created for ACME at or below €91.66');
    await press('Alert me');
    await sees(/^You already have an alert/);
    expect(await readAlerts()).toMatchObject([
      { ticker: 'ACME', direction: 'BELOW', target: '91.66', currency: 'EUR', state: 'ACTIVE' },
    ]);
    expect(provider.requests).toEqual([]);
  });

  test('Alert me says so when the last price is there already', async () => {
    await givenPremium();
    const { id } = await givenScan('ACME', { analystTarget: 110 });
    await givenHolding();
    await change('UPDATE quotes SET price = 80');
    await open(`/result/${id}`);
    await sees(/^It would stop passing/);
    await press('Alert me');
    await sees(/^The last price, \$80\.00, is there already/);
    expect(await readAlerts()).toEqual([]);
  });

  test('a factor gains its place in the industry with five others, and a tap opens them', async () => {
    for (const peRatio of [8, 20, 30, 40]) await givenScan(`P${peRatio}`, { peRatio });
    const { id } = await givenScan('ACME', { peRatio: 28 });
    const app = await open(`/result/${id}`);
    await sees('The six factors');
    expect(screen.queryByText(/^Median/)).toBeNull();
    screen.unmount();

    await givenScan('P50', { peRatio: 50 });
    await open(`/result/${id}`);
    await press('Median 29 among your 6 Semiconductors; this one is 3rd lowest.', 'link');
    await eventually(() => expect(app.getPathname()).toBe('/history'));
  });

  test('a scan from earlier rules says so, and is not Compliant on a label that is now refused', async () => {
    await givenPremium();
    const scan = { ...scanOf('ACME'), rulesVersion: 2, industry: 'Shipbuilding' };
    await saveScan(scan, true);
    await open(`/result/${scan.id}`);
    await sees('Made by earlier rules. A re-scan may differ.');
    await sees('Halal: doubtful');
    expect(everythingShown()).not.toMatch(/Halal: compliant|stop passing/);

    provider.stock('ACME', { industry: 'Shipbuilding' });
    await press('Re-scan');
    await sees(/^That scan was made by earlier rules/);
    expect(everythingShown()).not.toMatch(/A re-scan may differ|compliant→/);
  });

  test('an earlier pass is Unknown, not Compliant, when today’s rules cannot be fetched', async () => {
    await givenPremium();
    const scan = { ...scanOf('ACME'), rulesVersion: 2 };
    await saveScan(scan, true);
    const { loadLateCode } = lateCode;
    const offline = jest
      .spyOn(lateCode, 'loadLateCode')
      .mockImplementation((load) =>
        loadLateCode(load).then((code) => (code.halalToday ? Promise.reject(new Error('offline')) : code)),
      );
    await open(`/result/${scan.id}`);
    await sees(/Today’s could not be loaded/);
    expect(everythingShown()).not.toMatch(/Halal: compliant|stop passing/);
    offline.mockRestore();
  });

  test('a pass reads Re-check once the last price is under its edge', async () => {
    await givenPremium();
    const { id } = await givenScan('ACME');
    await givenHolding();
    await change(
      "INSERT OR REPLACE INTO quotes (ticker, price, currency, fetchedAt) VALUES ('ACME', 39, 'USD', '2027-03-11T00:00:00.000Z')",
    );
    await open(`/result/${id}`);
    await sees(/^The last price has reached that/);
    expect(screen.getAllByText('Halal: Re-check')).toHaveLength(2);
  });

  test('Re-scan on entered figures asks a connected provider', async () => {
    provider.stock('ACME');
    await open(`/result/${(await givenEntered()).id}`);
    await press('Re-scan');
    expect(await sees('Source: Loopback Data. Scanned just now.')).toBeTruthy();
  });

  test('a screen that crashes offers a way on, without the error’s text', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { id } = await givenScan('ACME');
    const broken = jest.spyOn(whyText, 'summaryOf').mockImplementation(() => {
      throw new TypeError('inner detail');
    });
    await open(`/result/${id}`);
    await sees(/^Something went wrong while showing this screen/);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
    expect(everythingShown()).not.toContain('inner detail');
    broken.mockRestore();
  });
});

describe('entered figures with no provider', () => {
  test('Result gives their source and day, and Re-scan opens the form filled in', async () => {
    await open(`/result/${(await givenEntered()).id}`);
    await sees('Source: screener.csv. As of 8 Mar 2027.');
    await press('Re-scan');
    expect(await screen.findByDisplayValue('110')).toBeTruthy();
  });

  test('Alert me says that nothing can check the alert yet', async () => {
    await givenPremium();
    await open(`/result/${(await givenEntered()).id}`);
    await press('Alert me');
    expect(await sees(/cannot be checked until a provider is connected/)).toBeTruthy();
  });
});

describe('the method page', () => {
  test('it lists the bands and states the formula’s lean', async () => {
    await open('/method');
    await sees(/rates most large profitable companies Buy, and very few Strong Sell/);
    expect(screen.getByText('−59 to −20, counts as sell')).toBeTruthy();
    expect(screen.getByText('above 25 to 40')).toBeTruthy();
    await sees(/^A positive P\/E beside negative earnings per share/);
    await sees(/^The line of business passes only when/);
  });

  test('it leads to the form for typed figures, as does the link that released versions gave', async () => {
    const app = await open('/method');
    await press('Rate your own figures');
    await eventually(() => expect(app.getPathname()).toBe('/figures'));
    screen.unmount();
    await open('/method?start=try');
    expect(await screen.findByLabelText('Ticker')).toBeTruthy();
  });
});
