import { useLocalSearchParams } from 'expo-router';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { ListScreen } from '@/components/ui/Screen';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { SplitQuestions } from '@/features/prices/components/SplitQuestions';
import { usePriceFailures } from '@/features/prices/usePriceFailures';
import { useStored } from '@/services/queries/useStored';

import { readAlerts } from '../alertStore';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';

const TITLE = 'Price alerts';

export function AlertsScreen() {
  return (
    <PremiumScreen title={TITLE} feature="Setting price alerts">
      <SavedAlerts />
    </PremiumScreen>
  );
}

function SavedAlerts() {
  const { ticker = '' } = useLocalSearchParams<{ ticker?: string }>();
  const alerts = useStored(['alerts'], readAlerts);
  const failures = usePriceFailures();
  return (
    <ListScreen
      title={TITLE}
      query={alerts}
      empty={<EmptyCard icon="alert" message="No alerts yet. Create one above." />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlertRow alert={item} failure={failures[item.ticker]} />}
    >
      <ShortNotice />
      <TopicNotice topic="alerts" />
      <SplitQuestions records={alerts.data} />
      <AlertForm ticker={ticker} alerts={alerts.data} />
    </ListScreen>
  );
}
