import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';

import { findHolding } from '../holdingStore';
import { HoldingForm } from './HoldingForm';

export function HoldingScreen() {
  const { id, ticker = '' } = useLocalSearchParams<{ id?: string; ticker?: string }>();
  const title = id ? 'Edit holding' : 'Add holding';
  return (
    <PremiumScreen title={title} feature="Portfolio tracking">
      <Screen title={title}>
        {id ? <SavedHolding id={id} /> : <HoldingForm saved={null} ticker={ticker} />}
      </Screen>
    </PremiumScreen>
  );
}

function SavedHolding({ id }: { id: string }) {
  // Read once: the form owns the values from here on, and must outlive its own deletion.
  const query = useQuery({
    queryKey: ['holding', id],
    queryFn: () => findHolding(id),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Loaded query={query}>
      {(saved) =>
        saved ? (
          <HoldingForm saved={saved} ticker={saved.ticker} />
        ) : (
          <EmptyCard icon="portfolio" message="This holding is no longer saved." />
        )
      }
    </Loaded>
  );
}
