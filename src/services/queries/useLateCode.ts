import { useQuery } from '@tanstack/react-query';

import { explainFailure } from '@/utils/explainedError';

export function loadLateCode<T>(load: () => Promise<T>): Promise<T> {
  return explainFailure('Part of the app could not be loaded. Check your connection and try again.', load);
}

/** Loads heavy code when a screen first needs it. Suspense would hold the screen back by 300 ms. */
export function useLateCode<T>(name: string, load: () => Promise<T>, enabled = true) {
  return useQuery({
    queryKey: ['code', name],
    queryFn: () => loadLateCode(load),
    enabled,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
