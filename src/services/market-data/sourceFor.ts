import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

import type { NamedSource } from './types';

export type Sources = { samples: NamedSource['source']; connectProvider: () => Promise<NamedSource> };

/** Sample tickers, and only they, get made-up figures. */
export async function sourceFor(ticker: string, sources: Sources): Promise<NamedSource> {
  return isSampleTicker(ticker) ? { name: SAMPLE_LABEL, source: sources.samples } : sources.connectProvider();
}
