import { NUMBER_FUNDAMENTALS, TEXT_FUNDAMENTALS, type StockData } from '@/services/market-data/types';
import { Decimal } from '@/utils/decimal';
import { quotedUnit } from '@/utils/money';
import { MISSING } from '@/utils/numberText';
import type { Reading, Readings } from '@/utils/reading';
import { isSampleTicker, readTicker } from '@/utils/ticker';
import { readCurrency } from '@/utils/typedCurrency';
import { readDay } from '@/utils/typedDay';

import { AMOUNTS, PER_SHARE } from './figureText';
import { dateOnly, type Entry } from './rateEntry';
import { isBlank, readTypedCell } from './reading/cells';
import { currenciesOf } from './reading/currencyMarks';
import type { NumberFigure } from './reading/types';

const MAX_LABEL_LENGTH = 120;

export type TypedStock = { ticker: string; statementsAt: string | null } & Omit<
  StockData,
  'quotedAt' | 'statementsAt' | 'seriesFault' | 'notInPlan'
>;
export type TypedName = keyof TypedStock;
export type Typing = Record<TypedName, string>;

export const STOCK_FIELDS = [
  'currency',
  'price',
  'statementsAt',
  ...NUMBER_FUNDAMENTALS,
  ...TEXT_FUNDAMENTALS,
] as const;
const NAMES = ['ticker', ...STOCK_FIELDS] as const;

export const NOTHING_TYPED = Object.fromEntries(NAMES.map((name) => [name, ''])) as Typing;

export function readRealTicker(typed: string): Reading<string> {
  const ticker = readTicker(typed);
  return ticker.value && isSampleTicker(ticker.value)
    ? { problem: 'Tickers that end in .DEMO are kept for the sample companies.' }
    : ticker;
}

/** An amount in the main unit of `currency`. A mark such as "p" or "€" must agree with that currency. */
function inCurrency(amount: number, mark: string, currency: string): Reading<number> {
  const units = currenciesOf(mark).map(quotedUnit);
  const unit = units.find((each) => each.currency === currency);
  return unit
    ? { value: Decimal(amount).div(unit.perMainUnit).toNumber() }
    : { problem: `This is in ${units[0]?.currency}, but the currency is given as ${currency}.` };
}

/** `currency` is the one that an amount should be in, once that is known. */
export function readTypedFigure(
  name: NumberFigure,
  typed: string,
  currency?: string | null,
): Reading<number | null> {
  const { value: cell, problem } = readTypedCell(typed);
  if (problem !== undefined) return { problem };
  if (cell === null) return { value: null };

  const isMoney = AMOUNTS.includes(name) || PER_SHARE.includes(name);
  if (cell.isPercent && !name.endsWith('Pct')) return { problem: 'This figure is not a percent.' };
  if (cell.isMultiple && name !== 'peRatio') return { problem: 'This figure is not a multiple.' };
  if (!isMoney && (cell.currencyMark || cell.suffixPower))
    return { problem: 'This figure is not an amount of money.' };
  if (cell.suffixPower && PER_SHARE.includes(name))
    return { problem: 'Enter the amount for one share, in full.' };
  return cell.currencyMark && currency
    ? inCurrency(cell.number, cell.currencyMark, currency)
    : { value: cell.number };
}

export function readTypedPrice(typed: string, currency?: string | null): Reading<number> {
  const { value, problem } = readTypedFigure('price', typed, currency);
  if (problem !== undefined) return { problem };
  return value !== null && value > 0 ? { value } : { problem: 'Enter a price above 0.' };
}

function readLabel(typed: string): Reading<string | null> {
  const label = typed.replace(/[\s\0]+/g, ' ').trim();
  return label.length > MAX_LABEL_LENGTH
    ? { problem: `This can have at most ${MAX_LABEL_LENGTH} characters.` }
    : { value: isBlank(label) ? null : label };
}

const readOwnCurrency = (typed: string): Reading<string | null> =>
  isBlank(typed.trim()) ? { value: null } : readCurrency(typed);

function readStatementsDay(typed: string, today: string): Reading<string | null> {
  if (isBlank(typed.trim())) return { value: null };
  const { value, problem } = readDay(typed.trim(), today);
  return problem === undefined ? { value: dateOnly(value) } : { problem };
}

const PRICE_LEVELS = ['price', 'analystTarget', 'low52', 'high52'] as const;

/** Beside a price marked as pence, a bare 90 may be pence or pounds. */
function unitDoubts(typed: Typing): Partial<Record<NumberFigure, { problem: string }>> {
  const cells = PRICE_LEVELS.map((name) => ({ name, cell: readTypedCell(typed[name]).value }));
  const minorMark = cells
    .flatMap(({ cell }) => cell?.currencyMark ?? [])
    .find((mark) => currenciesOf(mark).some((code) => quotedUnit(code).perMainUnit > 1));
  const bare = cells.filter(({ cell }) => minorMark && cell && !cell.currencyMark);
  const problem = `Another price here is marked “${minorMark}”. Mark this one too, with that or with its currency.`;
  return Object.fromEntries(bare.map(({ name }) => [name, { problem }]));
}

/** Only the ticker, the currency and the price are needed. Any other field that is blank or "N/A" is missing. */
export function readTypedStock(typed: Typing, today: string): Readings<TypedStock> {
  const currency = readCurrency(typed.currency);
  const statementCurrency = typed.statementCurrency.trim()
    ? readOwnCurrency(typed.statementCurrency)
    : { value: currency.value ?? null };
  const targetCurrency = readOwnCurrency(typed.targetCurrency);
  const currencyOf = (name: NumberFigure) => {
    if (name === 'analystTarget') return targetCurrency.value ?? currency.value;
    return (AMOUNTS.includes(name) && name !== 'marketCap' ? statementCurrency : currency).value;
  };
  const numbers = Object.fromEntries(
    NUMBER_FUNDAMENTALS.map((name) => [name, readTypedFigure(name, typed[name], currencyOf(name))]),
  ) as Record<NumberFigure, Reading<number | null>>;
  return {
    ...numbers,
    ticker: readRealTicker(typed.ticker),
    currency,
    price: readTypedPrice(typed.price, currency.value),
    statementCurrency,
    targetCurrency,
    companyName: readLabel(typed.companyName),
    sector: readLabel(typed.sector),
    industry: readLabel(typed.industry),
    statementsAt: readStatementsDay(typed.statementsAt, today),
    ...unitDoubts(typed),
  };
}

export function typedEntry(stock: TypedStock): Entry {
  const { ticker, ...figures } = stock;
  return {
    key: JSON.stringify(stock),
    source: 'Typed in',
    stocks: (quotedAt) => [{ row: 1, ticker, data: { ...figures, quotedAt }, unread: [] }],
  };
}

/** The form for figures that were entered before. It reads back as the same figures. */
export function typingOf(ticker: string, entered: StockData): Typing {
  const textOf = (value: unknown) =>
    typeof value === 'number' ? Decimal(value).toFixed() : typeof value === 'string' ? value : '';
  const stock = { ...entered, ticker };
  const hasBalances = (entered.debt ?? entered.cashAndSecurities ?? null) !== null;
  return {
    ...(Object.fromEntries(NAMES.map((name) => [name, textOf(stock[name])])) as Typing),
    statementsAt: textOf(entered.statementsAt).slice(0, 10),
    // An empty field means the price's currency, which must not be assumed of amounts whose own was never known.
    statementCurrency:
      entered.statementCurrency === entered.currency
        ? ''
        : (entered.statementCurrency ?? (hasBalances ? MISSING : '')),
  };
}
