import type { Quote } from '@/services/market-data/types';
import type { LocalNotification } from '@/services/notifications/notifications';
import { Decimal } from '@/utils/decimal';
import { exactPriceText, priceText } from '@/utils/money';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

export const DIRECTIONS = { ABOVE: 'Above', BELOW: 'Below' };

export type AlertTerms = {
  ticker: string;
  direction: keyof typeof DIRECTIONS;
  target: string;
  currency: string;
};

export type PriceAlert = AlertTerms & {
  id: string;
  state: 'ACTIVE' | 'TRIGGERED' | 'PAUSED';
  createdAt: string;
  triggeredAt: string | null;
  triggeredPrice: number | null;
  /** The price before the jump that triggered it, while that jump may be a split. */
  jumpedFrom: number | null;
};

/** At or past the target, and in the alert's own currency. */
export function isMet(
  { direction, target, currency }: AlertTerms,
  quote: Pick<Quote, 'price' | 'currency'>,
): boolean {
  if (quote.currency !== currency) return false;
  return direction === 'ABOVE' ? Decimal(quote.price).gte(target) : Decimal(quote.price).lte(target);
}

export function termsText({ direction, target, currency }: AlertTerms): string {
  return `at or ${DIRECTIONS[direction].toLowerCase()} ${exactPriceText(target, currency)}`;
}

export function jumpText(from: number, to: number, currency: string): string {
  return `The price went from ${priceText(from, currency)} to ${priceText(to, currency)}, which may be a split.`;
}

/** The ticker, the price and the target; never a rating. */
export function alertMessage(
  alert: AlertTerms & Pick<PriceAlert, 'jumpedFrom'>,
  price: number,
): LocalNotification {
  const sample = isSampleTicker(alert.ticker) ? ` (${SAMPLE_LABEL})` : '';
  const jump = alert.jumpedFrom ? ` ${jumpText(alert.jumpedFrom, price, alert.currency)}` : '';
  return {
    title: `Price alert: ${alert.ticker}${sample}`,
    body: `${alert.ticker}${sample} reached ${exactPriceText(price, alert.currency)}. Your alert was for a price ${termsText(alert)}.${jump}`,
  };
}
