import { readRows, type TableRow } from '@/services/tables/readRows';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';
import { readTicker } from '@/utils/ticker';

import { impliedHeadings } from './impliedHeadings';
import { leftOutLines, type LeftOut } from './leftOut';
import { looseTickers } from './looseTickers';
import type { RowTicker } from './rowTickers';
import { tableTickers } from './tableTickers';
import { isKnownHeading, isTickerHeading } from './tickerColumns';

// Room for 20,000 tickers with their exchanges. Anything longer is a table, which has a heading.
const MAX_LOOSE_CHARACTERS = 300_000;

/** Each ticker once, in the order given. */
export type TickerList = { tickers: string[]; leftOut: LeftOut[] };

/** “Symbol, ACME, KIWI” is a labelled list, where “Symbol, Name, Price” is a table's heading. */
function isLabelledList({ cells: [label = '', ...rest] }: TableRow): boolean {
  const isTicker = (cell: string) => readTicker(cell).value && !/[a-z]/.test(cell) && !isKnownHeading(cell);
  return (
    isTickerHeading(label) &&
    /[a-z]/.test(label) &&
    rest.some(Boolean) &&
    rest.filter(Boolean).every(isTicker)
  );
}

async function everythingIn(text: string): Promise<RowTicker[]> {
  const rows = await readRows(text);
  const implied = impliedHeadings(rows.map(({ cells }) => cells));
  const table = await tableTickers(implied ? [{ number: 0, cells: implied }, ...rows] : rows);
  // Under a lone heading, people put several tickers on a line.
  const isTable =
    table && (implied || table.heading.cells.filter(Boolean).length > 1) && !isLabelledList(table.heading);
  const isColumn =
    table?.found.length === rows.length - 1 &&
    rows.every(({ cells }) => cells.length === 1 && !/ \S\S/.test(cells[0]!));
  if (isTable || isColumn) {
    if (table.found.length === 0) throw new ExplainedError('This has headings, but no ticker under them.');
    return table.found;
  }
  if (text.length > MAX_LOOSE_CHARACTERS)
    throw new ExplainedError(
      `No column is headed Ticker or Symbol, and a plain list can have at most ${numberText(MAX_LOOSE_CHARACTERS)} characters.`,
    );
  return looseTickers(text);
}

/** The stocks in a pasted list, a sentence or a table. Rejects, with the cause, when it holds none. */
export async function readTickerList(text: string): Promise<TickerList> {
  const found = await everythingIn(text);
  const tickers = [...new Set(found.flatMap(({ ticker }) => ticker ?? []))];
  // A statement may name a stock's exchange only in a later block.
  const placed = new Set(tickers.map((ticker) => /^(.+)\.\w+$/.exec(ticker)?.[1]));
  const isPlacedLater = ({ reason, text: symbol }: LeftOut) =>
    reason === 'exchangeUnclear' && placed.has(symbol.replace(/[a-z]$/, '').replace(' ', '-'));
  const leftOut = found
    .flatMap((item) => (item.reason ? [{ reason: item.reason, text: item.text }] : []))
    .filter((item) => !isPlacedLater(item));
  if (tickers.length > 0) return { tickers, leftOut };
  throw new ExplainedError(
    leftOut.length > 0
      ? ['No ticker was found.', ...leftOutLines(leftOut)].join(' ')
      : 'Enter at least one ticker.',
  );
}
