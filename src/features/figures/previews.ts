import { columnsOf } from '@/features/saved-scans/saveScans';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import type { Changes, ScanColumns, ScanSummary } from '@/features/saved-scans/scanSummary';
import { pacer } from '@/utils/pacer';

import { batchesOf } from './batches';
import type { EnteredScan } from './rateEntry';
import { findRepeats } from './repeats';

/** A scan, its row as a list would show it, its stock's last scan, and the id under which the same figures were saved today. */
export type Preview = { scan: EnteredScan; row: ScanSummary; last?: ScanSummary; savedId?: string };

function changesSince(last: ScanSummary, now: ScanColumns): Changes {
  const at = now.scannedAt;
  const areRated = !last.insufficientData && !now.insufficientData;
  return {
    rating: areRated && last.rating !== now.rating ? { was: last.rating, at } : undefined,
    undervalued:
      areRated && last.undervalued !== now.undervalued ? { was: last.undervalued ? 1 : 0, at } : undefined,
    halal: last.halalStatus !== now.halalStatus ? { was: last.halalStatus, at } : undefined,
  };
}

function rowOf(scan: EnteredScan, last: ScanSummary | undefined): ScanSummary {
  const columns = columnsOf(scan);
  const changes = last ? changesSince(last, columns) : {};
  return { ...columns, changes, needsRecheck: false, scanCount: 1 + (last?.scanCount ?? 0) };
}

/** Sets each scan beside what is saved of its stock. It ends early once `signal` is aborted. */
export async function previewsOf(scans: EnteredScan[], now: Date, signal?: AbortSignal): Promise<Preview[]> {
  const previews: Preview[] = [];
  const pause = pacer();
  for (const batch of batchesOf(scans)) {
    const [repeats, newest] = await Promise.all([
      findRepeats(batch, now),
      readNewestOf(batch.map(({ ticker }) => ticker)),
    ]);
    for (const scan of batch) {
      const last = newest[scan.ticker];
      previews.push({ scan, row: rowOf(scan, last), last, savedId: repeats.get(scan.ticker) });
      await pause();
    }
    if (signal?.aborted) break;
  }
  return previews;
}

export type Shares = {
  toSave: Preview[];
  repeats: Preview[];
  /** How many more there are than the free plan can save today. */
  beyondPlan: number;
};

/** The free plan takes the first rows, since choosing the best of them would need their ratings. */
export function shareOut(previews: Preview[], scansLeft: number): Shares {
  const fresh = previews.filter(({ savedId }) => savedId === undefined);
  return {
    toSave: fresh.slice(0, scansLeft),
    repeats: previews.filter(({ savedId }) => savedId !== undefined),
    beyondPlan: Math.max(0, fresh.length - scansLeft),
  };
}

/** As History ranks them: the doubtful after the sound, and in each a missing upside last. */
export function rankedByUpside(previews: Preview[]): Preview[] {
  const tier = ({ doubt, upsidePct }: ScanSummary) => (doubt ? 2 : 0) + (upsidePct === null ? 1 : 0);
  return [...previews].sort(
    ({ row: a }, { row: b }) => tier(a) - tier(b) || (b.upsidePct ?? 0) - (a.upsidePct ?? 0),
  );
}
