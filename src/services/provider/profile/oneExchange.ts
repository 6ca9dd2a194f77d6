import { exchangeSuffixOf } from '@/utils/ticker';

import { MarketDataError } from '../../market-data/failures';
import type { ProviderProfile } from './profileSchema';

/** A currency that the user gave holds for one exchange. Another's prices and market value would be misread in it. */
export function refuseOtherExchange({ exchangeSuffix }: ProviderProfile, ticker: string): void {
  if (exchangeSuffix === undefined || exchangeSuffix === exchangeSuffixOf(ticker)) return;
  const covered = exchangeSuffix ? `ending in ${exchangeSuffix}` : 'with no exchange suffix';
  throw new MarketDataError(
    'notInPlan',
    `The price’s currency is not known: your provider is set up only for tickers ${covered}`,
  );
}
