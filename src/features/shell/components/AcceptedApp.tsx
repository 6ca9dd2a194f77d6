import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';

import { palette } from '@/constants/theme';
import { AlertBanner } from '@/features/alerts/components/AlertBanner';
import { useAlertChecks } from '@/features/alerts/useAlertChecks';
import { finishRestore } from '@/features/backup/finishRestore';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { PlanProvider } from '@/features/premium/usePlan';
import { logFailure } from '@/services/failureLog';
import { ClockProvider } from '@/services/queries/Clock';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.page } };

/** Everything that may run only once the notice is accepted. */
export function AcceptedApp() {
  useEffect(() => void finishRestore().catch(logFailure), []);
  return (
    <ClockProvider>
      <PlanProvider>
        <PremiumGate>
          <AlertBanner />
        </PremiumGate>
        <ThemeProvider value={NAVIGATION_THEME}>
          <Stack screenOptions={{ headerShown: false }} />
        </ThemeProvider>
        <AlertChecks />
      </PlanProvider>
    </ClockProvider>
  );
}

function AlertChecks() {
  useAlertChecks();
  return null;
}
