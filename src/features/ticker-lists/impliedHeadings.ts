import { suffixOfExchange } from './exchanges';

const TICKER = /^(?:[A-Z]+:)?[A-Z]{1,5}(?:[-./ ][A-Z]{1,2})?$/;
const COMMON_CURRENCY = /^(?:USD|EUR|GB[PX]|CAD|AUD|NZD|CHF|JPY|HKD|SGD|INR|ZAR|SEK|NOK|DKK)$/;
const TRADE_WORD = /^(?:BUY|SELL|BOT|SLD|DIV|LONG|SHORT|STK|ETF|STOCK)$/;

function headingOver(cells: string[]): string {
  if (cells.every((cell) => COMMON_CURRENCY.test(cell))) return 'Currency';
  if (cells.every((cell) => cell.length > 2 && suffixOfExchange(cell) !== undefined)) return 'Exchange';
  const holdsTickers =
    cells.every((cell) => TICKER.test(cell)) && !cells.some((cell) => TRADE_WORD.test(cell));
  return holdsTickers && new Set(cells).size > 1 ? 'Ticker' : '';
}

/** Headings for a table that has none, if exactly one of its columns is written as tickers are. */
export function impliedHeadings(rows: string[][]): string[] | null {
  const width = rows[0]?.length ?? 0;
  // A plain list has tickers in every cell, and no numbers or names.
  const isTable = (cells: string[]) =>
    cells.length === width && cells.some((cell) => cell !== '' && !TICKER.test(cell));
  if (width < 2 || !rows.every(isTable)) return null;
  const headings = Array.from({ length: width }, (_, at) => headingOver(rows.map((cells) => cells[at]!)));
  const isClear = headings.filter((heading) => heading === 'Ticker').length === 1;
  const hasNumbers = rows.every((cells) => cells.some((cell) => /^\W?\d[\d.,]*$/.test(cell)));
  return isClear && (hasNumbers || headings.includes('Exchange')) ? headings : null;
}
