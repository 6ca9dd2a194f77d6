import { activityReason, judgeActivity, type CompanyLabels } from './activity';
import { isEarlierPass, type Screened } from './earlierPass';
import { statusOf, type HalalResult } from './screenHalal';

/** The result to show for a saved scan. An older pass stands only while today's rules allow its line of business. */
export function halalToday(scan: CompanyLabels & Screened): HalalResult {
  const { halal } = scan;
  if (!isEarlierPass(scan)) return halal;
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
