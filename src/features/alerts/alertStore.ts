import type { AlertTerms, PriceAlert } from '@/features/alert-triggers/priceAlert';
import { changeTracked, withLastPrices, type Priced } from '@/features/prices/lastPrices';
import { change, selectAll } from '@/services/database/database';
import { services } from '@/services/wiring';

const STORED_FIELDS = [
  'id',
  'ticker',
  'direction',
  'target',
  'currency',
  'state',
  'createdAt',
  'triggeredAt',
  'triggeredPrice',
] as const;

type FiredAlert = PriceAlert & { triggeredAt: string; triggeredPrice: number };

export async function readAlerts(): Promise<Priced<PriceAlert>[]> {
  return withLastPrices(
    await selectAll<PriceAlert>('SELECT * FROM alerts ORDER BY createdAt DESC, rowid DESC'),
  );
}

export async function readAlertedTickers(): Promise<string[]> {
  const rows = await selectAll<PriceAlert>("SELECT DISTINCT ticker FROM alerts WHERE state = 'ACTIVE'");
  return rows.map(({ ticker }) => ticker);
}

export function readBannerAlerts(): Promise<FiredAlert[]> {
  return selectAll('SELECT * FROM alerts WHERE needsBanner ORDER BY triggeredAt, rowid');
}

/** Stores an alert as it is, which also undoes a deletion. */
export function restoreAlert(alert: PriceAlert): Promise<void> {
  const values = STORED_FIELDS.map((field) => alert[field]);
  return changeTracked(
    `INSERT OR IGNORE INTO alerts (${STORED_FIELDS}) VALUES (${values.map(() => '?')})`,
    values,
  );
}

/** Gives the new alert's id. */
export async function addAlert(terms: AlertTerms): Promise<string> {
  const [id, createdAt] = [services.newId(), services.now().toISOString()];
  await restoreAlert({ ...terms, id, createdAt, state: 'ACTIVE', triggeredAt: null, triggeredPrice: null });
  return id;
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
