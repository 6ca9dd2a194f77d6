import { SHORT_NOTICE } from '@/features/disclaimer/wording';
import { decodeScan } from '@/features/saved-scans/scanCodec';
import { selectAll } from '@/services/database/database';
import { exportFiles } from '@/services/files/exportFiles';
import { readPreference } from '@/services/preferences';
import { DISTINCTIVE_LENGTH, holdsKey } from '@/services/provider/gateway/keyEchoes';
import { readSecret } from '@/services/secrets/secrets';
import { services } from '@/services/wiring';
import { ExplainedError, explainFailure } from '@/utils/explainedError';
import { shaped } from '@/utils/shape';
import { localDay } from '@/utils/time';

import {
  BACKUP_LIMIT,
  BACKUP_OF,
  BACKUP_VERSION,
  lineOf,
  MAX_BACKUP_BYTES,
  noCounts,
  TABLE_NAMES,
  TABLES,
  withLine,
  type BackupCounts,
} from './backupFormat';

const SCANS_AT_ONCE = 250;
const UNWRITABLE = 'The backup could not be written or shared. This device’s storage may be full.';

export type MadeBackup = {
  fileName: string;
  counts: BackupCounts;
  damaged: number;
  isProfileLeftOut: boolean;
};

function backupFile(name: string) {
  const file = exportFiles.draft({ name, mimeType: 'text/plain', uti: 'public.plain-text' });
  const counts = noCounts();
  let [checksum, bytes] = [0, 0];

  async function write(lines: string[]): Promise<void> {
    const text = lines.map((line) => `${line}\n`).join('');
    checksum = lines.reduce(withLine, checksum);
    bytes += new TextEncoder().encode(text).length;
    // A file that could not be restored would be worse than none.
    if (bytes > MAX_BACKUP_BYTES)
      throw new ExplainedError(`Your data is past ${BACKUP_LIMIT}. Delete some scans and try again.`);
    await explainFailure(UNWRITABLE, () => file.append(text));
  }

  return {
    counts,
    write,
    add(kind: keyof BackupCounts, records: string[]): Promise<void> {
      counts[kind] += records.length;
      return write(records.map((json) => lineOf(kind, json)));
    },
    async finish(): Promise<void> {
      await write([JSON.stringify({ checksum })]);
      await explainFailure(UNWRITABLE, file.share);
    },
    discard: () => file.discard().catch(() => undefined),
  };
}

/** Gives how many records were damaged, and so left out. */
async function addScans(
  file: ReturnType<typeof backupFile>,
  key: string,
  onProgress: (scans: number) => void,
) {
  // An earlier release stored a key that the provider had echoed.
  const withoutKey = (record: string) =>
    key.length >= DISTINCTIVE_LENGTH ? record.replaceAll(key, '') : record;
  let [after, damaged] = [0, 0];
  for (;;) {
    const rows = await selectAll<{ seq: number; record: string }>(
      "SELECT seq, ifnull(record, '') AS record FROM scans LEFT JOIN scanRecords USING (seq) WHERE seq > ? ORDER BY seq LIMIT ?",
      [after, SCANS_AT_ONCE],
    );
    if (rows.length === 0) return damaged;
    const sound = rows.map(({ record }) => withoutKey(record)).filter((record) => decodeScan(record));
    await file.add('scans', sound);
    onProgress(file.counts.scans);
    damaged += rows.length - sound.length;
    after = rows.at(-1)!.seq;
  }
}

/** Writes everything but the key, the entitlement and the day's counts to one file, and offers it to the user. */
export async function makeBackup(onProgress: (scans: number) => void = () => {}): Promise<MadeBackup> {
  const now = services.now();
  const fileName = `stock-rating-backup-${localDay(now)}.txt`;
  const key = (await readSecret<{ key: string }>('providerKey'))?.key ?? '';
  const profile = await readPreference('providerProfile');
  const isProfileLeftOut = profile !== null && holdsKey(profile, key);
  const file = backupFile(fileName);
  try {
    const heading = {
      backupOf: BACKUP_OF,
      version: BACKUP_VERSION,
      madeAt: now.toISOString(),
      notice: SHORT_NOTICE,
    };
    await file.write([JSON.stringify(heading)]);
    let damaged = await addScans(file, key, onProgress);
    for (const table of TABLE_NAMES) {
      const rows = await selectAll(`SELECT ${Object.keys(TABLES[table])} FROM ${table} ORDER BY rowid`);
      const sound = rows.filter(shaped<object>(TABLES[table]));
      await file.add(
        table,
        sound.map((row) => JSON.stringify(row)),
      );
      damaged += rows.length - sound.length;
    }
    // A price that has recovered no longer shows that it was at a stock's Halal edge.
    const rechecks = await selectAll<{ ticker: string }>('SELECT ticker FROM stocks WHERE needsRecheck');
    await file.add(
      'rechecks',
      rechecks.map(({ ticker }) => JSON.stringify(ticker)),
    );
    if (profile !== null && !isProfileLeftOut) await file.add('profile', [JSON.stringify(profile)]);
    await file.finish();
    return { fileName, counts: file.counts, damaged, isProfileLeftOut };
  } catch (error) {
    await file.discard();
    throw error;
  }
}
