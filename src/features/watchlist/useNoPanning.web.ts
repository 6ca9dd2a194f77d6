import { useEffect, useRef, type RefObject } from 'react';

/** Keeps the browser from taking a held finger for a scroll. React's own touch listeners are passive, and cannot. */
export function useNoPanning(isHeld: RefObject<boolean>) {
  const view = useRef<HTMLElement>(null);
  useEffect(() => {
    const element = view.current;
    const holdStill = (event: TouchEvent) => isHeld.current && event.preventDefault();
    element?.addEventListener('touchmove', holdStill, { passive: false });
    return () => element?.removeEventListener('touchmove', holdStill);
  }, [isHeld]);
  return view;
}
