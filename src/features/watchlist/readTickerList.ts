import { numberText } from '@/utils/numberText';
import { tidyTyping, type Reading } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';

const MAX_LENGTH = 50_000;

const TICKER_HEADING = /\b(?:tickers?|symbols?)\b/i;
const OTHER_HEADING =
  /^(?:my )?(?:stocks?|(?:stock |security )?codes?|holdings|watchlist|instruments?|securities|company|companies):?$/i;
// A cell runs to the next separator that is not inside quotes.
const CELL = /("[^"]*"|[^\t,;،؛]*)\s*?(?:[\t,;،؛]|$)/g;

export type TickerList = { tickers: string[]; invalid: string[]; heading?: string };

const unquoted = (cell: string) =>
  tidyTyping(cell)
    .replace(/^["'“‘]+|["'”’]+$/g, '')
    .trim();
const cellsOf = (line: string) => [...line.matchAll(CELL)].map((match) => unquoted(match[1] ?? ''));
const isCapitalised = (text: string) => /\p{Lu}\p{Ll}/u.test(text);

/** Where a heading names the tickers' column, only that column is read. */
function underHeading([first = [], ...rest]: string[][]): { cells: string[]; heading?: string } {
  const filled = first.filter(Boolean);
  const isHeading = (cell: string) => OTHER_HEADING.test(cell) || TICKER_HEADING.test(cell);
  const named = first.findIndex((cell) => TICKER_HEADING.test(cell));
  const column = named >= 0 ? named : first.findIndex(isHeading);
  if (rest.length > 0 && column >= 0) {
    const isTable = filled.length > 1;
    return { cells: isTable ? rest.map((row) => row[column] ?? '') : rest.flat(), heading: first[column] };
  }
  // A word above a column of capitals is its heading, in any language.
  const below = rest.flat();
  if (filled.length === 1 && isCapitalised(filled[0]!) && rest.length > 1 && !/\p{Ll}/u.test(below.join()))
    return { cells: below, heading: filled[0] };
  return { cells: [first, ...rest].flat() };
}

/** Tickers as people paste them: between commas, semicolons, spaces or lines, or in a spreadsheet's column. */
export function readTickerList(typed: string): Reading<TickerList> {
  if (typed.length > MAX_LENGTH)
    return { problem: `A list can have at most ${numberText(MAX_LENGTH)} characters.` };
  const rows = typed
    .split(/[\r\n]+/)
    .map(cellsOf)
    .filter((row) => row.some(Boolean));
  // A title may stand above a table's headings.
  const start = Math.max(
    0,
    rows.slice(0, 3).findLastIndex((row) => row.some((cell) => TICKER_HEADING.test(cell))),
  );
  const { cells, heading } = underHeading(rows.slice(start));

  const list: TickerList = { tickers: [], invalid: rows.slice(0, start).flat().filter(Boolean), heading };
  for (const cell of cells.filter(Boolean)) {
    const words = cell
      .trim()
      .replace(/^(?:tickers?|symbols?):?\s+/i, '')
      .split(/\s+/);
    // "Acme Widgets" is a name, and must not become the stocks ACME and WIDGETS.
    const pieces = words.length > 1 && words.some(isCapitalised) ? [cell.trim()] : words.map(unquoted);
    for (const piece of pieces.filter(Boolean)) {
      const { value } = readTicker(piece.replace(/^\$(?=[a-z])/i, ''));
      if (value) list.tickers.push(value);
      else list.invalid.push(piece);
    }
  }
  return list.tickers.length + list.invalid.length > 0
    ? { value: list }
    : { problem: 'Enter at least one ticker.' };
}
