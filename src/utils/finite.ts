import { Decimal } from './decimal';

/** Anything but a finite number is missing, never 0. */
export function finiteOrNull(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** In exact decimals, from an amount above zero. Null when it is too large for a number. */
export function percentChange(from: number, to: number): number | null {
  return finiteOrNull(Decimal(to).minus(from).times(100).div(from).toNumber());
}
