import { RULES_VERSION } from '@/features/rating/bands';
import { selectFirst } from '@/services/database/database';
import { loadLateCode } from '@/services/lateCode/loadLateCode';

/** Once for each version of the rules, takes Compliant from the lists' scans whose labels no longer pass. */
export async function holdLabelsToToday(): Promise<void> {
  const isDue = await selectFirst(
    'SELECT 1 FROM labelCheck WHERE rulesVersion < ? AND EXISTS (SELECT 1 FROM stocks)',
    [RULES_VERSION],
  );
  if (isDue) await (await loadLateCode(() => import('./relabelScans'))).relabelScans();
}
