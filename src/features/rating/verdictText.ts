// What lists show of a rating. It loads at start-up, so the longer texts live elsewhere.
import type { BadgeContent } from '@/components/ui/Badge';
import { numberText } from '@/utils/numberText';

import { RATINGS, type Rating } from './bands';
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

export function ratingChangeText(before: Rating, after: Rating): string {
  return `${RATINGS[before].label}→${RATINGS[after].label}`;
}
