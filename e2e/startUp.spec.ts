import { watchDownloads } from '../bench/downloads';
import { deferred } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';

test('Scan loads at most 404 KB of JavaScript and 783 KB in all', async ({ app, context, page }) => {
  const downloads = watchDownloads(context, 'dist');
  await app.start();
  await app.sees('No scans yet');
  await page.waitForLoadState('networkidle');
  expect(downloads.matching(/\.wasm$/)).toHaveLength(1);
  expect(downloads.kb(/\.js$/)).toBeLessThanOrEqual(404);
  expect(downloads.kb()).toBeLessThanOrEqual(783);
});

test('until its code arrives, any link shows only the app’s name', async ({ app, page }) => {
  const code = deferred();
  await page.route('**/*.js', (route) => code.promise.then(() => route.continue()));
  await page.goto('/method', { waitUntil: 'commit' });
  await app.sees('Stock Rating Screener');
  await expect(page.locator('body')).toHaveText('Stock Rating Screener', { useInnerText: true });
  code.resolve();
  await app.sees('I understand');
  await expect(page.locator('#launch')).toBeHidden();
});

test('the small fonts keep tabular figures and signs, and other scripts fetch the whole font', async ({
  app,
  context,
  page,
  provider,
}) => {
  const downloads = watchDownloads(context, 'dist');
  await app.start();
  const widths = await page.evaluate(async () => {
    const widthOf = async (text, fontVariant) => {
      const probe = document.body.appendChild(
        Object.assign(document.createElement('span'), { textContent: text }),
      );
      Object.assign(probe.style, { font: '40px Inter_600SemiBold', fontVariant, position: 'fixed' });
      await document.fonts.load('40px Inter_600SemiBold', 'a');
      return probe.getBoundingClientRect().width;
    };
    await widthOf('− → ÷ × € £ … “’” – •', 'normal');
    return Promise.all(
      ['normal', 'tabular-nums'].flatMap((variant) => ['111', '888'].map((text) => widthOf(text, variant))),
    );
  });
  expect([widths[0] < widths[1], widths[2] === widths[3]]).toEqual([true, true]);
  expect(downloads.matching(/\.ttf$/)).toEqual([]);

  provider.stock('ACME', { companyName: 'Şişecam Газпром Ελλάς' });
  await app.connect();
  await app.scan('ACME');
  await app.sees('Şişecam Газпром Ελλάς');
  await expect.poll(() => downloads.matching(/\.ttf$/)).not.toEqual([]);
});
