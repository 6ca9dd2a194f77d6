import { loadPlan } from '@/features/premium/entitlement';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { change, selectAll } from '@/services/database/database';
import type { Quote } from '@/services/market-data/types';
import { notifications } from '@/services/notifications/notifications';
import { services } from '@/services/wiring';

import { alertMessage, isMet, type PriceAlert } from './priceAlert';

/**
 * True for exactly one caller, and for none once the alert is paused, deleted or scaled by a split. The
 * banner is owed from this moment, so the alert is not lost if the app dies before it can notify.
 */
async function claim({ id, target, jumpedFrom }: PriceAlert, price: number): Promise<boolean> {
  const changed = await change(
    `UPDATE alerts SET state = 'TRIGGERED', triggeredAt = ?, triggeredPrice = ?, jumpedFrom = ?, needsBanner = 1
     WHERE id = ? AND target = ? AND state = 'ACTIVE'`,
    [services.now().toISOString(), price, jumpedFrom, id, target],
  );
  return changed > 0;
}

export async function clearBanner(id: string): Promise<void> {
  await change('UPDATE alerts SET needsBanner = 0 WHERE id = ?', [id]);
}

async function fire(alert: PriceAlert, price: number): Promise<void> {
  // Asked first, so that no wait stands between the claim and the notification.
  const mayNotify = (await notifications.permission().catch(() => null)) === 'granted';
  if (!(await claim(alert, price)) || !mayNotify) return;
  await notifications.send(alertMessage(alert, price)).then(
    () => clearBanner(alert.id),
    // The banner stays owed, and tells the user instead.
    () => undefined,
  );
}

type Arrival = Quote & {
  ticker: string;
  fetchedAt: string;
  jump: { jumpedFrom: number; jumpedAt: string } | null;
};

/** For a quote that has just arrived, never a saved or an old one. After a lapse, alerts stay as they are. */
export async function fireAlertsOn({ ticker, fetchedAt, jump, ...quote }: Arrival): Promise<void> {
  if (oldQuoteAge(quote.quotedAt, fetchedAt)) return;
  const active = await selectAll<PriceAlert>("SELECT * FROM alerts WHERE ticker = ? AND state = 'ACTIVE'", [
    ticker,
  ]);
  const met = active.filter((alert) => isMet(alert, quote));
  if (met.length === 0 || !(await loadPlan()).isPremium) return;
  for (const alert of met) {
    const jumpedFrom = jump && alert.createdAt <= jump.jumpedAt ? jump.jumpedFrom : null;
    await fire({ ...alert, jumpedFrom }, quote.price);
  }
}
