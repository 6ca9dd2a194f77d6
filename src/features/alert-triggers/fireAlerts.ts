import { loadPlan } from '@/features/premium/entitlement';
import { change, selectAll } from '@/services/database/database';
import type { Quote } from '@/services/market-data/types';
import { notifications } from '@/services/notifications/notifications';
import { services } from '@/services/wiring';

import { alertMessage, isMet, type PriceAlert } from './priceAlert';

/**
 * True for exactly one caller, and for none once the alert is paused or deleted. The banner is
 * owed from this moment, so the alert is not lost if the app dies before it can notify.
 */
async function claim(id: string, price: number): Promise<boolean> {
  const changed = await change(
    `UPDATE alerts SET state = 'TRIGGERED', triggeredAt = ?, triggeredPrice = ?, needsBanner = 1
     WHERE id = ? AND state = 'ACTIVE'`,
    [services.now().toISOString(), price, id],
  );
  return changed > 0;
}

export async function clearBanner(id: string): Promise<void> {
  await change('UPDATE alerts SET needsBanner = 0 WHERE id = ?', [id]);
}

async function fire(alert: PriceAlert, price: number): Promise<void> {
  // Asked first, so that no wait stands between the claim and the notification.
  const mayNotify = (await notifications.permission().catch(() => null)) === 'granted';
  if (!(await claim(alert.id, price)) || !mayNotify) return;
  await notifications.send(alertMessage(alert, price)).then(
    () => clearBanner(alert.id),
    // The banner stays owed, and tells the user instead.
    () => undefined,
  );
}

/** For a quote that has just arrived, never a saved one. After a lapse, alerts stay as they are. */
export async function fireAlertsOn(ticker: string, quote: Quote): Promise<void> {
  const active = await selectAll<PriceAlert>("SELECT * FROM alerts WHERE ticker = ? AND state = 'ACTIVE'", [
    ticker,
  ]);
  const met = active.filter((alert) => isMet(alert, quote));
  if (met.length === 0 || !(await loadPlan()).isPremium) return;
  for (const alert of met) await fire(alert, quote.price);
}
