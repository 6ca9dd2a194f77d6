import { MIDDLING } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test('with no provider, a real ticker leads to Try the formula', async ({ app }) => {
  await app.start();
  await app.submit('ACME');
  await app.press('Try the formula');
  const figures = { Price: '3,00', 'Analyst target': '3.30', 'Revenue growth (%)': '-12', 'P/E ratio': '14' };
  for (const [label, text] of Object.entries(figures)) await app.field(label).fill(text);
  await app.press('Rate these figures');
  await app.sees('(−2 +2 +1) ÷ 3 × 50 = 17');
  await app.sees('rates most large profitable companies Buy, and very few Strong Sell');
  await app.press('Back');
  await app.sees('5 of 5 free scans left today');
});

test.describe(() => {
  test.beforeEach(async ({ app, provider }) => {
    provider.stock('ACME');
    await app.startConnected();
  });

  test('the whole verdict and its notice fit the first screen', async ({ app }) => {
    await app.startTrial();
    await app.scan('ALDER.DEMO');
    await expect(app.button(/^Not financial advice/)).toBeInViewport({ ratio: 1 });
    await expect(app.text(/^Source: Sample data/)).toBeInViewport({ ratio: 1 });
  });

  test('a factor opens its bands, and each re-scan says what changed', async ({ app, provider }) => {
    await app.scan('ACME');
    await app.press(/^P\/E ratio/);
    await app.sees('This stock: 12.0');

    provider.stock('ACME', { ...MIDDLING, roePct: 12, profitMarginPct: 12, quotedAt: '2026-03-09' });
    await app.press('Re-scan');
    await app.sees('The rating changed: Strong Buy→Hold. The score went from 100 to 17.');
    await app.sees('P/E ratio: from 12.0 (scores +2) to 31.0 (scores 0)');
    await app.sees('6-month momentum rising from +1.0% to 5% would give Buy (score 25).');
    await app.sees(/^Source: Loopback Data\. Scanned just now .* Quoted 9 Mar 2026\.$/);
    await app.press('Re-scan');
    await app.sees('No factor moved.');
  });

  test('a provider’s markup stays text', async ({ app, page, provider }) => {
    provider.stock('ACME', { companyName: '<img src=x id=planted> & Sons' });
    await app.scan('ACME');
    await app.sees('<img src=x id=planted> & Sons');
    await expect(page.locator('#planted')).toHaveCount(0);
  });
});
