import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { ExplainedError } from '@/utils/explainedError';

import { askToKeepStorage } from './keepStorage';
import { MIGRATIONS } from './migrations';
import { NEWER_DATABASE, storageFailure } from './storageFailure';

const FILE_NAME = 'stock-rating.db';

export type Sql = Pick<SQLiteDatabase, 'getAllAsync' | 'getFirstAsync' | 'runAsync' | 'execAsync'>;

let connection: SQLiteDatabase | null = null;
let isMigrated = false;
let firstFailure: unknown;
let queue: Promise<unknown> = Promise.resolve();

/** One piece of work at a time: statements that overlap a transaction would become part of it. */
function enqueue<T>(work: () => Promise<T>): Promise<T> {
  const result = queue.then(work).catch((error) => Promise.reject(storageFailure(error)));
  queue = result.catch(() => undefined);
  return result;
}

async function atomically<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this second failure would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  const version =
    (await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new ExplainedError(NEWER_DATABASE);
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await atomically(sql, () => sql.execAsync(steps.join(';')));
}

async function connect(): Promise<SQLiteDatabase> {
  try {
    const database = await openDatabaseAsync(FILE_NAME);
    firstFailure = undefined;
    return database;
  } catch (error) {
    // In a browser, only the first failure names its cause.
    firstFailure ??= error;
    throw firstFailure;
  }
}

async function opened(): Promise<Sql> {
  connection ??= await connect();
  if (!isMigrated) {
    // One tab holds the file anyway, and the lock spares each query a look at the disk.
    // A page is slow to read there, so the cache is sized for the lists of 5,000 stocks.
    if (process.env.EXPO_OS === 'web')
      await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -8000');
    await migrate(connection);
  }
  isMigrated = true;
  return connection;
}

export function selectAll<Row>(query: string, params: SQLiteBindValue[] = []): Promise<Row[]> {
  return enqueue(async () => (await opened()).getAllAsync<Row>(query, params));
}

export async function selectFirst<Row>(query: string, params: SQLiteBindValue[] = []): Promise<Row | null> {
  return (await selectAll<Row>(query, params))[0] ?? null;
}

/** Runs one statement, and gives the number of rows it changed. */
export function change(statement: string, params: SQLiteBindValue[] = []): Promise<number> {
  return enqueue(async () => (await (await opened()).runAsync(statement, params)).changes);
}

/** All of `work` is stored, or none of it. */
export function transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
  return enqueue(async () => {
    const sql = await opened();
    askToKeepStorage();
    return atomically(sql, () => work(sql));
  });
}

async function close(): Promise<void> {
  await (connection ?? (await connect())).closeAsync();
  connection = null;
  isMigrated = false;
}

/** Removes the file itself, which also works when it is damaged and leaves no deleted rows behind. */
export function eraseDatabase(): Promise<void> {
  return enqueue(async () => {
    await close();
    await deleteDatabaseAsync(FILE_NAME);
  });
}
