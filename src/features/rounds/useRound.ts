import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { planQuery } from '@/features/premium/usePlan';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { refreshStored } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';

import type { RoundList, RoundProgress } from './round';
import { deleteRound, planRound, readListed, saveRound } from './roundStore';

/** One stretch of work on a round, from a tap until it ends. What it achieves is in the database. */
export type Run = {
  id: string;
  isRunning: boolean;
  stopping: AbortController;
  progress?: RoundProgress;
  /** What ended it early. */
  error?: unknown;
};

// In the cache, so that a run outlives its screen and goes with "Delete all data".
const runQuery = (list: RoundList) =>
  queryOptions<Run | null>({
    queryKey: ['run', list],
    queryFn: skipToken,
    gcTime: Infinity,
    structuralSharing: false,
  });

export function useRun(list: RoundList): Run | undefined {
  return useQuery(runQuery(list)).data ?? undefined;
}

/** A browser or a phone that refuses still runs the round while its screen is on. */
function stayAwakeUntil(end: Promise<unknown>, tag: string): void {
  activateKeepAwakeAsync(tag)
    .then(() => end)
    .then(() => deactivateKeepAwake(tag))
    .catch(() => undefined);
}

/** The controls of one list's round. Rounds of different lists run side by side. */
export function useRound(list: RoundList) {
  const client = useQueryClient();
  const { queryKey } = runQuery(list);
  const isRunning = useQuery({ ...runQuery(list), select: (run) => run?.isRunning }).data ?? false;
  const current = () => client.getQueryData(queryKey);
  const update = (id: string, changes: Partial<Run>) =>
    client.setQueryData(queryKey, (run) => (run?.id === id ? { ...run, ...changes } : undefined));

  function begin(prepare?: () => Promise<void>): void {
    const [id, stopping] = [services.newId(), new AbortController()];
    client.setQueryData(queryKey, { id, stopping, isRunning: true });
    const run = async () => {
      await prepare?.();
      const { isPremium } = await client.ensureQueryData(planQuery);
      const { runRound } = await loadLateCode(() => import('./runRound'));
      await runRound(list, { isPremium, stopping, onProgress: (progress) => update(id, { progress }) });
    };
    const end = run()
      .catch((error: unknown) => error)
      .then((error) => {
        update(id, { isRunning: false, error });
        void refreshStored(client);
      });
    stayAwakeUntil(end, id);
  }

  return {
    isRunning,
    /** Without `tickers` the list is read now, since the screen may not yet show a stock that was just added. */
    start(tickers?: string[]): void {
      if (current()?.isRunning && !tickers) return;
      current()?.stopping.abort();
      begin(async () =>
        saveRound(list, await planRound(list, tickers ?? (await readListed(list)), services.now())),
      );
    },
    resume(): void {
      if (!current()?.isRunning) begin();
    },
    /** Replies that are on their way are still saved, and join the summary. */
    stop(): void {
      const run = current();
      run?.stopping.abort();
      if (run) update(run.id, { isRunning: false });
    },
    async dismiss(): Promise<void> {
      await deleteRound(list);
      await refreshStored(client);
      if (!current()?.isRunning) client.setQueryData(queryKey, null);
    },
  };
}
