import { useLocalSearchParams } from 'expo-router';

import { Callout } from '@/components/ui/Callout';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { ListScreen } from '@/components/ui/Screen';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { PremiumScreen } from '@/features/premium/components/PremiumGate';
import { SplitQuestions } from '@/features/prices/components/SplitQuestions';
import { usePriceFailures } from '@/features/prices/usePriceFailures';
import { KeyPrompt } from '@/features/provider-key/components/KeyPrompt';
import { logFailure } from '@/services/failureLog';
import { KeyMissingError } from '@/services/market-data/failures';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';

import { readAlerts } from '../alertStore';
import { checkAlerts } from '../checkAlerts';
import { AlertForm } from './AlertForm';
import { AlertRow } from './AlertRow';

const TITLE = 'Price alerts';

async function hostLackingKey(): Promise<string | null> {
  const error = await services.openGateway().catch((failure: unknown) => failure);
  return error instanceof KeyMissingError ? error.host : null;
}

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
  const { data: keyless } = useStored(['hostLackingKey'], hostLackingKey);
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
      {keyless && (
        <Callout tone="caution" message="Alerts cannot be checked without your key.">
          <KeyPrompt host={keyless} onSaved={() => void checkAlerts().catch(logFailure)} />
        </Callout>
      )}
      <SplitQuestions records={alerts.data} />
      <AlertForm ticker={ticker} alerts={alerts.data} />
    </ListScreen>
  );
}
