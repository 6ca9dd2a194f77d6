import { insertRow } from '@/features/prices/insertRow';
import {
  forgetUntrackedPrices,
  keepScannedPrice,
  withLastPrices,
  type Priced,
} from '@/features/prices/lastPrices';
import { selectAll, selectFirst, transaction } from '@/services/database/database';

import type { Holding } from './holding';

export async function readHoldings(): Promise<Priced<Holding>[]> {
  return withLastPrices(await selectAll<Holding>('SELECT * FROM holdings ORDER BY ticker, boughtOn, id'));
}

export function findHolding(id: string): Promise<Holding | null> {
  return selectFirst('SELECT * FROM holdings WHERE id = ?', [id]);
}

export function saveHolding(holding: Holding): Promise<void> {
  return transaction(async (sql) => {
    await insertRow(sql, 'holdings', holding, 'REPLACE');
    await keepScannedPrice(sql, holding.ticker);
    // An edit may have changed the ticker.
    await forgetUntrackedPrices(sql);
  });
}

export function deleteHolding(id: string): Promise<void> {
  return transaction(async (sql) => {
    await sql.runAsync('DELETE FROM holdings WHERE id = ?', [id]);
    await forgetUntrackedPrices(sql);
  });
}
