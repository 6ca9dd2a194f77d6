import { strictNumber } from '@/utils/reportedValues';

const DRESSED = /^[-+]?[$£€]?-?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)? ?[%KMBT]?$/;
// Every mark is listed whichever the example shows: one company's value ends in B, and the next one's in M.
const AMOUNT_MARKS = { ',': '', K: 'e3', M: 'e6', B: 'e9', T: 'e12' };

export function marksOf(text: string): [mark: string, plain: string][] {
  const shown = (text.match(/[$£€% ]/g) ?? []).map((mark): [string, string] => [mark, '']);
  return [...shown, ...Object.entries(/[KMBT]$/.test(text) ? AMOUNT_MARKS : { ',': '' })];
}

export const isDressed = (raw: unknown): raw is string =>
  typeof raw === 'string' && strictNumber(raw) === null && DRESSED.test(raw);

/** A number, plain or written for people: "$1,234.50", "24.3%", "3.2B". */
export function numberIn(raw: unknown): number | null {
  if (!isDressed(raw)) return strictNumber(raw);
  return strictNumber(marksOf(raw).reduce((text, [mark, plain]) => text.replaceAll(mark, plain), raw));
}
