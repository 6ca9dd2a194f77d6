import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { failureKindOf } from '@/services/market-data/failures';

import { isCompanyName } from '../matchSymbols';
import { loadScanRules } from '../runScan';
import { useScanner } from '../useScanner';
import { useSymbolMatches } from '../useSymbolMatches';
import { NameStatus } from './NameStatus';
import { RecentScans } from './RecentScans';
import { SampleCompanies } from './SampleCompanies';
import { ScansLeft } from './ScansLeft';
import { ScanStatus } from './ScanStatus';
import { SymbolMatches } from './SymbolMatches';

const MAX_QUERY_LENGTH = 60;

export function ScanScreen() {
  const [typed, setTyped] = useState('');
  const [submittedAs, setSubmittedAs] = useState<'ticker' | 'name' | null>(null);
  const isName = submittedAs === 'name';
  const type = (text: string) => {
    setTyped(text);
    setSubmittedAs(null);
  };
  const scanner = useScanner('push', () => type(''));

  const query = typed.trim();
  // Text that turns out to be no ticker may be a name.
  const isNoTicker = failureKindOf(scanner.error) === 'notFound' && scanner.typed === typed;
  const search = useSymbolMatches(
    typed,
    isName || isNoTicker ? 'now' : scanner.typed || submittedAs ? 'never' : 'afterPause',
  );
  const offersMatches = isNoTicker
    ? search.isSearching || search.matches.length > 0
    : isName && !scanner.typed;

  const offerMatches = () => {
    scanner.cancel();
    setSubmittedAs('name');
  };
  const submit = () => {
    if (scanner.isPending) return;
    if (isCompanyName(query, search.provided)) return offerMatches();
    setSubmittedAs('ticker');
    scanner.start(typed, async (errand) => {
      if ((await search.mayBeName(errand)) && !errand.signal?.aborted) offerMatches();
    });
  };
  const edit = (text: string) => {
    type(text);
    if (scanner.error) scanner.cancel();
    // Fetched while the user types, so that the scan does not wait for it. A failure shows when it is needed.
    if (typed === '') loadScanRules().catch(() => undefined);
  };

  return (
    <Screen tab title="Scan" subtitle="Rate a stock on six factors.">
      <Column gap="xs">
        <Field
          label="Ticker"
          placeholder="Ticker or company"
          autoCapitalize="characters"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={edit}
          onSubmitEditing={submit}
          beside={<Button kind="filled" label="Scan" onPress={submit} />}
        />
        <PremiumGate locked={<ScansLeft />} />
      </Column>
      {offersMatches ? (
        <NameStatus
          query={query}
          search={search}
          onScanAsTicker={isNoTicker ? undefined : () => scanner.start(typed)}
        />
      ) : (
        <>
          <ScanStatus scanner={scanner} />
          {search.note && (
            <Text role="status" variant="small" muted>
              {search.note}
            </Text>
          )}
        </>
      )}
      <Column gap="xl">
        <SymbolMatches matches={search.matches} onPick={scanner.start} />
        <RecentScans />
        <SampleCompanies onPick={scanner.start} />
      </Column>
    </Screen>
  );
}
