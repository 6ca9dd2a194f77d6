import { selectFirst, type Sql } from '@/services/database/database';

export const FREE_SCANS_PER_DAY = 5;
export const FREE_SCANS_USED = `You have used today’s ${FREE_SCANS_PER_DAY} free scans.`;

/** `day` is the local calendar date. */
export async function freeScansLeft(day: string): Promise<number> {
  const usage = await selectFirst<{ scansUsed: number }>('SELECT scansUsed FROM usage WHERE date = ?', [day]);
  return Math.max(0, FREE_SCANS_PER_DAY - (usage?.scansUsed ?? 0));
}

/** Counts one scan inside the transaction that saves it. False, with nothing counted, at the limit. */
export async function countFreeScan(sql: Sql, day: string): Promise<boolean> {
  const { changes } = await sql.runAsync(
    'INSERT INTO usage VALUES (?, 1) ON CONFLICT (date) DO UPDATE SET scansUsed = scansUsed + 1 WHERE scansUsed < ?',
    [day, FREE_SCANS_PER_DAY],
  );
  return changes > 0;
}
