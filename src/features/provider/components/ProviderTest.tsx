import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Fact } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { tickerOrFail } from '@/features/scan/runScan';
import { failureKindOf } from '@/services/market-data/failures';
import { fetchStock } from '@/services/market-data/fetchStock';
import { services } from '@/services/wiring';
import { causeOf, ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { isSampleTicker } from '@/utils/ticker';

async function tryTicker(typed: string) {
  const ticker = tickerOrFail(typed);
  if (isSampleTicker(ticker))
    throw new ExplainedError('Sample tickers never reach a provider. Try a real one.');
  return fetchStock((await services.connectProvider()).source, ticker);
}

export function ProviderTest() {
  const [typed, setTyped] = useState('');
  const trial = useMutation({ mutationFn: tryTicker, meta: { shownInline: true } });
  const run = () => trial.isPending || trial.mutate(typed);
  return (
    <Card title="Try the saved provider">
      <Text muted>Shows each field as the profile reads it. Nothing is saved, and no scan is used.</Text>
      <Field
        label="Test symbol"
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={run}
        beside={<Button label="Test" onPress={run} />}
      />
      {trial.isPending && <Callout tone="action" message="Asking the provider…" />}
      {trial.error && (
        <Callout message={causeOf(trial.error)}>
          {Platform.OS === 'web' && failureKindOf(trial.error) === 'unreachable' && (
            <Text>Some providers refuse calls from a browser, which looks the same as no connection.</Text>
          )}
        </Callout>
      )}
      {Object.entries(trial.data ?? {}).map(([field, value]) => (
        <Fact
          key={field}
          label={field}
          value={typeof value === 'number' ? numberText(value) : (value ?? 'Came back empty')}
          tone={value === null ? 'caution' : undefined}
        />
      ))}
    </Card>
  );
}
