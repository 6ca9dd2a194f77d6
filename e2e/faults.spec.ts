import { KEY, startProvider } from '../tests/support/loopbackProvider';
import { driver, expect, test } from './support/app';

test.beforeEach(async ({ app, provider }) => {
  provider.stock('ACME');
  await app.startConnected();
});

async function expectNothingSaved(app) {
  await app.sees('5 of 5 free scans left today');
  await app.sees('No scans yet');
  expect(await app.spoken()).not.toMatch(new RegExp(`raw |${KEY}`));
}

test('each refusal names its cause, and saves and counts nothing', async ({ app, provider }) => {
  const messages = {
    404: 'Symbol not found',
    429: 'Data provider busy, try again in a minute',
    401: 'The data provider refused your key',
    402: 'Your plan with the data provider does not include this data',
    200: 'The data provider’s reply could not be read',
    503: 'The data provider is not answering, and there is no saved result for ACME',
  };
  for (const [status, message] of Object.entries(messages)) {
    provider.fail('ACME', Number(status));
    await app.submit('ACME');
    await app.sees(message);
    await expectNothingSaved(app);
  }
  provider.stock('ACME', { roePct: null, beta: null });
  await app.press('Retry');
  await app.sees('Only 5 of the 6 factors had a usable figure');
});

test('a redirect is not followed, so the key goes nowhere else', async ({ app, provider }) => {
  const elsewhere = await startProvider();
  await app.connect({ key: { in: 'header', name: 'x-key' } });
  provider.route('/stock/ACME', (response) =>
    response.writeHead(302, { location: `${elsewhere.url}/stock/ACME` }).end(),
  );
  await app.submit('ACME');
  await app.sees('a redirect is never followed');
  expect([provider.asked('/stock/ACME'), elsewhere.requests.length]).toEqual([1, 0]);
  elsewhere.close();
});

test('an oversized reply is refused', async ({ app, provider }) => {
  provider.route('/stock/ACME', (response) => {
    for (let megabytes = 0; megabytes < 11; megabytes += 1) response.write(' '.repeat(2 ** 20));
    response.end('{}');
  });
  await app.submit('ACME');
  await app.sees('larger than the limit of 10 MB');
  await expectNothingSaved(app);
});

test('a reply that trickles in shows progress, and is given up after 15 seconds', async ({
  app,
  provider,
}) => {
  provider.trickle('ACME');
  await app.submit('ACME');
  await app.sees('Scanning ACME…');
  await expect(app.text(/15 seconds.*no saved result/)).toBeVisible({ timeout: 30_000 });
  await expectNothingSaved(app);
});

for (const [how, leave] of Object.entries({
  'is cancelled': (app) => app.press('Cancel'),
  'dies with the page': (_app, page) => page.reload(),
})) {
  test(`a scan that ${how} leaves nothing, and the next one works`, async ({ app, page, provider }) => {
    const release = provider.hold('SLOW');
    await app.submit('SLOW');
    await expect.poll(() => provider.asked('/stock/SLOW')).toBe(1);
    await leave(app, page);
    release();
    await app.scanAndReturn('ACME');
    await app.sees('4 of 5 free scans left today');
    await expect(app.button(/Scanned/)).toHaveText([/^ACME/]);
  });
}

test('a second tab says why it cannot open the data, and loses none', async ({
  app,
  context,
  page,
  provider,
}) => {
  await app.scanAndReturn('ACME');
  const secondPage = await context.newPage();
  const second = driver(secondPage, provider);
  await secondPage.goto('/');
  await second.sees('The app is open in another tab');
  await second.press('Settings');
  await second.press('Delete all data');
  await second.press('Delete everything');
  await second.sees('The app is open in another tab');
  await app.scanAndReturn('ALDER.DEMO');

  await page.close();
  await secondPage.goto('/');
  await expect(second.button(/Scanned/)).toHaveText([/^ALDER/, /^ACME/]);
});

test('a full disk is named, and earlier scans stay', async ({ app, context, page, site }) => {
  await app.startTrial();
  await app.scanAndReturn('ACME');
  const cdp = await context.newCDPSession(page);
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: 1 });
  await page.reload();
  // Scans fit for as long as the file has room inside it.
  const failure = app.text(/storage is full, so nothing was changed/);
  let saved = 1;
  for (; saved < 20; saved += 1) {
    await app.submit('ACME');
    await expect(failure.or(app.text('The six factors'))).toBeVisible();
    if (await failure.isVisible()) break;
    await app.press('Back');
  }
  await expect(failure).toBeVisible();

  await cdp.send('Storage.overrideQuotaForOrigin', { origin: site.url });
  await page.goto('/history');
  await expect(app.button(/^ACME/)).toHaveText(saved > 1 ? new RegExp(`${saved} scans$`) : /just now$/);
});

test('a screen whose code cannot be fetched says so, and loads on Retry', async ({ app, context }) => {
  await app.sees('No scans yet');
  await context.setOffline(true);
  await app.press('Settings');
  await app.sees('Part of the app could not be loaded');
  await context.setOffline(false);
  await app.press('Retry');
  await app.sees('Subscription');
});
