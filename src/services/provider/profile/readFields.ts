import { Decimal } from '@/utils/decimal';
import { arrivingFigure } from '@/utils/floatNoise';
import { isCurrencyCode, quotedUnit } from '@/utils/money';

import { momentOf, plainText, strictNumber } from '@/utils/reportedValues';
import { MarketDataError } from '../../market-data/failures';
import { NUMBER_FUNDAMENTALS, type Fundamentals, type Quote } from '../../market-data/types';
import { evaluate, seriesFaultIn } from './expressions';
import type { ProviderProfile } from './profileSchema';
import { requestsReadBy } from './requestsRead';
import { periodEndOf } from './rowDates';

type FieldExpressions = ProviderProfile['fields'];
type Unit = ReturnType<typeof quotedUnit>;

function fieldReader(fields: FieldExpressions, replies: object) {
  const raw = (field: keyof FieldExpressions) => evaluate(fields[field], replies);
  const text = (field: keyof FieldExpressions) => plainText(raw(field));
  const number = (field: keyof FieldExpressions) => {
    const value = strictNumber(raw(field));
    return value === null ? null : arrivingFigure(field, value);
  };
  const unit = (field: keyof FieldExpressions) => {
    const code = text(field);
    return code === null ? null : quotedUnit(code);
  };
  return { raw, text, number, unit };
}

function inMainUnit(amount: number | null, unit: Unit | null): number | null {
  return amount === null
    ? null
    : Decimal(amount)
        .div(unit?.perMainUnit ?? 1)
        .toNumber();
}

export function quoteFrom(fields: FieldExpressions, replies: object): Quote {
  const read = fieldReader(fields, replies);
  const unit = read.unit('currency');
  const price = inMainUnit(read.number('price'), unit);
  if (price === null || price <= 0) throw new MarketDataError('notFound');
  if (!unit || !isCurrencyCode(unit.currency)) throw new MarketDataError('badReply');
  return { price, currency: unit.currency, quotedAt: momentOf(read.raw('quotedAt'))?.toISOString() ?? null };
}

/** `refused` names the requests that the user's plan turned down. */
export function fundamentalsFrom(
  fields: FieldExpressions,
  replies: object,
  refused: string[] = [],
): Fundamentals {
  const read = fieldReader(fields, replies);
  const numbers = Object.fromEntries(NUMBER_FUNDAMENTALS.map((field) => [field, read.number(field)])) as Pick<
    Fundamentals,
    (typeof NUMBER_FUNDAMENTALS)[number]
  >;
  const priceUnit = read.unit('currency');
  const targetUnit = read.unit('targetCurrency') ?? priceUnit;
  // Cash earns some interest, so an exact 0 beside it is a provider's way of saying "not reported".
  const impureUnreported = numbers.impureIncome === 0 && (numbers.cashAndSecurities ?? 0) > 0;
  const notInPlan = NUMBER_FUNDAMENTALS.filter(
    (field) =>
      refused.length > 0 && numbers[field] === null && requestsReadBy(fields[field], refused).length > 0,
  );
  return {
    companyName: read.text('companyName'),
    sector: read.text('sector'),
    industry: read.text('industry'),
    ...numbers,
    analystTarget: inMainUnit(numbers.analystTarget, targetUnit),
    low52: inMainUnit(numbers.low52, priceUnit),
    high52: inMainUnit(numbers.high52, priceUnit),
    impureIncome: impureUnreported ? null : numbers.impureIncome,
    targetCurrency: targetUnit?.currency ?? null,
    statementCurrency: read.unit('statementCurrency')?.currency ?? null,
    statementsAt: periodEndOf(read.raw('statementsAt'))?.toISOString() ?? null,
    ...(notInPlan.length > 0 && { notInPlan }),
    seriesFault: numbers.momentum6mPct === null ? seriesFaultIn(fields.momentum6mPct, replies) : undefined,
  };
}
