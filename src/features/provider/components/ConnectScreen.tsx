import { router } from 'expo-router';

import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

export function ConnectScreen() {
  return (
    <Screen
      title="Connect a provider"
      subtitle="Real stocks need your own account with a market data provider."
    >
      <LinkRow
        title="Paste a profile"
        detail="For a profile that you wrote or were sent."
        onPress={() => router.navigate('/settings/provider')}
      />
    </Screen>
  );
}
