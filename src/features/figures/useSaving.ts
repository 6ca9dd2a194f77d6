import { useEffect, useRef, useState } from 'react';

import { useIsPremium } from '@/features/premium/usePlan';
import { useAction } from '@/services/queries/useAction';

import type { EnteredScan } from './rateEntry';
import { saveEntered } from './saveEntered';

export type SaveRequest = {
  scans: EnteredScan[];
  /** How many of the stocks have a verdict that differs from their last scan's. */
  changed: number;
  first?: () => Promise<void>;
};

export type Saving = ReturnType<typeof useSaving>;

/** Closing the screen stops a save, as Stop does. */
export function useSaving() {
  const isPremium = useIsPremium();
  const [saved, setSaved] = useState(0);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);
  const { run, reset, isPending, data, error, variables } = useAction({
    mutationFn: async ({ scans, first }: SaveRequest) => {
      const { signal } = (stopper.current = new AbortController());
      setSaved(0);
      await first?.();
      return saveEntered(scans, { isPremium, signal, onProgress: setSaved });
    },
    meta: { shownInline: true },
  });
  return {
    start: run,
    stop: () => stopper.current?.abort(),
    forget: reset,
    request: variables,
    isUnderWay: isPending,
    /** All that was asked for is saved, and the screen is about to close. */
    isDone: Boolean(data?.isWhole && data.savedIds.length > 0),
    saved,
    outcome: data,
    error,
  };
}
