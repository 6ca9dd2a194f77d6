import { termsText, type PriceAlert } from '@/features/alert-triggers/priceAlert';
import { dayText } from '@/utils/time';

import { lotText } from './lotText';
import { predates } from './priceJump';
import { alertAfter, lotAfter, type Lot, type Split } from './split';
import type { Position } from './splitStore';

/** A holding or an alert as it is, and as the split would leave it. */
export type SplitChange = { id: string; before: string; after: string | null; isLikely: boolean };

function alertAfterText(alert: PriceAlert, split: Split): string {
  const after = alertAfter(alert, split);
  return `Becomes ${termsText(after)}${after.state === alert.state ? '' : ', and is turned on again'}`;
}

export function changesOf({ lots, alerts, jump }: Position, split: Split | null): SplitChange[] {
  const common = (record: Lot | PriceAlert) => ({ id: record.id, isLikely: !jump || predates(record, jump) });
  return [
    ...lots.map((lot) => ({
      ...common(lot),
      before: `${lotText(lot)}, bought ${dayText(lot.boughtOn)}`,
      after: split && `Becomes ${lotText(lotAfter(lot, split))}`,
    })),
    ...alerts.map((alert) => ({
      ...common(alert),
      before: `Alert ${termsText(alert)}`,
      after: split && alertAfterText(alert, split),
    })),
  ];
}
