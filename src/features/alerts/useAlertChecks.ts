import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { usePlan } from '@/features/premium/usePlan';
import { forgetPriceFailures } from '@/features/prices/priceChecks';
import { backgroundTask } from '@/services/background/backgroundTask';
import { logFailure } from '@/services/failureLog';
import { notifications } from '@/services/notifications/notifications';
import { onSetupChange } from '@/services/provider/gateway/providerSetup';
import { useStored } from '@/services/queries/useStored';

import { checkAlerts } from './checkAlerts';
import { readAlertedTickers } from './dueAlerts';

// Foregrounds that follow the first within this time share one check at its end.
const SHARED_MS = 10_000;

const check = () => void checkAlerts().catch(logFailure);

/** Mounted behind the notice: checks at launch and on each foreground, and keeps the background task in step. */
export function useAlertChecks(): void {
  const isPremium = usePlan()?.isPremium;
  const checkOnForeground = useThrottledCallback(check, SHARED_MS);
  useEffect(() => {
    if (!isPremium) return;
    check();
    return focusManager.subscribe(() => checkOnForeground());
  }, [isPremium, checkOnForeground]);

  const active = useStored(
    ['hasActiveAlerts'],
    async () => (await readAlertedTickers()).length > 0,
    isPremium === true,
  );
  const wantsBackground = isPremium && active.data;
  useEffect(() => {
    // Best effort, as the app says: a system that refuses the task still gets foreground checks.
    if (wantsBackground !== undefined) backgroundTask.setWanted(wantsBackground).catch(logFailure);
  }, [wantsBackground]);

  useEffect(() => notifications.onTap(() => router.navigate('/alerts')), []);
  useEffect(() => onSetupChange(() => void forgetPriceFailures().catch(logFailure)), []);
}
