import { useLocalSearchParams } from 'expo-router';

import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';
import { causeOf } from '@/utils/explainedError';

import { FREE_SCANS_PER_DAY, FREE_SCANS_USED } from '../freeTier';
import { useFreeScansLeft } from '../useFreeScansLeft';
import { usePlan } from '../usePlan';
import { useOffer, usePurchase } from '../usePurchase';
import { PlanStatus } from './PlanStatus';

const FEATURES = [
  `Unlimited scans, in place of ${FREE_SCANS_PER_DAY} a day`,
  'Halal screening, based on AAOIFI guidelines',
  'Advanced metrics: beta, EPS, 52-week range and dividend yield',
  'Price alerts',
  'Portfolio tracking',
  'Export as CSV, Markdown or JSON',
];

export function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const plan = usePlan();
  const scansLeft = useFreeScansLeft();
  const offer = useOffer();
  const purchase = usePurchase(() => {
    showToast('Premium is unlocked', 'positive');
    goBack();
  });
  // Stays off after a success too, while the screen slides away, since the next purchase would be the subscription.
  const busy = purchase.isPending || purchase.isSuccess;

  return (
    <Screen title="Premium">
      {reason === 'limit' && plan?.isPremium === false && scansLeft === 0 && (
        <Callout tone="caution" message={`${FREE_SCANS_USED} They reset at midnight.`} />
      )}
      <Card title="What Premium unlocks" stripe="premium">
        <Bullets lines={FEATURES} tone="premium" />
      </Card>
      <Card>
        <PlanStatus />
        {plan?.state !== 'active' && (
          <Loaded query={offer}>
            {({ price, period, trialDays, trialAvailable }) => (
              <>
                <Text variant="heading">{`${price} per ${period}`}</Text>
                <Text muted>
                  {trialAvailable
                    ? `Start with a ${trialDays}-day free trial. It ends by itself unless you subscribe.`
                    : `The ${trialDays}-day free trial is offered once.`}
                </Text>
                <Button
                  kind="filled"
                  label={trialAvailable ? 'Start free trial' : 'Subscribe'}
                  disabled={busy}
                  onPress={() => purchase.run('purchase')}
                />
              </>
            )}
          </Loaded>
        )}
        <Button label="Restore purchases" disabled={busy} onPress={() => purchase.run('restore')} />
        {purchase.error && <Callout message={causeOf(purchase.error)} />}
      </Card>
      <ShortNotice />
    </Screen>
  );
}
