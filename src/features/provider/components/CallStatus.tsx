import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { MarketDataError } from '@/services/market-data/failures';
import { causeOf } from '@/utils/explainedError';

import type { ProviderCall } from '../useProviderCall';

const NO_CONNECTION = new MarketDataError('unreachable').message;

/** The progress of requests to the provider, or why they failed. */
export function CallStatus({ call, progress }: { call: ProviderCall; progress: string }) {
  if (call.isPending) {
    return (
      <Callout
        tone="action"
        message={call.isWaiting ? 'Waiting for a turn within your plan’s limits…' : progress}
      >
        <Button label="Cancel" onPress={call.cancel} />
      </Callout>
    );
  }
  if (!call.error) return null;
  const cause = causeOf(call.error);
  return (
    <Callout message={cause}>
      {Platform.OS === 'web' && cause.includes(NO_CONNECTION) && (
        <Text>
          Some providers refuse calls from a browser, which looks the same as no connection. The phone app has
          no such rule.
        </Text>
      )}
    </Callout>
  );
}
