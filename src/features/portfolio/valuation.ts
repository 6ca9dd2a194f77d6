import type { Priced } from '@/features/prices/lastPrices';
import { predates } from '@/features/splits/priceJump';
import { Decimal, type Exact } from '@/utils/decimal';
import { currencyPlaces, toMainUnits } from '@/utils/money';
import { countText, numberText, percentText } from '@/utils/numberText';
import { isSampleTicker } from '@/utils/ticker';

import type { Holding } from './holding';

/** Exact, in the currency's main unit. A cost of 0 has no percent gain. */
export type Valuation = { cost: Exact; value: Exact; gain: Exact; gainPct: Exact | null };

export type CurrencyTotal = {
  currency: string;
  isSample: boolean;
  valuation: Valuation | null;
  /** Holdings left out for want of a price in the currency, and because their price may have split. */
  unpriced: number;
  maybeSplit: number;
};

type Amounts = Pick<Valuation, 'cost' | 'value'>;

function valuationOf({ cost, value }: Amounts): Valuation {
  const gain = value.minus(cost);
  return { cost, value, gain, gainPct: cost.eq(0) ? null : gain.times(100).div(cost) };
}

/** Its shares may be the old ones and its price the new, so it has no value or gain until the user answers. */
export function mayHaveSplit(holding: Priced<Holding>): boolean {
  const jump = holding.lastPrice?.jump;
  return jump ? predates(holding, jump) : false;
}

/** Null without a price in the holding's own currency: a price is never relabelled. */
function amountsOf(holding: Priced<Holding>): Amounts | null {
  const { shares, avgCost, currency, lastPrice } = holding;
  if (lastPrice?.currency !== currency || mayHaveSplit(holding)) return null;
  return {
    cost: toMainUnits(avgCost, currency).times(shares),
    value: Decimal(lastPrice.price).times(shares),
  };
}

export function valueHolding(holding: Priced<Holding>): Valuation | null {
  const amounts = amountsOf(holding);
  return amounts && valuationOf(amounts);
}

/** One total per currency. Sample holdings get their own, so that made-up prices never enter a real total. */
export function totalsOf(holdings: Priced<Holding>[]): CurrencyTotal[] {
  const totals = new Map<string, Omit<CurrencyTotal, 'valuation'> & { sum: Amounts | null }>();
  for (const holding of holdings) {
    const { currency } = holding;
    const isSample = isSampleTicker(holding.ticker);
    const key = `${currency} ${isSample}`;
    const total = totals.get(key) ?? { currency, isSample, sum: null, unpriced: 0, maybeSplit: 0 };
    const own = amountsOf(holding);
    if (own)
      total.sum = { cost: own.cost.plus(total.sum?.cost ?? 0), value: own.value.plus(total.sum?.value ?? 0) };
    else total[mayHaveSplit(holding) ? 'maybeSplit' : 'unpriced'] += 1;
    totals.set(key, total);
  }
  // The percent is a long division, so it is taken once per total.
  return [...totals.values()].map(({ sum, ...total }) => ({ ...total, valuation: sum && valuationOf(sum) }));
}

export function gainText({ gain, gainPct }: Valuation, currency: string): string {
  const amount = numberText(gain, { places: currencyPlaces(currency), signed: true });
  return gainPct ? `${amount} (${percentText(gainPct.round(2), { signed: true })})` : amount;
}

export function leftOutText({ currency, unpriced, maybeSplit }: CurrencyTotal): string | null {
  const parts = [
    unpriced > 0 && `${countText(unpriced, 'holding')} with no price in ${currency}`,
    maybeSplit > 0 && `${countText(maybeSplit, 'holding')} that may have split`,
  ].filter(Boolean);
  return parts.length > 0 ? `Leaves out ${parts.join(' and ')}.` : null;
}
