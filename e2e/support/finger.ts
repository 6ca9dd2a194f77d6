const MOVE_STEPS = 10;
const STEP_MS = 16;
const TAP_MS = 30;

export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** One finger on the screen, as real touch events. */
export async function fingerOn(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  let place;
  return {
    async land(point, holdMs = 0) {
      place = point;
      await send('touchStart', place);
      await page.waitForTimeout(holdMs);
    },
    async move({ x = 0, y = 0 }, steps = MOVE_STEPS) {
      for (let step = 0; step < steps; step += 1) {
        place = { x: place.x + x / steps, y: place.y + y / steps };
        await send('touchMove', place);
        await page.waitForTimeout(STEP_MS);
      }
    },
    lift: () => send('touchEnd'),
    /** Sets off at once and does not wait for the page, as a real finger does not. */
    async flick(from, distance) {
      const sent = [send('touchStart', from)];
      for (let step = 1; step <= MOVE_STEPS; step += 1)
        sent.push(send('touchMove', { x: from.x, y: from.y + (distance * step) / MOVE_STEPS }));
      await Promise.all(sent);
      // Resting before the lift leaves no momentum.
      await page.waitForTimeout(200);
      await send('touchEnd');
    },
    /** Each event carries the time at which a finger would have made it, however late this machine sends it. */
    async taps(points, gapMs) {
      const start = Date.now();
      for (const [index, point] of points.entries()) {
        const landing = start + index * (TAP_MS + gapMs);
        await page.waitForTimeout(Math.max(0, landing + TAP_MS - Date.now()));
        for (const [type, touchPoints, time] of [
          ['touchStart', [point], landing],
          ['touchEnd', [], landing + TAP_MS],
        ])
          await cdp.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });
      }
    },
  };
}
