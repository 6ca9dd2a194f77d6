import { ROUTES } from '../tests/support/routes';
import { expect, test } from './support/app';

/** Records every text that is ever put in the page, so that one frame is enough to be caught. */
function recordTexts() {
  window.textsSeen = new Set();
  new MutationObserver(() =>
    window.textsSeen.add(document.getElementById('root')?.textContent ?? ''),
  ).observe(document, { childList: true, subtree: true, characterData: true });
}

test('no route shows anything but the notice before acceptance, even for a frame', async ({ app, page }) => {
  await page.addInitScript(recordTexts);
  for (const route of [...ROUTES, '/_sitemap']) {
    await page.goto(route);
    await app.sees('I understand');
    const texts = await page.evaluate(() => [...window.textsSeen].filter(Boolean));
    expect(texts, route).toEqual([expect.stringMatching(/^Not financial advice.*I understand$/)]);
  }
});

test('accepting opens the link that the user came for, and holds after a reload', async ({ app, page }) => {
  await page.goto('/history?sort=upside');
  await page.reload();
  await app.press('I understand');
  await app.sees('Your scans will be kept');
  await expect(page).toHaveURL('/history?sort=upside');
  await page.reload();
  await app.sees('Your scans will be kept');
});

test('accepting at /disclaimer goes on to Scan, and Settings shows it read-only', async ({ app, page }) => {
  await page.goto('/disclaimer');
  await app.press('I understand');
  await app.sees('Recent scans');
  await app.press('Settings');
  await app.press(/^Disclaimer/);
  await app.sees(/^Accepted on \d/);
  await expect(app.button('I understand')).toHaveCount(0);
});

test('a new wording asks again and leaves the data', async ({ app, page }) => {
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  await page.evaluate(() => {
    localStorage.noticeAcceptance = JSON.stringify({
      ...JSON.parse(localStorage.noticeAcceptance),
      version: 0,
    });
  });
  await page.reload();
  await app.sees('The wording of this notice has changed');
  await app.press('I understand');
  await app.sees('Alderquill Chips');
});

test('when the acceptance cannot be saved, it says so and stays', async ({ app, page }) => {
  await page.goto('/');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await app.press('I understand');
  await app.sees('Could not save to this device');
  await expect(app.field('Ticker')).toHaveCount(0);
});

test('after Delete all data, the back button finds only the notice', async ({ app, page }) => {
  await app.start();
  await app.scan('ALDER.DEMO');
  await app.press('How ratings work');
  await app.press('Back');
  await app.press('Back');
  await app.deleteAllData();
  await page.goBack();
  await app.sees('I understand');
  await expect(app.text('ALDER')).toHaveCount(0);
});

test('after Delete all data, accepting leads to an empty Scan', async ({ app, page }) => {
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  await app.deleteAllData();
  await app.press('I understand');
  await app.sees('No scans yet');
  await expect(page).toHaveURL('/');
  await app.scan('BRYN.DEMO');
});
