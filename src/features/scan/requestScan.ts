import { buildScan } from '@/features/saved-scans/scanRecord';
import { requestStock, type Sources } from '@/services/market-data/stockRequests';
import type { JobOptions } from '@/services/provider/gateway/job';

type Needs = Sources & { now: () => Date; newId: () => string };

/** Fetches and rates one ticker, for the app and the terminal alike. It stores nothing. */
export async function requestScan(needs: Needs, ticker: string, job?: JobOptions) {
  const { source, data } = await requestStock(needs, ticker, job);
  const origin = { id: needs.newId(), ticker, scannedAt: needs.now().toISOString(), source };
  return { data, scan: buildScan(origin, data) };
}
