import type { BadgeContent } from '@/components/ui/Badge';
import { halalBadge } from '@/features/halal/halalText';
import { ratingBadge, ratingChangeText, UNDERVALUED_BADGE } from '@/features/rating/verdictText';
import { DAY_MS, dayText, localDay } from '@/utils/time';

import type { ScanSummary } from './scanSummary';

const MARK_DAYS = 7;

/** A change at or before this moment is no longer marked. */
export function marksBegin(now: Date): string {
  return new Date(now.getTime() - MARK_DAYS * DAY_MS).toISOString();
}

export const dayAndMonth = (day: string) => dayText(day).replace(/ \d+$/, '');

/**
 * A row's badges. Each says in words, with the day, when its verdict changed lately.
 * With no `now`, the row is itself a dated scan, whose marks need no day and never lapse.
 */
export function marksOf(scan: ScanSummary, now: Date | null) {
  function marked<Was>(change: { was: Was; at: string } | undefined, badgeOf: (was: Was) => BadgeContent) {
    if (!change || (now && change.at <= marksBegin(now))) return null;
    return { ...badgeOf(change.was), detail: now ? dayAndMonth(localDay(new Date(change.at))) : undefined };
  }
  const { changes, undervalued } = scan;
  const rating = ratingBadge(scan);
  const halal = halalBadge(scan.halalStatus, scan.needsRecheck);
  const undervaluedChange: BadgeContent = undervalued
    ? { ...UNDERVALUED_BADGE, label: 'Newly Undervalued' }
    : { label: 'No longer Undervalued', tone: 'neutral' };
  return {
    rating:
      marked(changes.rating, (was) => ({ ...rating, label: ratingChangeText(was, scan.rating) })) ?? rating,
    undervalued:
      marked(changes.undervalued, () => undervaluedChange) ?? (undervalued ? UNDERVALUED_BADGE : null),
    halal: scan.needsRecheck
      ? halal
      : (marked(changes.halal, () => ({ ...halal, label: halal.label.replace(': ', ': now ') })) ?? halal),
  };
}
