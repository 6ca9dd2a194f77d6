import { deferred } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test('a full watchlist scrolls by touch, and a row at its far end drops where it is put', async ({
  app,
  page,
}) => {
  await app.seed({ scans: 100, stocks: 100, watched: 100 });
  await app.start();
  await app.tab('Watchlist');
  await expect(page.getByTestId('drag-S2')).toBeVisible();
  // A tap on a handle moves nothing, and must not leave the list stuck.
  await page.getByTestId('drag-S1').tap();
  await app.touch(app.button(/^S3 /), { y: -550 });
  await expect(app.button(/^S0 /)).not.toBeInViewport();
  await expect(page).toHaveURL('/watchlist');

  await expect(async () => {
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 2000);
    await expect(app.button(/^S99 /)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });
  await app.touch(page.getByTestId('drag-S97'), { y: -80 });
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
  await expect(page.getByTestId('rating-change').first()).toBeVisible();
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

for (const width of [390, 320]) {
  test(`at ${width} px, a list's title and controls take a fifth of the screen and seven rows show`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await app.seed({ scans: 40, stocks: 20, watched: 20, industries: 3 });
    await app.start();
    await app.startTrial();
    for (const list of ['Watchlist', 'History']) {
      await app.tab(list);
      // The Watchlist is drawn again when its gestures arrive.
      if (list === 'Watchlist') await expect(page.getByTestId('drag-S0')).toBeVisible();
      await expect(app.button(/^S\d+ /).nth(6)).toBeInViewport({ ratio: 1 });
      const { y, height } = await app.button(/^Not financial advice/).boundingBox();
      // On the narrowest phones the notice, which is no control, takes a fourth line.
      expect(width === 390 ? y + height : y).toBeLessThanOrEqual(844 / 5);
    }
    await app.tab('Watchlist');
    await page.getByRole('switch', { name: 'Edit' }).click();
    await expect(app.button('Remove S6')).toBeInViewport({ ratio: 1 });
  });
}

test('a factor’s industry line opens that industry ranked, and its matches go to the watchlist', async ({
  app,
  page,
}) => {
  await app.seed({ scans: 24, stocks: 24, industries: 2 });
  await app.start();
  await app.press(/^S22 /);
  await app
    .text(/among your \d+ Semiconductors/)
    .nth(2)
    .click();
  await app.sees('12 stocks match in Semiconductors');
  await app.sees('24 stocks, by P/E');
  await app.press('Find a stock');
  await page.keyboard.type('s1');
  await app.sees('5 stocks match in Semiconductors');
  await app.press('Add to watchlist');
  await app.tab('Watchlist');
  await app.sees('5 of 100 stocks');
});
