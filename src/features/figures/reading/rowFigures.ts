// One row's cells as a stock's figures, in the price's currency and its main unit.
import { NUMBER_FUNDAMENTALS, type StockData } from '@/services/market-data/types';
import { Decimal } from '@/utils/decimal';
import { quotedUnit } from '@/utils/money';
import type { Reading } from '@/utils/reading';
import { exchangeSuffixOf } from '@/utils/ticker';

import { cellNumber, type CellNumber } from './cellNumbers';
import { currenciesIn } from './choices';
import { shown, type Column } from './columns';
import { currenciesOf } from './currencyMarks';
import { KINDS } from './figureKinds';
import { cellText } from './textColumns';
import { SAME_AS_PRICE, type FigureName, type NumberFigure, type Source } from './types';

/** The figures in use, each with its column looked up. */
export type Plan = Partial<Record<FigureName, { source: Source; column?: Column }>>;

const mainOf = (code: string) => quotedUnit(code).currency;

function inMainUnit(amount: number, code: string): number {
  const { perMainUnit } = quotedUnit(code);
  return perMainUnit === 1 ? amount : Decimal(amount).div(perMainUnit).toNumber();
}

/** The column's codes, or else the user's. A cell that is no currency is not an empty one. */
function currenciesNamed(planned: Plan[FigureName], cells: string[]): string[] {
  const { column, source } = planned ?? {};
  const codes = column ? currenciesIn(column, cells) : [];
  const isOther = column?.numbers.length === 0 && cellText('sector', column.cellOf(cells)) !== null;
  return codes.length > 0 || isOther ? codes : currenciesOf(source?.text ?? '');
}

/** The price's own mark, narrowed by what the row or the user names. */
function priceCode(
  plan: Plan,
  cells: string[],
  { currencyMark = '' }: CellNumber,
  ticker: string,
): Reading<string> {
  const own = currenciesOf(currencyMark);
  const named = currenciesNamed(plan.currency, cells);
  const codes =
    own.length === 0
      ? named
      : own.filter((code) => named.length === 0 || named.some((other) => mainOf(other) === mainOf(code)));
  // Some files write GBP beside a price in pence, but none writes "£".
  if (codes.length === 1) return { value: currencyMark === mainOf(named[0] ?? '') ? named[0]! : codes[0]! };
  if (codes[0] === 'USD' && exchangeSuffixOf(ticker) === '') return { value: 'USD' };
  return {
    problem:
      codes.length === 0 && own.length > 0
        ? `${ticker} has a price marked ${currencyMark}, which is not ${named[0]}.`
        : `${ticker} has no clear currency for its price.`,
  };
}

/** Which of a mark's meanings holds beside `code`: the same currency if it can be. */
function codeBeside(codes: string[], code: string): string {
  return codes.find((other) => mainOf(other) === mainOf(code)) ?? codes[0] ?? code;
}

/** Null where the row, the debt and the cash do not name one and the same. */
function statementCurrencyOf(
  plan: Plan,
  cells: string[],
  code: string,
  marks: (string | undefined)[],
): string | null {
  const isSame = plan.statementCurrency?.source.text === SAME_AS_PRICE;
  const named = isSame ? [code] : currenciesNamed(plan.statementCurrency, cells);
  if (named.length === 0) return null;
  const stated = codeBeside(named, code);
  const isAgreed = marks.every(
    (mark = '') => mainOf(codeBeside(currenciesOf(mark), stated)) === mainOf(stated),
  );
  return isAgreed ? mainOf(stated) : null;
}

export function rowFigures(
  plan: Plan,
  cells: string[],
  ticker: string,
  quotedAt: string,
): Reading<{ data: StockData; unread: string[] }> {
  const unread: string[] = [];
  const quoted = (figure: FigureName) => `“${shown(plan[figure]?.column?.cellOf(cells) ?? '')}”`;
  const leaveOut = (figure: FigureName, why: string) => {
    unread.push(`${quoted(figure)} under “${plan[figure]?.column?.heading}” ${why}.`);
    return null;
  };
  const read = (figure: NumberFigure) => {
    const planned = plan[figure];
    return planned ? cellNumber(planned.column, cells, KINDS[figure], planned.source) : null;
  };
  const text = (figure: Parameters<typeof cellText>[0]) =>
    cellText(figure, plan[figure]?.column?.cellOf(cells) ?? '');

  const price = read('price');
  if (price === null) return { problem: `${ticker} has no price.` };
  if (price === 'unread' || price.number <= 0)
    return {
      problem: `${ticker} has ${quoted('price')} for its price, which is not a clear number above 0.`,
    };
  const { value: code, problem } = priceCode(plan, cells, price, ticker);
  if (problem !== undefined) return { problem };
  const currency = mainOf(code);

  const marks: Partial<Record<NumberFigure, string>> = {};
  const codeOf = (figure: NumberFigure, usual: string) =>
    codeBeside(currenciesOf(marks[figure] ?? ''), usual);
  const numberFor = (figure: NumberFigure): number | null => {
    const cell = read(figure);
    if (cell === null || cell === 'unread')
      return cell && leaveOut(figure, 'is not a clear number of that kind');
    marks[figure] = cell.currencyMark;
    const isLevel = KINDS[figure] === 'level';
    const own = codeOf(figure, isLevel ? code : currency);
    // A target keeps its own currency, and the rating says why it is not used.
    if ((isLevel || figure === 'marketCap') && figure !== 'analystTarget' && mainOf(own) !== currency)
      return leaveOut(figure, `is in ${mainOf(own)}, and the price in ${currency}`);
    return isLevel || figure === 'eps' ? inMainUnit(cell.number, own) : cell.number;
  };
  const numbers = Object.fromEntries(NUMBER_FUNDAMENTALS.map((figure) => [figure, numberFor(figure)]));
  const data: StockData = {
    price: inMainUnit(price.number, code),
    currency,
    quotedAt,
    companyName: text('companyName'),
    sector: text('sector'),
    industry: text('industry'),
    ...(numbers as Pick<StockData, (typeof NUMBER_FUNDAMENTALS)[number]>),
    targetCurrency: mainOf(codeOf('analystTarget', code)),
    statementCurrency: statementCurrencyOf(plan, cells, code, [marks.debt, marks.cashAndSecurities]),
    statementsAt: text('statementsAt'),
  };
  return { value: { data, unread } };
}
