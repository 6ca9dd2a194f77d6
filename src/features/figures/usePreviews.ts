import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { useNow } from '@/services/queries/Clock';
import { STORED } from '@/services/queries/queryClient';
import { services } from '@/services/wiring';
import { localDay } from '@/utils/time';

import { previewsOf } from './previews';
import { rateEntry, type Entry } from './rateEntry';

// Thousands of scans are neither compared with the last lot nor kept once replaced.
const BULKY = { staleTime: Infinity, gcTime: 0, structuralSharing: false } as const;

/** An entry's ratings. The last ones stay on show while newer ones are worked out, with `isCurrent` false. */
export function usePreviews(entry: Entry, asOf: string) {
  const key = [entry.key, asOf, localDay(useNow())];
  const rating = useQuery({
    ...BULKY,
    queryKey: ['ratedEntry', ...key],
    queryFn: ({ signal }) => rateEntry(entry, asOf, services.now(), signal),
  });
  const rated = rating.data;
  const previewing = useQuery({
    ...BULKY,
    queryKey: [STORED, 'previews', ...key],
    queryFn: rated
      ? async ({ signal }) => ({ ...rated, previews: await previewsOf(rated.scans, services.now(), signal) })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  const { error, refetch } = rating.error ? rating : previewing;
  // Drawn in slices, since the whole review in one task would hold the screen.
  const data = useDeferredValue(previewing.data);
  return { data, error, refetch, isCurrent: !previewing.isPlaceholderData && data === previewing.data };
}
