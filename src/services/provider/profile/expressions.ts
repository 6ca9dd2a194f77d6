import {
  compile,
  isRegistered,
  register,
  search,
  TYPE_ANY,
  type JSONValue,
} from '@jmespath-community/jmespath';

import { plainText, strictNumber } from '@/utils/reportedValues';
import type { SeriesFault } from '../../market-data/types';
import { seriesFaultOf, sixMonthChange } from './priceSeries';
import { daysBetween } from './rowDates';

// To an expression a faulty series is null, so that `change_6m(a) || b` works. The reason goes beside it.
const seriesFaults: SeriesFault[] = [];

function changeNotingFault(pairs: unknown): number | null {
  const change = sixMonthChange(pairs);
  const fault = change === null && seriesFaultOf(pairs);
  if (fault) seriesFaults.push(fault);
  return change;
}

register('num', ([value]) => strictNumber(value), [{ types: [TYPE_ANY] }]);
register('text', ([value]) => plainText(value), [{ types: [TYPE_ANY] }]);
register('change_6m', ([pairs]) => changeNotingFault(pairs), [{ types: [TYPE_ANY] }]);
register('days_between', ([from, to]) => daysBetween(from, to), [
  { types: [TYPE_ANY] },
  { types: [TYPE_ANY] },
]);

function unknownFunctionIn(node: unknown): string | undefined {
  if (typeof node !== 'object' || node === null) return undefined;
  const { type, name } = node as { type?: string; name?: string };
  if (type === 'Literal') return undefined;
  if (type === 'Function' && name && !isRegistered(name)) return name;
  return Object.values(node).map(unknownFunctionIn).find(Boolean);
}

/** Why an expression can never work, or null. A misspelt function would otherwise only leave its field empty. */
export function expressionFault(expression: string): string | null {
  try {
    const unknown = unknownFunctionIn(compile(expression));
    return unknown ? `there is no function named ${unknown}` : null;
  } catch (error) {
    return `the expression does not parse (${(error as Error).message})`;
  }
}

/** An expression that fails on missing data gives null. */
export function evaluate(expression: string | undefined, data: unknown): unknown {
  seriesFaults.length = 0;
  try {
    return expression === undefined ? null : search(data as JSONValue, expression);
  } catch {
    return null;
  }
}

/** What was wrong with the price series that an expression reads, if anything. */
export function seriesFaultIn(expression: string | undefined, data: unknown): SeriesFault | undefined {
  evaluate(expression, data);
  return seriesFaults[0];
}

/** By JMESPath's own rules, in which an empty list or object is false. */
export function holds(expression: string, data: unknown): boolean {
  return evaluate(`!(${expression})`, data) === false;
}
