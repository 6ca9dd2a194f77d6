import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';

import { newDayText, usageLines } from '../planLimits';

/** Nothing shows without a provider. */
export function RequestUsageCard() {
  const { data: budget } = useStored(['providerBudget'], services.readBudget);
  if (!budget) return null;
  return (
    <Card title="Requests to your provider">
      {usageLines(budget).map((line) => (
        <Fact key={line.label} {...line} />
      ))}
      <Text variant="small" muted>
        {newDayText(budget)} Only this device’s requests are counted.
      </Text>
    </Card>
  );
}
