import { SPARSE } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test('1. Disclaimer: it comes first, and accepting leads to Scan', async ({ app, page }) => {
  await page.goto('/');
  await app.sees('You can lose money');
  await expect(app.field('Ticker')).toHaveCount(0);
  await app.press('I understand');
  await app.sees('No scans yet');
});

test('2 to 4. Scoring, upside and sparse data', async ({ app, page, provider }) => {
  provider.stock('TOP');
  provider.stock('DOWN', { analystTarget: 80 });
  provider.stock('THIN', SPARSE);
  await app.start();
  await app.connect();
  await app.scan('TOP');
  await app.sees('(+2 +2 +2 +2 +2 +2) ÷ 6 × 50 = 100');
  await expect(app.text(/and scores \+2\.$/)).toHaveCount(6);
  await app.press('Back');
  await app.scan('DOWN');
  await app.sees('−20.0%');
  await app.sees(/20.0% below the share price.*scores −2/);
  await app.press('Back');
  await app.scan('THIN');
  await page.reload();
  await app.sees('There is insufficient data');
});

test('8. Offline: the saved result opens with the stale notice', async ({ app, provider }) => {
  provider.stock('ACME');
  await app.start();
  await app.connect();
  await app.scanAndReturn('ACME');
  provider.drop('ACME');
  await app.scan('ACME');
  await app.sees('No connection – showing last saved result');
});

test('Delete all data brings the notice back and leaves no scan', async ({ app, page }) => {
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  await app.press('Settings');
  await app.press('Delete all data');
  await app.press('Delete everything');
  await app.press('I understand');
  await expect(app.button('I understand')).toHaveCount(0);
  await page.goto('/');
  await app.sees('No scans yet');
});
