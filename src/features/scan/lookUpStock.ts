import { buildScan } from '@/features/saved-scans/scanRecord';
import { fetchStock } from '@/services/market-data/fetchStock';
import { sourceFor, type Sources } from '@/services/market-data/sourceFor';

type Needs = Sources & { now: () => Date; newId: () => string };

/** Fetches and rates one ticker, for the app and the terminal alike. It stores nothing. */
export async function lookUpStock(ticker: string, needs: Needs) {
  const { name, source } = await sourceFor(ticker, needs);
  const data = await fetchStock(source, ticker);
  const origin = { id: needs.newId(), ticker, scannedAt: needs.now().toISOString(), source: name };
  return { data, scan: buildScan(origin, data) };
}
