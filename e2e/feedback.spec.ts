import { expect, test } from './support/app';
import { fingerOn } from './support/finger';

const SMALL_PHONE = { width: 360, height: 640 };

const inSight = (target) => expect(target.first()).toBeInViewport({ ratio: 1 });
const scrollTop = (page) => page.getByRole('main').evaluate((main) => main.scrollTop);

test.describe('a toast', () => {
  const toastOf = (page) => page.getByTestId('toast');
  const expectUnderContent = (page) =>
    expect(async () => {
      const [content, toast] = [
        await page.getByRole('main').boundingBox(),
        await toastOf(page).boundingBox(),
      ];
      expect(toast.y).toBeGreaterThanOrEqual(content.y + content.height - 1);
    }).toPass({ timeout: 2000 });

  test('covers none of a Result, and gives its room back', async ({ app, page }) => {
    await app.start();
    await app.scan('ALDER.DEMO');
    await app.button('Add to watchlist').tap();
    await expectUnderContent(page);
    await inSight(app.text('ALDER.DEMO added to your watchlist'));
    await expect.poll(() => page.getByRole('main').boundingBox()).toMatchObject(page.viewportSize());
  });

  test('stands above the tabs, which stay in place', async ({ app, page }) => {
    await app.seed({ scans: 12, stocks: 12, watched: 12 });
    await app.start();
    await app.tab('Watchlist');
    await expect(page.getByTestId('drag-S0')).toBeVisible();
    const tabs = await page.getByRole('tablist').boundingBox();
    await app.touch(app.button(/^S1\b/), { x: -150 });
    await expectUnderContent(page);
    const toast = await toastOf(page).boundingBox();
    expect(toast.y + toast.height).toBeLessThanOrEqual(tabs.y);
    expect(await page.getByRole('tablist').boundingBox()).toEqual(tabs);
  });

  test('moves above the tabs when it outlasts its screen', async ({ app, page }) => {
    await app.start();
    await app.scan('ALDER.DEMO');
    for (const name of ['Add to watchlist', 'Remove from watchlist']) await app.press(name);
    await app.sees('Undo');
    await app.press('Back');
    await app.tabButton('History').tap({ timeout: 2000 });
    await expectUnderContent(page);
  });

  test('takes a tap that is made on it', async ({ app, page, provider }) => {
    await app.start();
    await page.goto('/settings/provider');
    await app.field('Provider profile').fill(JSON.stringify(provider.profile()));
    await page.getByLabel('Provider key').fill('a-key');
    await app.press('Save provider');
    const touched = await app.text('Provider saved').evaluate(async (message) => {
      await new Promise((settled) => setTimeout(settled, 500));
      const { x, y, width, height } = message.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2).textContent;
    });
    expect(touched).toBe('Provider saved');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('a form shows its first error, also on a second try', async ({ app, page }) => {
    await app.start();
    await app.startTrial();
    await page.goto('/holding');
    for (let tries = 0; tries < 2; tries += 1) {
      await page.getByRole('main').evaluate((main) => main.scrollBy({ top: 9999 }));
      await app.button('Save holding').tap();
      await inSight(app.field('Ticker'));
      await inSight(page.getByRole('alert'));
      await page.waitForTimeout(400);
    }
  });

  test('a match low in the list shows its progress, and then its failure', async ({
    app,
    page,
    provider,
  }) => {
    provider.route(
      '/search',
      [...'ABCDEFGH'].map((letter) => ({ code: `AC${letter}`, title: `Acme ${letter}` })),
    );
    await app.startConnected();
    await app.field('Ticker').fill('acme');
    const match = app.button(/^AC[A-H]/).last();
    await match.waitFor();
    let refuse;
    provider.route(`/stock/${(await match.textContent()).slice(0, 3)}`, (response) => {
      refuse = () => response.writeHead(404).end('{}');
    });
    await match.evaluate((row) => row.scrollIntoView());
    await match.tap();
    await inSight(app.text(/^Scanning AC/));
    await (await fingerOn(page)).flick({ x: 150, y: 500 }, -400);
    await expect(app.text(/^Scanning AC/)).not.toBeInViewport();
    refuse();
    await inSight(app.text(/^Symbol not found/));
  });
});

test('a “Not scanned” row low in the list shows what came of its tap, each time', async ({ app, page }) => {
  await app.seed({ stocks: 15, watched: 15 });
  await app.start();
  await app.tab('Watchlist');
  await expect(page.getByTestId('drag-S14')).toBeVisible();
  for (const ticker of ['S14', 'S12']) {
    await app.button(new RegExp(`^${ticker}`)).tap();
    await inSight(page.getByRole('alert').filter({ hasText: /provider/ }));
  }
});

test('Scan all’s progress and end leave a list where the user has scrolled it', async ({
  app,
  page,
  provider,
}) => {
  await app.seed({ stocks: 20, watched: 20 });
  const replies = Array.from({ length: 20 }, (_, index) => provider.hold(`S${index}`));
  await app.startConnected();
  await app.startTrial();
  await app.tab('Watchlist');
  await expect(page.getByTestId('drag-S0')).toBeVisible();
  await app.button('Scan all').tap();
  await inSight(app.button('Stop'));
  await (await fingerOn(page)).flick({ x: 150, y: 600 }, -500);
  await expect(app.button('Stop')).not.toBeInViewport();
  replies.forEach((send) => send());
  await app.sees(/^20 scanned/);
  await page.waitForTimeout(300);
  expect(await scrollTop(page)).toBeGreaterThan(350);
});

test('a message that is there when a screen opens does not scroll it', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await app.start();
  await page.evaluate(() => localStorage.setItem('testStoreAccount', 'damaged'));
  await page.goto('/paywall');
  await app.sees('The price could not be read from the store.');
  await page.waitForTimeout(300);
  expect(await scrollTop(page)).toBe(0);
});
