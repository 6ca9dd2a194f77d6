import { useStored } from '@/services/queries/useStored';

import { readAcceptance, type Acceptance } from './acceptance';

/** Undefined until the stored record has been read. */
export function useAcceptance(): Acceptance | undefined {
  return useStored(['acceptance'], readAcceptance).data;
}
