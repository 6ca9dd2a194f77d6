import { priceTextFor, toMainUnits } from '@/utils/money';
import { numberText } from '@/utils/numberText';

import type { Lot } from './split';

export function lotText({ shares, avgCost, currency }: Lot, { isBrief = false } = {}): string {
  const cost = priceTextFor(shares, toMainUnits(avgCost, currency), currency);
  const noun = isBrief ? '' : shares === '1' ? ' share' : ' shares';
  return `${numberText(shares)}${noun} at ${cost}`;
}
