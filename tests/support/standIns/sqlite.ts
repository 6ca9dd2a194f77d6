// expo-sqlite's async API over real SQLite. `device.databases` holds each file; a test may put bytes there.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { device } from '../device';

let engine;

export async function openDatabaseAsync(name) {
  const { Database } = await (engine ??= initSqlJs());
  const stored = device.databases.get(name);
  const file = stored instanceof Database ? stored : new Database(stored);
  device.databases.set(name, file);

  async function rowsOf(statement, params) {
    const [pattern, message] = device.broken.sql ?? [];
    if (pattern?.test(statement)) throw new Error(message);
    const [{ columns, values } = { columns: [], values: [] }] = file.exec(statement, params);
    return values.map((row) => Object.fromEntries(columns.map((column, i) => [column, row[i]])));
  }

  return {
    execAsync: async (statement) => void (await rowsOf(statement)),
    getAllAsync: rowsOf,
    getFirstAsync: async (statement, params) => (await rowsOf(statement, params))[0] ?? null,
    async runAsync(statement, params) {
      await rowsOf(statement, params);
      const [[changes, lastInsertRowId]] = file.exec('SELECT changes(), last_insert_rowid()')[0].values;
      return { changes, lastInsertRowId };
    },
    closeAsync: async () => undefined,
  };
}

export async function deleteDatabaseAsync(name) {
  if (!device.databases.delete(name)) throw new Error(`Database ${name} not found`);
}
