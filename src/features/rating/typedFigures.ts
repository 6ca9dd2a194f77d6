import type { Reading, Readings } from '@/utils/reading';
import { readNumber, readPositive } from '@/utils/typedNumber';

import type { RatingInput } from './rateStock';

export type TypedFigures = Omit<RatingInput, 'currency' | 'targetCurrency' | 'equity'>;

function asNumber({ value, problem }: Reading<string>): Reading<number> {
  return problem === undefined ? { value: Number(value) } : { problem };
}

function optional(typed: string, read = readNumber): Reading<number | null> {
  return typed.trim() === '' ? { value: null } : asNumber(read(typed));
}

const readPercent = (typed: string) => readNumber(typed.replace(/[%٪]/, ''));

/** Only the price is needed; a blank is a missing factor. */
export function readFigures(typed: Record<keyof TypedFigures, string>): Readings<TypedFigures> {
  return {
    price: asNumber(readPositive(typed.price)),
    analystTarget: optional(typed.analystTarget),
    revenueGrowthPct: optional(typed.revenueGrowthPct, readPercent),
    profitMarginPct: optional(typed.profitMarginPct, readPercent),
    peRatio: optional(typed.peRatio),
    roePct: optional(typed.roePct, readPercent),
    momentum6mPct: optional(typed.momentum6mPct, readPercent),
  };
}
