import { signedText } from '@/utils/numberText';

import { FACTOR_KEYS, RATINGS, type FactorKey, type Rating } from './bands';
import { FACTORS, factorValueText, valueOf } from './factors';
import type { Appraisal } from './rateStock';
import { scoreText } from './verdictText';

export function ratingChangeText(before: Rating, after: Rating): string {
  return `${RATINGS[before].label}→${RATINGS[after].label}`;
}

function ratingLine(before: Appraisal, after: Appraisal): string {
  if (before.insufficientData || after.insufficientData) {
    return `The ratings are not compared, because ${after.insufficientData ? 'this' : 'that'} scan had too few factors.`;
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

export function changesBetween(before: Appraisal, after: Appraisal): { rating: string; factors: string[] } {
  const factors = FACTOR_KEYS.flatMap((factor) => {
    const [was, is] = [standingText(factor, before), standingText(factor, after)];
    return was === is ? [] : [`${FACTORS[factor].name}: from ${was} to ${is}`];
  });
  return { rating: ratingLine(before, after), factors };
}
