import { allOrWorst } from './failures';
import type { MarketDataSource, StockData } from './types';

/** Asks for both parts at once, so that they share the requests in flight. */
export async function fetchStock(source: MarketDataSource, ticker: string): Promise<StockData> {
  const [quote, fundamentals] = await allOrWorst([source.getQuote(ticker), source.getFundamentals(ticker)]);
  return { ...quote, ...fundamentals };
}

/** Fields that the source left empty. An empty target currency only means "the price's". */
export function emptyFieldsOf(data: StockData): string[] {
  return Object.entries(data).flatMap(([field, value]) =>
    value === null && field !== 'targetCurrency' ? [field] : [],
  );
}
