import { readFileSync } from 'node:fs';

import { PHONE } from './support/browser';
import { driver, expect, test } from './support/app';

const scansIn = (file) => readFileSync(file, 'utf8').match(/^\{"scans".*/gm);

test('a backup moves everything but the key to a new browser', async ({
  app,
  browser,
  page,
  provider,
  site,
}) => {
  await app.seed({ scans: 300, stocks: 20, watched: 3, holdings: 2, alerts: 1 });
  await app.startConnected();
  await app.startTrial();
  const file = await app.backUp();
  await expect(
    page.getByText(/holds 300 scans, 3 watched stocks, 2 holdings, 1 alert and a provider/),
  ).toBeVisible();

  const context = await browser.newContext({ ...PHONE, baseURL: site.url });
  const fresh = driver(await context.newPage(), provider);
  await fresh.start();
  await fresh.press('Settings');
  await fresh.pickFile('Restore a backup', file);
  await fresh.doubleTap(fresh.button('Replace my data'));
  await fresh.sees(/^Restored 300 scans/);
  await fresh.press('Back');
  await fresh.tab('Watchlist');
  await fresh.sees('3 of 100 stocks');
  await fresh.startTrial();
  expect(scansIn(await fresh.backUp())).toEqual(scansIn(file));
  await context.close();
});

test('a page closed during a restore keeps the data that it had', async ({ app, page }) => {
  await app.seed({ scans: 3000, stocks: 20 });
  await app.start();
  await app.startTrial();
  const file = await app.backUp();
  await app.press('Back');
  await app.deleteAllData();
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');

  await app.press('Settings');
  await app.pickFile('Restore a backup', file);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await app.press('Replace my data');
  await page.waitForFunction(() => /Restoring [\d,]{3}/.test(document.body.innerText));
  await page.goto('/history');
  await cdp.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(app.button(/^(?:ALDER|S\d)/)).toHaveText([/^ALDER/]);
});

test('the browser is asked to keep the data once there is some', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.goto('/');
  await app.sees('I understand');
  expect(await page.evaluate(() => window.askedToPersist)).toBeUndefined();
  await app.press('I understand');
  await app.scan('ALDER.DEMO');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});
