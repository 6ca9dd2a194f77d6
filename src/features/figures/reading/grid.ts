/** A column before its meaning is known. */
export type GridColumn = {
  heading: string;
  /** What to read it as, where the heading is a description and no name. */
  name?: string;
  /** A group's heading or a section's title, which can make it a forecast or another company's. */
  above?: string;
  /** Why its cells may not belong to its heading, as a sentence. */
  doubt?: string;
};

export type GridRow = { number: number; cells: string[]; problem?: string };

/** A table, or a copied page as a table of one row. `notes` are the lines that stand around the figures. */
export type Grid = { kind: 'table' | 'page'; columns: GridColumn[]; rows: GridRow[]; notes: string[] };

/** Awaited often in long work, to let the screen draw. */
export type Pause = () => Promise<void>;

export const looksLikeTicker = (cell: string) =>
  /^(?:[A-Z]+:)?[A-Z][A-Z\d]{0,9}(?:[-./ ][A-Z]{1,4})?$/.test(cell);
