import { router } from 'expo-router';

import { Answer } from '@/components/ui/Answer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { KeyPrompt } from '@/features/provider-key/components/KeyPrompt';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';

import { useProviderSetup } from '../useProviderSetup';
import { ShareProfileButton } from './ShareProfileButton';

export function ConnectedStep({ ticker }: { ticker: string }) {
  const { status, summary } = useProviderSetup();
  const scanner = useScanner('replace');
  const lacksKey = status?.key === 'missing';
  return (
    <Screen title="Provider saved">
      <Answer spoken="Provider saved">
        <Card
          title={lacksKey ? 'Enter your key' : 'Ready for real stocks'}
          stripe={lacksKey ? 'caution' : 'positive'}
        >
          <Text muted>{status ? summary : ' '}</Text>
          {lacksKey ? (
            <KeyPrompt host={status.host} />
          ) : (
            <Button kind="filled" label={`Scan ${ticker}`} onPress={() => scanner.start(ticker)} />
          )}
          <ScanStatus scanner={scanner} />
          <Button label="Scan another stock" onPress={() => router.dismissTo('/')} />
        </Card>
      </Answer>
      <Card title="Use it on another device">
        <Text muted>The file holds no key. Open it there under Settings, Data provider.</Text>
        <ShareProfileButton />
      </Card>
    </Screen>
  );
}
