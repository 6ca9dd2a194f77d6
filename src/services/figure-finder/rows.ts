export type Row = Record<string, unknown>;

export const isRecord = (value: unknown): value is Row =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const MOST_COLUMNS = 300;

export const columnsOf = (row: Row) => Object.keys(row).slice(0, MOST_COLUMNS);
