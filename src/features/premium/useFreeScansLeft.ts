import { useNow } from '@/services/queries/Clock';
import { useStored } from '@/services/queries/useStored';
import { localDay } from '@/utils/time';

import { freeScansLeft } from './freeTier';

/** Undefined until it has been read. */
export function useFreeScansLeft(): number | undefined {
  const today = localDay(useNow());
  return useStored(['scansLeft', today], () => freeScansLeft(today)).data;
}
