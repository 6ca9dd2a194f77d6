import { numberText } from '@/utils/numberText';
import { tidyTyping, type Reading } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';

const MAX_LENGTH = 50_000;
// A title may stand above a table's headings.
const HEADING_WITHIN_LINES = 3;

const SEPARATORS = '\t;,،؛';
const TICKER_HEADING = /\b(?:tickers?|symbols?)\b/i;
const OTHER_HEADING =
  /^(?:my )?(?:stocks?|(?:stock |security )?codes?|holdings|watchlist|instruments?|compan(?:y|ies)):?$/i;
const LEADING_LABEL = /^\s*(?:tickers?|symbols?)\b:?/i;
// A list's numbers and bullets, and a sentence's joining words.
const NOT_AN_ITEM = /^(?:\d{1,3}[.)]|[-*•·&]|and)$/;

export type TickerList = { tickers: string[]; invalid: string[]; heading?: string };

type Column = { cells: string[]; heading?: string };

const unquoted = (text: string) => text.replace(/^[\s"'“‘]+|[\s"'”’]+$/g, '');
const isCapitalised = (word: string) => /^[A-ZÀ-Þ][a-zß-ÿ]/.test(word);

/** A cell runs to the next separator that is not inside quotes. */
function cellsOf(line: string, separators = SEPARATORS): string[] {
  const cell = new RegExp(`( *"[^"]*" *|[^${separators}]*)(?:[${separators}]|$)`, 'g');
  return [...line.matchAll(cell)].map((match) => unquoted(tidyTyping(match[1] ?? '')));
}

/** The column under `lines[0]`, if that is a heading. */
function columnUnder([first = '', ...rest]: string[]): Column | null {
  if (rest.length === 0) return null;
  // One separator only, since a table with semicolons has commas in its numbers.
  const separator = [...SEPARATORS].find((mark) => first.includes(mark));
  const headings = cellsOf(first, separator);
  const column = [TICKER_HEADING, OTHER_HEADING]
    .map((words) => headings.findIndex((cell) => words.test(cell) && !/:\s*\S/.test(cell)))
    .find((index) => index >= 0);
  if (column === undefined) return null;
  const cells = rest.flatMap((line) =>
    separator ? (cellsOf(line, separator)[column] ?? '') : cellsOf(line),
  );
  return { cells, heading: headings[column] };
}

/** Tabs inside its lines, a price, or a number beside the ticker in every line. */
function isTable(lines: string[]): boolean {
  if (lines.filter((line) => /\S\t+\S/.test(line)).length > 1) return true;
  const rows = lines.map((line) => cellsOf(line).flatMap((cell) => cell.split(/\s+/)));
  const isMixed = (row: string[]) => row.some((word) => /^\d+$/.test(word)) && /[a-z]/i.test(row.join());
  return rows.flat().some((word) => /^\d+\.\d+$/.test(word)) || (rows.length > 1 && rows.every(isMixed));
}

function columnOf(lines: string[]): Reading<Column> {
  for (let start = HEADING_WITHIN_LINES - 1; start >= 0; start -= 1) {
    const isUnderTitle = start === 0 || TICKER_HEADING.test(lines[start] ?? '');
    const column = isUnderTitle && columnUnder(lines.slice(start));
    if (column) return { value: column };
  }
  if (isTable(lines))
    return {
      problem:
        'This has several columns, and none is headed Ticker or Symbol. Paste only the tickers’ column.',
    };
  // In "HP Inc. (HPQ)" the ticker is inside them, and in "HPQ (NYSE)" outside.
  if (lines.some((line) => /\w\.? \(\w/.test(line)))
    return {
      problem:
        'This has words in brackets, so the tickers cannot be told from the rest. Paste only the tickers.',
    };
  const [first = '', ...rest] = lines.map(tidyTyping);
  // A word above a column of capitals is its heading, in any language.
  const isHeaded =
    rest.length > 1 && /^[^,;]+$/.test(first) && isCapitalised(first) && !/[a-z]/.test(rest.join());
  const listed = isHeaded ? rest : [first.replace(LEADING_LABEL, ''), ...rest];
  return { value: { cells: listed.flatMap((line) => cellsOf(line)), heading: isHeaded ? first : undefined } };
}

function piecesOf(cell: string): string[] {
  const words = cell.split(/\s+/).map(unquoted);
  const items = words.filter((word) => word !== '' && !NOT_AN_ITEM.test(word));
  // "Acme Widgets" is a name, and must not become the stocks ACME and WIDGETS. A keyboard capitalises only the first.
  return items.slice(1).some(isCapitalised) ? [cell] : items;
}

/** Tickers as people paste them: between commas, semicolons, spaces or lines, or in a spreadsheet's column. */
export function readTickerList(typed: string): Reading<TickerList> {
  if (typed.length > MAX_LENGTH)
    return { problem: `A list can have at most ${numberText(MAX_LENGTH)} characters.` };
  const column = columnOf(typed.split(/[\r\n]+/).filter((line) => tidyTyping(line) !== ''));
  if (!column.value) return column;

  const list: TickerList = { tickers: [], invalid: [], heading: column.value.heading };
  for (const piece of column.value.cells.flatMap(piecesOf)) {
    const { value } = readTicker(piece.replace(/^\$(?=[a-z])|\.$/gi, ''));
    if (value) list.tickers.push(value);
    else list.invalid.push(piece);
  }
  return list.tickers.length + list.invalid.length > 0
    ? { value: list }
    : { problem: 'Enter at least one ticker.' };
}
