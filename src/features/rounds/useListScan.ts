import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { planQuery } from '@/features/premium/usePlan';

import { NEW_LIST_SCAN, type ListScan, type StockList } from './listScan';
import { runListScan } from './runListScan';

type Shared = { round: ListScan; stopping: AbortController } | null;

// In the cache, so that the round outlives a screen and goes with "Delete all data".
const sharedQuery = queryOptions<Shared>({
  queryKey: ['listScan'],
  queryFn: skipToken,
  gcTime: Infinity,
  structuralSharing: false,
});

export function useCurrentRound(): ListScan | undefined {
  return useQuery(sharedQuery).data?.round;
}

export function useIsScanningAll(): boolean {
  return useQuery({ ...sharedQuery, select: (shared) => shared?.round.state === 'running' }).data ?? false;
}

/** The app runs one round at a time, whichever list it began on. */
export function useListScan() {
  const client = useQueryClient();
  const shared = () => client.getQueryData(sharedQuery.queryKey);

  async function run(from: ListScan) {
    if (shared()?.round.state === 'running') return;
    const stopping = new AbortController();
    const show = (round: ListScan) => client.setQueryData(sharedQuery.queryKey, { round, stopping });
    show({ ...from, state: 'running', msLeft: undefined });
    const { isPremium } = await client.ensureQueryData(planQuery);
    const ended = await runListScan(from, { isPremium, stop: stopping.signal, onProgress: show });
    if (shared()) show(ended);
  }

  return {
    start: (list: StockList, tickers: string[]) =>
      void run({ ...NEW_LIST_SCAN, list, left: [...new Set(tickers)] }),
    resume: (round: ListScan) => void run(round),
    stop: () => shared()?.stopping.abort(),
    dismiss: () => void client.setQueryData(sharedQuery.queryKey, null),
  };
}
