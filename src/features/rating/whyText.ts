import { SHORT_NOTICE } from '@/features/disclaimer/wording';
import { numberText, signedText } from '@/utils/numberText';
import { capitalised, countWord, wordList } from '@/utils/words';

import { FACTOR_KEYS, MAX_SCORE, RATINGS, SCORE_PER_POINT, type FactorKey } from './bands';
import { FACTORS } from './factors';
import type { Appraisal } from './rateStock';
import type { Scoring } from './score';
import { scoreText } from './verdictText';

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

/** The factors that pull the score one way, the strongest first. */
function pulling(sign: 1 | -1, { factorScores, peRatio }: Appraisal): string[] {
  const pull = (factor: FactorKey) => sign * (factorScores[factor] ?? 0);
  return FACTOR_KEYS.filter((factor) => pull(factor) > 0)
    .sort((a, b) => pull(b) - pull(a))
    .map((factor) => (factor === 'peRatio' && peRatio === null ? 'a missing P/E' : FACTORS[factor].mention));
}

/** The line of why. The side that won comes first. */
export function summaryOf(appraisal: Appraisal): string {
  if (appraisal.insufficientData) return appraisal.explanation[0]!;
  const clause = (verb: string, names: string[]) =>
    names.length === 0
      ? []
      : [`${verb} by ${names.length === FACTOR_KEYS.length ? 'all six factors' : wordList(names)}`];
  const up = clause('lifted', pulling(1, appraisal));
  const down = clause('held back', pulling(-1, appraisal));
  const clauses = appraisal.score < 0 ? [...down, ...up] : [...up, ...down];
  if (clauses.length === 0) return 'No factor lifts it or holds it back.';
  const zeros = Object.values(appraisal.factorScores).filter((points) => points === 0).length;
  // A Hold that is pulled only one way is explained by the factors at 0.
  if (appraisal.rating === 'HOLD' && clauses.length === 1 && zeros > 0)
    clauses.push(
      zeros === 1 ? 'one other factor is neutral' : `${countWord(zeros)} other factors are neutral`,
    );
  return `${capitalised(clauses.join('; '))}.`;
}

/** The sum behind the score, to be checked by hand. Null when no score is shown. */
export function sumText(appraisal: Appraisal): string | null {
  const { factorScores, peRatio, factorsSetAside, score, insufficientData } = appraisal;
  if (insufficientData) return null;
  const missingPe = factorsSetAside.includes('peRatio') ? ' [P/E set aside]' : ' [P/E not reported]';
  const terms = FACTOR_KEYS.filter((factor) => factorScores[factor] !== null).map((factor, index) => {
    const points = factorScores[factor]!;
    const term = index === 0 ? numberText(points) : `${points < 0 ? '−' : '+'} ${Math.abs(points)}`;
    return factor === 'peRatio' && peRatio === null ? term + missingPe : term;
  });
  return `(${terms.join(' ')}) ÷ ${terms.length} × ${SCORE_PER_POINT} = ${numberText(score)}`;
}

/** The picture of the six sub-scores, in words. */
export function subScoresText({ factorScores }: Scoring): string {
  const parts = FACTOR_KEYS.map((factor) => {
    const points = factorScores[factor];
    return `${FACTORS[factor].mention} ${points === null ? 'left out' : signedText(points)}`;
  });
  return `Sub-scores: ${parts.join(', ')}.`;
}
