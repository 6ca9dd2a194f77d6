import { queryOptions } from '@tanstack/react-query';

import { STORED } from '@/services/queries/queryClient';

import { readScan } from './wholeScans';

export function savedScanQuery(id: string) {
  return queryOptions({ queryKey: [STORED, 'scan', id], queryFn: () => readScan(id) });
}
