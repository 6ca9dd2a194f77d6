import { FREE_SCANS_PER_DAY, FREE_SCANS_USED } from '@/features/premium/freeTier';
import { countText, numberText } from '@/utils/numberText';

import type { Shares } from './previews';

export const saveLabel = (count: number) => `Save ${countText(count, 'scan')}`;

export const progressText = (saved: number, all: number) =>
  `Saving: ${numberText(saved)} of ${countText(all, 'scan')}`;

export const savedText = (saved: number) => `${countText(saved, 'scan')} saved`;

export function repeatsText({ repeats, toSave, beyondPlan }: Shares): string | null {
  if (repeats.length === 0) return null;
  if (toSave.length + beyondPlan === 0)
    return 'These figures were already saved today, so there is nothing to add.';
  const were = repeats.length === 1 ? 'was' : 'were';
  return `${countText(repeats.length, 'stock')} ${were} already saved today with these figures, and will not be added again.`;
}

export function planText({ toSave, beyondPlan }: Shares, scansLeft: number): string | null {
  if (beyondPlan === 0) {
    return toSave.length > 0 && scansLeft !== Infinity
      ? `This uses ${numberText(toSave.length)} of the ${countText(scansLeft, 'free scan')} left today.`
      : null;
  }
  if (scansLeft === 0) return `${FREE_SCANS_USED} Premium has no daily limit.`;
  const first = scansLeft === 1 ? 'the first stock is' : `the first ${scansLeft} stocks are`;
  return `The free plan saves ${FREE_SCANS_PER_DAY} scans a day, so ${first} rated here. Premium rates and saves all ${numberText(scansLeft + beyondPlan)}.`;
}
