import { useQuery } from '@tanstack/react-query';

import { loadLateCode } from '../lateCode/loadLateCode';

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
