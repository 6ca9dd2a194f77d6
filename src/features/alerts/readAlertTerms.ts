import type { AlertTerms } from '@/features/alert-triggers/priceAlert';
import type { Readings } from '@/utils/reading';
import { readTicker } from '@/utils/ticker';
import { readCurrency } from '@/utils/typedCurrency';
import { readPositive } from '@/utils/typedNumber';

export function readAlertTerms(typed: Record<keyof AlertTerms, string>): Readings<AlertTerms> {
  return {
    ticker: readTicker(typed.ticker),
    direction: { value: typed.direction === 'BELOW' ? 'BELOW' : 'ABOVE' },
    target: readPositive(typed.target),
    currency: readCurrency(typed.currency),
  };
}
