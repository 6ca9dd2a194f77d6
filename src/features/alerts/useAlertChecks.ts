import { queryOptions, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePlan } from '@/features/premium/usePlan';
import { backgroundTask } from '@/services/background/backgroundTask';
import { notifications } from '@/services/notifications/notifications';
import { refreshStored } from '@/services/queries/queryClient';
import { useStored } from '@/services/queries/useStored';

import { readActiveAlerts } from './alertStore';
import { checkAlerts } from './checkAlerts';

export const alertCheckQuery = queryOptions({
  queryKey: ['alertCheck'],
  queryFn: ({ client }) => checkAlerts().finally(() => refreshStored(client)),
});

/** Mounted behind the notice: checks at launch and on each foreground, and keeps the background task in step. */
export function useAlertChecks(): void {
  const isPremium = usePlan()?.isPremium;
  useQuery({ ...alertCheckQuery, enabled: isPremium === true, notifyOnChangeProps: [] });

  const active = useStored(
    ['hasActiveAlerts'],
    async () => (await readActiveAlerts()).length > 0,
    isPremium === true,
  );
  const wantsBackground = isPremium && active.data;
  useEffect(() => {
    // Best effort, as the app says: a system that refuses the task still gets foreground checks.
    if (wantsBackground !== undefined) backgroundTask.setWanted(wantsBackground).catch(() => undefined);
  }, [wantsBackground]);

  useEffect(() => notifications.onTap(() => router.navigate('/alerts')), []);
}
