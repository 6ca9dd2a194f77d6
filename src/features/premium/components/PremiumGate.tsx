import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyCard } from '@/components/ui/EmptyCard';
import { Screen } from '@/components/ui/Screen';
import type { HeaderProps } from '@/components/ui/ScreenHeader';

import { usePlan } from '../usePlan';

export function openPaywall(): void {
  router.navigate('/paywall');
}

/** The one gate. Locked content is never mounted, so none of it reaches a screen reader. */
export function PremiumGate({ locked = null, children }: PropsWithChildren<{ locked?: ReactNode }>) {
  const plan = usePlan();
  return plan && (plan.isPremium ? children : locked);
}

export function UpgradePrompt({ feature }: { feature: string }) {
  return (
    <EmptyCard
      icon="lock"
      message={`${feature} is part of Premium.`}
      action={{ label: 'See Premium', onPress: openPaywall }}
    />
  );
}

export function PremiumScreen({
  feature,
  children,
  ...header
}: PropsWithChildren<HeaderProps & { feature: string }>) {
  const locked = (
    <Screen {...header}>
      <UpgradePrompt feature={feature} />
    </Screen>
  );
  return <PremiumGate locked={locked}>{children}</PremiumGate>;
}
