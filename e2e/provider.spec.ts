import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';

import { serveExamples } from '../tests/support/exampleProvider';
import { KEY } from '../tests/support/loopbackProvider';
import { serveOnLoopback } from '../tests/support/loopbackServer';
import { driver, expect, test } from './support/app';
import { cutOffTexts, doubleTextSize } from './support/layout';

async function findFigures({ app, page }, addresses) {
  await app.start();
  await app.press('Settings');
  await app.press(/^Data provider/);
  await app.field('Example addresses').fill(addresses);
  await page.getByLabel('Provider key').fill(KEY);
  await app.press('Find the figures');
}

test('example addresses lead to a rating, and their profile opens on another device', async ({
  app,
  page,
  provider,
}) => {
  await findFigures({ app, page }, serveExamples(provider)('ticks', 'facts', 'views', 'search'));
  await page.getByRole('radio', { name: /^22%/ }).click();
  await app.sees('ACME with these figures');
  await app.press('Save provider');
  const [file] = await Promise.all([page.waitForEvent('download'), app.press('Share as a file')]);
  const buffer = await readFile(await file.path());
  expect(buffer.toString()).not.toContain(KEY);
  await app.press('Scan ACME');
  await app.sees('Strong Buy');

  await page.goto('/');
  await app.deleteAllData();
  await app.press('I understand');
  await page.goto('/settings/connect');
  await app.press(/^I have a profile/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Open a profile file')]);
  await chooser.setFiles({ name: 'profile.json', mimeType: 'application/json', buffer });
  await app.sees(`This profile sends its requests to ${new URL(provider.url).host}`);
  await page.getByLabel('Provider key').filter({ visible: true }).fill(KEY);
  await app.press('Save provider');
  await app.sees('Key present');
  await page.goto('/');
  await app.scan('ACME');
});

test('the review passes axe, and nothing is cut at 320 px with doubled text', async ({
  app,
  page,
  provider,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await findFigures({ app, page }, serveExamples(provider)('ticks', 'facts'));
  await page.getByRole('radio', { name: /^22%/ }).click();
  await app.press(/^Market value/);
  await app.sees('Leave it out');
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag22aa']).analyze()).violations,
  ).toEqual([]);
  await doubleTextSize(page);
  expect(await cutOffTexts(page)).toEqual([]);
});

test('a browser’s refusal is named, and leaving asks before the addresses are lost', async ({
  app,
  page,
}) => {
  const withoutCors = await serveOnLoopback((_request, response) => response.end('{}'));
  const address = `${withoutCors.url}/quote/ACME?apikey=demo`;
  await findFigures({ app, page }, address);
  await app.sees('Some providers refuse calls from a browser');
  withoutCors.close();
  await app.press('Back');
  await app.sees('Discard your changes?');
  await app.press('Cancel');
  await expect(app.field('Example addresses')).toHaveValue(address);
});

test('Test reviews the figures and uses no scan, and the key can be removed', async ({
  app,
  page,
  provider,
}) => {
  await app.startConnected();
  provider.stock('ACME', { beta: 'None' });
  await page.goto('/settings/provider');
  await app.field('Test symbol').fill('acme');
  await app.press('Test');
  await app.sees('Acme Widgets');
  await app.sees('fields.beta');
  await app.press('Remove key');
  await app.press('Remove');
  await app.sees(/No key\.$/);
  await expect(app.text('Acme Widgets')).toHaveCount(0);
  await app.press('Back');
  await app.sees('5 of 5 free scans left today');
  await app.submit('ACME');
  await expect(page.getByLabel('Provider key').filter({ visible: true })).toBeVisible();
});

test('a key is gone with its tab unless it is remembered, and a remembered one goes with the data', async ({
  app,
  page,
  provider,
}) => {
  const reopen = async () => {
    await page.evaluate(() => sessionStorage.clear());
    await page.goto('/');
  };
  const storedKeys = () => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
  await app.startConnected();
  provider.stock('ACME');
  await reopen();
  await app.submit('ACME');
  const remember = page.getByRole('checkbox', { name: 'Remember on this device' });
  await expect(remember).not.toBeChecked();
  await page.getByLabel('Provider key').fill(KEY);
  await remember.click();
  await app.press('Save key');
  await app.sees('The six factors');

  await reopen();
  await app.scanAndReturn('ACME');
  await app.deleteAllData();
  expect(await storedKeys()).not.toContain(KEY);
});

test('a second tab sends nothing, and a redirect is named', async ({ app, page, provider, context }) => {
  await app.start();
  await app.connect({ key: undefined });
  const second = await context.newPage();
  await second.goto('/settings/provider');
  const other = driver(second, provider);
  await other.field('Test symbol').fill('ACME');
  await other.press('Test');
  await other.sees(/another tab/);
  expect(provider.requests).toEqual([]);
  await second.close();

  provider.route('/stock/ACME', (response) => response.writeHead(302, { location: '/elsewhere' }).end());
  await app.connect();
  await page.goto('/settings/provider');
  await app.field('Test symbol').fill('ACME');
  await app.press('Test');
  await app.sees('The data provider redirects this request');
  expect(provider.asked('/elsewhere')).toBe(0);
});

test('a saved set-up passes axe, and nothing of it is cut at 320 px with doubled text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.startConnected();
  await page.goto('/settings/connect');
  await app.sees('/stock/{symbol}');
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag22aa']).analyze()).violations,
  ).toEqual([]);
  await doubleTextSize(page);
  expect(await cutOffTexts(page)).toEqual([]);
});
