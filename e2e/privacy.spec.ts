import { KEY } from '../tests/support/loopbackProvider';
import { ROUTES } from '../tests/support/routes';
import { expect, test } from './support/app';
import { SEED_PAGE } from './support/browser';

/** Everything on disk for this origin, as text. The page must be one that has no database open. */
async function storedText(page) {
  await page.goto(SEED_PAGE);
  return page.evaluate(async () => {
    const textOf = async (handle) =>
      handle.kind === 'file'
        ? (await handle.getFile()).text()
        : (await Promise.all((await Array.fromAsync(handle.values())).map(textOf))).join();
    return [
      JSON.stringify(localStorage),
      document.cookie,
      await textOf(await navigator.storage.getDirectory()),
    ].join();
  });
}

test.beforeEach(({ provider }) => provider.stock('ACME'));

async function useEverything(app) {
  await app.startConnected();
  await app.startTrial();
  await app.scanAndReturn('ACME', { watch: true });
  await app.addHolding({ Ticker: 'ACME', Shares: '1', 'Average cost': '1' });
  await app.addAlert('ACME', '150');
}

test('only the provider is contacted, and the key is in no screen, log, export or file', async ({
  app,
  context,
  page,
  provider,
  site,
}) => {
  const origins = new Set();
  const written = [];
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  // The browser's own note of a failed request is not the app's, and has no arguments.
  page.on('console', (message) => message.args().length > 0 && written.push(message.text()));

  await useEverything(app);
  for (const route of ROUTES) {
    await page.goto(route);
    await app.settled();
    written.push(await page.content());
  }
  for (const dataSet of ['Watchlist', 'History', 'Portfolio'])
    for (const format of ['CSV', 'Markdown', 'JSON']) {
      const file = await app.download(dataSet, format);
      expect(file).toMatch(/ACME[^]*Not financial advice|Not financial advice[^]*ACME/);
      written.push(file);
    }
  provider.fail('ACME', 401);
  await page.goto('/');
  await app.submit('ACME');
  await app.sees('refused your key');
  written.push(await page.content(), await storedText(page));

  expect(written.at(-1)).toContain('Acme Widgets');
  expect(written.filter((text) => text.includes(KEY))).toEqual([]);
  expect(origins).toEqual(new Set([site.url, provider.url]));
});

test('Delete all data leaves no trace, and the subscription comes back', async ({ app, page }) => {
  await useEverything(app);
  await page.goto('/');
  await app.deleteAllData();
  expect(await page.evaluate(() => [Object.keys(localStorage), Object.keys(sessionStorage)])).toEqual([
    ['testStoreAccount'],
    [],
  ]);
  expect(await storedText(page)).not.toMatch(/ACME|Loopback/i);
  await app.start();
  await app.tab('Portfolio');
  await app.sees('Add your first holding.');
});
