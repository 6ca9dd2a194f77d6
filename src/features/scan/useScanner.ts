import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { planQuery } from '@/features/premium/usePlan';
import { savedScanQuery } from '@/features/saved-scans/savedScanQuery';

import { runScan, type FirstCheck, type ScanOutcome } from './runScan';

type Attempt = { typed: string; checkFirst?: FirstCheck; leaving: AbortController };

export type Scanner = ReturnType<typeof useScanner>;

function show(outcome: ScanOutcome, open: 'push' | 'replace'): void {
  Keyboard.dismiss();
  if (outcome.kind === 'limit') router.push('/paywall?reason=limit');
  if (outcome.kind === 'saved') router[open](`/result/${outcome.id}`);
  if (outcome.kind === 'stale')
    router[open](`/result/${outcome.id}?stale=${outcome.isProviderDown ? 'down' : '1'}`);
}

/** Runs one scan at a time and opens its result. Cancelling or leaving the screen drops it. */
export function useScanner(open: 'push' | 'replace', onScanned?: () => void) {
  const client = useQueryClient();
  // A ref, so that a second tap in the same frame is seen. After a success it is held until the screen is left.
  const current = useRef<Attempt | null>(null);
  const [waitSeconds, setWaitSeconds] = useState(0);

  const { mutate, reset, isPending, error, variables } = useMutation({
    meta: { shownInline: true },
    mutationFn: async ({ typed, checkFirst, leaving }: Attempt) => {
      const { isPremium } = await client.ensureQueryData(planQuery);
      const onWait = (ms: number) => setWaitSeconds(Math.ceil(ms / 1000));
      const outcome = await runScan(typed, isPremium, { signal: leaving.signal, onWait }, checkFirst);
      // Read now, ahead of the lists that the save makes stale, so that Result opens whole.
      if ('id' in outcome) await client.prefetchQuery(savedScanQuery(outcome.id));
      return outcome;
    },
  });

  const cancel = useCallback(() => {
    current.current?.leaving.abort();
    current.current = null;
    reset();
  }, [reset]);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const start = (typed: string, checkFirst?: FirstCheck) => {
    if (current.current) return;
    current.current = { typed, checkFirst, leaving: new AbortController() };
    setWaitSeconds(0);
    mutate(current.current, {
      onSuccess: (outcome) => {
        if (outcome.kind !== 'limit') onScanned?.();
        show(outcome, open);
      },
      onError: () => {
        current.current = null;
      },
    });
  };

  const typed = variables?.typed ?? '';
  const retry = () => start(typed, variables?.checkFirst);
  return { start, retry, cancel, isPending, waitSeconds, error, typed, isOnResult: open === 'replace' };
}
