import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logFailure } from '../failureLog';

/** Keys of queries that read this device's data start with this, and are read again after every write. */
export const STORED = 'stored';

export function refreshStored(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: [STORED] });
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
  return client;
}
