import type { Sql } from '@/services/database/database';

export type TableRow = Record<string, string | number | null>;

type Table = 'holdings' | 'alerts' | 'quotes' | 'priceChecks';

/** The row's keys name the columns, so they come from the code or the table and never from a person. */
export async function insertRow(
  sql: Sql,
  table: Table,
  row: TableRow,
  onConflict: 'IGNORE' | 'REPLACE',
): Promise<void> {
  const columns = Object.keys(row);
  await sql.runAsync(
    `INSERT OR ${onConflict} INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    Object.values(row),
  );
}
