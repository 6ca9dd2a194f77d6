import { useStored } from '@/services/queries/useStored';

import { readPriceFailures } from './priceChecks';

export function usePriceFailures() {
  return useStored(['priceFailures'], readPriceFailures).data ?? {};
}
