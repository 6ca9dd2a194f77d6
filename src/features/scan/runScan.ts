import { freeScansLeft } from '@/features/premium/freeTier';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { newestScanId, saveScan } from '@/features/saved-scans/scanStore';
import { failureKindOf, MarketDataError } from '@/services/market-data/failures';
import { services } from '@/services/wiring';
import { readTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { lookUpStock } from './lookUpStock';

export type ScanOutcome = { kind: 'saved' | 'stale'; id: string } | { kind: 'limit' | 'left' };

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
    ({ scan } = await lookUpStock(ticker, services));
  } catch (error) {
    return lastSavedOrFail(ticker, error);
  }
  if (wasLeft()) return { kind: 'left' };
  return (await saveScan(scan, isPremium)) ? { kind: 'saved', id: scan.id } : { kind: 'limit' };
}
