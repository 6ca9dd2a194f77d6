import * as fc from 'fast-check';

import { repeatsLastTap, tapListeners } from '@/components/ui/doubleTap';
import { scrollToNearest } from '@/components/ui/scrollToNearest';
import { withEdit } from '@/features/watchlist/pendingEdits';
import { readWatchlist, reorderWatchlist, watchAll } from '@/features/watchlist/watchStore';

const between = (min, max) => fc.integer({ min, max });

describe('a tap', () => {
  let now = 0;
  /** Whether it counts. */
  const tap = ({ after = 5000, held = 60, x = 100, y = 100 } = {}) => {
    tapListeners.onTouchStart({ nativeEvent: { timestamp: (now += after) } });
    return !repeatsLastTap({ pageX: x, pageY: y, timestamp: (now += held) });
  };
  const quickTap = fc.record({
    after: between(20, 250),
    held: between(10, 400),
    x: between(90, 110),
    y: between(90, 110),
  });

  test('counts once, however many quick ones follow at its place', () =>
    fc.assert(
      fc.property(fc.array(quickTap, { minLength: 1, maxLength: 4 }), (repeats) => {
        expect([tap(), ...repeats.map(tap)]).toEqual([true, ...repeats.map(() => false)]);
      }),
    ));

  test('counts after a pause, or at once on the next button', () =>
    fc.assert(
      fc.property(between(400, 5000), between(0, 400), between(44, 300), (pause, haste, distance) => {
        expect([tap(), tap({ after: pause }), tap({ after: haste, x: 100 + distance })]).not.toContain(false);
      }),
    ));

  test.each([
    ['a phone’s screen reader', {}],
    ['a browser’s keyboard', { pageX: 100, pageY: 100, detail: 0 }],
  ])('does not hold back %s', (_name, press) => {
    tap();
    expect([repeatsLastTap(press), repeatsLastTap(press)]).toEqual([false, false]);
  });
});

test('feedback is scrolled wholly into view, or to its start, and not at all when it is in view', () => {
  const [FRAME_TOP, FRAME_HEIGHT] = [47, 600];
  const box = fc.record({ top: between(12, 3000), height: between(20, 900) });
  return fc.assert(
    fc.asyncProperty(between(0, 3000), fc.array(box, { minLength: 1 }), async (scrolled, boxes) => {
      let offset = scrolled;
      const at = (top, height) => ({ measureInWindow: (report) => report(0, FRAME_TOP + top, 390, height) });
      const scroller = {
        getNativeScrollRef: () => at(0, FRAME_HEIGHT),
        getInnerViewRef: () => at(-offset, 4000),
        scrollTo: ({ y }) => (offset = y),
      };
      await scrollToNearest(
        scroller,
        boxes.map(({ top, height }) => at(top - offset, height)),
      );

      const { top, height } = boxes.reduce((first, other) => (other.top < first.top ? other : first));
      const shownAt = (y) => top >= y && Math.min(top + height, y + FRAME_HEIGHT) - top;
      expect(shownAt(offset)).toBeGreaterThanOrEqual(Math.min(height, FRAME_HEIGHT - 12));
      if (shownAt(scrolled) === height) expect(offset).toBe(scrolled);
    }),
  );
});

test('a pending order shows what the store will hold, before and after it is written', async () => {
  const tickers = [...'ABCDEFGH'];
  const tickersOf = (stocks) => stocks.map(({ item }) => item.ticker);
  await watchAll(tickers);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([...tickers, 'GONE']), async (order) => {
      const shown = tickersOf(withEdit(await readWatchlist(), { order }));
      await reorderWatchlist(order);
      const stored = await readWatchlist();
      expect([shown, tickersOf(withEdit(stored, { order }))]).toEqual([tickersOf(stored), tickersOf(stored)]);
    }),
    { numRuns: 60 },
  );
});
