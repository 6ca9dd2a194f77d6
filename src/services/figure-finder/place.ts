import type { Period } from './periods';
import type { Row } from './rows';

/** Rows by date, whatever their shape in the reply. */
export type Table = {
  /** The same for figures that share their dates. */
  id: string;
  /** Expressions: the rows as they come, a row's date, and the rows from oldest to newest. */
  rows: string;
  date: string;
  sorted: string;
  /** The newest few rows and their dates, newest first. */
  recent: unknown[];
  times: number[];
  /** Of a long table, the rows of its last eight months. */
  lately?: unknown[];
  period?: Period;
};

/** A value in a reply, with an expression that finds it again for any company on any day. */
export type Place = {
  request: string;
  path: string;
  value: unknown;
  /** The keys and labels that lead to it, its own last. */
  trail: string[];
  /** The object that holds it. */
  record?: Row;
  /** Set within the newest row of a table. */
  table?: Table;
  /** What the rows around it say that they cover. */
  period?: Period;
  /** The nearest list of dates, for lists of figures that run beside it. */
  axis?: { path: string; dates: unknown[] };
  /** Reached by a guess, such as the first of several rows. */
  guessed?: boolean;
};

export function stepInto(place: Place, steps: string, value: unknown, name?: string): Place {
  return {
    ...place,
    path: place.path + steps,
    value,
    trail: name === undefined ? place.trail : [...place.trail, name],
  };
}
