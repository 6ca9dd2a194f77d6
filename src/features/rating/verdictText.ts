import type { BadgeContent } from '@/components/ui/Badge';
import { SHORT_NOTICE } from '@/features/disclaimer/wording';
import { numberText, signedText } from '@/utils/numberText';

import { FACTOR_KEYS, MAX_SCORE, RATINGS, SCORE_PER_POINT, type FactorKey } from './bands';
import type { Appraisal } from './rateStock';
import type { Scoring } from './score';

type Verdict = Pick<Scoring, 'rating' | 'score' | 'insufficientData'>;

export const UNDERVALUED_BADGE: BadgeContent = { label: 'Undervalued', tone: 'action' };

/** For lists, where a bare Hold would pass for a verdict. */
export function ratingBadge({ rating, insufficientData }: Verdict): BadgeContent {
  const { label, tone } = RATINGS[rating];
  return insufficientData ? { label: `${label} · insufficient data`, tone: 'caution' } : { label, tone };
}

export function scoreText({ score, insufficientData }: Verdict): string {
  return insufficientData ? '—' : numberText(score);
}

export function basisText({ factorsReported }: Scoring): string {
  return `based on ${factorsReported} of ${FACTOR_KEYS.length} factors`;
}

/** The rating in one line, for screen readers and the terminal. */
export function verdictLine(scoring: Scoring): string {
  const { label, word } = RATINGS[scoring.rating];
  const score = scoring.insufficientData
    ? 'no score: insufficient data'
    : `score ${scoreText(scoring)} on a scale of ${signedText(-MAX_SCORE)} to ${signedText(MAX_SCORE)}`;
  return `${label} (${word}), ${score}, ${basisText(scoring)}.`;
}

export function spokenVerdict(scoring: Scoring): string {
  return `Rating: ${verdictLine(scoring)} ${SHORT_NOTICE}`;
}

/** The sum behind the score, to be checked by hand. Null when no score is shown. */
export function sumText({ factorScores, peRatio, score, insufficientData }: Appraisal): string | null {
  if (insufficientData) return null;
  const terms = FACTOR_KEYS.flatMap((factor) => {
    const points = factorScores[factor];
    const label = factor === 'peRatio' && peRatio === null ? ' [P/E not reported]' : '';
    return points === null ? [] : [signedText(points) + label];
  });
  return `(${terms.join(' ')}) ÷ ${terms.length} × ${SCORE_PER_POINT} = ${numberText(score)}`;
}

export function sentenceFor(factor: FactorKey, { explanation }: Appraisal): string | undefined {
  return explanation.slice(-FACTOR_KEYS.length)[FACTOR_KEYS.indexOf(factor)];
}
