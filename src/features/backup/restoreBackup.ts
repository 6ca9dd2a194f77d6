import { insertScans } from '@/features/saved-scans/saveScans';
import { deleteAllScans } from '@/features/saved-scans/scanHistory';
import { transaction, type Sql } from '@/services/database/database';
import { pickFile } from '@/services/files/pickFile';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { pacer } from '@/utils/pacer';

import { BACKUP_LIMIT, MAX_BACKUP_BYTES, TABLE_NAMES, TABLES } from './backupFormat';
import { finishRestore } from './finishRestore';
import { checkBackup, recordsOf, type BackupRecord, type CheckedBackup } from './readBackup';

const SCANS_AT_ONCE = 50;
// What was known about the records that go.
const OUTDATED = ['roundStocks', 'priceChecks', 'restoredProfile'];

/** Null if the user picks no file. */
export async function pickBackup(): Promise<CheckedBackup | null> {
  const file = await pickFile(MAX_BACKUP_BYTES, `That file is past ${BACKUP_LIMIT}. Nothing was changed.`);
  return file && checkBackup(file.bytes);
}

async function replaceRecords(sql: Sql, backup: CheckedBackup, onProgress: (scans: number) => void) {
  await sql.execAsync([...OUTDATED, ...TABLE_NAMES].map((table) => `DELETE FROM ${table}`).join(';'));
  await deleteAllScans(sql);

  const pause = pacer();
  const waiting: Extract<BackupRecord, { kind: 'scans' }>[] = [];
  let restored = 0;
  const insertWaiting = async () => {
    restored += waiting.length;
    await insertScans(sql, waiting.splice(0));
    onProgress(restored);
    await pause();
  };

  let profile: string | null = null;
  for (const record of recordsOf(backup)) {
    if (record.kind === 'scans') waiting.push(record);
    if (waiting.length >= (record.kind === 'scans' ? SCANS_AT_ONCE : 1)) await insertWaiting();
    if (record.kind === 'profile') profile = record.text;
    else if (record.kind === 'rechecks')
      await sql.runAsync('UPDATE stocks SET needsRecheck = TRUE WHERE ticker = ?', [record.ticker]);
    else if (record.kind !== 'scans') {
      const columns = Object.keys(TABLES[record.kind]);
      await sql.runAsync(
        `INSERT INTO ${record.kind} (${columns}) VALUES (${columns.map(() => '?')})`,
        columns.map((column) => record.row[column] ?? null),
      );
    }
  }
  await insertWaiting();
  await sql.runAsync('INSERT INTO restoredProfile (profile) VALUES (?)', [profile]);
}

/** Replaces everything in one transaction, once every request under way has been called off. */
export async function restoreBackup(backup: CheckedBackup, onProgress: (scans: number) => void = () => {}) {
  await endGateway(() => transaction((sql) => replaceRecords(sql, backup, onProgress)));
  await finishRestore();
}
