import { readAcceptance } from '@/features/disclaimer/acceptance';
import { loadPlan } from '@/features/premium/entitlement';
import { refreshPrices } from '@/features/prices/refreshPrices';
import { services } from '@/services/wiring';

import { readAlertedTickers } from './alertStore';

/** The one check, for the foreground and the background task. Each quote fires its alerts as it arrives. */
export async function checkAlerts(dropWaiting?: AbortSignal): Promise<void> {
  const since = services.now().getTime();
  if ((await readAcceptance()).status !== 'accepted' || !(await loadPlan()).isPremium) return;
  await refreshPrices(await readAlertedTickers(), since, { purpose: 'alerts', dropWaiting });
}
