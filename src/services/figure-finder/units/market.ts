import { isCurrencyCode, quotedUnit } from '@/utils/money';

import { isNear } from '../compare';
import type { Figure, Figures } from '../figures';

/** What the evidence for units starts from. A figure that is not known is NaN, which confirms nothing. */
export type Market = {
  figures: Figures;
  quote?: Figure;
  /** As quoted, and in the currency's main unit. */
  quotedPrice: number;
  price: number;
  currency?: string;
  statementCurrency?: string;
  /** The statements are in another currency than the price, so the two cannot confirm each other. */
  foreign: boolean;
  /** The same figure, that many periods earlier. */
  earlierNumber: (figure: Figure, back: number) => number;
};

/** A trailing profit that no power of a thousand brings near market value over P/E is in some other currency. */
function profitDiffersFromPrice({ firm, yearly }: Figures): boolean {
  const profit =
    firm('netIncome').find(({ period, table }) => period === 'trailing' || (!period && !table))?.number ??
    NaN;
  const ratio = (profit * yearly('pe')) / yearly('marketCap');
  return ratio > 0 && !isNear(ratio, 1000 ** Math.round(Math.log10(ratio) / 3), 3);
}

export function marketOf(
  figures: Figures,
  quote?: Figure,
  code?: string,
  earlierNumber: Market['earlierNumber'] = () => NaN,
): Market {
  const unit = code === undefined ? undefined : quotedUnit(code);
  const quotedPrice = quote?.number ?? NaN;
  const currency = unit?.currency;
  const codes = [...figures.all('statementCurrency'), ...figures.all('currency')]
    .map(({ value }) => String(value))
    .filter(isCurrencyCode)
    .map((text) => quotedUnit(text).currency);
  const other = codes.find((stated) => stated !== (currency ?? 'USD'));
  const isMismatched = profitDiffersFromPrice(figures);
  return {
    figures,
    quote,
    quotedPrice,
    price: quotedPrice / (unit?.perMainUnit ?? 1),
    currency,
    statementCurrency: other ?? (isMismatched ? undefined : currency),
    foreign: other !== undefined || isMismatched,
    earlierNumber,
  };
}
