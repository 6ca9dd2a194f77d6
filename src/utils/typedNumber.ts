import { Decimal } from './decimal';
import { tidyTyping, type Reading } from './reading';

const MAX_LENGTH = 30;

// Each notation captures the whole part, in groups or not, and then the fraction.
const NOTATIONS = [
  /^(\d*)(?:[.,٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:[,٬'’]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:[.٫](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Reads a number as people write it into a plain decimal string. It asks where a comma could mean two things. */
export function readNumber(typed: string): Reading<string> {
  const text = tidyTyping(typed).replace(/\s/g, '').replace(/،/g, ',');
  if (text === '') return { problem: 'Enter a number.' };
  if (text.length > MAX_LENGTH) return { problem: `A number can have at most ${MAX_LENGTH} characters.` };

  const sign = text.startsWith('-') ? '-' : '';
  const digits = text.replace(/^[-+]/, '');
  if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) {
    const asThousands = sign + digits.replace(',', '');
    const asDecimal = sign + digits.replace(',', '.');
    return { problem: `Does ${text} mean ${asThousands} or ${asDecimal}? Type the one you mean.` };
  }

  const match = NOTATIONS.map((notation) => notation.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits)) return { problem: 'Use digits only, such as 1234.56 or 1234,56.' };
  const [, whole = '', fraction = ''] = match;
  return { value: Decimal(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed() };
}

export function readPositive(typed: string): Reading<string> {
  const reading = readNumber(typed);
  return reading.value && Decimal(reading.value).lte(0) ? { problem: 'Enter a number above 0.' } : reading;
}

export function readNonNegative(typed: string): Reading<string> {
  const reading = readNumber(typed);
  return reading.value && Decimal(reading.value).lt(0) ? { problem: 'Enter 0 or more.' } : reading;
}
