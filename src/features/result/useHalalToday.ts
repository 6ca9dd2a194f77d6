import { isEarlierPass } from '@/features/halal/earlierPass';
import type { HalalResult } from '@/features/halal/screenHalal';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { useLateCode } from '@/services/queries/useLateCode';

const NOT_CHECKED =
  'It passed under earlier rules. Today’s could not be loaded, so its line of business is not checked.';

const loadRules = () => import('@/features/halal/halalToday');

/** The Halal result to show. Null while the rules that an earlier pass needs are on their way. */
export function useHalalToday(scan: Scan): HalalResult | null {
  const isNeeded = isEarlierPass(scan);
  const { data: rules, isError } = useLateCode('halalToday', loadRules, isNeeded);
  if (!isNeeded) return scan.halal;
  if (rules) return rules.halalToday(scan);
  return isError
    ? { ...scan.halal, status: 'UNKNOWN', sectorFinding: 'unknown', reasons: [NOT_CHECKED] }
    : null;
}
