import { kindOfConcept, type ConceptName } from '@/services/figure-finder/meaning/concepts';
import { matchName, type Fit } from '@/services/figure-finder/meaning/matchName';
import { namingFor, type Naming } from '@/services/figure-finder/meaning/naming';
import { wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { periodIn } from '@/services/figure-finder/periods';
import { tidyTyping } from '@/utils/reading';
import { remembering } from '@/utils/remembering';

import { suffixPowerOf } from './cells';
import { isCurrencyMark } from './currencyMarks';

/** What a heading, a title or a unit's own cell says of the numbers under it. */
export type Units = { currencyMark?: string; power?: number };

export type Heading = Units & { naming: Naming; fits: Map<ConceptName, Fit> };

const LONGEST_HEADING = 120;
const TOKEN = /[a-z]{0,2}[$¥]|[a-zł]+|\d+s?|[£€₹₩₺₪₽฿]/gi;
// Currency codes that a heading uses as words.
const WORD_CODES = /^(?:all|top|cup|pen|mad|sos|bob|xxx)$/i;
const NOT_ITS_OWN = wordSet('estimate forward peer sector industry previous');
const SEVERAL_YEARS = /\b(?:[2-9]|10|three|five|ten)[ -]?(?:y|yrs?|years?)\b/i;

/** In brackets or after "in", and no start of a longer name. */
const isSetApart = (before: string, after: string) =>
  /(?:[([]|\bin )$/i.test(before) && !/^ ?\/|^ [a-z]{4}/i.test(after);

function namesCurrency(token: string, before: string, after: string): boolean {
  if (!isCurrencyMark(token)) return false;
  if (/[^a-z]/i.test(token) || isSetApart(before, after)) return true;
  const isLast = token.length > 1 && before !== '' && /^(?:$|[.)\]]| [mb])/.test(after);
  return !WORD_CODES.test(token) && (isLast || /^[A-Z]{3}$|^GBp$/.test(token));
}

/** A lone letter is a scale only where it stands apart, and after a number "M" is months. */
function powerNamed(
  token: string,
  before: string,
  after: string,
  followsCurrency: boolean,
): number | undefined {
  const isLast = /(?:^| )$/.test(before) && /^[.)\]]*$/.test(after);
  const isScale = token.length > 2 || isLast || followsCurrency || isSetApart(before, after);
  if (!isScale || /\d ?$/.test(before)) return undefined;
  return /^000s?$/.test(token) ? 3 : suffixPowerOf(token);
}

/** The units that a text names, and the text without them. */
export function unitsIn(text: string): Units & { rest: string } {
  const spaced = tidyTyping(text.slice(0, LONGEST_HEADING))
    .replace(/[_\s]+/g, ' ')
    // This M is no million.
    .replace(/^(Profit|Net|Gross|Oper) M$/, '$1 margin')
    .replace(/([a-z]{3})([A-Z])/g, '$1 $2')
    .replace(/\b([A-Z]{3})(m|mn|bn|k)\b/g, '$1 $2');
  const units: Units = {};
  let currencyEnd = Infinity;
  const rest = spaced.replace(TOKEN, (token, at: number) => {
    const [before, after] = [spaced.slice(0, at), spaced.slice(at + token.length)];
    if (namesCurrency(token, before, after)) {
      units.currencyMark = token;
      currencyEnd = at + token.length;
      return '';
    }
    const followsCurrency = currencyEnd <= at && /^[ .,']*$/.test(spaced.slice(currencyEnd, at));
    const power = powerNamed(token, before, after, followsCurrency);
    units.power = power ?? units.power;
    return power ? '' : token;
  });
  return { ...units, rest };
}

/** "Target/Price" is no target, though "P/E" and "Y/Y" are single words. */
function isQuotient(text: string, { own }: Naming): boolean {
  const sides = text.split('/').map((side) => wordsOf(side).filter((word) => !/share/.test(word)));
  const isMonthly = /\bM\/M\b/i.test(text);
  return isMonthly || (sides.length > 1 && sides.flat().join() === own.join());
}

/** Under "5-year average" or "Latest quarter", a ratio is not the last year's. Growth is often a quarter's on the year before. */
function isForOtherSpan(concept: ConceptName, above: string): boolean {
  if (SEVERAL_YEARS.test(above)) return ['pe', 'growth', 'margin', 'roe'].includes(concept);
  return ['margin', 'roe', 'revenue'].includes(concept) && periodIn(wordsOf(above)) === 'quarter';
}

function headingOf(text: string, above: string): Heading {
  const { rest, ...units } = unitsIn(text);
  const naming = namingFor('')([rest]);
  const fits = new Map(matchName(naming));
  // Where a group's heading ends is seldom clear, so it raises a question and rules nothing out.
  const around = fits.size > 0 ? wordsOf(above).filter((word) => NOT_ITS_OWN.has(word)) : [];
  const under = around.length > 0 ? new Map(matchName({ ...naming, around })) : fits;
  for (const [concept, fit] of fits) {
    const isNumber = kindOfConcept(concept) !== 'text';
    if (isNumber && (!under.has(concept) || isQuotient(rest, naming) || isForOtherSpan(concept, above)))
      fits.set(concept, { ...fit, doubtful: true });
  }
  return { ...units, naming, fits };
}

const readerUnder = remembering((above) => remembering((text) => headingOf(text, above)));

/** `above` is a group's heading or a section's title. A page asks about each label several times, so readings are kept. */
export function readHeading(text: string, above = ''): Heading {
  return readerUnder(above)(text.slice(0, LONGEST_HEADING));
}

/** What a label surely names. */
export const conceptsOf = (label: string) =>
  [...readHeading(label).fits].flatMap(([concept, { doubtful }]) => (doubtful ? [] : [concept]));
