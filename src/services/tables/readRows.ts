import { parse, type ParseResult, type Parser } from 'papaparse';

import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { pacer } from '@/utils/pacer';

import { MAX_TABLE_BYTES, TABLE_TOO_LARGE } from './tableText';

export const MAX_ROWS = 20_000;

/** `number` is the row's as a spreadsheet shows it. A broken row has a quote left open, so its cells may have slipped. */
export type TableRow = { number: number; cells: string[]; isBroken?: boolean };

// Titles, headings and footers, on top of the rows themselves.
const ROOM_AROUND_ROWS = 50;
// On a tie the earlier wins: names and numbers hold commas, but seldom tabs.
const SEPARATORS = ['\t', ';', '|', ','];
const STATED_SEPARATOR = /^"?sep=(.)"?\n/i;
const SAMPLE = { characters: 200_000, rows: 60 };
const CHUNK_CHARACTERS = 50_000;

/** The one that cuts the most rows alike. The library's own guess is thrown by title rows and decimal commas. */
function separatorOf(text: string): string {
  const unquoted = text.slice(0, SAMPLE.characters).replace(/"[^"]*"/g, '');
  const lines = unquoted.split('\n', SAMPLE.rows);
  const scores = SEPARATORS.map((delimiter) => {
    const widths = lines.map((line) => line.split(delimiter).length);
    const rowsAsWide = (width: number) => widths.filter((other) => other === width).length;
    return Math.max(0, ...widths.map((width) => (width > 1 ? rowsAsWide(width) : 0)));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

// A spreadsheet keeps leading zeros by writing ="0700".
const tidyCell = (cell: string) => (cell[0] === '=' ? cell.replace(/^="(.*)"$/, '$1') : cell).trim();

function keep(rows: TableRow[], row: TableRow): void {
  const cells = row.cells.map(tidyCell);
  if (cells.some(Boolean)) rows.push({ ...row, cells });
  if (rows.length > MAX_ROWS + ROOM_AROUND_ROWS)
    throw new ExplainedError(`That has more than the limit of ${numberText(MAX_ROWS)} rows.`);
}

/** Null when a quote is left open, which would swallow the rows after it. */
function rowsOfWhole(text: string, delimiter: string): Promise<TableRow[] | null> {
  const rows: TableRow[] = [];
  const pause = pacer();
  let number = 0;
  return new Promise((resolve, reject) => {
    const take = async ({ data, errors }: ParseResult<string[]>, parser: Parser) => {
      // A chunk's unfinished last row is parsed again with the next.
      if (errors.some(({ row = 0 }) => row < data.length)) return resolve(null);
      for (const cells of data) keep(rows, { number: (number += 1), cells });
      await pause();
      parser.resume();
    };
    const chunk = (result: ParseResult<string[]>, parser: Parser) => {
      parser.pause();
      take(result, parser).catch(reject);
    };
    // The library's types allow chunks only for files, but its string reader takes them too.
    const config = {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk,
      complete: () => resolve(rows),
    };
    parse(text, config as object);
  });
}

async function rowsOfLines(text: string, delimiter: string): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  const pause = pacer();
  for (const [index, line] of text.split('\n').entries()) {
    const { data, errors } = parse<string[]>(line, { delimiter });
    const isBroken = errors.length > 0 || line.split('"').length % 2 === 0;
    keep(rows, { number: index + 1, cells: data[0] ?? [], ...(isBroken && { isBroken }) });
    await pause();
  }
  return rows;
}

/** The rows of CSV or TSV text that hold anything, with their cells trimmed. It lets the screen draw meanwhile. */
export async function readRows(typed: string): Promise<TableRow[]> {
  if (typed.length > MAX_TABLE_BYTES) throw new ExplainedError(TABLE_TOO_LARGE);
  const lines = typed.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const stated = STATED_SEPARATOR.exec(lines)?.[1];
  // The library reads a quote only straight after the separator.
  const text = lines.replace(STATED_SEPARATOR, '\n').replace(/([\t;|,\n]) +"(?![\t;|,\n])/g, '$1"');
  if (text.trim() === '') return [];
  const delimiter = stated ?? separatorOf(text);
  return (await rowsOfWhole(text, delimiter)) ?? rowsOfLines(text, delimiter);
}
