import { hasTickerHeading, isTickerHeading } from '@/features/ticker-lists/tickerColumns';
import { agreedAmong } from '@/services/figure-finder/units/columns';
import { MAX_ROWS, type TableRow } from '@/services/tables/readRows';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { pacer } from '@/utils/pacer';

import { looksLikeTicker, type Grid, type GridRow, type Pause } from './grid';
import { conceptsOf } from './headings';
import { filledIn, groupsOver, headingRowOf, isUnitRow, MAX_COLUMNS, upright } from './tableHeadings';

const ROWS_MEASURED = 500;
const ROWS_BETWEEN_PAUSES = 200;
const FORECAST_TITLE = /^.{0,30}\b(?:estimates|forecasts?|forward)\b.{0,30}$/i;
const UNDER_OTHERS = 'It stands under other headings than the first table’s.';
const SLIPPED = 'Its cells do not line up with the headings.';
const ALL_SHORT = 'Every row has fewer cells than there are headings, so a column may be missing.';

async function bodyOf(headings: string[], rows: TableRow[], pause: Pause): Promise<GridRow[]> {
  // A footer is one short cell.
  const isRow = (row: TableRow) =>
    row.isBroken || row.cells.length >= headings.length || filledIn(row).length > 1;
  const usualLength = agreedAmong(
    rows
      .slice(0, ROWS_MEASURED)
      .filter(isRow)
      .map(({ cells }) => cells.length),
  );
  const isUsual = (length: number) =>
    usualLength === undefined || (length >= usualLength && length <= Math.max(usualLength, headings.length));
  const body: GridRow[] = [];
  let isUnderOthers = false;
  for (const [at, row] of rows.entries()) {
    if (at % ROWS_BETWEEN_PAUSES === 0) await pause();
    const { number, cells, isBroken } = row;
    const isRepeat = headings.every((heading, column) => heading === (cells[column] ?? ''));
    if (isRepeat || (!cells.some((cell) => /\d[.,]\d/.test(cell)) && hasTickerHeading(cells))) {
      isUnderOthers = !isRepeat;
    } else if (isRow(row)) {
      const hasSlipped = isBroken || cells.slice(headings.length).some(Boolean) || !isUsual(cells.length);
      body.push({ number, cells, problem: isUnderOthers ? UNDER_OTHERS : hasSlipped ? SLIPPED : undefined });
    }
  }
  return body;
}

/** An empty heading over the tickers is lost when the text is trimmed, and some programs never write it. */
function withFirstHeading(headings: string[], under: TableRow[]): string[] {
  const isLabelled = ({ cells }: TableRow) =>
    cells.length === headings.length + 1 && looksLikeTicker(cells[0] ?? '');
  const rows = under.slice(0, ROWS_MEASURED);
  const isLost =
    !hasTickerHeading(headings) && rows.some(({ cells }) => cells.at(-1)) && rows.every(isLabelled);
  return isLost ? ['', ...headings] : headings;
}

/** A last column of notes can be empty all the way down, but hardly one of figures. */
function lacksColumn(headings: string[], body: GridRow[]): boolean {
  const longest = body.reduce((length, { cells }) => Math.max(length, cells.length), 0);
  return headings
    .slice(longest)
    .some((heading) => conceptsOf(heading).some((concept) => concept !== 'range52'));
}

/** A second line of headings, such as "Forward" under "P/E", has words alone and nothing under the tickers'. */
function continuesHeadings(top: TableRow, next: TableRow): boolean {
  const hasNoTicker = top.cells.some((cell, column) => isTickerHeading(cell) && !next.cells[column]);
  return (
    hasNoTicker && filledIn(next).length > 1 && !next.cells.some((cell) => /^\W*\d[\d.,]*\W*$/.test(cell))
  );
}

/** The rows under the headings, or null when no row reads as headings. */
export async function tableGrid(written: TableRow[]): Promise<Grid | null> {
  const pause = pacer();
  // Without lines drawn in dashes.
  const rows = upright(written.filter(({ cells }) => cells.some((cell) => /[^-=+:| ]/.test(cell))));
  const at = await headingRowOf(rows, pause);
  const [above, top, next] = [rows[at - 1], rows[at], rows[at + 1]];
  if (!top) return null;
  if (top.cells.length > MAX_COLUMNS)
    throw new ExplainedError(`That has more than the limit of ${MAX_COLUMNS} columns.`);

  const units = next && (isUnitRow(next) || continuesHeadings(top, next)) ? next.cells : [];
  const groups = groupsOver(above?.number === top.number - 1 ? above : undefined);
  const under = rows.slice(at + (units.length > 0 ? 2 : 1));
  const headings = withFirstHeading(top.cells, under);
  const body = await bodyOf(headings, under, pause);
  if (body.filter(({ problem }) => !problem).length > MAX_ROWS)
    throw new ExplainedError(`That has more than the limit of ${numberText(MAX_ROWS)} rows.`);
  const doubt = lacksColumn(headings, body) ? ALL_SHORT : undefined;
  const notes = rows
    .slice(0, at)
    .flatMap((row) => (filledIn(row).length <= 2 ? [filledIn(row).join(' ')] : []));
  const forecastTitle = notes.find((note) => FORECAST_TITLE.test(note));
  return {
    kind: 'table',
    columns: headings.map((heading, column) => ({
      heading: units[column] ? `${heading} (${units[column].replace(/[()]/g, '')})` : heading,
      above: groups[column] ?? (conceptsOf(heading).includes('price') ? undefined : forecastTitle),
      doubt,
    })),
    rows: body,
    notes,
  };
}
