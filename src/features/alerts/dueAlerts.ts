// The reads that start-up needs, apart from the rest of the store.
import type { PriceAlert } from '@/features/alert-triggers/priceAlert';
import { selectAll } from '@/services/database/database';

type FiredAlert = PriceAlert & { triggeredAt: string; triggeredPrice: number };

export async function readAlertedTickers(): Promise<string[]> {
  const rows = await selectAll<PriceAlert>("SELECT DISTINCT ticker FROM alerts WHERE state = 'ACTIVE'");
  return rows.map(({ ticker }) => ticker);
}

export function readBannerAlerts(): Promise<FiredAlert[]> {
  return selectAll('SELECT * FROM alerts WHERE needsBanner ORDER BY triggeredAt, rowid');
}
