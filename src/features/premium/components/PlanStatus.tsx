import { Text } from '@/components/ui/Text';
import { services } from '@/services/wiring';

import { planText } from '../plan';
import { usePlan } from '../usePlan';

export function PlanStatus() {
  const plan = usePlan();
  return (
    <>
      <Text role="status" variant="lead" tone={plan?.isPremium ? 'premium' : undefined}>
        {plan ? planText(plan) : 'Checking your plan'}
      </Text>
      {services.billing.isTest && <Text tone="caution">Premium is a test purchase: nothing is charged.</Text>}
    </>
  );
}
