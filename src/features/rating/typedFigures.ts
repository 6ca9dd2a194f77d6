import { tidyTyping, type Reading, type Readings } from '@/utils/reading';
import { readNumber, readPositive } from '@/utils/typedNumber';

import type { RatingFigures } from './rateStock';

// What finance pages print around a figure, or in place of one.
const NO_FIGURE = /^(?:-+|n\.?\/?[am]\.?|none)$/i;
const CURRENCY = String.raw`[A-Z]{0,2}\$|[£€¥₹₩₺₪₽]|[A-Z]{3}|GBp|usd|eur|gbp|kr\.?|Rs\.?|p`;
const MONEY_MARKS = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'g');
const PERCENT_MARK = /[%٪]/;
const TIMES_MARK = /[x×]$/i;
const SAME_MARKS: Record<string, string> = {
  $: 'USD',
  US$: 'USD',
  '£': 'GBP',
  '€': 'EUR',
  '¥': 'JPY',
  p: 'GBX',
  GBp: 'GBX',
};

function asNumber({ value, problem }: Reading<string>): Reading<number> {
  return problem === undefined ? { value: Number(value) } : { problem };
}

/** Without its unit. Brackets, as in accounts, make it negative. */
function bare(typed: string, marks: RegExp): string {
  return tidyTyping(typed)
    .replace(marks, '')
    .trim()
    .replace(/^\(\s*([-+]?)(.*)\)$/, (_, sign: string, digits: string) => (sign || '-') + digits);
}

function optional(typed: string, marks: RegExp): Reading<number | null> {
  const text = bare(typed, marks);
  const isBlank = tidyTyping(typed) === '';
  return isBlank || NO_FIGURE.test(text) ? { value: null } : asNumber(readNumber(text));
}

function currencyIn(typed: string): string | undefined {
  const mark = tidyTyping(typed).match(MONEY_MARKS)?.at(-1);
  return mark && (SAME_MARKS[mark] ?? mark.toUpperCase());
}

/** A price in pence beside a target in pounds would read as a fall of 99%. */
function readTarget(typed: string, price: string): Reading<number | null> {
  const target = optional(typed, MONEY_MARKS);
  const [own, ofPrice] = [currencyIn(typed), currencyIn(price)];
  return target.value && own && ofPrice && own !== ofPrice
    ? {
        problem: `The price is in ${ofPrice} and the target in ${own}. Give both in the same currency and unit.`,
      }
    : target;
}

/** Only the price is needed; a blank or "N/A" is a missing factor. */
export function readFigures(typed: Record<keyof RatingFigures, string>): Readings<RatingFigures> {
  return {
    price: asNumber(readPositive(bare(typed.price, MONEY_MARKS))),
    analystTarget: readTarget(typed.analystTarget, typed.price),
    revenueGrowthPct: optional(typed.revenueGrowthPct, PERCENT_MARK),
    profitMarginPct: optional(typed.profitMarginPct, PERCENT_MARK),
    peRatio: optional(typed.peRatio, TIMES_MARK),
    roePct: optional(typed.roePct, PERCENT_MARK),
    momentum6mPct: optional(typed.momentum6mPct, PERCENT_MARK),
  };
}
