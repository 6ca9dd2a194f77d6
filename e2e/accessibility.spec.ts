import { AxeBuilder } from '@axe-core/playwright';

import { ROUTES } from '../tests/support/routes';
import { expect, test } from './support/app';
import { cutOffTexts, doubleTextSize } from './support/layout';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LONG_NAME =
  'The Extraordinarily Long Consolidated Rückversicherungsaktiengesellschaft of Manufacturers';

/** Calls `check` on every route with records in it, and on the states that a route alone does not show. */
async function tour({ app, page, provider }, plan, check) {
  const visit = async (name) => {
    await app.settled();
    await check(name);
  };
  await page.goto('/');
  await visit('the gate');
  await app.startConnected();
  provider.stock('ACME', { companyName: LONG_NAME, price: 712345.67, analystTarget: 901234, debt: 800 });
  if (plan === 'Premium') {
    await app.startTrial();
    await app.addHolding({ Ticker: 'ACME', Shares: '1200', 'Average cost': '800000' });
    await app.addAlert('ACME', '150');
    await page.goto('/');
    await visit('an alert banner');
    await app.press('Dismiss');
  }
  await app.scanAndReturn('ACME', { watch: true });
  await app.scanAndReturn('FERN.DEMO', { watch: true });
  await app.submit('A');
  await app.sees('Symbol not found');
  await visit('matches and a failure');
  await app.scan('ACME');
  await app.press(/^Revenue growth/);
  await visit('Result');
  for (const route of ROUTES) {
    await page.goto(route);
    await visit(route);
  }
  await page.goto('/watchlist');
  await page.getByRole('switch', { name: 'Edit' }).click();
  await visit('editing the watchlist');
  await app.tab('History');
  await app.press('Clear history');
  await app.sees('Clear all history?');
  await visit('a confirmation');
}

test.describe.configure({ timeout: 240_000 });

for (const plan of ['free', 'Premium'])
  for (const width of [320, 390])
    test(`axe finds nothing, and nothing is cut off at 200% text: ${plan}, ${width} px`, async ({
      app,
      page,
      provider,
    }) => {
      await page.setViewportSize({ width, height: 844 });
      await tour({ app, page, provider }, plan, async (name) => {
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA).analyze();
        const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(findings, name).toEqual([]);

        const pageSize = await page.locator('html').evaluate((html) => [html.scrollWidth, html.scrollHeight]);
        expect.soft(pageSize, name).toEqual([width, 844]);

        const restore = await doubleTextSize(page);
        await expect.soft.poll(() => cutOffTexts(page), { message: name, timeout: 3000 }).toEqual([]);
        await restore();
      });
    });

test('the app works by keyboard alone', async ({ app, page }) => {
  const operate = async (target, key = 'Enter') => {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((it) => it === document.activeElement));
      tabs += 1
    )
      await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-style', 'solid');
    if (key) await page.keyboard.press(key);
  };
  const typeInto = async (name, text) => {
    await operate(app.field(name), null);
    await page.keyboard.type(text);
  };

  await page.goto('/');
  await operate(app.button('I understand'));
  for (const ticker of ['alder.demo', 'bryn.demo']) {
    await typeInto('Ticker', `${ticker}\n`);
    await operate(app.button('Add to watchlist'), 'Space');
    await operate(app.button(/^Profit margin/));
    await app.sees('This stock:');
    await operate(app.button('Back'));
  }
  await operate(app.tabButton('Watchlist'));
  await expect(page.getByTestId('drag-BRYN.DEMO')).toBeVisible();
  await operate(page.getByRole('switch', { name: 'Edit' }), 'Space');
  await operate(app.button('Move BRYN.DEMO up'));
  await expect(page.getByRole('main').getByText(/^(?:ALDER|BRYN)\.DEMO$/)).toHaveText([/^BRYN/, /^ALDER/]);
  await operate(app.button('Remove ALDER.DEMO'));
  await expect(page.getByRole('main').getByText(/^(?:ALDER|BRYN)\.DEMO$/)).toHaveText([/^BRYN/]);

  await operate(app.tabButton('Portfolio'), 'Space');
  await operate(app.button('See Premium'));
  await operate(app.button('Start free trial'));
  await operate(app.button('Add holding'));
  await typeInto('Ticker', 'orrin.demo');
  await typeInto('Shares', '10');
  await typeInto('Average cost', '100');
  await operate(app.button('Save holding'));
  await app.sees('$1,200.00');

  await operate(app.button('Settings'));
  await operate(app.button(/^Export data/));
  await operate(page.getByRole('radio', { name: 'JSON' }), 'Space');
  await operate(app.button('Export'));
  await app.sees('Exported 2 records.');
  await operate(app.button('Back'));
  await operate(app.button('Delete all data'));
  await operate(app.button('Cancel'), 'Escape');
  await expect(app.button('Cancel')).toHaveCount(0);
  await operate(app.button('Delete all data'));
  await operate(app.button('Delete everything'));
  await app.sees('I understand');
});
