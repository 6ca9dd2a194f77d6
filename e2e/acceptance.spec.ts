import Papa from 'papaparse';

import { DAY_MS } from '../src/utils/time';
import { SPARSE } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test('1. Disclaimer: it comes first, and accepting leads to Scan', async ({ app, page }) => {
  await page.goto('/');
  await app.sees('You can lose money');
  await expect(app.field('Ticker')).toHaveCount(0);
  await app.press('I understand');
  await app.sees('No scans yet');
});

test.describe(() => {
  test.beforeEach(async ({ app, provider }) => {
    provider.stock('ACME');
    await app.startConnected();
  });

  test('2. Scoring: six top figures give 100, Strong Buy and six sentences', async ({ app, page }) => {
    await app.scan('ACME');
    await page.reload();
    await expect(page.getByRole('img', { name: /^Rating: Strong Buy \(buy\), score 100/ })).toBeVisible();
    await app.sees('(2 + 2 + 2 + 2 + 2 + 2) ÷ 6 × 50 = 100');
    await expect(
      app.text(/, a (fast pace|wide margin|low price|high return|large upside|strong gain)\.$/),
    ).toHaveCount(6);
  });

  test('3. Upside: price 100 and target 80 give −20.0% and −2', async ({ app, page, provider }) => {
    provider.stock('ACME', { analystTarget: 80 });
    await app.scan('ACME');
    await app.sees('−20.0%');
    await app.sees('20.0% below the share price');
    await expect(page.getByRole('img', { name: /^Sub-scores: .* upside −2,/ })).toBeVisible();
  });

  test('4. Sparse data: two factors give Hold and say so', async ({ app, page, provider }) => {
    provider.stock('ACME', SPARSE);
    await app.scan('ACME');
    await expect(page.getByRole('img', { name: /^Rating: Hold \(hold\), no score/ })).toBeVisible();
    await app.sees('There is insufficient data');
  });

  test('5. Free limit: the sixth scan opens the Paywall and adds no record', async ({ app, provider }) => {
    for (let scans = 0; scans < 5; scans += 1) await app.scanAndReturn('ACME');
    await app.submit('SIXTH');
    await app.sees('You have used today’s 5 free scans');
    await app.press('Back');
    await app.tab('History');
    await expect(app.button(/Scanned/)).toHaveText([/^ACME.*5 scans/]);
    expect(provider.asked('/stock/SIXTH')).toBe(0);
  });

  test('6. Halal screen: a debt ratio of 40% fails', async ({ app, page, provider }) => {
    provider.stock('ACME', { debt: 800 });
    await app.startTrial();
    await app.scan('ACME');
    await app.sees('Halal: non-compliant');
    await expect(page.getByRole('group', { name: /^Interest-bearing debt: 40.0%.* Fail\.$/ })).toBeVisible();
  });

  test('7. Watchlist full: the 101st is refused', async ({ app, page }) => {
    await app.seed({ stocks: 100, watched: 100 });
    await page.goto('/');
    await app.scan('ACME');
    await app.press('Add to watchlist');
    await app.sees('Watchlist is full (100)');
    await page.goto('/watchlist');
    await app.sees('100 of 100 stocks');
  });

  test('8. Offline: the saved result opens with the stale notice', async ({ app, context, page }) => {
    await app.scanAndReturn('ACME');
    await page.reload();
    await app.sees('Acme Widgets');
    await context.setOffline(true);
    await app.scan('ACME');
    await app.sees('No connection – showing last saved result');
    await app.press('Back');
    await app.sees('4 of 5 free scans left today');

    await context.setOffline(false);
    await app.scanAndReturn('ACME');
    await app.sees('3 of 5 free scans left today');
  });

  test('9. Alert: a price of 151 on foreground triggers it, as a banner', async ({ app, page, provider }) => {
    await app.startTrial();
    await app.addAlert('ACME', '150');
    await app.sees('Price $100.00');
    provider.stock('ACME', { price: 151 });
    await app.foreground();
    await app.sees('Triggered');
    await page.reload();
    await app.sees('ACME reached $151.00. Your alert was for a price at or above $150.00.');
    await app.press('Dismiss');
    await expect(app.text('ACME reached')).toHaveCount(0);
  });

  test('10. Portfolio: 10 shares at 100.00 and a price of 120', async ({ app, provider }) => {
    provider.stock('ACME', { price: 120 });
    await app.startTrial();
    await app.addHolding({ Ticker: 'ACME', Shares: '10', 'Average cost': '100.00' });
    await app.sees('$1,200.00');
    await app.sees('+200.00 (+20%)');
  });

  test('11. Export: three scans download as a header and three rows', async ({ app }) => {
    await app.startTrial();
    for (const ticker of ['ACME', 'ALDER.DEMO', 'ACME']) await app.scanAndReturn(ticker);
    const { data } = Papa.parse(await app.download('History', 'CSV'), { skipEmptyLines: true });
    expect(data.map(([first]) => first)).toEqual(['ticker', 'ACME', 'ALDER.DEMO', 'ACME']);
  });

  test('12. Trial: eight days after it began, Premium is locked', async ({ app, page }) => {
    await app.startTrial();
    await app.tab('Portfolio');
    await app.sees('Add your first holding.');
    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await page.reload();
    await app.sees('Portfolio tracking is part of Premium.');
    await app.press('See Premium');
    await app.sees('Premium has expired');
    await expect(app.button('Start free trial')).toHaveCount(0);
  });
});
