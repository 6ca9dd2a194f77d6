import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { failureKindOf } from '@/services/market-data/failures';

/** Leads to where a provider's failure can be mended, if it can be. */
export function SetUpButton({ error }: { error: unknown }) {
  const kind = failureKindOf(error);
  if (kind === 'noProvider')
    return <Button label="Set up a provider" onPress={() => router.navigate('/settings/connect')} />;
  return (
    (kind === 'badKey' || kind === 'notInPlan' || kind === 'badReply') && (
      <Button label="Check the provider" onPress={() => router.navigate('/settings/provider')} />
    )
  );
}
