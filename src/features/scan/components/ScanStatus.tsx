import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { AllowanceSpentError, failureKindOf, type FailureKind } from '@/services/market-data/failures';
import { useNow } from '@/services/queries/Clock';
import { causeOf } from '@/utils/explainedError';
import { readTicker } from '@/utils/ticker';

import type { Scanner } from '../useScanner';
import { FiguresButton, ProviderNote } from './FiguresOffer';
import { MissingKey } from './MissingKey';
import { SavedResultButton } from './SavedResultButton';
import { lacksProvider, SetUpButton } from './SetUpButton';
import { WaitNote } from './WaitNote';

const RETRY_CANNOT_HELP: (FailureKind | null)[] = ['noProvider', 'badKey', 'notInPlan'];

type Props = {
  scanner: Scanner;
  /** In a list, the rows that are not scanned. A failure names its row, and goes with it. */
  rows?: string[];
};

/** A scan's progress, or its failure with the way forward. */
export function ScanStatus({ scanner, rows, children }: PropsWithChildren<Props>) {
  const now = useNow();
  if (scanner.isPending) {
    return (
      <Callout tone="action" message={`Scanning ${scanner.typed.trim().toUpperCase()}…`}>
        <WaitNote seconds={scanner.waitSeconds} />
        <Button label="Cancel" onPress={scanner.cancel} />
      </Callout>
    );
  }
  const { error, typed, retry } = scanner;
  if (!error || rows?.includes(typed) === false) return null;
  const kind = failureKindOf(error);
  const ticker = readTicker(typed).value;
  const offersSaved = (kind === 'rateLimit' || kind === 'noProvider') && !scanner.isOnResult;
  const mayPass =
    !RETRY_CANNOT_HELP.includes(kind) && !(error instanceof AllowanceSpentError && error.holdsAt(now));
  return (
    <Callout
      tone={kind === 'noProvider' ? 'caution' : 'negative'}
      message={`${rows ? `${typed}: ` : ''}${causeOf(error)}`}
    >
      {kind === 'notFound' && (
        <Text>Check the spelling. Stocks on some exchanges need a suffix, as in VOD.L.</Text>
      )}
      {lacksProvider(error) && <ProviderNote />}
      <MissingKey error={error} onSaved={retry} />
      {children}
      {ticker && kind !== 'notFound' && (
        <Wrap>
          {mayPass && <RetryButton error={error} onRetry={retry} />}
          {lacksProvider(error) && <FiguresButton ticker={ticker} />}
          {offersSaved && <SavedResultButton ticker={ticker} />}
          <SetUpButton error={error} />
        </Wrap>
      )}
    </Callout>
  );
}
