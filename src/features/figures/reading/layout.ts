import type { Column } from './columns';
import type { Evidence } from './evidence';
import type { Grid } from './grid';
import type { Choice, FigureName } from './types';

/** A sheet's columns, and the rows from all over it by which they are judged. */
export type Layout = Pick<Grid, 'kind' | 'notes'> & {
  columns: Column[];
  /** As written, by their place in a row. */
  headings: string[];
  sample: string[][];
  evidence: Evidence;
};

/** A column that may be a figure. With no doubt, it is. */
export type Candidate = { column: Column; doubt?: string };

/** With no doubt, the first choice is sure. `isUnitOnly`: the column is sure, and only its unit is open. */
export type Finding = { choices: Choice[]; doubt?: string; isUnitOnly?: boolean };

export type Findings = Record<FigureName, Finding>;

export const MOST_CANDIDATES = 4;
export const OTHER_MEANING = 'Its name may mean something else.';

export const columnAt = ({ columns }: Layout, key?: string) => columns.find((column) => column.key === key);
