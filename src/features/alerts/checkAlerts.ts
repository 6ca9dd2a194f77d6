import { readAcceptance } from '@/features/disclaimer/acceptance';
import { loadPlan } from '@/features/premium/entitlement';
import type { LastPrice } from '@/features/prices/lastPrices';
import { refreshPrices, type PriceFailures } from '@/features/prices/refreshPrices';
import { notifications } from '@/services/notifications/notifications';

import { claimAlert, clearBanner, readActiveAlerts } from './alertStore';
import { alertMessage, isMet, type PriceAlert } from './priceAlert';

async function fire(alert: PriceAlert, quote: LastPrice): Promise<void> {
  // Asked first, so that no wait stands between the claim and the notification.
  const mayNotify = (await notifications.permission().catch(() => null)) === 'granted';
  if (!(await claimAlert(alert.id, quote)) || !mayNotify) return;
  await notifications.send(alertMessage(alert, quote.price)).then(
    () => clearBanner(alert.id),
    // The banner stays owed, and tells the user instead.
    () => undefined,
  );
}

/** The one check, for the foreground and the background task. Only quotes that it fetches itself can fire an alert. */
export async function checkAlerts(): Promise<PriceFailures> {
  if ((await readAcceptance()).status !== 'accepted' || !(await loadPlan()).isPremium) return {};
  const alerts = await readActiveAlerts();
  return refreshPrices(
    alerts.map(({ ticker }) => ticker),
    async (quote) => {
      for (const alert of alerts)
        if (alert.ticker === quote.ticker && isMet(alert, quote)) await fire(alert, quote);
    },
  );
}
