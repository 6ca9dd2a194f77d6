import { driver, expect, test } from './support/app';

const MISSING_FILE = {
  'a 404': { status: 404 },
  'its own page': { contentType: 'text/html', body: '<!doctype html>' },
};

for (const [answer, reply] of Object.entries(MISSING_FILE)) {
  test(`when a replaced build's host answers old code with ${answer}, a scan offers a reload and no stale result`, async ({
    page,
    provider,
  }) => {
    // Not the fixture, which counts the page that is run as a script as a crash.
    const app = driver(page, provider);
    provider.stock('ACME');
    await app.startConnected();
    await app.scanAndReturn('ACME');
    await page.route('**/savedGateway-*.js', (route) => route.fulfill(reply));
    await page.reload();
    await app.submit('ACME');
    await app.sees('Reload to carry on');
    await page.unrouteAll();
    await Promise.all([page.waitForEvent('load'), app.press('Reload')]);
    await app.scan('ACME');
    await expect(app.text('No connection')).toHaveCount(0);
  });
}
