import type { GestureResponderEvent, PointerEvent } from 'react-native';

/** From one finger's lift to the next one's landing. */
const GAP_MS = 350;
/** Under the distance between the centres of two neighbouring buttons. */
const REACH = 32;

/** A phone gives `timestamp`; a browser gives `timeStamp` and counts clicks in `detail`. */
type Input = { pageX?: number; pageY?: number; timestamp?: number; timeStamp?: number; detail?: number };

// The input's own time, which stays true when a busy thread hears of it late.
const timeOf = (input: Input) => input.timestamp ?? input.timeStamp ?? NaN;

let fingerLandedAt: number | null = null;
let lastTap = { x: NaN, y: NaN, time: NaN };

/** For the view around the whole app, since a second tap may land on anything. */
export const tapListeners = {
  onTouchStart: ({ nativeEvent }: GestureResponderEvent) => {
    fingerLandedAt = timeOf(nativeEvent);
  },
  onPointerDown: ({ nativeEvent }: PointerEvent) => {
    if (nativeEvent.pointerType === 'mouse') fingerLandedAt = null;
  },
};

/** Notes a press, and says whether it only repeats the one before, whatever has slid under the finger since. */
export function repeatsLastTap(press: Input = {}): boolean {
  const { pageX: x, pageY: y, detail: clicks = 1 } = press;
  // A keyboard or a screen reader presses at no place, and with no click.
  if (x === undefined || y === undefined || clicks === 0) return false;
  const before = lastTap;
  lastTap = { x, y, time: timeOf(press) };
  // A mouse follows the system's own double-click setting.
  const isSoon = fingerLandedAt === null ? clicks > 1 : Math.abs(fingerLandedAt - before.time) < GAP_MS;
  return isSoon && Math.hypot(x - before.x, y - before.y) < REACH;
}
