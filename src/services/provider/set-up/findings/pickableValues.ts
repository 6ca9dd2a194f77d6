import { numberIn } from '@/services/figure-finder/numberForms';
import { AMOUNT_FACTORS } from '@/services/figure-finder/units/amounts';
import { PERCENT_FACTORS } from '@/services/figure-finder/units/percents';
import { TEXT_FUNDAMENTALS } from '@/services/market-data/types';
import { isCurrencyCode } from '@/utils/money';

import { plainText } from '@/utils/reportedValues';
import { evaluate } from '../../profile/expressions';
import { timeOf } from '../../profile/rowDates';
import { FIXED_CURRENCIES, fixedCurrency } from '../fields/currency';
import { survey } from '../shapes/survey';
import { readingsOf, scanValue } from './choices';
import { asStated, type Proposal } from './proposals';
import type { Example, FieldChoice, FieldName, Replies } from './types';

const MOST_VALUES = 400;
const AMOUNTS: FieldName[] = ['marketCap', 'debt', 'cashAndSecurities', 'impureIncome', 'revenue'];

/** The value as a field of this kind would hold it, or null. */
function ofKind(field: FieldName, value: unknown): string | number | null {
  if (field === 'quotedAt' || field === 'statementsAt')
    return timeOf(value) === null ? null : (value as string | number);
  const text = numberIn(value) === null ? plainText(value) : null;
  if (/currency$/i.test(field)) return text !== null && isCurrencyCode(text) ? text : null;
  return TEXT_FUNDAMENTALS.some((name) => name === field) ? text : numberIn(value);
}

function choicesOf(field: FieldName, proposal: Proposal, replies: Replies): FieldChoice[] {
  return readingsOf(field, proposal).map((reading) => ({
    ...reading,
    value: scanValue(field, evaluate(reading.expression, replies)),
  }));
}

/**
 * The replies' values of the right kind for a field, for picking one by hand. Each reply gets its share of the list.
 * `currency` is that field's expression, by which prices in pence are read.
 */
export function pickableValues(
  replies: Replies,
  field: FieldName,
  example: Pick<Example, 'ticker'>,
  currency?: string,
): FieldChoice[] {
  const perReply = Object.entries(replies).map(([request, reply]) =>
    [...survey(request, reply, example.ticker)].filter(({ value }) => ofKind(field, value) !== null),
  );
  const basis = currency === undefined ? {} : { currency: evaluate(currency, replies) };
  let share = MOST_VALUES;
  while (perReply.reduce((sum, places) => sum + Math.min(places.length, share), 0) > MOST_VALUES) share -= 1;
  const stated = perReply
    .flatMap((places) => places.slice(0, share))
    .flatMap((place) => {
      // The value is at hand, which spares sorting its table once for each of its columns.
      const value = scanValue(field, ofKind(field, place.value), basis);
      return value === null
        ? []
        : readingsOf(field, asStated(place)).map((reading) => ({ ...reading, value }));
    });
  const fixed = /currency$/i.test(field) ? FIXED_CURRENCIES.map(fixedCurrency) : [];
  return [...stated, ...fixed.flatMap((proposal) => choicesOf(field, proposal, {}))];
}

/** A picked value in each unit that it may be in. One choice alone means that there is nothing to ask. */
export function unitVariants(replies: Replies, field: FieldName, choice: FieldChoice): FieldChoice[] {
  const factors = field.endsWith('Pct') ? PERCENT_FACTORS : AMOUNTS.includes(field) ? AMOUNT_FACTORS : [];
  if (factors.length === 0) return [choice];
  const scale = { group: `picked ${field}`, factors: [...factors].sort((a, b) => a - b) };
  return choicesOf(field, { ...choice, trusted: false, scale }, replies);
}
