import { RULES_VERSION } from '@/features/rating/bands';

import type { HalalResult } from './screenHalal';

export type Screened = { rulesVersion: number; halal: HalalResult };

/** Whether a saved scan's line of business must be judged again. Apart from that judging, which loads the vocabulary. */
export function isEarlierPass({ rulesVersion, halal }: Screened): boolean {
  return rulesVersion < RULES_VERSION && halal.status === 'COMPLIANT';
}
