import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { Callout } from '@/components/ui/Callout';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { ListScreen } from '@/components/ui/Screen';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';

import { readAlerts } from '../alertStore';
import { alertCheckQuery } from '../useAlertChecks';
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
  const lastCheck = useQuery({ ...alertCheckQuery, enabled: false });
  return (
    <ListScreen
      title={TITLE}
      query={alerts}
      empty={<EmptyCard icon="alert" message="No alerts yet. Create one above." />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AlertRow alert={item} failure={lastCheck.data?.[item.ticker]} />}
    >
      <ShortNotice />
      <TopicNotice topic="alerts" />
      {lastCheck.error && <Callout message={`The last check failed. ${causeOf(lastCheck.error)}`} />}
      <AlertForm ticker={ticker} />
    </ListScreen>
  );
}
