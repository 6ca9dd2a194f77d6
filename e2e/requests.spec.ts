import { KEY, THREE_REQUESTS, tickersOf } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

const HELD = Array.from({ length: 60 }, (_, i) => `S${i}`);

const CHANGES = {
  async 'the key is removed'(app) {
    await app.press('Remove key');
    await app.press('Remove');
    await app.sees('No key.');
  },
  async 'the key is replaced'(app, page) {
    await page.getByLabel('Provider key').fill('another-key');
    await app.press('Save provider');
    await app.sees('Provider saved');
  },
  async 'all data is deleted'(app) {
    await app.press('Back');
    await app.deleteAllData();
  },
};

for (const [how, change] of Object.entries(CHANGES)) {
  test(`no request carries the old key once ${how} during a slow check`, async ({ app, page, provider }) => {
    await app.seed({ stocks: 60, holdings: 60, alerts: 60 });
    await app.start();
    await app.startTrial();
    const releases = HELD.map((ticker) => provider.hold(ticker));
    await app.connect();
    await page.goto('/settings/provider');
    await app.sees('Key present');
    await expect.poll(() => provider.open()).toBe(4);

    await change(app, page);
    await expect.poll(() => provider.open()).toBe(0);
    provider.requests.length = 0;
    releases.forEach((release) => release());
    await page.waitForTimeout(1500);
    expect(provider.requests.filter(({ query }) => query.get('apikey') === KEY)).toEqual([]);
  });
}

test('on one request a second a scan says that it is waiting, and completes', async ({ app, provider }) => {
  await app.start();
  await app.connect({ ...THREE_REQUESTS, limits: { perSecond: 1 } });
  provider.limit(1, 1000);
  for (const ticker of tickersOf(2)) {
    provider.stock(ticker);
    await app.submit(ticker);
    await app.sees('Waiting for a turn');
    await app.sees('The six factors');
    await app.press('Back');
  }
  expect(provider.requests).toHaveLength(6);
});

test.describe('in a browser that was closed, and so has lost the key', () => {
  test.beforeEach(async ({ app, page, provider }) => {
    provider.stock('ACME');
    await app.startConnected();
    await app.scanAndReturn('ACME');
    await page.evaluate(() => sessionStorage.clear());
    await page.reload();
    await app.submit('ACME');
    await app.sees(/^Your key for .* is needed/);
  });

  test('Scan asks for it, and then scans', async ({ app, page, provider }) => {
    await expect(app.button('Open the saved result')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Remember on this device' })).not.toBeChecked();
    await page.getByLabel('Provider key').fill(KEY);
    await app.press('Save key');
    await app.sees('The six factors');
    expect(provider.asked('/stock/ACME')).toBe(2);
  });

  test('with no connection, the saved result opens', async ({ app, page }) => {
    await page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await app.press('Scan');
    await app.sees('No connection – showing last saved result');
  });
});
