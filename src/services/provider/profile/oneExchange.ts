import { exchangeSuffixOf } from '@/utils/ticker';

import { MarketDataError } from '../../market-data/failures';
import type { ProviderProfile } from './profileSchema';
import { fixedEndingIn } from './requestPath';

/** A ticker's exchange suffix, or nothing where it only repeats the ending that the profile adds anyway. */
function ownSuffixOf({ requests }: ProviderProfile, ticker: string): string {
  const suffix = exchangeSuffixOf(ticker);
  return Object.values(requests).some(({ path }) => fixedEndingIn(path) === suffix && suffix !== '')
    ? ''
    : suffix;
}

/** The profile's fields for one ticker: with no suffix, it has the fallback currency where the replies name none. */
export function fieldsFor(profile: ProviderProfile, ticker: string): ProviderProfile['fields'] {
  const { fields, fallbackCurrency } = profile;
  if (!fallbackCurrency || ownSuffixOf(profile, ticker) !== '') return fields;
  return { ...fields, currency: `text(maybe(&${fields.currency}, @)) || '${fallbackCurrency}'` };
}

/** A currency that the user gave holds for one exchange. Another's prices and market value would be misread in it. */
export function refuseOtherExchange(profile: ProviderProfile, ticker: string): void {
  const { exchangeSuffix } = profile;
  if (
    exchangeSuffix === undefined ||
    [exchangeSuffixOf(ticker), ownSuffixOf(profile, ticker)].includes(exchangeSuffix)
  )
    return;
  const covered = exchangeSuffix ? `ending in ${exchangeSuffix}` : 'with no exchange suffix';
  throw new MarketDataError(
    'notInPlan',
    `The price’s currency is not known: your provider is set up only for tickers ${covered}`,
  );
}
