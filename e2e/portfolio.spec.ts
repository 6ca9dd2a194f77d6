import { tickersOf } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.startConnected();
  await app.startTrial();
});

for (const [timezoneId, today] of [
  ['Pacific/Tongatapu', '2024-08-17'],
  ['Pacific/Honolulu', '2024-08-16'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a bought-on date is stored, shown and exported as typed, and today is allowed', async ({
      app,
      page,
    }) => {
      await page.clock.install({ time: '2024-08-16T11:30:00Z' });
      const holding = { Ticker: 'ORRIN.DEMO', Shares: '1', 'Average cost': '1' };
      await app.addHolding({ ...holding, 'Bought on': '2024-08-15' });
      await app.addHolding({ ...holding, 'Bought on': today });
      await app.button('Edit ORRIN.DEMO holding').first().click();
      await expect(page.getByLabel('Bought on')).toHaveValue('2024-08-15');
      const { portfolio } = JSON.parse(await app.download('Portfolio', 'JSON'));
      expect(portfolio.map(({ boughtOn }) => boughtOn)).toEqual(['2024-08-15', today]);
    });
  });
}

test('pence become pounds, yen has no decimals, and each has its own total', async ({ app, provider }) => {
  provider.stock('VOD.L', { price: 243.08, currency: 'GBp' });
  provider.stock('7203.T', { price: 2750.4, currency: 'JPY' });
  await app.addHolding({ Ticker: 'VOD.L', Shares: '1000', 'Average cost': '0,50', Currency: 'GBP' });
  await app.addHolding({ Ticker: '7203.T', Shares: '3', 'Average cost': '2000', Currency: 'JPY' });
  await expect(app.text(/^Total in/)).toHaveText(['Total in JPY', 'Total in GBP']);
  await app.sees('£2,430.80');
  await app.sees(/^¥8,251$/);
});

test('an ambiguous number is asked about, and typing is not lost without a question', async ({ app }) => {
  await app.tab('Portfolio');
  await app.press('Add holding');
  await app.field('Average cost').fill('1,234');
  await app.press('Save holding');
  await app.sees('Does 1,234 mean 1234 or 1.234?');
  await app.press('Back');
  await app.press('Cancel');
  await expect(app.field('Average cost')).toHaveValue('1,234');
  await app.press('Back');
  await app.press('Discard');
  await app.sees('Add your first holding.');
});

test('a split withholds the gain until it is recorded, and a double tap records it once', async ({
  app,
  page,
  provider,
}) => {
  provider.stock('ACME', { price: 120 });
  await app.addHolding({ Ticker: 'ACME', Shares: '10', 'Average cost': '100' });
  await app.sees('+200.00 (+20%)');
  provider.stock('ACME', { price: 31 });
  await app.press('Refresh prices');
  await app.sees('Did ACME split?');
  await page.reload();
  await app.sees('Leaves out 1 holding that may have split.');
  await app.press('Record a split');
  await app.field('New shares').fill('4');
  await app.doubleTap(app.button('Record the split'), 20);
  await app.sees('40 shares at $25.00');
  await app.sees('+240.00 (+24%)');
});

for (const width of [390, 320]) {
  test(`seven holdings show at ${width} wide`, async ({ app, page, provider }) => {
    await page.setViewportSize({ width, height: 844 });
    for (const ticker of tickersOf(7)) {
      provider.stock(ticker, { price: 123.45 });
      await app.addHolding({ Ticker: ticker, Shares: '25', 'Average cost': '100' });
    }
    await app.press('Scan all');
    await app.sees(/^7 compliant/);
    await app.press('Close');
    await expect(app.button('Edit T06 holding')).toBeInViewport({ ratio: 1 });
  });
}
