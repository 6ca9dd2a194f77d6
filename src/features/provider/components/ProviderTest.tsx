import { useEffect, useEffectEvent, useState } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { onSetupChange } from '@/services/provider/gateway/providerSetup';

import { testProvider, type TestInput } from '../testProvider';
import { useProviderCall } from '../useProviderCall';
import { CallStatus } from './CallStatus';
import { FiguresReview } from './FiguresReview';

export function ProviderTest({ profileText, typedKey }: Omit<TestInput, 'symbol'>) {
  const [symbol, setSymbol] = useState('');
  const trial = useProviderCall(testProvider);
  const run = () => trial.run({ profileText, typedKey, symbol });

  // A result says nothing about another profile or key.
  const forget = useEffectEvent(trial.cancel);
  useEffect(() => {
    forget();
    return onSetupChange(() => forget());
  }, [profileText, typedKey]);

  const result = trial.data;
  const faults = result
    ? [...result.faults, ...(result.search?.works === false ? [result.search.message] : [])]
    : [];
  return (
    <>
      <Card title="Try it">
        <Text muted>
          Uses the profile above, with {typedKey.trim() ? 'the key that you typed' : 'your saved key'}.
          Nothing is saved, and no scan is used.
        </Text>
        <Field
          label="Test symbol"
          value={symbol}
          onChangeText={setSymbol}
          onSubmitEditing={run}
          beside={<Button label="Test" onPress={run} />}
        />
        <CallStatus call={trial} progress="Asking the provider…" />
        {result && (
          <Callout
            tone={!result.figures.preview ? 'negative' : faults.length > 0 ? 'caution' : 'positive'}
            message={
              !result.figures.preview
                ? 'A scan would fail'
                : faults.length > 0
                  ? 'A scan would work, with gaps'
                  : 'A scan would work'
            }
          >
            {faults.length > 0 && <Bullets lines={faults} />}
            {result.search?.works && <Text>{result.search.message}</Text>}
          </Callout>
        )}
      </Card>
      {result && (
        <FiguresReview
          {...result.figures}
          doubtOf={(field) => (result.empty.includes(field) ? 'Came back empty' : null)}
        />
      )}
    </>
  );
}
