// Finds a table's headings among its titles, and the lines above and below that belong to them.
import { hasTickerHeading } from '@/features/ticker-lists/tickerColumns';
import type { TableRow } from '@/services/tables/readRows';

import { isBlank, writtenIn } from './cells';
import { looksLikeTicker, type Pause } from './grid';
import { conceptsOf, unitsIn } from './headings';

export const MAX_COLUMNS = 500;

const ENOUGH_NAMES = 3;
const ROWS_WITH_TITLES = 30;
const ROWS_WITH_MENUS = 500;

export const filledIn = ({ cells }: TableRow) => cells.filter(Boolean);
const numbersAmong = (cells: string[]) => cells.filter((cell) => writtenIn(cell) !== null).length;

/** Counted no further than is proof enough. */
function figureNamesAmong(cells: string[]): number {
  let count = 0;
  cells.slice(0, MAX_COLUMNS).some((cell) => conceptsOf(cell).length > 0 && (count += 1) === ENOUGH_NAMES);
  return count;
}

/** Words over numbers. A line of a page has as many values as labels. */
function canBeHeadings(row: TableRow, under: TableRow[]): boolean {
  const filled = filledIn(row);
  const isOverNumbers = under.length === 0 || under.some(({ cells }) => numbersAmong(cells) > 0);
  return (
    filled.length > 1 &&
    numbersAmong(filled) <= filled.length / 4 &&
    (isOverNumbers || hasTickerHeading(filled))
  );
}

/** −1 when no row reads as headings. */
export async function headingRowOf(rows: TableRow[], pause: Pause): Promise<number> {
  const isCandidate = (at: number) => canBeHeadings(rows[at]!, rows.slice(at + 1, at + 20));
  const scores: number[] = [];
  for (const [at, row] of rows.slice(0, ROWS_WITH_MENUS).entries()) {
    const hasTicker = hasTickerHeading(row.cells);
    const isWeighed = (hasTicker || at < ROWS_WITH_TITLES) && isCandidate(at);
    const names = isWeighed ? Math.min(ENOUGH_NAMES, figureNamesAmong(filledIn(row))) : 0;
    if (hasTicker && names === ENOUGH_NAMES) return at;
    scores.push(names + (isWeighed && hasTicker ? 2 : 0));
    await pause();
  }
  const best = Math.max(0, ...scores);
  if (best >= 2) return scores.indexOf(best);
  // Headings in another language, for the user to pick from.
  const widths = rows.slice(0, ROWS_WITH_TITLES).map((row) => filledIn(row).length);
  // The heading over the rows' numbers may be empty.
  const widest = widths.findIndex((width) => width >= Math.max(3, ...widths) - 1);
  const isOverRows = widths.slice(widest + 1).filter((width) => width > 2).length > 1;
  return widest >= 0 && isOverRows && isCandidate(widest) && numbersAmong(filledIn(rows[widest]!)) === 0
    ? widest
    : -1;
}

/** A second line of headings, such as "USD" under "Price" and "%" under "ROE". */
export function isUnitRow(row: TableRow | undefined): row is TableRow {
  const isUnit = (cell: string) => /^(?:in|[\s()[\]%x.]|percent|ttm)*$/i.test(unitsIn(cell).rest);
  return (
    row !== undefined &&
    filledIn(row).every((cell) => isUnit(cell) && !isBlank(cell.replace(/^[%x$£€]$/, 'unit')))
  );
}

/** A group's heading stands over its first column alone. */
export function groupsOver(row: TableRow | undefined): string[] {
  let group = '';
  const isTitle = !row || (filledIn(row).length === 1 && row.cells[0] !== '');
  return isTitle ? [] : row.cells.map((cell) => (group = cell || group));
}

/** With a stock to each column, as in a comparison, the columns become the rows. */
export function upright(rows: TableRow[]): TableRow[] {
  const start = rows.slice(0, ROWS_WITH_TITLES).findIndex((row) => filledIn(row).length > 1);
  const [top, ...under] = rows.slice(start, start + MAX_COLUMNS);
  const tickers = top?.cells.slice(1).filter(Boolean) ?? [];
  const isTicker = (cell: string) => looksLikeTicker(cell) && !/^(?:FY|Q\d|[TL]TM)/.test(cell);
  const labels = under.map(({ cells }) => cells[0] ?? '');
  const isTurned =
    top !== undefined &&
    tickers.length > 1 &&
    tickers.every(isTicker) &&
    figureNamesAmong(tickers) < Math.min(ENOUGH_NAMES, tickers.length / 2) &&
    figureNamesAmong(labels) === ENOUGH_NAMES &&
    labels.filter(looksLikeTicker).length < labels.length * 0.7;
  if (!isTurned) return rows;
  const lines = [
    ['Ticker', ...top.cells.slice(1)],
    ...under.filter((row) => filledIn(row).length > 1).map(({ cells }) => cells),
  ];
  return top.cells.map((_, at) => ({ number: at + 1, cells: lines.map((cells) => cells[at] ?? '') }));
}
