import { expect, test } from './support/app';

test.beforeEach(async ({ app, provider }) => {
  provider.stock('ACME');
  await app.startConnected();
});

test('Test lists the fields and uses no scan, and the key can be removed', async ({
  app,
  page,
  provider,
}) => {
  provider.stock('ACME', { beta: 'None' });
  await page.goto('/settings/provider');
  await app.field('Test symbol').fill('acme');
  await app.press('Test');
  await app.sees('Acme Widgets');
  await expect(app.text('Came back empty')).toHaveCount(2);
  await app.press('Remove key');
  await app.sees(/No key\.$/);
  await app.press('Back');
  await app.sees('5 of 5 free scans left today');
  await app.submit('ACME');
  await app.sees('A data provider and its key are needed');
});
