import { subMonths } from 'date-fns/subMonths';

import { respellShareClass } from '@/utils/ticker';
import { localDay } from '@/utils/time';

import { allOrWorst, failureKindOf } from '../market-data/failures';
import type { Fundamentals, MarketDataSource, Quote } from '../market-data/types';
import type { ProviderProfile } from './profileSchema';
import { requestJson } from './providerRequest';
import { fundamentalsFrom, quoteFrom } from './readFields';

const SERIES_MONTHS = 7;

/** Real data: the requests and field positions all come from a provider profile. */
export class ProfileMarketDataSource implements MarketDataSource {
  private readonly inFlight = new Map<string, Promise<unknown>>();
  private readonly profile: ProviderProfile;
  private readonly key: string;
  private readonly now: () => Date;

  constructor(profile: ProviderProfile, key: string, now: () => Date) {
    this.profile = profile;
    this.key = key;
    this.now = now;
  }

  async getQuote(ticker: string): Promise<Quote> {
    return quoteFrom(this.profile.fields, await this.replies(ticker, this.profile.quoteRequests));
  }

  async getFundamentals(ticker: string): Promise<Fundamentals> {
    return fundamentalsFrom(this.profile.fields, await this.replies(ticker));
  }

  private async replies(ticker: string, only?: string[]): Promise<object> {
    const symbol = respellShareClass(ticker, '.', this.profile.classSeparator);
    const from = localDay(subMonths(this.now(), SERIES_MONTHS));
    const requests = Object.entries(this.profile.requests).filter(([name]) => only?.includes(name) ?? true);
    const entries = await allOrWorst(
      requests.map(async ([name, { path, optional }]) => {
        const filledPath = path.replaceAll('{symbol}', encodeURIComponent(symbol)).replaceAll('{from}', from);
        try {
          return [name, await this.shared(filledPath)] as const;
        } catch (error) {
          // Only lasting gaps are let through: a passing fault must never change a rating.
          const kind = failureKindOf(error);
          if (optional && (kind === 'notFound' || kind === 'notInPlan')) return [name, null] as const;
          throw error;
        }
      }),
    );
    return Object.fromEntries(entries);
  }

  private shared(path: string): Promise<unknown> {
    const request =
      this.inFlight.get(path) ??
      requestJson(this.profile, this.key, path).finally(() => this.inFlight.delete(path));
    this.inFlight.set(path, request);
    return request;
  }
}
