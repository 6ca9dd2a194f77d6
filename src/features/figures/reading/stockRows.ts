import { currencyOfSuffix } from '@/features/ticker-lists/exchanges';
import { reasonText } from '@/features/ticker-lists/leftOut';
import { rowTickerReader } from '@/features/ticker-lists/rowTickers';
import { isTickerHeading, tickerColumnsOf } from '@/features/ticker-lists/tickerColumns';
import type { Reading } from '@/utils/reading';
import { exchangeSuffixOf, isSampleTicker, readTicker } from '@/utils/ticker';

import { shown } from './columns';
import type { GridRow } from './grid';
import type { Sheet } from './readSheet';
import { rowFigures, type Plan } from './rowFigures';
import type { StockRow } from './types';

type TickerOf = (cells: string[]) => Reading<string>;

const MOST_COMPARED = 50;

function tickerReader(
  { kind, headings, sample }: Sheet,
  { column, source }: NonNullable<Plan['ticker']>,
): TickerOf {
  if (!column) return () => readTicker(source.text ?? '');
  // The other headings still tell the exchange, whichever column the user picked for the ticker.
  const withOneTicker = (heading: string, at: number) =>
    isTickerHeading(heading) === (at === column.at) ? heading : at === column.at ? 'Ticker' : '';
  const roles = kind === 'page' ? null : tickerColumnsOf(headings.map(withOneTicker), []);
  const read = rowTickerReader({ ...roles, ticker: column.at }, sample);
  return (cells) => {
    const found = read(cells);
    if (!found) return { problem: 'It has no ticker.' };
    // No provider is asked, so a ticker whose exchange is unclear cannot fetch another company's figures.
    const value = found.reason ? found.asWritten : found.ticker;
    return value ? { value } : { problem: `“${shown(column.cellOf(cells))}”: ${reasonText(found.reason!)}.` };
  };
}

export function* stockRows(sheet: Sheet, plan: Plan, quotedAt: string): Generator<StockRow> {
  if (!plan.ticker) return;
  const tickerOf = tickerReader(sheet, plan.ticker);
  const written = ({ cells }: GridRow) => plan.ticker?.column?.cellOf(cells).toUpperCase();
  const alike = new Map<string | undefined, GridRow[]>();
  for (const row of sheet.rows) {
    const rows = alike.get(written(row)) ?? [];
    if (!row.problem && rows.length < MOST_COMPARED) alike.set(written(row), [...rows, row]);
  }
  const used = Object.values(plan).flatMap(({ column }) => column ?? []);
  const differ = (a: GridRow, b: GridRow) => used.some(({ cellOf }) => cellOf(a.cells) !== cellOf(b.cells));
  const hasPrice = ({ cells }: GridRow) => /\d/.test(plan.price?.column?.cellOf(cells) ?? '');
  // One answer for a whole table says little of a row from another exchange.
  const price = plan.price?.column;
  const isMarked =
    price?.currencyMark !== undefined || price?.numbers.some(({ currencyMark }) => currencyMark);
  const hasOneCurrency = sheet.rows.length > 1 && !plan.currency?.column && !isMarked;
  const firstRows = new Map<string, number>();

  function stockOf(row: GridRow): StockRow {
    const bad = (problem: string) => ({ row: row.number, problem });
    if (row.problem) return bad(row.problem);
    const { value: ticker, problem } = tickerOf(row.cells);
    if (problem !== undefined) return bad(problem);
    if (isSampleTicker(ticker))
      return bad(`${ticker} is a sample’s ticker, which takes no figures of yours.`);
    // As in a history of one stock: nothing says that the first row is the right one.
    const rival = alike
      .get(written(row))
      ?.find(
        (other) =>
          other !== row && hasPrice(other) && differ(row, other) && tickerOf(other.cells).value === ticker,
      );
    if (rival) return bad(`${ticker} is in row ${rival.number} too, with other figures.`);
    if (firstRows.has(ticker)) return bad(`${ticker} was read from row ${firstRows.get(ticker)} already.`);
    const figures = rowFigures(plan, row.cells, ticker, quotedAt);
    if (figures.problem !== undefined) return bad(figures.problem);
    const usual = currencyOfSuffix(exchangeSuffixOf(ticker));
    if (hasOneCurrency && exchangeSuffixOf(ticker) !== '' && usual && usual !== figures.value.data.currency)
      return bad(
        `${ticker} usually trades in ${usual}, not ${figures.value.data.currency}. Give its currency in a column.`,
      );
    firstRows.set(ticker, row.number);
    return { row: row.number, ticker, ...figures.value };
  }

  for (const row of sheet.rows) yield stockOf(row);
}
