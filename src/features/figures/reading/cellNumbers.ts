import { decimalMarkOf, isBlank, numberOf, writtenIn, type Written } from './cells';
import type { Column } from './columns';
import type { Kind } from './figureKinds';
import type { Source } from './types';

/** `hasUnit`: the cell, its heading or its row gave the unit, so no factor was used. */
export type CellNumber = { number: number; hasUnit: boolean; currencyMark?: string };

/** A percentage is no price, and money no percentage. */
export function suitsKind(written: Written, kind: Kind): boolean {
  if (kind === 'percent') return !written.isMultiple && !written.currencyMark && !written.suffixPower;
  return !written.isPercent && (kind === 'plain' || !written.isMultiple);
}

/** Whether it reads as two different numbers, as "1,234" does. */
export const isAmbiguous = (written: Written) => !decimalMarkOf(written) && /[.,]/.test(written.digits);

/** Null for a blank cell, and 'unread' for one that cannot be taken for a number of that kind. */
export function cellNumber(
  column: Column | undefined,
  cells: string[],
  kind: Kind,
  { factor, decimalMark, text = '' }: Source,
): CellNumber | 'unread' | null {
  const cell = column?.cellOf(cells) || text;
  const written = writtenIn(cell);
  if (!written) return isBlank(cell) ? null : 'unread';
  // The user's own number is stored with a point.
  const isOwn = cell === text;
  const mark =
    decimalMarkOf(written) ?? (isAmbiguous(written) && !isOwn ? (column?.decimalMark ?? decimalMark) : '.');
  if (!mark || !suitsKind(written, kind)) return 'unread';

  const units = column?.unitsOf(cells) ?? {};
  const stated = kind === 'amount' ? units.power : undefined;
  const ownPower = written.isPercent || written.suffixPower ? 0 : stated;
  const number = numberOf(written, mark, ownPower ?? Math.round(Math.log10(factor ?? 1)));
  // A bare number among percentages may be either, unless it is 0.
  const isOpen = kind === 'percent' && ownPower === undefined && factor === undefined && number !== 0;
  if (number === null || isOpen) return 'unread';
  return {
    number,
    hasUnit: ownPower !== undefined,
    currencyMark: written.currencyMark ?? units.currencyMark,
  };
}
