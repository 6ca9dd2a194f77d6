import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { failureKindOf, KeyMissingError } from '@/services/market-data/failures';

export const lacksProvider = (error: unknown) =>
  failureKindOf(error) === 'noProvider' && !(error instanceof KeyMissingError);

/** Leads to where a provider's failure can be mended, if it can be. */
export function SetUpButton({ error }: { error: unknown }) {
  const kind = failureKindOf(error);
  if (lacksProvider(error))
    return <Button label="Set up a provider" onPress={() => router.navigate('/settings/connect')} />;
  return (
    (kind === 'badKey' || kind === 'notInPlan' || kind === 'badReply') && (
      <Button label="Check the provider" onPress={() => router.navigate('/settings/provider')} />
    )
  );
}
