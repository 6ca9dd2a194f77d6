import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAction } from '@/services/queries/useAction';
import { services } from '@/services/wiring';
import { ExplainedError, explainFailure } from '@/utils/explainedError';

import { adoptEntitlement } from './entitlement';
import { planQuery } from './usePlan';

const NO_OFFER = 'The price could not be read from the store.';
const STORE_FAILED = 'The store could not be reached or refused the request. Your plan has not changed.';

export function useOffer() {
  const { data, error, refetch } = useQuery({
    queryKey: ['offer'],
    queryFn: () => explainFailure(NO_OFFER, () => services.billing.getOffer()),
    // Never kept for the next visit, by when the trial may have been taken.
    gcTime: 0,
  });
  // An offer that was read stays, with its button, when reading it again fails.
  return { data, error: data ? null : error, refetch };
}

export function usePurchase(onUnlocked: () => void) {
  const client = useQueryClient();
  return useAction({
    meta: { shownInline: true },
    mutationFn: async (action: 'purchase' | 'restore') => {
      const entitlement = await explainFailure(STORE_FAILED, () => services.billing[action]());
      if (!entitlement) throw new ExplainedError('The purchase was cancelled. Your plan has not changed.');
      const plan = await adoptEntitlement(entitlement);
      // A refresh that began before the purchase must not undo it.
      await client.cancelQueries(planQuery);
      client.setQueryData(planQuery.queryKey, plan);
      if (!plan.isPremium) throw new ExplainedError('The store has no active subscription or trial for you.');
    },
    onSuccess: onUnlocked,
  });
}
