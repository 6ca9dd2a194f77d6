import type { Tone } from '@/constants/theme';

import { Decimal, type Exact, type Numeric } from './decimal';

export const MISSING = 'N/A';

type Digits = { places?: number; signed?: boolean };

/** Grouped digits with a true minus sign. Without `places`, every digit shows. */
export function numberText(value: Numeric, { places, signed = false }: Digits = {}): string {
  const rounded = places === undefined ? Decimal(value) : Decimal(value).round(places);
  const [whole = '', fraction] = rounded.abs().toFixed(places).split('.');
  const sign = rounded.lt(0) ? '−' : signed && rounded.gt(0) ? '+' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

export function signedText(value: Numeric): string {
  return numberText(value, { signed: true });
}

export function percentText(value: Numeric, digits: Digits = {}): string {
  return `${numberText(value, digits)}%`;
}

/** The fewest decimals, from one, at which a value beside an edge does not read as the edge itself. */
export function placesClearOf(edges: readonly number[], value: Numeric): number {
  const exact = Decimal(value);
  const misleads = (rounded: Exact) => !rounded.eq(exact) && edges.some((edge) => rounded.eq(edge));
  let places = 1;
  while (misleads(exact.round(places))) places += 1;
  return places;
}

export function countText(count: number, noun: string): string {
  return `${numberText(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function toneOfSign(value: Numeric | null): Tone {
  const sign = Decimal(value ?? 0).cmp(0);
  return sign > 0 ? 'positive' : sign < 0 ? 'negative' : 'neutral';
}
