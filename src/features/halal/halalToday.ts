import { RULES_VERSION } from '@/features/rating/bands';

import { activityReason, judgeActivity, type CompanyLabels } from './activity';
import { statusOf, type HalalResult } from './screenHalal';

/** The result to show for a saved scan. An older pass stands only while today's rules allow its line of business. */
export function halalToday(scan: CompanyLabels & { rulesVersion: number; halal: HalalResult }): HalalResult {
  const { halal } = scan;
  if (scan.rulesVersion >= RULES_VERSION || halal.status !== 'COMPLIANT') return halal;
  const activity = judgeActivity(scan);
  if (activity.finding === 'allowed') return halal;
  return {
    ...halal,
    status: statusOf(activity, halal),
    sectorExcluded: activity.finding === 'excluded',
    sectorFinding: activity.finding,
    reasons: [
      'It passed under earlier rules, but its line of business does not pass today’s.',
      ...activityReason(activity),
    ],
  };
}
