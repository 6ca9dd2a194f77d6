import { router } from 'expo-router';
import { useState } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { KeyField } from '@/features/provider-key/components/KeyField';
import type { TypedExamples } from '@/services/provider/set-up/readExamples';
import { countText } from '@/utils/numberText';

import type { GuidedSetup } from '../useGuidedSetup';
import { useProviderSetup } from '../useProviderSetup';
import { CallStatus } from './CallStatus';
import { LimitFields } from './LimitFields';

const TO_LOOK_FOR = [
  'A quote: the latest price',
  'Company figures: profile, ratios',
  'Analysts’ price target',
  'Daily prices',
  'Income statement and balance sheet, for the Halal screen',
];

const openProfile = () => router.navigate('/settings/provider');

export function ExamplesStep({ setup }: { setup: GuidedSetup }) {
  const { typed, finding, host, limits } = setup;
  const { status } = useProviderSetup();
  const [submits, setSubmits] = useState(0);
  const { examples, problem } = setup.reading;
  const hasSavedKey = status?.key === 'present' && status.host === host;
  const lacksKey = examples?.keyPlace && !examples.key && !hasSavedKey;
  const keyAtHand = examples?.key ? 'the key in your addresses' : hasSavedKey && 'your saved key';
  const problems = {
    key: lacksKey ? 'Enter the key from your account with the provider.' : undefined,
    ...(problem && { [problem.field]: problem.message }),
  } as Partial<TypedExamples>;

  const field = (name: keyof TypedExamples) => ({
    value: typed[name],
    problem: submits > 0 ? problems[name] : undefined,
    submits,
    onChangeText: (text: string) => setup.type(name, text),
  });
  const find = () => {
    setSubmits(submits + 1);
    if (limits.submit() && examples && !lacksKey) finding.run(typed);
  };

  return (
    <Screen title="Connect a provider" subtitle="Real stocks need your own key from a market data provider.">
      {status && <Text muted>{status.name} stays as it is until you save its replacement.</Text>}
      <Card title="Paste its example addresses">
        <Text muted>
          Open your provider’s API reference, and copy the example for each of these that it has:
        </Text>
        <Bullets lines={TO_LOOK_FOR} />
        <Field
          {...field('addresses')}
          label="Example addresses"
          hint="One per line, as they are. Quotes and curl lines are fine."
          placeholder="https://api.example.com/quote?symbol=ACME&apikey=demo"
          // This keyboard types no curly quotes on iOS.
          keyboardType="ascii-capable"
          multiline
        />
        <Field
          {...field('ticker')}
          label="Example ticker"
          placeholder={examples?.ticker}
          hint={
            examples && typed.ticker === ''
              ? `Found ${examples.ticker}. Type another only if that is wrong.`
              : 'The stock that the examples ask for.'
          }
          onSubmitEditing={find}
        />
        <KeyField
          {...field('key')}
          host={host}
          isRemembered={setup.isRemembered}
          onRemember={setup.setIsRemembered}
          note={keyAtHand && typed.key === '' ? `Leave it empty to use ${keyAtHand}.` : undefined}
          onSubmitEditing={find}
        />
      </Card>
      <Card title="Your plan’s limits">
        <Text muted>
          They are on the provider’s pricing page. The app stays within them, starting with these examples.
        </Text>
        <LimitFields limits={limits} />
        {examples && (
          <Text>
            Sends {countText(examples.requests.length + (examples.search ? 1 : 0), 'request')} to{' '}
            <Text variant="strong">{host}</Text>. Nothing is saved yet, and no scan is used.
          </Text>
        )}
        <Button kind="filled" label="Find the figures" onPress={find} />
        <CallStatus call={finding} progress={setup.progress} />
      </Card>
      <LinkRow title="I have a profile" detail="Open a shared file, or paste one." onPress={openProfile} />
    </Screen>
  );
}
