import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { failureKindOf } from '@/services/market-data/failures';
import { readTicker } from '@/utils/ticker';

import { isCompanyName } from '../nameOrTicker';
import { loadScanRules } from '../runScan';
import { useScanner } from '../useScanner';
import { useSymbolMatches } from '../useSymbolMatches';
import { FiguresButton } from './FiguresOffer';
import { chooseText, NameStatus } from './NameStatus';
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

  const isNotFound = failureKindOf(scanner.error) === 'notFound';
  const unknown = isNotFound ? readTicker(scanner.typed).value : undefined;
  const isNoTicker = isNotFound && scanner.typed === typed;
  const ask = isName ? 'asName' : isNoTicker ? 'afterNotFound' : 'never';
  const search = useSymbolMatches(typed, scanner.typed || submittedAs ? ask : 'afterPause');
  const matches = search.matches.filter(({ ticker }) => ticker !== unknown);

  const offerMatches = () => {
    scanner.cancel();
    setSubmittedAs('name');
  };
  const submit = () => {
    if (scanner.isPending) return;
    if (isCompanyName(search.query)) return offerMatches();
    setSubmittedAs('ticker');
    scanner.start(typed, async (job) => {
      if ((await search.mayBeName(job)) && !job.signal?.aborted) offerMatches();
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
      <Column>
        <Field
          label="Ticker"
          placeholder="Ticker or company"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={edit}
          onSubmitEditing={submit}
          beside={<Button kind="filled" label="Scan" onPress={submit} />}
        />
        <Inline>
          <Column grow gap="xxs">
            <Text variant="small" muted>
              Or use figures of your own.
            </Text>
            <PremiumGate locked={<ScansLeft />} />
          </Column>
          <FiguresButton />
        </Inline>
      </Column>
      {isName && !scanner.typed ? (
        <NameStatus search={search} onScanAsTicker={() => scanner.start(typed)} />
      ) : (
        <>
          <ScanStatus scanner={scanner}>
            {isNoTicker && matches.length > 0 && <Text>{chooseText(search.query)}</Text>}
          </ScanStatus>
          {search.note && (
            <Text role="status" variant="small" muted>
              {search.note}
            </Text>
          )}
        </>
      )}
      <Column gap="xl">
        <SymbolMatches matches={matches} onPick={scanner.start} />
        <RecentScans>
          <SampleCompanies onPick={scanner.start} />
        </RecentScans>
      </Column>
    </Screen>
  );
}
