import { deferred } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

const expectOrder = (app, tickers) =>
  expect(app.button(/Scanned/)).toHaveText(tickers.map((ticker) => new RegExp(`^${ticker}`)));

/** A dropped row shows before it is stored. Result's read waits behind that write, so the reload cannot beat it. */
async function reopen(app, page) {
  await app.press(/^ALDER/);
  await app.sees('The six factors');
  await page.goto('/watchlist');
}

test.describe('Watchlist', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.start();
    for (const ticker of ['ALDER', 'CORVA', 'ORRIN'])
      await app.scanAndReturn(`${ticker}.DEMO`, { watch: true });
    await page.goto('/watchlist');
    await expect(page.getByTestId('drag-ORRIN.DEMO')).toBeVisible();
  });

  test('rows are dragged into order by touch, and stay so', async ({ app, page }) => {
    await app.touch(page.getByTestId('drag-ALDER.DEMO'), { y: 130 });
    await expectOrder(app, ['CORVA', 'ALDER', 'ORRIN']);
    await app.touch(page.getByTestId('drag-ORRIN.DEMO'), { y: -240 });
    await expectOrder(app, ['ORRIN', 'CORVA', 'ALDER']);
    await reopen(app, page);
    await expectOrder(app, ['ORRIN', 'CORVA', 'ALDER']);
  });

  test('a swipe removes a row, and a short one does not', async ({ app, page }) => {
    await app.touch(app.button(/^ALDER/), { x: -25 });
    await app.touch(app.button(/^CORVA/), { x: -150 });
    await app.sees('CORVA.DEMO removed from your watchlist');
    await expect(page).toHaveURL('/watchlist');
    await reopen(app, page);
    await expectOrder(app, ['ALDER', 'ORRIN']);
  });

  test('a drag under a filter leaves the hidden row in its place', async ({ app, page }) => {
    await page.getByRole('checkbox', { name: 'Strong Buy' }).click();
    await expectOrder(app, ['ALDER', 'ORRIN']);
    await app.touch(page.getByTestId('drag-ALDER.DEMO'), { y: 130 });
    await expectOrder(app, ['ORRIN', 'ALDER']);
    await reopen(app, page);
    await expectOrder(app, ['ORRIN', 'CORVA', 'ALDER']);
  });
});

test('a full watchlist scrolls by touch, and a row at its far end drops where it is put', async ({
  app,
  page,
}) => {
  await app.seed({ scans: 100, stocks: 100, watched: 100 });
  await app.start();
  await app.tab('Watchlist');
  await expect(page.getByTestId('drag-S2')).toBeVisible();
  // A tap on a handle starts a drag that goes nowhere, and must not leave the list stuck.
  await page.getByTestId('drag-S1').tap();
  await app.touch(app.button(/^S3 /), { y: -550 });
  await expect(app.button(/^S0 /)).not.toBeInViewport();
  await expect(page).toHaveURL('/watchlist');

  await expect(async () => {
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 2000);
    await expect(app.button(/^S99 /)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });
  await app.touch(page.getByTestId('drag-S97'), { y: -110 });
  await expect(page.getByRole('main')).toContainText(/S95 Company.*S97 Company.*S96 Company.*S98 Company/);
});

for (const [scans, summary] of [
  [1, 'One score so far'],
  [1000, '933 scores'],
]) {
  test(`the chart is drawn when its code arrives late: ${summary}`, async ({ app, page }) => {
    const summaryShown = deferred();
    await page.route('**/ScoreChart-*.js', (route) => summaryShown.promise.then(() => route.continue()));
    await app.seed({ scans });
    await app.start();
    await page.goto('/history/S0');
    await app.sees(summary);
    summaryShown.resolve();
    await expect(page.getByTestId('score-chart')).toContainText(/−100.*\+100/);
  });
}

test('a ticker’s history draws its chart, and deleting asks first', async ({ app, page }) => {
  await app.seed({ scans: 3 });
  await app.start();
  await app.tab('History');
  await app.press(/^S0/);
  await app.sees('Strong Buy→Buy');
  await expect(page.getByTestId('score-chart')).toContainText(/−100.*\+100/);
  await app
    .button(/^Delete scan/)
    .first()
    .click();
  await app.press('Delete');
  await app.sees(/^2 scores, from 100/);
  await app.press('Back');
  await app.press('Clear history');
  await app.press('Clear all');
  await app.sees('Your scans will be kept here.');
});
