import { countText } from '@/utils/numberText';

import { failureKindOf, MarketDataError, stopsEveryTicker } from '../../market-data/failures';
import type { Errand } from '../gateway/errand';
import { holdsKey, eraseKey } from '../gateway/keyEchoes';
import { requestJson } from '../gateway/providerRequest';
import { searchProvider } from '../gateway/searchProvider';
import { refuseOtherExchange } from '../profile/oneExchange';
import type { ProviderProfile } from '../profile/profileSchema';
import { filledPath } from '../profile/requestPath';
import type { Replies } from './findings/types';
import { requestFault } from './requestFault';

export type ProfileTrial = {
  replies: Replies;
  faults: string[];
  /** A request failed in a way that would fail a scan. */
  failsScan: boolean;
  search: { works: boolean; message: string } | null;
};

type Trying = { profile: ProviderProfile; key: string; ticker: string; now: Date; errand?: Errand };

async function trySearch({ profile, key, ticker, errand }: Trying): Promise<ProfileTrial['search']> {
  try {
    const found = await searchProvider(profile, key, ticker, errand);
    if (!found) return null;
    const first = found.matches.find((match) => !holdsKey(`${match.ticker} ${match.name}`, key));
    return first
      ? {
          works: true,
          message:
            `Search found ${countText(found.matches.length, 'symbol')}, first ${first.ticker} ${first.name}`.trim(),
        }
      : { works: false, message: `search.rows: it finds no symbol in the reply for ${ticker}.` };
  } catch (error) {
    return { works: false, message: requestFault('search.path', error) };
  }
}

/** Sends each of a profile's requests for one ticker, and says which ones fail. It saves nothing. */
export async function tryProfile(trying: Trying): Promise<ProfileTrial> {
  const { profile, key, ticker, now, errand } = trying;
  refuseOtherExchange(profile, ticker);
  const trial: Omit<ProfileTrial, 'search'> = { replies: {}, faults: [], failsScan: false };
  for (const [name, { path, optional }] of Object.entries(profile.requests)) {
    try {
      const reply = await requestJson(
        profile,
        key,
        filledPath(path, ticker, profile.classSeparator, now),
        errand,
      );
      trial.replies[name] = eraseKey(reply, key);
    } catch (error) {
      const kind = failureKindOf(error);
      if (kind === null) throw error;
      const fault = requestFault(`Request “${name}”`, error);
      if (stopsEveryTicker(error)) throw new MarketDataError(kind, fault);
      trial.faults.push(fault);
      trial.failsScan ||= !optional || kind === 'badReply';
    }
  }
  return { ...trial, search: await trySearch(trying) };
}
