import {
  compile,
  isRegistered,
  register,
  search,
  TreeInterpreter,
  TYPE_ANY,
  type JSONValue,
} from '@jmespath-community/jmespath';

import { plainText, strictNumber } from '@/utils/reportedValues';
import type { SeriesFault } from '../../market-data/types';
import { failureIn } from './notices';
import { seriesFaultOf, sixMonthChange } from './priceSeries';
import { daysBetween } from './rowDates';
import { cashOf, debtBearing, debtOf, statementDate } from './statements';

// To an expression a faulty series is null, so that `change_6m(a) || b` works. The reason goes beside it.
const seriesFaults: SeriesFault[] = [];

function changeNotingFault(pairs: unknown): number | null {
  const change = sixMonthChange(pairs);
  const fault = change === null && seriesFaultOf(pairs);
  if (fault) seriesFaults.push(fault);
  return change;
}

/** One part's missing data would otherwise fail the whole expression. */
function maybe(part: unknown, data: unknown): JSONValue {
  try {
    return TreeInterpreter.visit(part as ReturnType<typeof compile>, data as JSONValue) as JSONValue;
  } catch {
    return null;
  }
}

const FUNCTIONS: Record<string, (...values: unknown[]) => JSONValue> = {
  num: strictNumber,
  text: plainText,
  maybe,
  change_6m: changeNotingFault,
  days_between: daysBetween,
  debt_of: debtOf,
  debt_bearing: debtBearing,
  cash_of: cashOf,
  statement_date: statementDate,
  failure_in: failureIn,
};

for (const [name, work] of Object.entries(FUNCTIONS)) {
  const anyValues = Array.from({ length: work.length }, () => ({ types: [TYPE_ANY] }));
  register(name, (values) => work(...values), anyValues);
}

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
