import { focusManager, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { refreshPrices } from '@/features/rounds/refreshPrices';
import { useRound } from '@/features/rounds/useRound';
import { services } from '@/services/wiring';
import { MINUTE_MS } from '@/utils/time';

/** Prices asked for after `since` are fresh enough. */
type Visit = { since: number; count: number };

const visitAfter = (last?: Visit): Visit => ({
  since: services.now().getTime() - MINUTE_MS,
  count: (last?.count ?? 0) + 1,
});

/**
 * Refreshes prices over a minute old when the tab is opened or the app comes back. Returning from a form or a
 * result is the same visit, and asks only for what is new. Leaving drops what is still waiting.
 */
export function useHeldPrices(tickers: string[]) {
  const isFocused = useIsFocused();
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'portfolio');
  const [visit, setVisit] = useState(() => visitAfter());
  const [wasOpenTab, setWasOpenTab] = useState(isOpenTab);
  const [isWaiting, setIsWaiting] = useState(false);
  const failedVisit = useRef<Visit>(null);
  const tapped = useRound('prices');
  if (isOpenTab !== wasOpenTab) {
    setWasOpenTab(isOpenTab);
    setVisit(visitAfter(visit));
  }
  useEffect(() => focusManager.subscribe(() => setVisit(visitAfter)), []);

  const { isFetching, error } = useQuery({
    queryKey: ['heldPrices', isFocused, visit, tickers],
    queryFn: async ({ signal }) => {
      setIsWaiting(false);
      const failure = await refreshPrices(tickers, {
        purpose: 'portfolio',
        since: visit.since,
        // Once the provider has failed, adding or deleting a holding is no reason to try the others again.
        skipsFailed: failedVisit.current === visit,
        stop: signal,
        onWait: (ms) => setIsWaiting(ms > 0),
      });
      if (failure) failedVisit.current = visit;
      return null;
    },
    enabled: isFocused && tickers.length > 0,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  return {
    error,
    isRefreshing: isFetching || tapped.isRunning,
    isWaiting: isFetching && isWaiting,
    refresh: () => tapped.start(),
  };
}
