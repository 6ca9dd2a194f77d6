import { expect, test } from './support/app';
import { SEED_PAGE } from './support/browser';

test('a first start that was cut short does not stop later writes', async ({ app, page }) => {
  // What expo-sqlite leaves when the page closes as it makes its pool of files.
  await page.goto(SEED_PAGE);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await app.start();
  await app.scan('ALDER.DEMO');
  await page.reload();
  await app.sees('Strong Buy');
});

test('a page that dies while a scan is being saved keeps the scan and its count together', async ({
  app,
  page,
}) => {
  await app.start();
  await app.scanAndReturn('BRYN.DEMO');
  for (const delay of [0, 15, 30, 60]) {
    await app.field('Ticker').fill('BRYN.DEMO');
    await app.button('Scan').evaluate((button, ms) => {
      button.click();
      setTimeout(() => location.assign('/history'), ms);
    }, delay);
    await page.waitForURL('/history');
    const saved = /(\d) scans/.exec(await app.button(/^BRYN/).textContent())?.[1] ?? 1;
    await app.tab('Scan');
    await app.sees(`${5 - saved} of 5 free scans left today`);
  }
});

test('a browser with no storage for this page says so, on every screen', async ({ app, page }) => {
  await page.route('**/worker-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: `delete WorkerNavigator.prototype.storage;${await response.text()}`,
    });
  });
  await app.start();
  await app.sees('Open the app over HTTPS or on localhost');
  await app.tab('History');
  await expect(page.getByRole('alert')).toContainText('Open the app over HTTPS or on localhost');
});

test('a page waits for the one before it to let go of the data, as after a reload', async ({
  app,
  context,
  page,
}) => {
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  const next = await context.newPage();
  await Promise.all([next.waitForEvent('worker'), next.goto('/')]);
  await next.waitForTimeout(500);
  await page.close();
  await expect(next.getByRole('button', { name: /Scanned/ })).toHaveText([/^ALDER/]);
});
