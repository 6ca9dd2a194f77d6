import type { TableRow } from '@/services/tables/readRows';
import { pacer } from '@/utils/pacer';

import { rowTickerReader, type RowTicker } from './rowTickers';
import { hasTickerHeading, isVagueHeading, tickerColumnsOf } from './tickerColumns';

const TITLE_ROWS = 30;

const filled = ({ cells }: TableRow) => cells.filter(Boolean).length;
const hasNumber = ({ cells }: TableRow) => cells.some((cell) => /^\D{0,3}\d[\d.,\s]*\D{0,2}$/.test(cell));
const cellsOf = (rows: TableRow[]) => rows.map(({ cells }) => cells);

/** The places of the rows that head a block of tickers. */
function headingPlaces(rows: TableRow[]): number[] {
  const named = rows.flatMap((row, at) => (hasTickerHeading(row.cells) ? [at] : []));
  // A fund's own “Ticker Symbol: XMPL” is a title above its table.
  const hasWideHeading = named.some((at) => filled(rows[at]!) > 2);
  if (named.length > 0) return named.filter((at) => !hasWideHeading || filled(rows[at]!) > 2);
  const vague = rows
    .slice(0, TITLE_ROWS)
    .findIndex(
      (row, at) =>
        row.cells.some(isVagueHeading) &&
        !hasNumber(row) &&
        filled(row) >= filled(rows[at + 1] ?? row) &&
        tickerColumnsOf(row.cells, cellsOf(rows.slice(at + 1, at + 51))),
    );
  return vague < 0 ? [] : [vague];
}

/** The rows up to the heading of a block that has no tickers. */
function ownRows(heading: TableRow, rows: TableRow[]): TableRow[] {
  // Some statements label each row with its section, and say in the next cell whether it is a heading.
  if (/^header$/i.test(heading.cells[1] ?? '')) {
    const end = rows.findIndex(({ cells }) => cells[0] !== heading.cells[0] || cells[1] === heading.cells[1]);
    return end < 0 ? rows : rows.slice(0, end);
  }
  const end = rows.findIndex((row, at) => {
    const above = rows[at - 1];
    return above && row.number > above.number + 1 && hasNumber(above) && !hasNumber(row) && filled(row) > 2;
  });
  return end < 0 ? rows : rows.slice(0, end);
}

async function readBlock(heading: TableRow, rows: TableRow[]): Promise<RowTicker[]> {
  const columns = tickerColumnsOf(heading.cells, cellsOf(rows))!;
  const tickerOf = rowTickerReader(columns, cellsOf(rows));
  const symbolOf = (row: TableRow) => row.cells[columns.ticker] ?? '';
  const isInCapitals = rows.filter((row) => /[a-z]{2}/.test(symbolOf(row))).length < rows.length / 2;
  const usualCells = rows.map(filled).sort((a, b) => a - b)[rows.length >> 1] ?? 0;

  const read = (row: TableRow): RowTicker | null => {
    const text = symbolOf(row);
    const hasSlipped = columns.ticker > 0 && row.cells.slice(heading.cells.length).some(Boolean);
    if (row.isBroken || hasSlipped) return { reason: 'brokenRow', text: `row ${row.number}` };
    const found = tickerOf(row.cells);
    // A section's label, a subtotal or a footer stands in the tickers' column with little beside it.
    const isLabel = /[a-z]{2}/.test(text) && (text.length > 6 || (isInCapitals && filled(row) < usualCells));
    const isWord = /^[A-Z]{6,}$/.test(text) && filled(row) === 1 && usualCells > 2;
    return found?.ticker && !/[:.\d]/.test(text) && !/ [A-Z]{2} /.test(text) && (isLabel || isWord)
      ? { reason: 'name', text }
      : found;
  };

  const pause = pacer();
  const found = [];
  for (const [at, row] of rows.entries()) {
    if (at % 100 === 0) await pause();
    found.push(read(row));
  }
  return found.filter((item) => item !== null);
}

/** What stands in the ticker column of each block, and the first block's heading. Null when no heading names one. */
export async function tableTickers(
  rows: TableRow[],
): Promise<{ heading: TableRow; found: RowTicker[] } | null> {
  const places = headingPlaces(rows);
  if (places[0] === undefined) return null;
  const blocks = [];
  for (const [index, at] of places.entries())
    blocks.push(await readBlock(rows[at]!, ownRows(rows[at]!, rows.slice(at + 1, places[index + 1]))));
  return { heading: rows[places[0]]!, found: blocks.flat() };
}
