import { Decimal } from './decimal';
import { tidyTyping, type Reading } from './reading';

const MAX_LENGTH = 30;

// Each notation captures the whole part, in groups or not, and then the fraction.
const NOTATIONS = [
  /^(\d*)(?:[.,٫]([\d ]*))?$/,
  /^([1-9]\d{0,2}(?:[,٬'’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:[.٫]([\d ]*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,([\d ]*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+|[1-9]\d?(?: \d{2})+ \d{3})(?:[.,٫]([\d ]*))?$/,
];

/** A space counts only between two digits. */
function withoutStraySpaces(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/ ?([^\d ]) ?/g, '$1');
}

/**
 * Reads a number as people write it into a plain decimal string. Brackets make it negative, as in accounts.
 * It asks where a comma or a space could mean two things.
 */
export function readNumber(typed: string): Reading<string> {
  const text = withoutStraySpaces(tidyTyping(typed)).replace(/،/g, ',');
  if (text === '') return { problem: 'Enter a number.' };
  if (text.length > MAX_LENGTH) return { problem: `A number can have at most ${MAX_LENGTH} characters.` };

  const bracketed = /^\((.*)\)$/.exec(text)?.[1];
  const sign = bracketed || text.startsWith('-') ? '-' : '';
  const digits = bracketed ?? text.replace(/^[-+]/, '');
  const match = NOTATIONS.map((notation) => notation.exec(digits)).find(Boolean);
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits) || (!match && /^\d+ \d+$/.test(digits))) {
    const asWhole = Decimal(sign + digits.replace(/\D/, '')).toFixed();
    const asDecimal = sign + digits.replace(/\D/, '.');
    return { problem: `Does ${text} mean ${asWhole} or ${asDecimal}? Type the one you mean.` };
  }

  if (!match || !/\d/.test(digits)) return { problem: 'Use digits only, such as 1234.56 or 1234,56.' };
  const [whole, fraction] = [match[1], match[2]].map((part = '') => part.replace(/\D/g, ''));
  return { value: Decimal(`${sign}0${whole}.${fraction}0`).toFixed() };
}

export function readPositive(typed: string): Reading<string> {
  const reading = readNumber(typed);
  return reading.value && Decimal(reading.value).lte(0) ? { problem: 'Enter a number above 0.' } : reading;
}

export function readNonNegative(typed: string): Reading<string> {
  const reading = readNumber(typed);
  return reading.value && Decimal(reading.value).lt(0) ? { problem: 'Enter 0 or more.' } : reading;
}
