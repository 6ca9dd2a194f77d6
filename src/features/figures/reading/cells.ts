import { tidyTyping, type Reading } from '@/utils/reading';
import { readNumber } from '@/utils/typedNumber';

import { CURRENCY_MARK, isCurrencyMark } from './currencyMarks';
import type { DecimalMark } from './types';

/** A number as it is written, with what stands around it. */
export type Written = {
  sign: '' | '-';
  /** With their separators, whose meaning one cell may not tell. */
  digits: string;
  /** The power of ten after an "e". */
  exponent: number;
  /** The power of ten of a suffix such as "B". */
  suffixPower?: number;
  isPercent: boolean;
  /** Marked "x", as a P/E is. */
  isMultiple: boolean;
  currencyMark?: string;
};

const SUFFIX_POWERS = new Map(
  Object.entries({
    3: 'k thousand thousands tsd',
    5: 'lakh lakhs',
    6: 'm mm mn mil mln mio million millions',
    7: 'cr crore crores',
    9: 'b bn bil bln mrd md billion billions',
    12: 't tn tr trn trillion trillions',
  }).flatMap(([power, words]) => words.split(' ').map((word) => [word, Number(power)] as const)),
);

export const suffixPowerOf = (word: string) => SUFFIX_POWERS.get(word.toLowerCase().replace(/\.$/, ''));

const LONGEST_CELL = 48;
// Most cells are this simple, and a table has tens of thousands.
const PLAIN = /^(-?)(\$(?!.*[%x]))?(\d+(?:\.\d+)?)([%xKMBT]?)$/;
const NO_FIGURE =
  /^[$£€]? ?(?:-*|[.?∞]|#?n\.?\/?[amd]\.?|n\.?m\.?f\.?|nan|nat|none|null|nil|<na>|-?inf(?:inity)?|undefined|#[a-z/0]+[!?]|not available|neg\.?|(?:at )?loss) ?[%x]?$/i;
const DIGITS = String.raw`(?:\d{1,3}(?: \d{3})+(?:[.,]\d+)?|\d[\d.,'’٫٬]*|[.,]\d+)`;
const SUFFIX = `(?:${[...SUFFIX_POWERS.keys()].join('|')})\\.?`;
const WRITTEN = new RegExp(
  `^([-+(% ]*)(${CURRENCY_MARK})?([-+( ]*)(${DIGITS})(?:e([-+]?\\d{1,3}))?(\\)?) ?(${SUFFIX})?(\\)?) ?(${CURRENCY_MARK})?([-)%x× ]*)$`,
  'i',
);

/** Without what only decorates it: arrows, and the apostrophe that keeps a spreadsheet's cell as text. */
const tidyCell = (cell: string) =>
  tidyTyping(cell)
    .replace(/^'/, '')
    .replace('٪', '%')
    .replace(/^[▲↑] ?/, '')
    .replace(/^[▼↓] ?-?/, '-');

/** Empty, or one of the marks that stand in place of a figure. */
export const isBlank = (cell: string) =>
  cell === '' || (cell.length <= LONGEST_CELL && !PLAIN.test(cell) && NO_FIGURE.test(tidyCell(cell)));

/** Null unless the whole cell is one number. */
export function writtenIn(cell: string): Written | null {
  if (cell.length > LONGEST_CELL) return null;
  const plain = PLAIN.exec(cell);
  if (!plain) return /[\d\u0660-\uFF19]/.test(cell) ? dressedIn(cell) : null;
  const [, sign, currencyMark, digits = '', unit = ''] = plain;
  const [isPercent, isMultiple] = [unit === '%', unit === 'x'];
  return {
    sign: sign ? '-' : '',
    digits,
    exponent: 0,
    suffixPower: unit ? suffixPowerOf(unit) : undefined,
    isPercent,
    isMultiple,
    currencyMark,
  };
}

/** Brackets, as in accounts, make it negative. */
function dressedIn(cell: string): Written | null {
  const parts = WRITTEN.exec(tidyCell(cell));
  if (!parts) return null;
  const [, lead, before, inner, digits = '', exponent, closed, suffix, closedLater, after, tail] = parts;
  const marks = [lead, inner, closed, closedLater, tail].join('');

  const currencies = [before, after].filter((mark) => mark !== undefined);
  const [isPercent, isMultiple] = [marks.includes('%'), /[x×]/i.test(marks)];
  const units = [isPercent, isMultiple, suffix !== undefined || currencies.length > 0].filter(Boolean);
  const isMuddled =
    !/^[^()]*(?:\([^()]*\)[^()]*)?$/.test(marks) || /[-+].*[-+]/.test(marks) || units.length > 1;
  if (isMuddled || !currencies.every(isCurrencyMark)) return null;
  return {
    sign: marks.includes('-') || (marks.includes('(') && !marks.includes('+')) ? '-' : '',
    digits,
    exponent: Number(exponent ?? 0),
    suffixPower: suffix === undefined ? undefined : suffixPowerOf(suffix),
    isPercent,
    isMultiple,
    // In "$12 CAD" the code says which dollar.
    currencyMark: currencies.at(-1),
  };
}

const RANGE = /^(.*?\d[^\d ]{0,4}(?: [A-Z]{3})?)(?: - |-| to )(\D{0,4}\d.*)$/;
const WITH_CHANGE = /^(.*?\d[^ (]*(?: [A-Z]{3})?)(?: ?\( ?([-+]?[\d.,]+ ?%) ?\)| ([-+]?[\d.,]+ ?%))$/;

function partsOf(pattern: RegExp, cell: string): [string, string] | null {
  const parts = cell.length > LONGEST_CELL ? null : pattern.exec(tidyCell(cell));
  const [first = '', second = ''] = parts?.slice(1).filter(Boolean) ?? [];
  const lead = writtenIn(first);
  return lead && !lead.isPercent && writtenIn(second) ? [first, second] : null;
}

/** The two ends of "164.08 - 237.49". */
export const rangeIn = (cell: string) => (/%/.test(cell) ? null : partsOf(RANGE, cell));

/** The amount and the percentage of "245.50 (+6.8%)". */
export const amountAndPercentIn = (cell: string) => partsOf(WITH_CHANGE, cell);

const NOTATIONS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,٬'’ ]\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:[.٫](\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d*))?$/,
};

/** The one mark with which the digits can be read. "1,234" and "12" can be read with either. */
export function decimalMarkOf({ digits }: Written): DecimalMark | undefined {
  const [withPoint, withComma] = [NOTATIONS['.'].test(digits), NOTATIONS[','].test(digits)];
  return withPoint === withComma ? undefined : withPoint ? '.' : ',';
}

/** Shifts the point in the text, so that 0.1345 as a percent is 13.45 exactly. Null if the digits do not fit the mark. */
export function numberOf(written: Written, mark: DecimalMark, power = 0): number | null {
  const parts = NOTATIONS[mark].exec(written.digits);
  if (!parts) return null;
  const shift = written.exponent + (written.suffixPower ?? 0) + power;
  const number = Number(`${written.sign}0${parts[1]!.replace(/\D/g, '')}.${parts[2] ?? ''}0e${shift}`);
  return Number.isFinite(number) ? number + 0 : null;
}

/** One field of a form, where no other cell can say what "1,234" means. A blank or "N/A" is null. */
export function readTypedCell(typed: string): Reading<(Written & { number: number }) | null> {
  if (isBlank(typed)) return { value: null };
  const written = writtenIn(tidyTyping(typed).replace(/\s+/g, ' '));
  const { value, problem } = readNumber(written ? written.sign + written.digits : typed);
  if (problem !== undefined) return { problem };
  const plain = { ...(written ?? writtenIn(value)!), digits: value.replace('-', '') };
  const number = numberOf(plain, '.');
  return number === null ? { problem: 'That number is too large.' } : { value: { ...plain, number } };
}
