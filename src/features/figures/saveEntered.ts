import { saveScans } from '@/features/saved-scans/saveScans';
import { services } from '@/services/wiring';
import { pacer } from '@/utils/pacer';

import { batchesOf } from './batches';
import { stamped, type EnteredScan } from './rateEntry';
import { findRepeats } from './repeats';

type Options = { isPremium: boolean; signal?: AbortSignal; onProgress?: (saved: number) => void };

/** `isWhole` is false after Stop, or when the free plan ran out first. */
export type SaveOutcome = { savedIds: string[]; isWhole: boolean };

/** Saves a batch at a time, so that a stop, a failure or a closed app keeps all that came before it. */
export async function saveEntered(
  scans: EnteredScan[],
  { isPremium, signal, onProgress }: Options,
): Promise<SaveOutcome> {
  const savedIds: string[] = [];
  const pause = pacer();
  for (const batch of batchesOf(scans)) {
    await pause();
    const now = services.now();
    const repeats = await findRepeats(batch, now);
    if (signal?.aborted) return { savedIds, isWhole: false };
    const fresh = batch
      .filter(({ ticker }) => !repeats.has(ticker))
      .map((scan) => stamped(scan, services.newId(), now.toISOString()));
    const saved = await saveScans(fresh, isPremium);
    savedIds.push(...fresh.slice(0, saved).map(({ id }) => id));
    onProgress?.(savedIds.length);
    if (saved < fresh.length) return { savedIds, isWhole: false };
  }
  return { savedIds, isWhole: true };
}
