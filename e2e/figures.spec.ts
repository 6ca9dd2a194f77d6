import { AxeBuilder } from '@axe-core/playwright';

import { COPIED_PAGE, inDollars, tableOf, tickerAt } from '../tests/support/figureTables';
import { expect, test } from './support/app';
import { cutOffTexts, doubleTextSize } from './support/layout';

async function openFile({ app, page }, text, name = 'screener.csv') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Open a file')]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function paste(app, text) {
  await app.field('Figures').fill(text);
  await app.press('Read the figures');
}

async function countTaps(page) {
  const taps = { count: 0 };
  await page.exposeFunction('tapped', () => (taps.count += 1));
  await page.addInitScript(() => addEventListener('pointerdown', () => window.tapped(), { capture: true }));
  return taps;
}

test('from a fresh install, 500 rows are ranked by upside in ten taps and no request; next week takes three', async ({
  app,
  page,
  baseURL,
}) => {
  const taps = await countTaps(page);
  const outside = [];
  page.on('request', (request) => request.url().includes(baseURL) || outside.push(request.url()));
  await app.start();
  await app.press('Enter figures');
  await openFile({ app, page }, tableOf(500));
  await page.getByRole('radio', { name: /^USD/ }).first().click();
  await app.sees('5 of 500 stocks rated');
  await app.press('See Premium');
  await app.press('Start free trial');
  await app.press('Save 500 scans');
  await app.sees('500 scans saved');
  await expect(page).toHaveURL(/\/history/);
  await expect(app.button(/^Q[A-Z]{3}/).first()).toContainText(tickerAt(499));
  // One more picks the file in the system's own dialog.
  expect(taps.count + 1).toBeLessThanOrEqual(10);
  expect(outside).toEqual([]);

  await page.clock.install({ time: Date.now() + 6 * 24 * 3600_000 });
  await page.goto('/');
  taps.count = 0;
  await app.press('Enter figures');
  await openFile(
    { app, page },
    tableOf(500, { 300: { growth: '-30%', momentum: '-40%', roe: '-3%', pe: '50' } }),
  );
  await app.sees('Of 500 stocks scanned before, 1 has a different verdict now.');
  await app.press('Save 500 scans');
  await app.sees('500 scans saved, 1 changed');
  expect(taps.count).toBe(3);
  await app.press('Show changes');
  await expect(app.button(/^Q[A-Z]{3}/)).toHaveText([new RegExp(`^${tickerAt(300)}`)]);
});

test('Stop keeps what is saved, through a reload, and the same file then adds only the rest', async ({
  app,
  page,
}) => {
  const table = inDollars(tableOf(3000));
  await app.start();
  await app.startTrial();
  await app.press('Enter figures');
  await openFile({ app, page }, table);
  await app.press('Save 3,000 scans');
  await app.sees(/^Saving: [1-9]/);
  await app.press('Stop');
  const stopped = await app.text(/^Stopped, with/).textContent();
  const left = (3000 - Number(stopped.replace(/\D/g, ''))).toLocaleString('en');
  await expect(app.button(`Save ${left} scans`)).toBeVisible();

  await page.reload();
  await openFile({ app, page }, table);
  await app.doubleTap(app.button(`Save ${left} scans`));
  await app.sees(`${left} scans saved`);
  await page.goto('/figures');
  await openFile({ app, page }, table);
  await app.sees('These figures were already saved today');
});

test('a real ticker with no provider leads to the form, whose answer comes into view', async ({
  app,
  page,
}) => {
  await app.start();
  await page.setViewportSize({ width: 360, height: 640 });
  await app.submit('ACME');
  await app.press('Type ACME’s figures');
  await expect(app.field('Ticker')).toHaveValue('ACME');
  await app.press('Read the figures');
  await expect(app.text('Enter a price above 0.')).toBeInViewport();
  // The rating follows each key, but only the button moves the page to it.
  await app.field('Price').pressSequentially('22');
  await app.sees('The six factors');
  await page.waitForTimeout(500);
  await expect(app.field('Price')).toBeInViewport();

  const figures = {
    Price: '$227.50',
    'Analyst target': 'N/A',
    'Profit margin (%)': '24.3%',
    'P/E ratio': '28.5x',
    '6-month momentum (%)': '(6.1%)',
  };
  for (const [label, text] of Object.entries(figures)) await app.field(label).fill(text);
  for (let time = 0; time < 2; time += 1) {
    await app.field('Price').press('Enter');
    await expect(app.text('Lifted by margin; held back by momentum.')).toBeInViewport();
    await expect(app.button(/^Not financial advice/).last()).toBeInViewport({ ratio: 1 });
    await app.field('Price').scrollIntoViewIfNeeded();
  }

  await app.press('Back');
  await app.press('Cancel');
  await app.press('Save 1 scan');
  await expect(page).toHaveURL(/\/result\//);
  await app.sees(/Typed in/);
  await app.press('Back');
  await app.sees('4 of 5 free scans left today');
});

test('cell text and a file’s name stay text', async ({ app, page }) => {
  const name = '<img src=x>';
  await app.start();
  await page.goto('/figures');
  await openFile({ app, page }, inDollars(tableOf(2, { 1: { name } })), '<b>mine.csv');
  await app.sees('<b>mine.csv');
  await app.press('Save 2 scans');
  await app.sees(name);
  await expect(page.locator('img[src=x], b')).toHaveCount(0);
});

test('every stage passes axe, and is whole at 320 px with doubled text', async ({ app, page }) => {
  const check = async () => {
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    const undo = await doubleTextSize(page);
    expect(await cutOffTexts(page)).toEqual([]);
    await undo();
  };
  await app.start();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/figures');
  await app.sees('Where to get figures');
  await check();

  await paste(app, tableOf(9, { 2: { price: 'soon' } }));
  await app.sees('Which currency are the prices in?');
  await check();
  await page.getByRole('radio', { name: /^USD/ }).first().click();
  await app.press(/^QAAA/);
  await app.press(/^Return on equity/);
  await check();

  await app.press('Change');
  await paste(app, COPIED_PAGE);
  await app.sees('The six factors');
  await check();

  await page.getByRole('radio', { name: 'Type one stock' }).click();
  await app.press('Halal figures (optional)');
  await app.press('More figures (optional)');
  await app.press('Read the figures');
  await check();
});
