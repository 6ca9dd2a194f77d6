import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { PremiumGate } from '@/features/premium/components/PremiumGate';

import { useScanner } from '../useScanner';
import { RecentScans } from './RecentScans';
import { SampleCompanies } from './SampleCompanies';
import { ScansLeft } from './ScansLeft';
import { ScanStatus } from './ScanStatus';
import { SymbolMatches } from './SymbolMatches';

const MAX_QUERY_LENGTH = 60;

export function ScanScreen() {
  const [typed, setTyped] = useState('');
  const scanner = useScanner('push', () => setTyped(''));
  const submit = () => scanner.start(typed);
  const type = (text: string) => {
    setTyped(text);
    if (scanner.error) scanner.cancel();
  };

  return (
    <Screen tab title="Scan" subtitle="Rate a stock on six factors." scrollsToTopOn={scanner.error}>
      <Column gap="xs">
        <Field
          label="Ticker"
          placeholder="Ticker or company"
          autoCapitalize="characters"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={type}
          onSubmitEditing={submit}
          beside={<Button kind="filled" label="Scan" onPress={submit} />}
        />
        <PremiumGate locked={<ScansLeft />} />
      </Column>
      <ScanStatus scanner={scanner} />
      <Column gap="xl">
        <SymbolMatches query={typed.trim()} askProvider={scanner.typed === ''} onPick={scanner.start} />
        <RecentScans />
        <SampleCompanies onPick={scanner.start} />
      </Column>
    </Screen>
  );
}
