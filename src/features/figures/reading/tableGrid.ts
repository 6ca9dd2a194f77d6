import { hasTickerHeading } from '@/features/ticker-lists/tickerColumns';
import { agreedAmong } from '@/services/figure-finder/units/columns';
import { MAX_ROWS, type TableRow } from '@/services/tables/readRows';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { pacer } from '@/utils/pacer';

import { isBlank, writtenIn } from './cells';
import type { Grid, GridRow, Pause } from './grid';
import { conceptsOf, unitsIn } from './headings';

export const MAX_COLUMNS = 500;

const ENOUGH_NAMES = 3;
const ROWS_WITH_TITLES = 30;
const ROWS_WITH_MENUS = 500;
const ROWS_BETWEEN_PAUSES = 200;
const UNDER_OTHERS = 'It stands under other headings than the first table’s.';
const SLIPPED = 'Its cells do not line up with the headings.';

const filledIn = ({ cells }: TableRow) => cells.filter(Boolean);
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

async function headingRowOf(rows: TableRow[], pause: Pause): Promise<number> {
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
  const widest = widths.indexOf(Math.max(...widths));
  const isOverRows = widths.slice(widest + 1).filter((width) => width > 2).length > 1;
  return isOverRows && isCandidate(widest) && numbersAmong(filledIn(rows[widest]!)) === 0 ? widest : -1;
}

/** A second line of headings, such as "USD" under "Price" and "%" under "ROE". */
function isUnitRow(row: TableRow | undefined): row is TableRow {
  const isUnit = (cell: string) => /^(?:in|[\s()[\]%x.]|percent|ttm)*$/i.test(unitsIn(cell).rest);
  return (
    row !== undefined &&
    filledIn(row).every((cell) => isUnit(cell) && !isBlank(cell.replace(/^[%x$£€]$/, 'unit')))
  );
}

/** A group's heading stands over its first column alone. */
function groupsOver(row: TableRow | undefined): string[] {
  let group = '';
  const isTitle = !row || (filledIn(row).length === 1 && row.cells[0] !== '');
  return isTitle ? [] : row.cells.map((cell) => (group = cell || group));
}

async function bodyOf(headings: string[], rows: TableRow[], pause: Pause): Promise<GridRow[]> {
  // A footer is one short cell.
  const isRow = (row: TableRow) =>
    row.isBroken || row.cells.length >= headings.length || filledIn(row).length > 1;
  const usualLength = agreedAmong(
    rows
      .slice(0, ROWS_WITH_MENUS)
      .filter(isRow)
      .map(({ cells }) => cells.length),
  );
  const body: GridRow[] = [];
  let isUnderOthers = false;
  for (const [at, row] of rows.entries()) {
    if (at % ROWS_BETWEEN_PAUSES === 0) await pause();
    const { number, cells, isBroken } = row;
    const isRepeat = headings.every((heading, column) => heading === (cells[column] ?? ''));
    if (isRepeat || (!cells.some((cell) => /\d[.,]\d/.test(cell)) && hasTickerHeading(cells))) {
      isUnderOthers = !isRepeat;
    } else if (isRow(row)) {
      const hasSlipped =
        isBroken ||
        cells.slice(headings.length).some(Boolean) ||
        cells.length !== (usualLength ?? cells.length);
      body.push({ number, cells, problem: isUnderOthers ? UNDER_OTHERS : hasSlipped ? SLIPPED : undefined });
    }
  }
  return body;
}

/** With a stock to each column, as in a comparison, the columns become the rows. */
function upright(rows: TableRow[]): TableRow[] {
  const start = rows.slice(0, ROWS_WITH_TITLES).findIndex((row) => filledIn(row).length > 1);
  const [top, ...under] = rows.slice(start, start + MAX_COLUMNS);
  const tickers = top?.cells.slice(1).filter(Boolean) ?? [];
  const isTicker = (cell: string) => /^[A-Z][A-Z\d.:-]{0,15}$/.test(cell) && !/^(?:FY|Q\d|[TL]TM)/.test(cell);
  const isTurned =
    top !== undefined &&
    tickers.length > 1 &&
    tickers.every(isTicker) &&
    figureNamesAmong(tickers) < Math.min(ENOUGH_NAMES, tickers.length / 2) &&
    figureNamesAmong(under.map(({ cells }) => cells[0] ?? '')) > 2;
  if (!isTurned) return rows;
  const lines = [
    ['Ticker', ...top.cells.slice(1)],
    ...under.filter((row) => filledIn(row).length > 1).map(({ cells }) => cells),
  ];
  return top.cells.map((_, at) => ({ number: at + 1, cells: lines.map((cells) => cells[at] ?? '') }));
}

/** The rows under the headings, or null when no row reads as headings. */
export async function tableGrid(written: TableRow[]): Promise<Grid | null> {
  const pause = pacer();
  // Without lines drawn in dashes.
  const rows = upright(written.filter(({ cells }) => cells.some((cell) => /[^-=+:| ]/.test(cell))));
  const at = await headingRowOf(rows, pause);
  const headings = rows[at]?.cells;
  if (!headings) return null;
  if (headings.length > MAX_COLUMNS)
    throw new ExplainedError(`That has more than the limit of ${MAX_COLUMNS} columns.`);

  const next = rows[at + 1];
  const units = isUnitRow(next) ? next.cells : [];
  const groups = groupsOver(rows[at - 1]?.number === rows[at]!.number - 1 ? rows[at - 1] : undefined);
  const body = await bodyOf(headings, rows.slice(at + (units.length > 0 ? 2 : 1)), pause);
  if (body.filter(({ problem }) => !problem).length > MAX_ROWS)
    throw new ExplainedError(`That has more than the limit of ${numberText(MAX_ROWS)} rows.`);
  return {
    kind: 'table',
    columns: headings.map((heading, column) => ({
      heading: units[column] ? `${heading} (${units[column].replace(/[()]/g, '')})` : heading,
      above: groups[column],
    })),
    rows: body,
    notes: rows.slice(0, at).flatMap((row) => (filledIn(row).length <= 2 ? [filledIn(row).join(' ')] : [])),
  };
}
