import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';
import { ExplainedError, explainFailure } from '@/utils/explainedError';

import { adoptEntitlement } from './entitlement';
import { planQuery } from './usePlan';

function askStore<T>(request: () => Promise<T>): Promise<T> {
  return explainFailure(
    'The store could not be reached or refused the request. Your plan has not changed.',
    request,
  );
}

export function useOffer() {
  return useStored(['offer'], () => askStore(() => services.billing.getOffer()));
}

export function usePurchase(onUnlocked: () => void) {
  const client = useQueryClient();
  return useMutation({
    meta: { shownInline: true },
    mutationFn: async (action: 'purchase' | 'restore') => {
      const entitlement = await askStore(() => services.billing[action]());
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
