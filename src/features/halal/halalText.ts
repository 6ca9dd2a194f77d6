import type { BadgeContent } from '@/components/ui/Badge';

import type { RatioOutcome } from './ratios';
import type { HalalResult, HalalStatus } from './screenHalal';

export const HALAL_WORDS: Record<HalalStatus, string> = {
  COMPLIANT: 'compliant',
  NON_COMPLIANT: 'non-compliant',
  DOUBTFUL: 'doubtful',
  UNKNOWN: 'unknown',
};

export const HALAL_BADGES: Record<HalalStatus, BadgeContent> = {
  COMPLIANT: { label: `Halal: ${HALAL_WORDS.COMPLIANT}`, tone: 'positive' },
  NON_COMPLIANT: { label: `Halal: ${HALAL_WORDS.NON_COMPLIANT}`, tone: 'negative' },
  DOUBTFUL: { label: `Halal: ${HALAL_WORDS.DOUBTFUL}`, tone: 'caution' },
  UNKNOWN: { label: `Halal: ${HALAL_WORDS.UNKNOWN}`, tone: 'neutral' },
};

/** A pass is in doubt once the last price is at or under the one at which it would stop passing. */
export function halalBadge(status: HalalStatus, needsRecheck: boolean): BadgeContent {
  return needsRecheck && status === 'COMPLIANT'
    ? { label: 'Halal: Re-check', tone: 'caution' }
    : HALAL_BADGES[status];
}

export const OUTCOME_BADGES: Record<RatioOutcome, BadgeContent> = {
  pass: { label: 'Pass', tone: 'positive' },
  fail: { label: 'Fail', tone: 'negative' },
  missing: { label: 'Missing', tone: 'neutral' },
};

export const FINDING_BADGES: Record<HalalResult['sectorFinding'], BadgeContent> = {
  allowed: { label: 'Allowed', tone: 'positive' },
  excluded: { label: 'Excluded', tone: 'negative' },
  ambiguous: { label: 'Ambiguous', tone: 'caution' },
  unknown: { label: 'Not checked', tone: 'neutral' },
};
