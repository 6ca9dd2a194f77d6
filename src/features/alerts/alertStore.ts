import type { AlertTerms, PriceAlert } from '@/features/alert-triggers/priceAlert';
import { insertRow, type TableRow } from '@/features/prices/insertRow';
import {
  forgetUntrackedPrices,
  keepScannedPrice,
  withLastPrices,
  type Priced,
} from '@/features/prices/lastPrices';
import { change, selectAll, transaction } from '@/services/database/database';
import { services } from '@/services/wiring';

export function hasSameTerms(one: AlertTerms, other: AlertTerms): boolean {
  return (['ticker', 'direction', 'target', 'currency'] as const).every((term) => one[term] === other[term]);
}

export async function readAlerts(): Promise<Priced<PriceAlert>[]> {
  return withLastPrices(
    await selectAll<PriceAlert>('SELECT * FROM alerts ORDER BY createdAt DESC, rowid DESC'),
  );
}

/** Gives the new alert's id. */
export async function addAlert({ ticker, direction, target, currency }: AlertTerms): Promise<string> {
  const [id, createdAt] = [services.newId(), services.now().toISOString()];
  const alert = { id, ticker, direction, target, currency, createdAt, state: 'ACTIVE' };
  await transaction(async (sql) => {
    await insertRow(sql, 'alerts', alert, 'IGNORE');
    await keepScannedPrice(sql, ticker);
  });
  return id;
}

/** Turning a triggered alert on arms it again. */
export async function setAlertActive(id: string, active: boolean): Promise<void> {
  await change(
    active
      ? "UPDATE alerts SET state = 'ACTIVE', triggeredAt = NULL, triggeredPrice = NULL, jumpedFrom = NULL, needsBanner = 0 WHERE id = ?"
      : "UPDATE alerts SET state = 'PAUSED' WHERE id = ? AND state = 'ACTIVE'",
    [id],
  );
}

/** All that goes with an alert: its owed banner, and its stock's price, jump and last check. */
export type DeletedAlert = { alert: AlertTerms; quote: TableRow | null; check: TableRow | null };

/** Null when the alert was gone already. */
export function deleteAlert(id: string): Promise<DeletedAlert | null> {
  return transaction(async (sql) => {
    const alert = await sql.getFirstAsync<AlertTerms>('SELECT * FROM alerts WHERE id = ?', [id]);
    if (!alert) return null;
    const rowIn = (table: string) =>
      sql.getFirstAsync<TableRow>(`SELECT * FROM ${table} WHERE ticker = ?`, [alert.ticker]);
    const deleted = { alert, quote: await rowIn('quotes'), check: await rowIn('priceChecks') };
    await sql.runAsync('DELETE FROM alerts WHERE id = ?', [id]);
    await forgetUntrackedPrices(sql);
    return deleted;
  });
}

/** Undoes a deletion. An identical alert or a price that has come since then stands. */
export function restoreAlert({ alert, quote, check }: DeletedAlert): Promise<void> {
  return transaction(async (sql) => {
    const saved = await sql.getAllAsync<AlertTerms>('SELECT * FROM alerts WHERE ticker = ?', [alert.ticker]);
    if (saved.some((other) => hasSameTerms(other, alert))) return;
    await insertRow(sql, 'alerts', alert, 'IGNORE');
    if (quote) await insertRow(sql, 'quotes', quote, 'IGNORE');
    if (check) await insertRow(sql, 'priceChecks', check, 'IGNORE');
  });
}
