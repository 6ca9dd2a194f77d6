import { freeScansLeft } from '@/features/premium/freeTier';
import { failureKindOf, MarketDataError } from '@/services/market-data/failures';
import { fetchStock } from '@/services/market-data/fetchStock';
import { sourceFor } from '@/services/market-data/sourceFor';
import { services } from '@/services/wiring';
import { readTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { buildScan, type Scan } from './scanRecord';
import { newestScanId, saveScan } from './scanStore';

export type ScanOutcome = { kind: 'saved' | 'stale'; id: string } | { kind: 'limit' | 'left' };

/** Fetches and rates one typed ticker, and stores nothing. */
export async function lookUpStock(ticker: string) {
  const { name, source } = await sourceFor(ticker, services);
  const data = await fetchStock(source, ticker);
  const origin = { id: services.newId(), ticker, scannedAt: services.now().toISOString(), source: name };
  return { data, scan: buildScan(origin, data) };
}

export function tickerOrFail(typed: string): string {
  const { value } = readTicker(typed);
  if (!value) throw new MarketDataError('badTicker');
  return value;
}

async function lastSavedOrFail(ticker: string, error: unknown): Promise<ScanOutcome> {
  if (failureKindOf(error) !== 'unreachable') throw error;
  const id = await newestScanId(ticker);
  if (!id) throw new MarketDataError('unreachable', `No connection, and no saved result for ${ticker}`);
  return { kind: 'stale', id };
}

/** A scan that the user has left by the time its reply arrives is neither saved nor counted. */
export async function runScan(
  typed: string,
  isPremium: boolean,
  wasLeft: () => boolean,
): Promise<ScanOutcome> {
  const ticker = tickerOrFail(typed);
  if (!isPremium && (await freeScansLeft(localDay(services.now()))) === 0) return { kind: 'limit' };

  let scan: Scan;
  try {
    ({ scan } = await lookUpStock(ticker));
  } catch (error) {
    return lastSavedOrFail(ticker, error);
  }
  if (wasLeft()) return { kind: 'left' };
  return (await saveScan(scan, isPremium)) ? { kind: 'saved', id: scan.id } : { kind: 'limit' };
}
