import type { BadgeContent } from '@/components/ui/Badge';
import { HALAL_BADGES } from '@/features/halal/halalText';

import { ratingBadge, ratingChangeText, UNDERVALUED_BADGE } from '@/features/rating/verdictText';
import { DAY_MS } from '@/utils/time';

import type { ScanSummary } from './scanSummary';

const MARK_DAYS = 7;

/** A change at or before this moment is no longer marked. */
export function marksBegin(now: Date): string {
  return new Date(now.getTime() - MARK_DAYS * DAY_MS).toISOString();
}

/** The badges of a list row. Each says in words when its verdict differs from the scan before. */
export function ratingMark(scan: ScanSummary): BadgeContent {
  const { previousRating, rating } = scan;
  const badge = ratingBadge(scan);
  return previousRating === null || previousRating === rating
    ? badge
    : { ...badge, label: ratingChangeText(previousRating, rating) };
}

export function undervaluedMark({ undervalued, wasUndervalued }: ScanSummary): BadgeContent | null {
  if (!undervalued) return wasUndervalued ? { label: 'No longer Undervalued', tone: 'neutral' } : null;
  return wasUndervalued === false ? { ...UNDERVALUED_BADGE, label: 'Newly Undervalued' } : UNDERVALUED_BADGE;
}

export function halalMark({ halalStatus, previousHalalStatus }: ScanSummary): BadgeContent {
  const badge = HALAL_BADGES[halalStatus];
  return previousHalalStatus === null || previousHalalStatus === halalStatus
    ? badge
    : { ...badge, label: badge.label.replace(': ', ': now ') };
}
