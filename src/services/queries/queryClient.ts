import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logFailure } from '../failureLog';

/** Keys of queries that read this device's data start with this, and are read again after every write. */
export const STORED = 'stored';

export function refreshStored(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [STORED] });
}

const GATHER_MS = 400;

let current: QueryClient | null = null;
let gathering: { isOwed: boolean } | null = null;

/** For writes that no screen is waiting on, such as arriving prices. A burst of them shares one re-read. */
export function refreshStoredSoon(): void {
  if (gathering) gathering.isOwed = true;
  if (gathering || !current) return;
  const gathered = (gathering = { isOwed: false });
  // The next starts only once this one is shown: a newer re-read would cancel it, and nothing would ever land.
  void refreshStored(current).then(() =>
    setTimeout(() => {
      if (gathering === gathered) gathering = null;
      if (gathered.isOwed) refreshStoredSoon();
    }, GATHER_MS),
  );
}

/** A failed write goes to `report`, unless its screen shows the error itself and says so in `meta.shownInline`. */
export function createQueryClient(report: (error: unknown) => void): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // Nothing retries by itself, and local reads must not pause while offline.
      queries: { retry: false, networkMode: 'always', gcTime: 30_000 },
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: logFailure }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        logFailure(error);
        if (!mutation.meta?.shownInline) report(error);
      },
      onSettled: () => void refreshStored(client),
    }),
  });
  current = client;
  gathering = null;
  return client;
}
