import { deferred } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test.beforeEach(async ({ app, provider }) => {
  provider.stock('ACME');
  await app.startConnected();
});

test('symbols match by name, and a late reply is dropped', async ({ app, provider }) => {
  const slow = deferred();
  provider.route('/search', (response, url) =>
    url.searchParams.get('q') === 'old'
      ? slow.resolve(response)
      : response.end('[{"code":"ACME","title":"Alder Acme"}]'),
  );
  await app.field('Ticker').fill('old');
  const late = await slow.promise;
  await app.field('Ticker').fill('alder');
  late.end('[{"code":"OLD","title":"Late Reply"}]');
  await app.sees('Alder Acme');
  await expect(app.button(/^ALDER.DEMO Sample data/)).toBeVisible();
  await expect(app.text('Late Reply')).toHaveCount(0);
  await app.press(/^ACME/);
  await app.sees('The six factors');
});

test('a submitted name offers its matches, and the samples are folded away', async ({ app, provider }) => {
  provider.route('/search', [{ code: 'ACME', title: 'Falcon Widgets' }]);
  await expect(app.button('Show sample companies')).toBeVisible();
  await app.submit('Falcon');
  await app.sees('Choose the stock that you mean by “Falcon”.');
  await expect(app.text('Symbol not found')).toHaveCount(0);
  await app.press(/^ACME/);
  await app.sees('The six factors');
});
