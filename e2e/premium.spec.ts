import { DAY_MS } from '../src/utils/time';
import { expect, test } from './support/app';

const PREMIUM_VALUES = /1\.37|8\.33|71\.25|104\.75|1\.62|Halal: |12\.0% ?;/;

test('no premium value is in a free user’s page or accessibility tree', async ({ app, page, provider }) => {
  provider.stock('ACME');
  await app.startConnected();
  await app.scan('ACME');
  await app.press('Add to watchlist');
  await app.sees('added to your watchlist');
  const result = page.url();
  for (const route of [result, '/', '/watchlist', '/history', '/history/ACME']) {
    await page.goto(route);
    await app.sees('Acme Widgets');
    expect(await app.spoken(), route).not.toMatch(PREMIUM_VALUES);
    expect(await page.locator('#root').textContent(), route).not.toMatch(PREMIUM_VALUES);
  }
  for (const route of ['/portfolio', '/holding', '/alerts', '/export']) {
    await page.goto(route);
    await app.sees('is part of Premium.');
  }

  await app.startTrial();
  await page.goto(result);
  await app.sees('Halal: compliant');
  expect(await app.spoken()).toMatch(/1\.37[^]*8\.33[^]*71\.25[^]*1\.62/);
});

test('a double tap on the fifth scan is one scan', async ({ app }) => {
  await app.start();
  for (let scans = 0; scans < 4; scans += 1) await app.scanAndReturn('BRYN.DEMO');
  await app.field('Ticker').fill('ALDER.DEMO');
  await app.button('Scan').evaluate((button) => [button.click(), button.click()]);
  await app.sees('The six factors');
  await app.press('Back');
  await app.tab('History');
  await expect(app.button(/Scanned/)).toHaveText([/^ALDER.*just now$/, /^BRYN.*4 scans/]);
});

test('the five scans follow the local day, across midnight and time zones', async ({
  app,
  context,
  page,
}) => {
  const cdp = await context.newCDPSession(page);
  const travelTo = async (timezoneId) => {
    await cdp.send('Emulation.setTimezoneOverride', { timezoneId });
    await app.foreground();
  };
  await page.clock.install({ time: '2027-03-10T23:30:00Z' });
  await cdp.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  await app.sees('4 of 5 free scans left today');

  await travelTo('Asia/Tokyo');
  await app.sees('5 of 5 free scans left today');
  await travelTo('UTC');
  await app.sees('4 of 5 free scans left today');
  await page.clock.fastForward('31:00');
  await app.sees('5 of 5 free scans left today');
});

test('a lapse with the app open locks holdings, and subscribing brings them back', async ({ app, page }) => {
  await page.clock.install();
  await app.start();
  await app.startTrial();
  await app.addHolding({ Ticker: 'ORRIN.DEMO', Shares: '10', 'Average cost': '100' });
  await app.sees('$1,200.00');
  await page.clock.fastForward(7 * DAY_MS);
  await app.press('See Premium');
  await app.press('Subscribe');
  await app.sees('$1,200.00');
});
