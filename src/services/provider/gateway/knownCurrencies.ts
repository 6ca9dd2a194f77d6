import { isNumber, isText, listOf, shaped } from '@/utils/shape';
import { DAY_MS } from '@/utils/time';

import { logFailure } from '../../failureLog';
import { readPreference, writePreference } from '../../preferences';
import type { ProviderProfile } from '../profile/profileSchema';

// A listing seldom changes its currency, but it can.
const KNOWN_FOR_MS = 7 * DAY_MS;
const MOST_KEPT = 500;

/** `code` is as the provider wrote it, so that pence stay pence. */
type Known = { ticker: string; code: string; at: number };
type Stored = { reading: string; known: Known[] };

const isStored = shaped<Stored>({
  reading: isText,
  known: listOf(shaped<Known>({ ticker: isText, code: isText, at: isNumber })),
});

export type KnownCurrencies = {
  of: (ticker: string) => string | undefined;
  learn: (ticker: string, code: string) => void;
};

/** Each ticker's currency, for a profile that needs a second request to name it. It outlasts a restart. */
export async function openKnownCurrencies(
  { baseUrl, fields }: ProviderProfile,
  now: () => Date,
  lifetime: AbortSignal,
): Promise<KnownCurrencies> {
  const reading = [baseUrl, fields.price, fields.currency].join(' ');
  const stored: unknown = await readPreference('quoteCurrencies')
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);
  let known = isStored(stored) && stored.reading === reading ? stored.known : [];
  const isCurrent = ({ at }: Known) => Math.abs(now().getTime() - at) < KNOWN_FOR_MS;
  return {
    of: (ticker) => known.find((one) => one.ticker === ticker && isCurrent(one))?.code,
    learn(ticker, code) {
      const others = known.filter((one) => one.ticker !== ticker && isCurrent(one));
      known = [...others, { ticker, code, at: now().getTime() }].slice(-MOST_KEPT);
      if (!lifetime.aborted)
        writePreference('quoteCurrencies', JSON.stringify({ reading, known })).catch(logFailure);
    },
  };
}
