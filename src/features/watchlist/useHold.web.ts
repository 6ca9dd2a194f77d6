import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * In a browser, a long press is cancelled whenever the list shifts by a pixel, and React's passive listeners cannot
 * stop the held finger from scrolling. A mouse has no scroll to be told from, so it holds at once.
 */
export function useHold(holdMs: number, onHold: () => void) {
  const ref = useRef<HTMLElement>(null);
  const hold = useEffectEvent(onHold);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isHeld = false;
    const take = () => {
      isHeld = true;
      hold();
    };
    const press = ({ pointerType }: PointerEvent) => {
      timer = setTimeout(take, pointerType === 'mouse' ? 0 : holdMs);
    };
    const release = () => {
      clearTimeout(timer);
      isHeld = false;
    };
    const keepFromBrowser = (event: Event) => isHeld && event.preventDefault();

    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    ref.current?.addEventListener('pointerdown', press, options);
    // The browser cancels the pointer when it starts to scroll.
    for (const type of ['pointerup', 'pointercancel']) ref.current?.addEventListener(type, release, options);
    for (const type of ['touchmove', 'contextmenu'])
      ref.current?.addEventListener(type, keepFromBrowser, options);
    return () => {
      release();
      listening.abort();
    };
  }, [holdMs]);
  return { ref };
}
