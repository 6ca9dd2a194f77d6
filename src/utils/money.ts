import { Decimal, type Exact, type Numeric } from './decimal';
import { numberText } from './numberText';

// ISO 4217, fixed here because stored minor units must not shift with a platform's locale data.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const SYMBOLS: Record<string, string> = { USD: '$', GBP: '£', EUR: '€', JPY: '¥' };
const MAIN_UNIT_OF: Record<string, string> = { GBX: 'GBP', ZAC: 'ZAR', ILA: 'ILS', KWF: 'KWD' };
const SMALL_PRICE_BELOW = 10;
const SMALL_PRICE_DIGITS = 8;

export const DEFAULT_CURRENCY = 'USD';

export function currencyPlaces(currency: string): number {
  return NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export function toMinorUnits(amount: Numeric, currency: string): string {
  return Decimal(amount)
    .times(10 ** currencyPlaces(currency))
    .toFixed();
}

export function toMainUnits(minorAmount: Numeric, currency: string): Exact {
  return Decimal(minorAmount).div(10 ** currencyPlaces(currency));
}

/** The currency behind a quoted code, and how many quoted units make one of it: 100 for pence, 1,000 for fils. */
export function quotedUnit(code: string): { currency: string; perMainUnit: number } {
  const upper = code === 'GBp' ? 'GBX' : code.toUpperCase();
  const main = MAIN_UNIT_OF[upper];
  return main
    ? { currency: main, perMainUnit: 10 ** currencyPlaces(main) }
    : { currency: upper, perMainUnit: 1 };
}

export function isCurrencyCode(text: string): boolean {
  return /^[A-Za-z]{3}$/.test(text);
}

function withCurrency(digits: string, currency: string): string {
  return digits.replace(/\d/, (first) => (SYMBOLS[currency] ?? `${currency}\u00A0`) + first);
}

/** A total, rounded to the currency's own digits. */
export function amountText(amount: Numeric, currency: string): string {
  return withCurrency(numberText(amount, { places: currencyPlaces(currency) }), currency);
}

/** Every digit, for figures that were typed or that are compared with one. */
export function exactPriceText(price: Numeric, currency: string): string {
  const ownPlaces = Decimal(price).toFixed().split('.')[1]?.length ?? 0;
  const places = Math.max(ownPlaces, currencyPlaces(currency));
  return withCurrency(numberText(price, { places }), currency);
}

/** A price per share. Small ones keep their digits, less a provider's floating-point noise. */
export function priceText(price: Numeric, currency: string): string {
  return Decimal(price).abs().lt(SMALL_PRICE_BELOW)
    ? exactPriceText(Decimal(price).prec(SMALL_PRICE_DIGITS), currency)
    : amountText(price, currency);
}

/** A price with the fewest digits at which `shares` × it gives the value shown. */
export function priceTextFor(shares: Numeric, price: Numeric, currency: string): string {
  const valueAt = (each: Exact) => each.times(shares).round(currencyPlaces(currency));
  const exact = Decimal(price);
  let places = currencyPlaces(currency);
  while (!valueAt(exact.round(places)).eq(valueAt(exact))) places += 1;
  const [usual, needed] = [priceText(price, currency), exactPriceText(exact.round(places), currency)];
  return needed.length > usual.length ? needed : usual;
}
