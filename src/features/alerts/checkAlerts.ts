import { readAcceptance } from '@/features/disclaimer/acceptance';
import { loadPlan } from '@/features/premium/entitlement';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { services } from '@/services/wiring';

import { readAlertedTickers } from './dueAlerts';

/** The one check, for the foreground and the background task. Each quote fires its alerts as it arrives. */
export async function checkAlerts(stop?: AbortSignal): Promise<void> {
  const since = services.now().getTime();
  if ((await readAcceptance()).status !== 'accepted' || !(await loadPlan()).isPremium) return;
  const tickers = await readAlertedTickers();
  if (tickers.length === 0) return;
  const { refreshPrices } = await loadLateCode(() => import('@/features/rounds/refreshPrices'));
  await refreshPrices(tickers, { purpose: 'alerts', since, stop });
}
