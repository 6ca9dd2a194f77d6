import { quotedUnit } from '@/utils/money';

import type { Figure, Figures } from '../figures';

/** What the evidence for units starts from. A figure that is not known is NaN, which confirms nothing. */
export type Market = {
  figures: Figures;
  quote?: Figure;
  /** As quoted, and in the currency's main unit. */
  quotedPrice: number;
  price: number;
  currency?: string;
  /** The statements are in another currency than the price, so the two cannot confirm each other. */
  foreign: boolean;
};

export function marketOf(figures: Figures, quote?: Figure, code?: string): Market {
  const unit = code === undefined ? undefined : quotedUnit(code);
  const quotedPrice = quote?.number ?? NaN;
  const codes = [...figures.all('statementCurrency'), ...figures.all('currency')]
    .map(({ value }) => String(value))
    .filter((text) => text.length === 3)
    .map((text) => quotedUnit(text).currency);
  return {
    figures,
    quote,
    quotedPrice,
    price: quotedPrice / (unit?.perMainUnit ?? 1),
    currency: unit?.currency,
    foreign: codes.some((other) => other !== (unit?.currency ?? 'USD')),
  };
}
