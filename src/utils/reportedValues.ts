import { parseISO } from 'date-fns/parseISO';

const MAX_TEXT_LENGTH = 200;
// Only one unit can put a Unix time between these years, and none puts a date written as 20270105 there.
const UNIX_YEARS = { from: Date.UTC(1980, 0), to: Date.UTC(2200, 0) };
const UNITS_PER_SECOND = [1, 1e3, 1e6, 1e9];

/** A finite number or a plain numeric string. Anything else is missing, never 0. */
export function strictNumber(value: unknown): number | null {
  const isNumeric =
    typeof value === 'string' && /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i.test(value.trim());
  const number = isNumeric ? Number(value) : value;
  // Adding 0 turns −0 into 0.
  return typeof number === 'number' && Number.isFinite(number) ? number + 0 : null;
}

/** Without line breaks, terminal codes or other control characters. */
export function oneLine(text: string): string {
  return text.replace(/[\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]+/g, ' ').trim();
}

/** One line of text, or null for the words that providers send in place of nothing. */
export function plainText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const text = oneLine(value.slice(0, MAX_TEXT_LENGTH));
  return /^(?:none|null|n\/?a|unknown|not available|-*)$/i.test(text) ? null : text;
}

function unixMoment(count: number): Date | null {
  const time = UNITS_PER_SECOND.map((units) => Math.round((count / units) * 1000)).find(
    (ms) => ms >= UNIX_YEARS.from && ms < UNIX_YEARS.to,
  );
  return time === undefined ? null : new Date(time);
}

/** ISO text or a Unix time. Text with no zone is read as UTC, so that it means the same on every device. */
export function momentOf(value: unknown): Date | null {
  const count = strictNumber(value);
  if (count !== null) return unixMoment(count);
  const parts = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:[\d:.]+) ?(Z|[-+][\d:]+)?)?$/.exec(plainText(value) ?? '');
  if (!parts) return null;
  const [, day, time = '00:00', zone = 'Z'] = parts;
  const moment = parseISO(`${day}T${time}${zone}`);
  return Number.isNaN(moment.getTime()) ? null : moment;
}
