// In batches, so that a long history is never in memory whole and never holds the screen for long.
import type { ListView } from '@/features/saved-scans/listView';
import { countScans } from '@/features/saved-scans/scanHistory';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { readMatchingIds } from '@/features/saved-scans/stockLists';
import { readScansAfter, readScansById } from '@/features/saved-scans/wholeScans';
import { selectAll } from '@/services/database/database';

const BATCH_SIZE = 250;

/** A null scan is a damaged record. */
export type TakeScans = (scans: (Scan | null)[], total: number) => Promise<void>;

export async function readEveryScan(take: TakeScans): Promise<void> {
  const total = await countScans();
  let rows = await readScansAfter(0, BATCH_SIZE);
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    await take(
      rows.map(({ scan }) => scan),
      total,
    );
    rows = await readScansAfter(last.seq, BATCH_SIZE);
  }
}

export async function readMatches(view: ListView, take: TakeScans): Promise<void> {
  const ids = await readMatchingIds(view);
  for (let start = 0; start < ids.length; start += BATCH_SIZE)
    await take(await readScansById(ids.slice(start, start + BATCH_SIZE)), ids.length);
}

export async function readIdsToRecheck(): Promise<Set<string>> {
  const rows = await selectAll<{ id: string }>(
    'SELECT id FROM stocks JOIN scans ON seq = newestSeq WHERE needsRecheck',
  );
  return new Set(rows.map(({ id }) => id));
}
