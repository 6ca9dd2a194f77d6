import type { BadgeContent } from '@/components/ui/Badge';

import type { RatioOutcome } from './ratios';
import type { HalalResult, HalalStatus } from './screenHalal';

export const HALAL_BADGES: Record<HalalStatus, BadgeContent> = {
  COMPLIANT: { label: 'Halal: compliant', tone: 'positive' },
  NON_COMPLIANT: { label: 'Halal: non-compliant', tone: 'negative' },
  DOUBTFUL: { label: 'Halal: doubtful', tone: 'caution' },
  UNKNOWN: { label: 'Halal: unknown', tone: 'neutral' },
};

export const OUTCOME_BADGES: Record<RatioOutcome, BadgeContent> = {
  pass: { label: 'Pass', tone: 'positive' },
  fail: { label: 'Fail', tone: 'negative' },
  missing: { label: 'Missing', tone: 'neutral' },
};

export const FINDING_BADGES: Record<HalalResult['sectorFinding'], BadgeContent> = {
  allowed: { label: 'Allowed', tone: 'positive' },
  excluded: { label: 'Excluded', tone: 'negative' },
  ambiguous: { label: 'Ambiguous', tone: 'caution' },
  unknown: OUTCOME_BADGES.missing,
};
