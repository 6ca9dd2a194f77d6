import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Callout } from '@/components/ui/Callout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { savedScanQuery } from '@/features/saved-scans/savedScanQuery';

import { WaysIn } from './WaysIn';

type Link = { from?: string; ticker?: string; way?: string };

export function FiguresScreen() {
  const link = useLocalSearchParams<Link>();
  // A link can repeat a parameter, which then comes as a list.
  const [from, ticker] = [String(link.from ?? ''), String(link.ticker ?? '')];
  return (
    <Screen title="Your figures" subtitle="Rate real stocks with no provider and no key.">
      {from ? (
        <FromScan key={from} id={from} />
      ) : (
        <WaysIn key={ticker} ticker={ticker} startsTyping={ticker !== '' || link.way === 'type'} />
      )}
    </Screen>
  );
}

function FromScan({ id }: { id: string }) {
  return (
    <Loaded query={useQuery(savedScanQuery(id))}>
      {(saved) => {
        const scan = saved?.scan;
        return (
          <>
            {!scan && (
              <Callout tone="caution" message="That scan is no longer saved, so the form is empty." />
            )}
            <WaysIn ticker={scan?.ticker ?? ''} earlier={scan?.entered ?? undefined} startsTyping />
          </>
        );
      }}
    </Loaded>
  );
}
