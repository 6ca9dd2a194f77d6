import { hasTickerHeading, tickerColumnsOf } from '@/features/ticker-lists/tickerColumns';
import { agreedAmong } from '@/services/figure-finder/units/columns';
import { MAX_ROWS, type TableRow } from '@/services/tables/readRows';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';

import { isBlank, writtenIn } from './cells';
import type { Grid, GridRow } from './grid';
import { conceptsOf, unitsIn } from './headings';

export const MAX_COLUMNS = 500;

const ROWS_WITH_TITLES = 30;
const ROWS_WITH_MENUS = 500;
const SLIPPED = 'Its cells do not line up with the headings.';

const filledIn = ({ cells }: TableRow) => cells.filter(Boolean);
const numbersAmong = (cells: string[]) => cells.filter((cell) => writtenIn(cell) !== null).length;
const figureNamesAmong = (cells: string[]) => cells.filter((cell) => conceptsOf(cell).length > 0).length;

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

function headingRowOf(rows: TableRow[]): number {
  const isCandidate = (at: number) => canBeHeadings(rows[at]!, rows.slice(at + 1, at + 20));
  const scores = rows.slice(0, ROWS_WITH_MENUS).map((row, at) => {
    const hasTicker = hasTickerHeading(row.cells);
    if (!(hasTicker || at < ROWS_WITH_TITLES) || !isCandidate(at)) return 0;
    // Three names are proof enough, and the first row that has them wins.
    return Math.min(3, figureNamesAmong(filledIn(row).slice(0, MAX_COLUMNS))) + (hasTicker ? 2 : 0);
  });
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

function bodyOf(headings: string[], rows: TableRow[]): GridRow[] {
  const body = rows.filter(
    (row) => row.isBroken || filledIn(row).length > 1 || row.cells.length >= headings.length,
  );
  const usualLength = agreedAmong(body.slice(0, ROWS_WITH_MENUS).map(({ cells }) => cells.length));
  const tickerAt = tickerColumnsOf(headings, [])?.ticker ?? -1;
  let isUnderOthers = false;
  return body.flatMap(({ number, cells, isBroken }) => {
    const hasNumbers = cells.some((cell) => /^\W{0,3}\d[\d.,]*\W{0,2}$/.test(cell));
    if (cells[tickerAt] === headings[tickerAt] || !hasNumbers) {
      const isRepeat = headings.every((heading, at) => heading === (cells[at] ?? ''));
      if (isRepeat || hasTickerHeading(cells)) {
        isUnderOthers = !isRepeat;
        return [];
      }
    }
    if (isUnderOthers)
      return [{ number, cells, problem: 'It stands under other headings than the first table’s.' }];
    const hasSlipped =
      isBroken ||
      cells.slice(headings.length).some(Boolean) ||
      cells.length !== (usualLength ?? cells.length);
    return [{ number, cells, ...(hasSlipped && { problem: SLIPPED }) }];
  });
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
    figureNamesAmong(tickers) < tickers.length / 2 &&
    figureNamesAmong(under.map(({ cells }) => cells[0] ?? '')) > 2;
  if (!isTurned) return rows;
  const lines = [
    ['Ticker', ...top.cells.slice(1)],
    ...under.filter((row) => filledIn(row).length > 1).map(({ cells }) => cells),
  ];
  return top.cells.map((_, at) => ({ number: at + 1, cells: lines.map((cells) => cells[at] ?? '') }));
}

/** The rows under the headings, or null when no row reads as headings. */
export function tableGrid(written: TableRow[]): Grid | null {
  // Without lines drawn in dashes.
  const rows = upright(written.filter(({ cells }) => cells.some((cell) => /[^-=+:| ]/.test(cell))));
  const at = headingRowOf(rows);
  const headings = rows[at]?.cells;
  if (!headings) return null;
  if (headings.length > MAX_COLUMNS)
    throw new ExplainedError(`That has more than the limit of ${MAX_COLUMNS} columns.`);

  const next = rows[at + 1];
  const units = isUnitRow(next) ? next.cells : [];
  const groups = groupsOver(rows[at - 1]?.number === rows[at]!.number - 1 ? rows[at - 1] : undefined);
  const body = bodyOf(headings, rows.slice(at + (units.length > 0 ? 2 : 1)));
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
