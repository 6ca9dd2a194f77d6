import { freeScansLeft } from '@/features/premium/freeTier';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { newestScanId, saveScan } from '@/features/saved-scans/scanStore';
import { lateCodeFaultOf } from '@/services/lateCode/lateCodeError';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import {
  failureKindOf,
  KeyMissingError,
  MarketDataError,
  ProviderDownError,
} from '@/services/market-data/failures';
import type { JobOptions } from '@/services/provider/gateway/job';
import { services } from '@/services/wiring';
import { readTicker } from '@/utils/ticker';
import { localDay } from '@/utils/time';

export type ScanOutcome =
  | { kind: 'saved'; id: string }
  | { kind: 'stale'; id: string; isProviderDown: boolean }
  | { kind: 'limit' | 'left' };

/** Runs once a scan is allowed and before its requests, and may call it off. */
export type FirstCheck = (job: JobOptions) => Promise<void>;

export function loadScanRules() {
  return loadLateCode(() => import('./fetchScan'));
}

export async function scanTicker(ticker: string, job: JobOptions): Promise<Scan> {
  return (await loadScanRules()).fetchScan(ticker, job);
}

/** A browser that has lost the key may be offline too, and asking for the key would not help then. */
function isUnreachable(error: unknown): boolean {
  if (error instanceof KeyMissingError) return globalThis.navigator?.onLine === false;
  return failureKindOf(error) === 'unreachable' || lateCodeFaultOf(error) === 'offline';
}

async function lastSavedOrFail(ticker: string, error: unknown): Promise<ScanOutcome> {
  if (!isUnreachable(error)) throw error;
  const id = await newestScanId(ticker);
  const isProviderDown = error instanceof ProviderDownError;
  if (id) return { kind: 'stale', id, isProviderDown };
  const message = isProviderDown
    ? `${error.message}, and there is no saved result for ${ticker}`
    : `No connection, and no saved result for ${ticker}`;
  throw new MarketDataError('unreachable', message);
}

/** A scan that the user has left by the time its reply arrives is neither saved nor counted. */
export async function runScan(
  typed: string,
  isPremium: boolean,
  job: JobOptions = {},
  checkFirst?: FirstCheck,
): Promise<ScanOutcome> {
  const ticker = readTicker(typed).value;
  if (!ticker) throw new MarketDataError('badTicker');
  if (!isPremium && (await freeScansLeft(localDay(services.now()))) === 0) return { kind: 'limit' };
  await checkFirst?.(job);
  if (job.signal?.aborted) return { kind: 'left' };

  const [lookUp] = await Promise.allSettled([scanTicker(ticker, job)]);
  if (job.signal?.aborted) return { kind: 'left' };
  if (lookUp.status === 'rejected') return lastSavedOrFail(ticker, lookUp.reason);
  return (await saveScan(lookUp.value, isPremium))
    ? { kind: 'saved', id: lookUp.value.id }
    : { kind: 'limit' };
}
