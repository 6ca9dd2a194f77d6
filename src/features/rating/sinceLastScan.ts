import { percentChange } from '@/utils/finite';
import { priceText } from '@/utils/money';
import { MISSING, percentText, placesClearOf, signedText } from '@/utils/numberText';

import { FACTOR_KEYS, RATINGS, type FactorKey } from './bands';
import { FACTORS, factorValueText, valueOf } from './factors';
import type { Appraisal } from './rateStock';
import { ratingChangeText, scoreText } from './verdictText';

type Priced = Appraisal & { currency: string };

function ratingLine(before: Appraisal, after: Appraisal): string {
  if (before.insufficientData || after.insufficientData) {
    return `The ratings are not compared, because ${after.insufficientData ? 'this' : 'that'} scan had insufficient data.`;
  }
  const rating =
    before.rating === after.rating
      ? `The rating is still ${RATINGS[after.rating].label}`
      : `The rating changed: ${ratingChangeText(before.rating, after.rating)}`;
  return before.score === after.score
    ? `${rating}, with the same score.`
    : `${rating}. The score went from ${scoreText(before)} to ${scoreText(after)}.`;
}

function standingText(factor: FactorKey, appraisal: Appraisal): string {
  const points = appraisal.factorScores[factor];
  const scored = points === null ? 'left out' : `scores ${signedText(points)}`;
  return `${factorValueText(factor, valueOf(factor, appraisal))} (${scored})`;
}

/** One line when what is shown differs, and none when it does not. */
export function changeLine(name: string, was: string, is: string, note = ''): string[] {
  return was === is ? [] : [`${name}: from ${was} to ${is}${note}`];
}

function priceLine(name: string, field: 'price' | 'analystTarget', before: Priced, after: Priced): string[] {
  const shown = ({ [field]: amount, currency }: Priced) =>
    amount === null ? MISSING : priceText(amount, currency);
  const [was, is] = [before[field], after[field]];
  const change = was && is && before.currency === after.currency ? percentChange(was, is) : null;
  const note = change
    ? ` (${percentText(change, { places: placesClearOf([0], change), signed: true })})`
    : '';
  return changeLine(name, shown(before), shown(after), note);
}

/** `verdicts` are the conclusions, and `figures` what moved beneath them. */
export type Changes = { verdicts: string[]; figures: string[] };

export function changesBetween(before: Priced, after: Priced): Changes {
  const undervalued = after.undervalued
    ? 'It is now marked Undervalued.'
    : 'It is no longer marked Undervalued.';
  return {
    verdicts: [ratingLine(before, after), ...(before.undervalued === after.undervalued ? [] : [undervalued])],
    figures: [
      ...priceLine('Price', 'price', before, after),
      ...priceLine('Analyst target', 'analystTarget', before, after),
      ...FACTOR_KEYS.flatMap((factor) =>
        changeLine(FACTORS[factor].name, standingText(factor, before), standingText(factor, after)),
      ),
    ],
  };
}
