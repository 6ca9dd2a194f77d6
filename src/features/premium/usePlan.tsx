import { queryOptions, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';

import { endGateway } from '@/services/provider/gateway/lifetime';
import { services } from '@/services/wiring';
import { HOUR_MS } from '@/utils/time';

import { loadPlan } from './entitlement';
import type { Plan } from './plan';

const MIN_RECHECK_MS = 1000;

export const planQuery = queryOptions({ queryKey: ['plan'], queryFn: loadPlan });

const PlanContext = createContext<Plan | undefined>(undefined);

function recheckDelay(plan: Plan | undefined): number {
  const left = plan?.isPremium ? plan.holdsUntil - services.now().getTime() : HOUR_MS;
  return Math.max(MIN_RECHECK_MS, Math.min(left, HOUR_MS));
}

/** Refreshes the plan at launch, on each foreground, and when a trial ends with the app open. */
export function PlanProvider({ children }: PropsWithChildren) {
  const { data } = useQuery({ ...planQuery, refetchInterval: ({ state }) => recheckDelay(state.data) });
  const isPremium = data?.isPremium;
  // A lapse cancels the price checks and rounds that Premium started.
  useEffect(() => (isPremium ? () => void endGateway() : undefined), [isPremium]);
  return <PlanContext value={data}>{children}</PlanContext>;
}

/** Undefined until the first answer. */
export function usePlan(): Plan | undefined {
  return use(PlanContext);
}

export function useIsPremium(): boolean {
  return usePlan()?.isPremium ?? false;
}
