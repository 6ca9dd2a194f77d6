import { Decimal } from '@/utils/decimal';
import { numberText, percentText } from '@/utils/numberText';
import { dayText, momentText } from '@/utils/time';

import type { NamedFigure } from './figureNames';

const SIGNIFICANT_DIGITS = 6;
export const AMOUNTS: NamedFigure[] = [
  'marketCap',
  'debt',
  'cashAndSecurities',
  'revenue',
  'impureIncome',
  'equity',
];
export const PER_SHARE: NamedFigure[] = ['price', 'analystTarget', 'eps', 'low52', 'high52'];
const SCALES: [size: number, word: string][] = [
  [1e12, 'trillion'],
  [1e9, 'billion'],
  [1e6, 'million'],
];

function amountInWords(amount: number): string {
  const [size, word] = SCALES.find(([from]) => Math.abs(amount) >= from) ?? [];
  return size
    ? `${numberText(Decimal(amount).div(size).round(2))} ${word}`
    : numberText(Decimal(amount).round(2));
}

/** A value as a person would check it against a finance page. */
export function figureText(field: NamedFigure, value: number | string | null): string {
  if (value === null) return 'Empty for this company';
  if (field === 'quotedAt') return momentText(String(value));
  if (field === 'statementsAt') return dayText(String(value).slice(0, 10));
  if (typeof value === 'string') return value;
  if (AMOUNTS.includes(field)) return amountInWords(value);
  if (PER_SHARE.includes(field) && Math.abs(value) >= 1) return numberText(value, { places: 2 });
  const rounded =
    Math.abs(value) >= 1 ? Decimal(value).round(2) : Decimal(value).prec(SIGNIFICANT_DIGITS).round(8);
  return field.endsWith('Pct') ? percentText(rounded) : numberText(rounded);
}
