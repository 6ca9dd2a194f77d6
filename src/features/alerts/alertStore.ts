import { changeTracked, withLastPrices, type LastPrice, type Priced } from '@/features/prices/lastPrices';
import { change, selectAll } from '@/services/database/database';
import { services } from '@/services/wiring';

import type { AlertTerms, PriceAlert } from './priceAlert';

type FiredAlert = PriceAlert & { triggeredAt: string; triggeredPrice: number };

export async function readAlerts(): Promise<Priced<PriceAlert>[]> {
  return withLastPrices(await selectAll<PriceAlert>('SELECT * FROM alerts ORDER BY rowid DESC'));
}

export function readActiveAlerts(): Promise<PriceAlert[]> {
  return selectAll("SELECT * FROM alerts WHERE state = 'ACTIVE'");
}

export function readBannerAlerts(): Promise<FiredAlert[]> {
  return selectAll('SELECT * FROM alerts WHERE needsBanner ORDER BY triggeredAt, rowid');
}

export async function addAlert({ ticker, direction, target, currency }: AlertTerms): Promise<void> {
  await change(
    "INSERT INTO alerts (id, ticker, direction, target, currency, state, createdAt) VALUES (?, ?, ?, ?, ?, 'ACTIVE', ?)",
    [services.newId(), ticker, direction, target, currency, services.now().toISOString()],
  );
}

/** Turning a triggered alert on arms it again. */
export async function setAlertActive(id: string, active: boolean): Promise<void> {
  await change(
    active
      ? "UPDATE alerts SET state = 'ACTIVE', triggeredAt = NULL, triggeredPrice = NULL, needsBanner = 0 WHERE id = ?"
      : "UPDATE alerts SET state = 'PAUSED' WHERE id = ? AND state = 'ACTIVE'",
    [id],
  );
}

export function deleteAlert(id: string): Promise<void> {
  return changeTracked('DELETE FROM alerts WHERE id = ?', [id]);
}

/**
 * True for exactly one caller, and for none once the alert is paused or deleted. The banner is
 * owed from this moment, so the alert is not lost if the app dies before it can notify.
 */
export async function claimAlert(id: string, { price, fetchedAt }: LastPrice): Promise<boolean> {
  const changed = await change(
    `UPDATE alerts SET state = 'TRIGGERED', triggeredAt = ?, triggeredPrice = ?, needsBanner = 1
     WHERE id = ? AND state = 'ACTIVE'`,
    [fetchedAt, price, id],
  );
  return changed > 0;
}

export async function clearBanner(id: string): Promise<void> {
  await change('UPDATE alerts SET needsBanner = 0 WHERE id = ?', [id]);
}
