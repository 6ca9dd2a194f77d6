import { decodeScan } from '@/features/saved-scans/scanCodec';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { fileText } from '@/services/files/fileText';
import { readSavedProfile } from '@/services/provider/profile/readProfile';
import { ExplainedError } from '@/utils/explainedError';
import { pacer } from '@/utils/pacer';
import { isMoment, shaped } from '@/utils/shape';

import {
  BACKUP_OF,
  BACKUP_VERSION,
  noCounts,
  TABLES,
  withLine,
  type BackupCounts,
  type Table,
} from './backupFormat';

const LINE_END = 0x0a;
const LONGEST_LINE = 1e6;

export type CheckedBackup = { bytes: Uint8Array; madeAt: string; counts: BackupCounts };

export type BackupRecord =
  | { kind: 'scans'; scan: Scan; record: string }
  | { kind: 'rechecks'; ticker: string }
  | { kind: 'profile'; text: string }
  | { kind: Table; row: Record<string, string | number | null> };

const refusal = (cause: string) => new ExplainedError(`${cause} Nothing was changed.`);
const damaged = () => refusal('That backup is damaged, or has been edited.');

function* linesOf(bytes: Uint8Array): Generator<string> {
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(LINE_END, start);
    const end = Math.min(found < 0 ? bytes.length : found, start + LONGEST_LINE);
    const line = fileText(bytes.subarray(start, end)).trimEnd();
    if (line !== '') yield line;
    start = end + 1;
  }
}

const kindOf = (line: string) => /^\{"(\w+)":/.exec(line)?.[1] ?? '';

function parsed(json: string) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function madeAtOf(firstLine: string): string {
  const heading = parsed(firstLine);
  if (heading?.backupOf !== BACKUP_OF)
    throw refusal('That file is not a backup from this app. An export cannot be restored.');
  if (heading.version > BACKUP_VERSION)
    throw refusal('That backup comes from a newer version of this app. Update the app to restore it.');
  if (heading.version !== BACKUP_VERSION || !isMoment(heading.madeAt)) throw damaged();
  return heading.madeAt;
}

function recordOf(line: string): BackupRecord {
  const kind = kindOf(line);
  const json = line.slice(`{"${kind}":`.length, -1);
  const scan = kind === 'scans' && decodeScan(json);
  if (scan) return { kind: 'scans', scan, record: json };
  const value = parsed(json);
  if (kind === 'rechecks' && typeof value === 'string') return { kind, ticker: value };
  if (kind === 'profile' && typeof value === 'string' && readSavedProfile(value).value)
    return { kind, text: value };
  if (Object.hasOwn(TABLES, kind) && shaped<object>(TABLES[kind as Table])(value))
    return { kind: kind as Table, row: value as never };
  throw damaged();
}

/** The records of a backup that has been checked. One of the wrong shape stops the restore. */
export function* recordsOf({ bytes }: CheckedBackup): Generator<BackupRecord> {
  for (const line of linesOf(bytes))
    if (!['backupOf', 'checksum'].includes(kindOf(line))) yield recordOf(line);
}

/** Counts what a backup holds, and refuses one that is cut short, edited or newer. */
export async function checkBackup(bytes: Uint8Array): Promise<CheckedBackup> {
  const lines = linesOf(bytes);
  const first = lines.next().value ?? '';
  const madeAt = madeAtOf(first);
  const counts = noCounts();
  const pause = pacer();
  let checksum = withLine(0, first);
  for (const line of lines) {
    const kind = kindOf(line);
    if (kind === 'checksum') {
      if (parsed(line)?.checksum !== checksum || !lines.next().done) throw damaged();
      return { bytes, madeAt, counts };
    }
    if (Object.hasOwn(counts, kind)) counts[kind as keyof BackupCounts] += 1;
    checksum = withLine(checksum, line);
    await pause();
  }
  throw refusal('That backup is cut short, as when a copy or download is stopped.');
}
