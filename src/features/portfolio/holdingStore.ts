import { changeTracked, withLastPrices, type Priced } from '@/features/prices/lastPrices';
import { selectAll, selectFirst } from '@/services/database/database';

import type { Holding } from './holding';

export async function readHoldings(): Promise<Priced<Holding>[]> {
  return withLastPrices(await selectAll<Holding>('SELECT * FROM holdings ORDER BY ticker, boughtOn, id'));
}

export function findHolding(id: string): Promise<Holding | null> {
  return selectFirst('SELECT * FROM holdings WHERE id = ?', [id]);
}

export function saveHolding({
  id,
  ticker,
  shares,
  avgCost,
  currency,
  boughtOn,
  note,
}: Holding): Promise<void> {
  const values = [id, ticker, shares, avgCost, currency, boughtOn, note];
  return changeTracked('INSERT OR REPLACE INTO holdings VALUES (?, ?, ?, ?, ?, ?, ?)', values);
}

export function deleteHolding(id: string): Promise<void> {
  return changeTracked('DELETE FROM holdings WHERE id = ?', [id]);
}
