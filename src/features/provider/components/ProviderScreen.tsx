import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { readProfileText } from '@/services/provider/providerSetup';
import { useStored } from '@/services/queries/useStored';

import { useProviderSetup } from '../useProviderSetup';
import { ProviderForm } from './ProviderForm';
import { ProviderTest } from './ProviderTest';

const FORM_HEIGHT = 380;

export function ProviderScreen() {
  const { status, summary } = useProviderSetup();
  const savedText = useStored(['profileText'], readProfileText);
  return (
    <Screen title="Data provider" subtitle="Real stocks need your own account with a market data provider.">
      <Card stripe={status && status.key !== 'missing' ? 'positive' : 'caution'}>
        <Text role="status" variant="lead">
          {summary}
        </Text>
        <Text muted>Your provider sees your key and the tickers you look up.</Text>
      </Card>
      <Loaded query={savedText} height={FORM_HEIGHT}>
        {(text) => <ProviderForm savedText={text ?? ''} hasKey={status?.key === 'present'} />}
      </Loaded>
      <ProviderTest />
    </Screen>
  );
}
