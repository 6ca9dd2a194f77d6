import type { QueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toasts';
import { acceptanceQuery } from '@/features/disclaimer/useAcceptance';
import { recentScansQuery } from '@/features/scan/recentScansQuery';
import { createQueryClient } from '@/services/queries/queryClient';
import { causeOf } from '@/utils/explainedError';

let warmed: QueryClient | undefined;

const newClient = () => createQueryClient((error) => showToast(causeOf(error), 'negative'));

/** Call before React starts. The database then opens on its own thread while the first screen is drawn. */
export async function readFirstScreenAhead(): Promise<void> {
  const client = (warmed = newClient());
  if ((await client.fetchQuery(acceptanceQuery)).status === 'accepted')
    await client.prefetchQuery(recentScansQuery);
}

/** The root's first mount takes the client that has read ahead, and a later one starts afresh. */
export function takeClient(): QueryClient {
  const client = warmed ?? newClient();
  warmed = undefined;
  return client;
}
