import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';

export function DamagedResult({ ticker }: { ticker: string }) {
  const scanner = useScanner('replace');
  return (
    <Screen title={ticker}>
      <ScanStatus scanner={scanner} />
      <Callout message="This saved scan is damaged and cannot be shown">
        <Text>Your other scans are not affected. It can be deleted from this stock’s history.</Text>
        <Button label="Re-scan" onPress={() => scanner.start(ticker)} />
      </Callout>
    </Screen>
  );
}
