import type { Priced } from '@/features/scan/lastPrices';
import { Decimal, type Exact } from '@/utils/decimal';
import { currencyPlaces, toMainUnits } from '@/utils/money';
import { numberText, percentText } from '@/utils/numberText';
import { isSampleTicker } from '@/utils/ticker';

import type { Holding } from './holding';

/** Exact, in the currency's main unit. A cost of 0 has no percent gain. */
export type Valuation = { cost: Exact; value: Exact; gain: Exact; gainPct: Exact | null };

export type CurrencyTotal = {
  currency: string;
  isSample: boolean;
  valuation: Valuation | null;
  leftOut: number;
};

function valuationOf(cost: Exact, value: Exact): Valuation {
  const gain = value.minus(cost);
  return { cost, value, gain, gainPct: cost.eq(0) ? null : gain.times(100).div(cost) };
}

/** Null without a price in the holding's own currency: a price is never relabelled. */
export function valueHolding({ shares, avgCost, currency, lastPrice }: Priced<Holding>): Valuation | null {
  if (lastPrice?.currency !== currency) return null;
  return valuationOf(toMainUnits(avgCost, currency).times(shares), Decimal(lastPrice.price).times(shares));
}

/** One total per currency. Sample holdings get their own, so that made-up prices never enter a real total. */
export function totalsOf(holdings: Priced<Holding>[]): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const holding of holdings) {
    const { currency } = holding;
    const isSample = isSampleTicker(holding.ticker);
    const key = `${currency} ${isSample}`;
    const total = totals.get(key) ?? { currency, isSample, valuation: null, leftOut: 0 };
    const own = valueHolding(holding);
    if (!own) total.leftOut += 1;
    else
      total.valuation = valuationOf(
        own.cost.plus(total.valuation?.cost ?? 0),
        own.value.plus(total.valuation?.value ?? 0),
      );
    totals.set(key, total);
  }
  return [...totals.values()];
}

export function gainText({ gain, gainPct }: Valuation, currency: string): string {
  const amount = numberText(gain, { places: currencyPlaces(currency), signed: true });
  return gainPct ? `${amount} (${percentText(gainPct.round(2), { signed: true })})` : amount;
}
