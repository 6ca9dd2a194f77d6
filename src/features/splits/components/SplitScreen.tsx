import { useLocalSearchParams } from 'expo-router';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { useStored } from '@/services/queries/useStored';
import { readTicker } from '@/utils/ticker';

import { readPosition } from '../splitStore';
import { SplitForm } from './SplitForm';

const TITLE = 'Record a split';

export function SplitScreen() {
  const { ticker = '' } = useLocalSearchParams<{ ticker?: string }>();
  return (
    <PremiumScreen title={TITLE} feature="Portfolio tracking">
      <Screen title={TITLE}>
        <SavedPosition ticker={readTicker(String(ticker)).value ?? ''} />
      </Screen>
    </PremiumScreen>
  );
}

function SavedPosition({ ticker }: { ticker: string }) {
  const query = useStored(['position', ticker], () => readPosition(ticker));
  return (
    <Loaded query={query}>
      {(position) =>
        position.lots.length + position.alerts.length > 0 ? (
          <SplitForm ticker={ticker} position={position} />
        ) : (
          <EmptyCard icon="portfolio" message="You have no holding or alert for this stock." />
        )
      }
    </Loaded>
  );
}
