import * as fc from 'fast-check';

import { MIDDLING } from '../tests/support/loopbackProvider';
import { expect, test } from './support/app';
import { centreOf, fingerOn } from './support/finger';

// Nearer to the list's edge than this, a dragged row starts to scroll it.
const EDGE = 110;

/** Opens a watchlist of `count` stocks, and keeps beside it the order that a user would expect. */
async function openWatchlist({ app, page }, count) {
  await app.seed({ scans: count, stocks: count, watched: count });
  await app.start();
  await app.tab('Watchlist');
  const handle = (ticker) => page.getByTestId(`drag-${ticker}`);
  await expect(handle('S0')).toBeVisible();

  const finger = await fingerOn(page);
  const main = page.getByRole('main');
  const drawn = () =>
    page.getByTestId(/^drag-/).evaluateAll((handles) =>
      handles.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { ticker: element.dataset.testid.slice('drag-'.length), x: x + width / 2, y: y + height / 2 };
      }),
    );
  const drawnTickers = async () => (await drawn()).map(({ ticker }) => ticker);
  let order = Array.from({ length: count }, (_, index) => `S${index}`);
  let passing = null;
  const shown = () => order.filter((ticker) => passing?.includes(ticker) ?? true);
  const expectMove = (ticker, to) => {
    const moved = shown()
      .filter((other) => other !== ticker)
      .toSpliced(to, 0, ticker);
    order = order.map((other) => (shown().includes(other) ? moved.shift() : other));
  };

  const list = {
    handle,
    finger,
    shown,
    scrollTop: () => main.evaluate((element) => element.scrollTop),
    frame: () => main.boundingBox(),
    /** The rows that a finger can drag among without scrolling the list. */
    async inReach() {
      const { y, height } = await list.frame();
      return (await drawn()).filter((row) => row.y > y + EDGE && row.y < y + height - EDGE);
    },
    /** Rests on a row's handle until it lights up, as a user does. */
    async pickUp(ticker) {
      // A dropped row's neighbours take their new places a frame after the page's order changes.
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      const from = await centreOf(handle(ticker));
      await finger.land(from);
      await expect(handle(ticker)).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
      return from;
    },
    async drag(ticker, ontoTicker, steps) {
      const from = await list.pickUp(ticker);
      const to = await centreOf(handle(ontoTicker));
      await finger.move({ y: to.y - from.y + 6 }, steps);
      await finger.lift();
      expectMove(ticker, shown().indexOf(ontoTicker));
    },
    /** Holds a row past the list's edge until the list has scrolled to that end. */
    async dragToEnd(ticker, end) {
      const from = await list.pickUp(ticker);
      const { y, height } = await list.frame();
      await finger.move({ y: (end === 'first' ? y + 2 : y + height + 10) - from.y });
      const left = (element, toFirst) =>
        toFirst ? element.scrollTop : element.scrollHeight - element.clientHeight - element.scrollTop;
      await expect.poll(() => main.evaluate(left, end === 'first'), { timeout: 60_000 }).toBeLessThan(3);
      await finger.lift();
      expectMove(ticker, end === 'first' ? 0 : shown().length - 1);
    },
    async swipe(ticker) {
      const { x, y } = await centreOf(handle(ticker));
      await finger.land({ x: x - 80, y });
      await finger.move({ x: -170 });
      await finger.lift();
      await app.sees(`${ticker} removed from your watchlist`);
      order = order.filter((other) => other !== ticker);
    },
    async toggleFilter() {
      await page.getByRole('checkbox', { name: 'Undervalued' }).click();
      if (passing) passing = null;
      else {
        await expect(app.button(/^S\d+\b/).filter({ hasNotText: 'Undervalued' })).toHaveCount(0);
        passing = await drawnTickers();
        expect(passing).not.toEqual([]);
      }
    },
    /** A long list draws only the rows near the screen, so they are a run of the whole. */
    async check(step) {
      await expect(async () => {
        const tickers = await drawnTickers();
        const start = shown().indexOf(tickers[0]);
        expect(tickers, step).toEqual(shown().slice(start, start + Math.max(1, tickers.length)));
      }).toPass({ timeout: 5000 });
    },
    async checkStored() {
      // Result's read waits behind the last write, so the reload cannot beat it.
      await app.press(new RegExp(`^${(await list.inReach())[0].ticker}\\b`));
      await app.sees('The six factors');
      await page.setViewportSize({ width: 390, height: 4000 });
      await page.goto('/watchlist');
      await expect.poll(drawnTickers).toEqual(order);
    },
  };
  return list;
}

test('drags go on working between swipes', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 8);
  for (let round = 0; round < 2; round += 1) {
    await list.swipe(list.shown()[0]);
    for (let drag = 0; drag < 2; drag += 1) {
      await list.drag(list.shown()[0], list.shown()[1]);
      await list.check();
    }
  }
  await list.checkStored();
});

test('drags under a filter leave the hidden rows in their places', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 20);
  await list.toggleFilter();
  for (let drag = 0; drag < 3; drag += 1) {
    await list.drag(list.shown()[0], list.shown()[1 + (drag % 2)]);
    await list.check();
  }
  await list.checkStored();
});

test('a short swipe neither removes a row nor opens it', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 3);
  await app.touch(app.button(/^S1\b/), { x: -25 });
  await expect(page).toHaveURL('/watchlist');
  await list.checkStored();
});

test('dragging the lowest visible row up does not scroll the list', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 20);
  const { y, height } = await list.frame();
  const rows = await Promise.all(
    list
      .shown()
      .slice(0, 10)
      .map((ticker) => centreOf(list.handle(ticker))),
  );
  const lowest = rows.findLastIndex((row) => row.y < y + height - 5);
  await list.drag(`S${lowest}`, `S${lowest - 2}`);
  await list.check();
  expect(await list.scrollTop()).toBe(0);
});

test('a quick scroll that starts on a handle scrolls, and moves no row', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 20);
  await list.finger.flick(await centreOf(list.handle('S3')), -250);
  await expect.poll(list.scrollTop).toBeGreaterThan(150);
  await list.checkStored();
});

test('a row is carried over many screens, to the end and back', async ({ app, page }) => {
  test.slow();
  const list = await openWatchlist({ app, page }, 50);
  await list.dragToEnd('S1', 'last');
  await list.check();
  await list.dragToEnd('S48', 'first');
  await list.checkStored();
});

test('a mouse drags without a pause', async ({ app, page }) => {
  const list = await openWatchlist({ app, page }, 3);
  const [from, to] = [await centreOf(list.handle('S0')), await centreOf(list.handle('S2'))];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('main')).toContainText(/S1 Company.*S2 Company.*S0 Company/);
});

test('after each of 50 mixed drags, swipes, scrolls and filters, every row is where it was put', async ({
  app,
  page,
}) => {
  test.setTimeout(300_000);
  const list = await openWatchlist({ app, page }, 30);
  const gestures = {
    drag: (row, other, dice) => list.drag(row.ticker, other.ticker, 1 + (dice % 10)),
    dragToEnd: (row, _other, dice) => list.dragToEnd(row.ticker, dice % 2 ? 'first' : 'last'),
    swipe: (row) => list.swipe(row.ticker),
    scroll: (row, _other, dice) =>
      list.finger.flick({ x: dice % 2 ? row.x : row.x / 2, y: row.y }, row.y > 450 ? -300 : 300),
    filter: () => list.toggleFilter(),
  };
  const weights = { drag: 10, dragToEnd: 1, swipe: 2, scroll: 4, filter: 2 };
  const kinds = Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind));
  const dice = fc.noBias(fc.nat(9999));
  const seed = Number(process.env.SEED ?? 20270106);

  for (const [step, rolls] of fc.sample(fc.tuple(dice, dice, dice, dice), { seed, numRuns: 50 }).entries()) {
    const rows = await list.inReach();
    const [kind, row, other] = [kinds, rows, rows].map((among, i) => among[rolls[i] % among.length]);
    await gestures[kind](row, other, rolls[3]);
    await list.check(`step ${step}: ${kind} of ${row.ticker} (${other.ticker})`);
  }
  await list.checkStored();
});

test('a row lands where it is dropped although Scan all ends under the finger', async ({
  app,
  page,
  provider,
}) => {
  const list = await openWatchlist({ app, page }, 4);
  const replies = list.shown().map((ticker) => provider.hold(ticker, MIDDLING));
  await app.connect();
  await app.tab('Watchlist');
  await app.press('Scan all');
  await expect(app.button('Stop')).toBeVisible();
  const [from, to] = [await list.pickUp('S0'), await centreOf(list.handle('S2'))];
  await list.finger.move({ y: 20 });
  replies.forEach((send) => send());
  await app.sees(/^4 scanned/);
  await list.finger.move({ y: to.y - from.y - 20 });
  await list.finger.lift();
  await expect(page.getByRole('main')).toContainText(/S1.*S2.*S0.*S3/);
});
