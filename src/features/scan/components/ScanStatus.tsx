import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { failureKindOf, type FailureKind } from '@/services/market-data/failures';
import { causeOf } from '@/utils/explainedError';

import type { Scanner } from '../useScanner';
import { SetUpButton } from './SetUpButton';
import { WaitNote } from './WaitNote';

const RETRY_CANNOT_HELP: (FailureKind | null)[] = [
  'noProvider',
  'badKey',
  'notInPlan',
  'notFound',
  'badTicker',
];

type Props = {
  scanner: Scanner;
  /** In a list, the rows that are not scanned. A failure names its row, and goes with it. */
  rows?: string[];
};

/** A scan's progress, or its failure with the way forward. */
export function ScanStatus({ scanner, rows }: Props) {
  if (scanner.isPending) {
    return (
      <Callout tone="action" message={`Scanning ${scanner.typed.trim().toUpperCase()}…`}>
        <WaitNote seconds={scanner.waitSeconds} />
        <Button label="Cancel" onPress={scanner.cancel} />
      </Callout>
    );
  }
  if (!scanner.error || rows?.includes(scanner.typed) === false) return null;
  const message = `${rows ? `${scanner.typed}: ` : ''}${causeOf(scanner.error)}`;
  const kind = failureKindOf(scanner.error);
  return (
    <Callout tone={kind === 'noProvider' ? 'caution' : 'negative'} message={message}>
      {kind === 'notFound' && (
        <Text>Check the spelling. Stocks on some exchanges need a suffix, as in VOD.L.</Text>
      )}
      {kind !== 'notFound' && kind !== 'badTicker' && (
        <Wrap>
          {!RETRY_CANNOT_HELP.includes(kind) && (
            <RetryButton error={scanner.error} onRetry={() => scanner.start(scanner.typed)} />
          )}
          <SetUpButton error={scanner.error} />
          {kind === 'noProvider' && (
            <Button label="Try the formula" onPress={() => router.navigate('/method?start=try')} />
          )}
        </Wrap>
      )}
    </Callout>
  );
}
