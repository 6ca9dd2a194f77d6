import { queryOptions } from '@tanstack/react-query';

import { readRecentScans } from '@/features/saved-scans/scanStore';
import { STORED } from '@/services/queries/queryClient';

const RECENT = 5;

export const recentScansQuery = queryOptions({
  queryKey: [STORED, 'recentScans'],
  queryFn: () => readRecentScans(RECENT),
});
