import { bareName, blankName, pathOf, topicsOf, type Address } from './address';
import type { Pair } from './splitExamples';

type End = 'from' | 'to';

const START_NAME = /from|start|since|begin|after|gte?$|^period1$/;
const END_NAME = /^to|to$|end|until|till|before|lte?$|^period2$/;
const FIXED_PERIOD_NAME = /^(?:date|asof|asofdate|(?:fiscal|calendar)?year)$/;
const PERIOD_NAME = /date|year|quarter|period|^fy$/;
const STATEMENTS = /statement|income|balance|financial|fundamental|ratio|metric|earning/i;
const DAY = /^\d{4}-\d\d?-\d\d?|^\{?yyyy-mm-dd\}?/i;
const UNIX_TIME = /^1\d{9}(\d{3})?$/;
const HOLDS_YEAR = /(?:19|20)\d\d/;
const YEAR_IN_PATH = /(?:^|[-_]|fy)(?:19|20)\d\d(?:$|[-_.]?[a-z])/i;
const ROW_LIMIT_NAME = /^(?:limit|count|outputsize|pagesize|perpage)$/;
// Enough for seven months of trading days. With fewer, a series that runs oldest first would end in the past.
const SERIES_ROWS = 200;

function endNamed(name: string): End | null {
  return START_NAME.test(name) ? 'from' : END_NAME.test(name) ? 'to' : null;
}

/** The value with a placeholder for its date, or null if it is no date that a profile can write. */
function movingDate(value: string, end: End): string | null {
  if (DAY.test(value)) return value.replace(DAY, `{${end}}`);
  const unix = UNIX_TIME.exec(value);
  if (unix) return `{${end}Unix}${unix[1] ? '000' : ''}`;
  return /date|^(?:from|to|start|end)$/.test(blankName(value) ?? '') ? `{${end}}` : null;
}

function movingParam([name, value]: Pair, keepsStart: boolean): Pair[] {
  if (FIXED_PERIOD_NAME.test(bareName(name))) return [];
  const end = endNamed(bareName(name));
  const moving = end && movingDate(value, end);
  const canFreeze = end ? end === 'to' : PERIOD_NAME.test(bareName(name));
  if (!moving) return canFreeze && HOLDS_YEAR.test(value) ? [] : [[name, value]];
  // Seven months hold no pair of yearly statements, so those keep the example's start.
  if (end === 'from' && keepsStart) return /^\d/.test(value) ? [[name, value]] : [];
  return [[name, moving]];
}

function withRoomForSeries(address: Address): Address {
  if (!pathOf(address).includes('{from')) return address;
  const isTooFew = ([name, value]: Pair) =>
    ROW_LIMIT_NAME.test(bareName(name)) && Number(value) < SERIES_ROWS;
  return {
    ...address,
    params: address.params.map((param) => (isTooFew(param) ? [param[0], `${SERIES_ROWS}`] : param)),
  };
}

/** The address with dates that follow the calendar, or null if it can only ask for one fixed day or year. */
export function placeDates(address: Address): Address | null {
  if (address.segments.some((segment) => YEAR_IN_PATH.test(segment))) return null;
  const dated = address.segments.flatMap((segment, index) => (movingDate(segment, 'to') ? [index] : []));
  const [first = 0] = dated;
  if (dated.length === 1 && !START_NAME.test(address.segments.slice(first - 1, first + 1).join()))
    return null;
  const keepsStart = topicsOf(address).some((topic) => STATEMENTS.test(topic));
  return withRoomForSeries({
    segments: address.segments.map(
      (part, index) => movingDate(part, index === first ? 'from' : 'to') ?? part,
    ),
    params: address.params.flatMap((param) => movingParam(param, keepsStart)),
  });
}
