import { countText } from '@/utils/numberText';

import { failureKindOf, MarketDataError } from '../../market-data/failures';
import { costsOf, quoteRequestsOf } from '../gateway/budget';
import type { JobOptions } from '../gateway/job';
import { PERIODS } from '../gateway/limits';
import type { ProviderHost } from '../gateway/ProviderHost';
import { searchProvider } from '../gateway/symbolSearch';
import { refuseOtherExchange } from '../profile/oneExchange';
import type { ProviderProfile } from '../profile/profileSchema';
import { filledPath } from '../profile/requestPath';
import { requestsReadBy } from '../profile/requestsRead';
import type { Replies } from './findings/types';
import { isAboutOneRequest, requestFault } from './requestFault';

export type ProfileTrial = {
  replies: Replies;
  faults: string[];
  /** A fault that would fail a scan is among them. */
  failsScan: boolean;
  search: { works: boolean; message: string } | null;
};

type Trying = { profile: ProviderProfile; host: ProviderHost; ticker: string; now: Date; job?: JobOptions };

/** Why no scan could work, whatever the provider answers. */
function faultsOnPaper(profile: ProviderProfile): string[] {
  const { scan } = costsOf(profile);
  const [all, forQuote] = [Object.keys(profile.requests), quoteRequestsOf(profile)];
  const tooLow = PERIODS.filter((period) => scan > (profile.limits?.[period] ?? Infinity));
  const unread = (['price', 'currency'] as const).flatMap((field) => {
    const read = requestsReadBy(profile.fields[field], all);
    return read.length > 0 && !read.some((name) => forQuote.includes(name))
      ? [`quoteRequests: it must name “${read[0]}”, which fields.${field} reads.`]
      : [];
  });
  return [
    ...tooLow.map((period) => `limits.${period}: one scan takes ${countText(scan, 'request')}.`),
    ...unread,
  ];
}

async function trySearch({ profile, host, ticker, job }: Trying): Promise<ProfileTrial['search']> {
  try {
    const found = await searchProvider(profile, ticker, (path) => host.sendOne({ path }, job));
    if (!found) return null;
    const [first] = found.matches;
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
  const { profile, host, ticker, now, job } = trying;
  refuseOtherExchange(profile, ticker);
  const faults = faultsOnPaper(profile);
  const trial = { replies: {} as Replies, faults, failsScan: faults.length > 0 };
  if (trial.failsScan) return { ...trial, search: null };

  for (const [name, { path, cost, optional }] of Object.entries(profile.requests)) {
    try {
      const request = { path: filledPath(path, ticker, profile.classSeparator, now), cost };
      trial.replies[name] = await host.sendOne(request, job);
    } catch (error) {
      const kind = failureKindOf(error);
      if (kind === null) throw error;
      const fault = requestFault(`Request “${name}”`, error);
      if (!isAboutOneRequest(kind)) throw new MarketDataError(kind, fault);
      trial.faults.push(fault);
      trial.failsScan ||= !optional || kind === 'badReply';
    }
  }
  return { ...trial, search: await trySearch(trying) };
}
