import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { matchName, type Fit } from '@/services/figure-finder/meaning/matchName';
import { namingFor, type Naming } from '@/services/figure-finder/meaning/naming';
import { wordSet, wordsOf } from '@/services/figure-finder/meaning/words';
import { tidyTyping } from '@/utils/reading';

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

/** The units that a text names, and the text without them. */
export function unitsIn(text: string): Units & { rest: string } {
  const spaced = tidyTyping(text.slice(0, LONGEST_HEADING))
    .replace(/[_\s]+/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\b([A-Z]{3})(m|mn|bn|k)\b/g, '$1 $2');
  const units: Units = {};
  let markEnd = -1;
  const rest = spaced.replace(TOKEN, (token, at: number) => {
    const [before, after] = [spaced.slice(0, at), spaced.slice(at + token.length)];
    const isSetApart = /(?:[([]|\bin )$/i.test(before) && !/^ ?\/|^ [a-z]{4}/i.test(after);
    const isLast = /(?:^| )$/.test(before) && /^[.)\]]*$/.test(after);
    const isSign = /[^a-z]/i.test(token) || (/^[A-Z]{3}$|^GBp$/.test(token) && !WORD_CODES.test(token));
    if (
      isCurrencyMark(token) &&
      (isSign ||
        isSetApart ||
        (token.length > 1 && at > 0 && /^(?:$|[.)\]]| m)/.test(after) && !WORD_CODES.test(token)))
    ) {
      units.currencyMark = token;
      markEnd = at + token.length;
      return '';
    }
    const power = /^000s?$/.test(token) ? 3 : suffixPowerOf(token);
    const followsMark = markEnd >= 0 && /^[ .,']*$/.test(spaced.slice(markEnd, at));
    // After a number, "M" is months.
    if (!power || /\d ?$/.test(before) || !(token.length > 2 || isSetApart || isLast || followsMark))
      return token;
    units.power = power;
    return '';
  });
  return { ...units, rest };
}

export function readHeading(text: string, above = ''): Heading {
  const { rest, ...units } = unitsIn(text);
  const naming = namingFor('')([rest]);
  const fits = new Map(matchName(naming));
  const around = fits.size > 0 ? wordsOf(above).filter((word) => NOT_ITS_OWN.has(word)) : [];
  if (around.length === 0) return { ...units, naming, fits };
  // Where a group's heading ends is seldom clear, so it raises a question and rules nothing out.
  const under = new Map(matchName({ ...naming, around }));
  const isText = (concept: ConceptName) => concept === 'sector' || concept === 'industry';
  for (const [concept, fit] of fits)
    if (!under.has(concept) && !isText(concept)) fits.set(concept, { ...fit, doubtful: true });
  return { ...units, naming, fits };
}

/** What a label surely names. */
export const conceptsOf = (label: string) =>
  [...readHeading(label).fits].flatMap(([concept, { doubtful }]) => (doubtful ? [] : [concept]));
