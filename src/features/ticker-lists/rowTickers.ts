import { isCurrencyCode, quotedUnit } from '@/utils/money';

import { isUnitedStates, suffixOfExchange, suffixOfHome, US } from './exchanges';
import type { Reason } from './leftOut';
import { isIsin, readSymbol } from './listedSymbol';
import type { TickerColumns } from './tickerColumns';

/** `asWritten` is the bare ticker of a stock whose exchange is unclear, which is safe wherever no provider is asked. */
export type RowTicker =
  | { ticker: string; reason?: undefined }
  | { ticker?: undefined; reason: Reason; text: string; asWritten?: string };

// NAN in capitals is a ticker.
const BLANK = /^(?:[-–—\s]*|#?[Nn]\/[Aa]|null|NULL|[Nn]one|NaN|nan)$/;
const OTHER_KIND =
  /option|future|bond|fixed income|cash|money market|\bindex$|indices|crypto|coin|forex|^fx|currenc|warrant|rights?$|treasur|bills?$|forward|swap|^(?:opt|fop|fut|war)$/i;
const OTHER_NAME =
  /^(?:call|put) |\d.* (?:call|put)$|money market|\bsweep\b|treasury (?:bill|note|bond)s?\b(?!.*\betf)|\be-?mini\b|\bfut(?:ures?)? (?!.*\betf).*\d|^[A-Z]{3} cash$|^cash(?: collateral| and | & |$)/i;
// Each is, or was, a company's ticker as well as a row's label.
const LABEL_OR_TICKER =
  /^(?:CASH|SUM|USD|EUR|GBP|CAD|CHF|JPY|AUD|OTHER|AVG|AVERAGE|MEAN|MEDIAN|SUMME|SUMMA|BTC|ETH)$/i;
const LABEL_NAME = /cash|dollar|euro$|pound|franc$|yen$|currency|balance|total|^bitcoin$|^ether(?:eum)?$/i;

const SIGNS = Object.entries({ '€': 'EUR', '£': 'GBP', '¥': 'JPY', '₹': 'INR' });
const SUMMARY_LABEL = /^(?:Summary|Min(?:imum)?|Max(?:imum)?|Count)$/;
// As some brokers and terminals mark a US listing.
const US_ENDING = /\.(?:US|OQ?|N)$/;

type Cell = (role: Exclude<keyof TickerColumns, 'suffix'>) => string;

const countryOf = (cell: Cell) => (isIsin(cell('isin')) ? cell('isin').slice(0, 2) : cell('country'));

function isOtherThanStock(cell: Cell, hasNames: boolean): boolean {
  const [symbol, name, kind] = [
    cell('ticker'),
    cell('name'),
    cell('kind') || cell('type').replace(/^cash$/i, ''),
  ];
  if ((OTHER_KIND.test(kind) && !/\betfs?\b/i.test(kind)) || OTHER_NAME.test(name)) return true;
  if (SUMMARY_LABEL.test(symbol) && name === '') return true;
  if (!LABEL_OR_TICKER.test(symbol)) return false;
  if (symbol !== symbol.toUpperCase() || symbol.length > 4) return true;
  if (hasNames) return name === '' || name.toUpperCase() === symbol || LABEL_NAME.test(name);
  const hasSharePrice = !/^\D*(?:1(?:[.,]0*)?)?\D*$/.test(cell('price'));
  return !/stock|equit/i.test(kind) && !(symbol === 'CASH' && hasSharePrice);
}

/** The suffix of the exchange that a row names or implies, or null when it is abroad and that is unclear. */
function placeOf(cell: Cell, isCountryThePlace: boolean): string | null {
  const named = suffixOfExchange(cell('exchange'));
  if (named !== undefined) return named;
  const country = countryOf(cell);
  const unit = quotedUnit(
    cell('currency') || (SIGNS.find(([sign]) => cell('price').includes(sign))?.[1] ?? ''),
  );
  const currency = isCurrencyCode(unit.currency) ? unit.currency : '';
  // Only London quotes in pence, so no broker has converted this.
  if (currency === 'GBP' && unit.perMainUnit > 1) return '.L';
  const home = suffixOfHome(country, currency);
  if (home !== undefined) return home;
  if (currency !== '' && currency !== 'USD') return null;
  if (isUnitedStates(country)) return US;
  return cell('exchange') !== '' || (isCountryThePlace && country !== '') ? null : US;
}

/**
 * Reads the ticker of each of a table's rows, or why it has none; null for a row with nothing in that column.
 * `rows` are all of the table's, since some things can be told only from the whole.
 */
export function rowTickerReader(
  columns: TickerColumns,
  rows: string[][],
): (cells: string[]) => RowTicker | null {
  const cellOf =
    (cells: string[]): Cell =>
    (role) => {
      const text = cells[columns[role] ?? -1] ?? '';
      return BLANK.test(text) ? '' : text;
    };
  const sample = rows.slice(0, 500).map(cellOf);
  // A US list names the home of a company that trades in New York. A world list names where the ticker is from.
  const abroad = sample.filter((cell) => countryOf(cell) !== '' && !isUnitedStates(countryOf(cell)));
  const isCountryThePlace =
    abroad.some((cell) => /^\d/.test(cell('ticker'))) ||
    ((columns.weight !== undefined || (columns.isin !== undefined && columns.currency === undefined)) &&
      abroad.length > sample.length / 3);
  const isLoneColumn = rows.every((cells) => cells.filter(Boolean).length === 1);

  return (cells) => {
    const cell = cellOf(cells);
    const text = cell('ticker');
    if (text === '') return null;
    if (!isLoneColumn && isOtherThanStock(cell, columns.name !== undefined))
      return { reason: 'noStock', text };
    const symbol = text.replace(/^\$(?=[a-z]{1,5}(?:\.[abc])?$)/i, '');
    const { ticker, reason } =
      !isLoneColumn && US_ENDING.test(symbol)
        ? readSymbol(symbol.replace(US_ENDING, ''))
        : readSymbol(symbol, columns.suffix ?? placeOf(cell, isCountryThePlace));
    if (ticker !== undefined) return { ticker };
    return { reason, text, ...(reason === 'exchangeUnclear' && { asWritten: readSymbol(symbol).ticker }) };
  };
}
