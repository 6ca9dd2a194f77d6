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
      await app.sees('Bought 15 Aug 2024');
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
