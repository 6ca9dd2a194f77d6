import { Decimal } from '@/utils/decimal';
import { currencyPlaces } from '@/utils/money';

const LEAST_DIGITS = 3;

/** A price at which a verdict flips, rounded to the side on which the words about it stay true. */
export function roundedEdge(edge: number, currency: string, way: 'down' | 'up'): string {
  const exact = Decimal(edge);
  const places = Math.max(currencyPlaces(currency), LEAST_DIGITS - 1 - exact.e);
  return exact.round(places, way === 'down' ? Decimal.roundDown : Decimal.roundUp).toFixed();
}
