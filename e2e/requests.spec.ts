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
