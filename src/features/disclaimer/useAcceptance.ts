import { queryOptions, useQuery } from '@tanstack/react-query';

import { STORED } from '@/services/queries/queryClient';

import { readAcceptance, type Acceptance } from './acceptance';

export const acceptanceQuery = queryOptions({ queryKey: [STORED, 'acceptance'], queryFn: readAcceptance });

/** Undefined until the stored record has been read. */
export function useAcceptance(): Acceptance | undefined {
  return useQuery(acceptanceQuery).data;
}
