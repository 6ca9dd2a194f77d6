import { sourceFor } from '@/services/market-data/sourceFor';
import type { Errand } from '@/services/provider/gateway/errand';

import { sourcesFor } from './sourcesFor';

export async function refreshPrices([ticker = '']: string[], _since: number, errand: Errand): Promise<void> {
  const sources = sourcesFor(errand);
  await sourceFor(ticker, sources)
    .then(({ source }) => source.getQuote(ticker))
    .catch(() => undefined);
  await sources.recorded(ticker);
}
