import { router } from 'expo-router';

import { Loaded } from '@/components/ui/Loaded';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { readProfileText } from '@/services/provider/gateway/providerSetup';
import { useStored } from '@/services/queries/useStored';

import { ProviderForm } from './ProviderForm';
import { SavedProviderCard } from './SavedProviderCard';

const FORM_HEIGHT = 380;

export function ProviderScreen() {
  const savedText = useStored(['profileText'], readProfileText);
  return (
    <Screen title="Data provider" subtitle="Real stocks need your own account with a market data provider.">
      <SavedProviderCard savedText={savedText.data ?? null} />
      <LinkRow
        title="Guided set-up"
        detail={
          savedText.data
            ? 'Change your limits, an address or a figure, with no JSON.'
            : 'Connect a provider from its example addresses, with no JSON.'
        }
        onPress={() => router.navigate('/settings/connect')}
      />
      <Loaded query={savedText} height={FORM_HEIGHT}>
        {(text) => <ProviderForm savedText={text ?? ''} />}
      </Loaded>
    </Screen>
  );
}
