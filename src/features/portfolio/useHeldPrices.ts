import { focusManager, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { refreshPrices } from '@/features/prices/refreshPrices';
import { services } from '@/services/wiring';
import { MINUTE_MS } from '@/utils/time';

/** Prices asked for after `since` are fresh enough. */
type Visit = { since: number; count: number };

const visitAfter = (last: Visit | null, maxAgeMs: number): Visit => ({
  since: services.now().getTime() - maxAgeMs,
  count: (last?.count ?? 0) + 1,
});

/**
 * Refreshes prices over a minute old when the tab is opened or the app comes back. Returning from a form or a
 * result is the same visit, and asks only for what is new. Leaving drops what is still waiting.
 */
export function useHeldPrices(tickers: string[]) {
  const isFocused = useIsFocused();
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'portfolio');
  const [visit, setVisit] = useState(() => visitAfter(null, MINUTE_MS));
  const [wasOpenTab, setWasOpenTab] = useState(isOpenTab);
  const [isWaiting, setIsWaiting] = useState(false);
  if (isOpenTab !== wasOpenTab) {
    setWasOpenTab(isOpenTab);
    setVisit(visitAfter(visit, MINUTE_MS));
  }
  useEffect(() => focusManager.subscribe(() => setVisit((last) => visitAfter(last, MINUTE_MS))), []);

  const { isFetching, error } = useQuery({
    queryKey: ['heldPrices', isFocused, visit, tickers],
    queryFn: async ({ signal }) => {
      setIsWaiting(false);
      const onWait = (ms: number) => setIsWaiting(ms > 0);
      await refreshPrices(tickers, visit.since, { purpose: 'portfolio', dropWaiting: signal, onWait });
      return null;
    },
    enabled: isFocused && tickers.length > 0,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  return {
    error,
    isRefreshing: isFetching,
    isWaiting: isFetching && isWaiting,
    refresh: () => setVisit(visitAfter(visit, 0)),
  };
}
