import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

import type { JobOptions } from '../provider/gateway/job';
import type { ProviderGateway } from '../provider/gateway/ProviderGateway';
import type { MarketDataSource, Quote, StockData } from './types';

/** Sample tickers, and only they, get made-up figures. */
export type Sources = { samples: MarketDataSource; openGateway: () => Promise<ProviderGateway> };

function sampleQuote(samples: MarketDataSource, ticker: string, job?: JobOptions): Promise<Quote> {
  const reply = samples.getQuote(ticker);
  job?.onQuote?.(reply);
  return reply;
}

export async function requestQuote(sources: Sources, ticker: string, job?: JobOptions): Promise<Quote> {
  if (isSampleTicker(ticker)) return sampleQuote(sources.samples, ticker, job);
  return (await sources.openGateway()).getQuote(ticker, job);
}

/** All that a scan needs, and the name of its source. */
export async function requestStock(
  { samples, openGateway }: Sources,
  ticker: string,
  job?: JobOptions,
): Promise<{ source: string; data: StockData }> {
  if (isSampleTicker(ticker)) {
    const quote = await sampleQuote(samples, ticker, job);
    return { source: SAMPLE_LABEL, data: { ...quote, ...(await samples.getFundamentals(ticker)) } };
  }
  const gateway = await openGateway();
  return { source: gateway.name, data: await gateway.getFundamentals(ticker, job) };
}
