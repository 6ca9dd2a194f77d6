import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/finger';

const watchedRows = (page) => page.getByRole('main').getByText(/^(?:S\d|ALDER\.DEMO)$/);

async function editWatchlist({ app, page }) {
  await app.seed({ scans: 3, stocks: 3, watched: 3 });
  await app.start();
  await app.tab('Watchlist');
  await expect(page.getByTestId('drag-S0')).toBeVisible();
  await page.getByRole('switch', { name: 'Edit' }).click();
}

for (const gap of [20, 250]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    test('on “I understand” stay on Scan', async ({ app, page }) => {
      await page.goto('/');
      await app.doubleTap(app.button('I understand'), gap);
      await app.sees('Recent scans');
      await expect(page).toHaveURL('/');
    });

    test('on a sample spend one scan, and open its own rating', async ({ app, page }) => {
      await app.start();
      await app.scanAndReturn('BRYN.DEMO');
      await app.doubleTap(app.button(/^ALDER/), gap);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText('ALDER.DEMO');
      await app.press('Back');
      await app.sees('3 of 5 free scans left today');
    });

    test('on a matching symbol do not press Cancel', async ({ app, page, provider }) => {
      provider.route('/search', [{ code: 'ACME', title: 'Acme Widgets' }]);
      const reply = provider.hold('ACME');
      await app.startConnected();
      await app.field('Ticker').fill('acm');
      await app.doubleTap(app.button(/^ACME/), gap);
      reply();
      await expect(page.getByRole('heading', { level: 1 })).toHaveText('ACME');
    });

    test('on + add the stock, and on its tick remove it with Undo', async ({ app, page }) => {
      await app.start();
      await app.scan('ALDER.DEMO');
      await app.doubleTap(app.button('Add to watchlist'), gap);
      await app.doubleTap(app.button('Remove from watchlist'), gap);
      await expect(app.button('Add to watchlist')).toBeVisible();
      await app.press('Back');
      await app.doubleTap(app.button('Undo'), gap);
      await app.tab('Watchlist');
      await expect(watchedRows(page)).toHaveText([/^ALDER/]);
    });

    test('remove one watched stock, which Undo puts back in its place', async ({ app, page }) => {
      await editWatchlist({ app, page });
      await app.doubleTap(app.button('Remove S1'), gap);
      await expect(watchedRows(page)).toHaveText([/^S0/, /^S2/]);
      await app.button('Undo').tap();
      await expect(watchedRows(page)).toHaveText([/^S0/, /^S1/, /^S2/]);
    });

    test('delete one alert, which Undo brings back', async ({ app, page }) => {
      await app.seed({ stocks: 5, alerts: 5 });
      await app.start();
      await app.startTrial();
      await page.goto('/alerts');
      const bins = app.button(/^Delete alert/);
      await app.doubleTap(bins.first(), gap);
      await expect(bins).toHaveCount(4);
      await app.button('Undo').tap();
      await expect(bins).toHaveCount(5);
    });

    test('dismiss one banner', async ({ app, page, provider }) => {
      for (const ticker of ['S0', 'S1', 'S2']) provider.stock(ticker, { price: 9500 });
      await app.seed({ stocks: 3, alerts: 3 });
      await app.startConnected();
      await app.startTrial();
      await page.reload();
      await app.doubleTap(app.button('Dismiss (2 more)'), gap);
      await expect(app.button('Dismiss (1 more)')).toBeVisible();
    });

    test('on a scan’s bin do not answer the dialog that opens under them', async ({ app, page }) => {
      await app.seed({ scans: 12 });
      await app.start();
      await page.goto('/history/S0');
      const bin = app.button(/^Delete scan/).nth(4);
      await bin.click();
      const answer = await app.button('Delete').boundingBox();
      await app.press('Cancel');
      const { x, y } = await centreOf(bin);
      const place = { x: Math.min(x, answer.x + answer.width - 4), y: answer.y + answer.height / 2 };
      await page.getByRole('main').evaluate((list, top) => list.scrollBy({ top }), y - place.y);

      await (await fingerOn(page)).taps([place, place], gap);
      await page.waitForTimeout(500);
      await app.press('Cancel');
      await page.getByRole('main').evaluate((list) => list.scrollBy({ top: -9999 }));
      await app.sees(/^1\d scores/);
    });

    test('on Export save one file', async ({ app, page }) => {
      await app.seed({ scans: 3 });
      await app.start();
      await app.startTrial();
      await page.goto('/export');
      const files = [];
      page.on('download', (file) => files.push(file));
      await app.doubleTap(app.button('Export'), gap);
      await app.sees(/^Exported 3 records/);
      expect(files).toHaveLength(1);
    });
  });
}

test('a double tap is one action when the first tap keeps the page busy', async ({ app, page }) => {
  await editWatchlist({ app, page });
  await page.evaluate(() => {
    const block = () => {
      for (const until = performance.now() + 900; performance.now() < until;);
    };
    document.addEventListener('click', block, { capture: true, once: true });
  });
  await app.doubleTap(app.button('Remove S0'));
  await expect(watchedRows(page)).toHaveText([/^S1/, /^S2/]);
});

test('a mouse’s double click is one action', async ({ app, page }) => {
  await editWatchlist({ app, page });
  await app.button('Remove S0').dblclick({ delay: 80 });
  await app.sees('S0 removed from your watchlist');
  await expect(watchedRows(page)).toHaveText([/^S1/, /^S2/]);
});

test('quick taps on different places, slower taps on one, and quick keys all count', async ({
  app,
  page,
}) => {
  await editWatchlist({ app, page });
  const finger = await fingerOn(page);
  const moveUp = (ticker) => centreOf(app.button(`Move ${ticker} up`));
  const [second, third] = [await moveUp('S1'), await moveUp('S2')];
  await finger.taps([third, second], 200);
  await expect(watchedRows(page)).toHaveText([/^S2/, /^S0/, /^S1/]);

  await finger.taps([third, third, third], 450);
  await expect(watchedRows(page)).toHaveText([/^S2/, /^S1/, /^S0/]);

  const edit = page.getByRole('switch', { name: 'Edit' });
  await edit.focus();
  for (const key of ['Enter', 'Space', 'Enter']) await page.keyboard.press(key);
  await expect(edit).not.toBeChecked();
});
