import { AxeBuilder } from '@axe-core/playwright';

import { MIDDLING, SPARSE, STRONG } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';
import { cutOffTexts, doubleTextSize } from './support/layout';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Consolidated Widget and Sprocket Manufacturing Holdings of Northern Exampleshire plc';

test.describe(() => {
  test.beforeEach(async ({ app, provider }) => {
    provider.stock('ACME');
    await app.startConnected();
  });

  test('the whole verdict and its notice fit the first screen', async ({ app, page, provider }) => {
    const quotedAt = Date.now() - 20 * DAY_MS;
    provider.stock('ACME', {
      companyName: LONG_NAME,
      peRatio: null,
      analystTarget: 90,
      roePct: 140,
      quotedAt,
    });
    await app.startTrial();
    await app.scan('ACME');
    for (const part of [
      app.button(/^Not financial advice/),
      app.text(/^Lifted by .*; held back by a missing P\/E and upside\.$/),
      page.getByRole('img', { name: /^Sub-scores/ }),
      app.text(/^20 days old$/),
      app.text(/^Not Undervalued: /),
      app.text('Halal: compliant').first(),
      app.button('Re-scan'),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
    await app.press('4 cautions');
    await expect(app.text(/^Only 5 of the 6/)).toBeInViewport({ ratio: 1 });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });

  test('a changed rating and the cautions show under the badge on a small phone, and Alert me takes one tap', async ({
    app,
    page,
    provider,
  }) => {
    await app.startTrial();
    await page.setViewportSize({ width: 375, height: 667 });
    await app.scan('ACME');
    provider.stock('ACME', { ...MIDDLING, roePct: null });
    await app.press('Re-scan');
    for (const part of [
      app.text(/^Strong Buy→Hold$/),
      app.button('1 caution'),
      app.button(/^Not financial advice/),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });

    await app.sees('Undervalued below $64.51, if the target and earnings hold.');
    for (const name of ['1 caution', 'Alert me'])
      expect((await app.button(name).boundingBox()).height).toBeGreaterThanOrEqual(44);
    await app.doubleTap(app.button('Alert me'));
    await app.sees('Alert created for ACME at or below $64.51');
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await page.setViewportSize({ width: 320, height: 667 });
    await doubleTextSize(page);
    expect(await cutOffTexts(page)).toEqual([]);
  });

  test('with insufficient data, a long name and 200% text, the notice is above the fold', async ({
    app,
    page,
    provider,
  }) => {
    provider.stock('ACME', { ...SPARSE, companyName: LONG_NAME });
    await page.setViewportSize({ width: 360, height: 640 });
    await app.scan('ACME');
    await app.sees(LONG_NAME);
    await doubleTextSize(page);
    await expect(app.button(/^Not financial advice/)).toBeInViewport({ ratio: 1 });
    expect(await cutOffTexts(page)).toEqual([]);
  });

  test('flawed data says what was left out, and why', async ({ app, page, provider }) => {
    const fields = {
      ...provider.profile().fields,
      momentum6mPct: 'change_6m(stock.series) || stock.momentum6mPct',
    };
    await app.connect({ fields });
    await app.startTrial();
    const series = Object.entries({ '2026-05-20': 9000, '2026-09-01': 95, '2026-11-20': STRONG.price });
    for (const [figures, ...texts] of [
      [{ peRatio: 3, eps: -9 }, 'earnings per share show a loss', 'Not Undervalued', '[P/E set aside]'],
      [
        { revenueGrowthPct: 0, profitMarginPct: 0, roePct: 0, peRatio: 0 },
        'insufficient data',
        'all exactly 0',
      ],
      [{ debt: 0, cashAndSecurities: 0, impureIncome: 0 }, 'Halal: unknown', 'Cash is given as exactly 0'],
      [{ marketCap: 200_000, debt: 1600 }, 'Halal: unknown', 'in pence or in millions'],
      [{ series, momentum6mPct: null }, 'as when it changes unit'],
      [{ momentum6mPct: -90 }, 'as when a share split is missed'],
      [{ quotedAt: Date.UTC(2020, 0) }, /upside and P\/E pass, but the price is \d+ months old/, 'delisted'],
      [{ currency: 'KWF' }, /KWD\s0\.100/],
    ]) {
      provider.stock('ACME', figures);
      await page.goto('/');
      await app.scan('ACME');
      for (const text of texts) await app.sees(text);
    }
  });

  test('the history chart names the bands, and no two labels touch', async ({ app, page }) => {
    await app.seed({ scans: 200 });
    await page.setViewportSize({ width: 320, height: 844 });
    await page.goto('/history/S0');
    const labels = page.getByTestId('score-chart').locator('text');
    await expect(labels.filter({ hasText: /Buy|Hold|Sell/ })).toHaveCount(5);
    const boxes = await Promise.all((await labels.all()).map((label) => label.boundingBox()));
    const touch = (a, b) =>
      Math.max(a.x, b.x) < Math.min(a.x + a.width, b.x + b.width) && Math.abs(a.y - b.y) < a.height;
    expect(boxes.filter((a) => boxes.some((b) => a !== b && touch(a, b)))).toEqual([]);
  });

  test('a factor opens its bands, and each re-scan says what changed', async ({ app, provider }) => {
    await app.scan('ACME');
    await app.press(/^P\/E ratio/);
    await app.sees('This stock: 12.0');

    provider.stock('ACME', { ...MIDDLING, roePct: 12, profitMarginPct: 12, quotedAt: Date.now() });
    await app.press('Re-scan');
    await app.sees('The rating changed: Strong Buy→Hold. The score went from 100 to 17.');
    await app.sees('P/E ratio: from 12.0 (scores +2) to 31.0 (scores 0)');
    await app.sees('One step from Buy');
    await app.sees('Momentum reaching 5% (now 1.0%)');
    await app.sees(/^Acme Widgets, scanned .* Quoted .* Statements’ date not given\.$/);
    await app.press('Re-scan');
    await app.sees('The price, the target and the factors are unchanged.');
  });

  test('a provider’s markup stays text', async ({ app, page, provider }) => {
    provider.stock('ACME', { companyName: '<img src=x id=planted> & Sons' });
    await app.scan('ACME');
    await app.sees('<img src=x id=planted> & Sons');
    await expect(page.locator('#planted')).toHaveCount(0);
  });
});
