import { allOrWorst, failureKindOf } from '../../market-data/failures';
import type { Fundamentals, MarketDataSource, Quote } from '../../market-data/types';
import { refuseOtherExchange } from '../profile/oneExchange';
import type { ProviderProfile } from '../profile/profileSchema';
import { fundamentalsFrom, quoteFrom } from '../profile/readFields';
import { filledPath } from '../profile/requestPath';
import { anySignal, type Errand } from './errand';
import { requestJson } from './providerRequest';

/** The calls under way for one ticker. They share their requests, and one's failure spares the rest. */
type LookUp = {
  calls: number;
  replies: Map<string, Promise<unknown>>;
  batch: { unsent: number };
  failed: AbortController;
};

/** Real data: the requests and field positions all come from a provider profile. */
export class ProfileMarketDataSource implements MarketDataSource {
  private readonly lookUps = new Map<string, LookUp>();
  private readonly profile: ProviderProfile;
  private readonly key: string;
  private readonly now: () => Date;
  private readonly errand: Errand;

  constructor(profile: ProviderProfile, key: string, now: () => Date, errand: Errand = {}) {
    this.profile = profile;
    this.key = key;
    this.now = now;
    this.errand = errand;
  }

  getQuote(ticker: string): Promise<Quote> {
    return this.read(ticker, quoteFrom, this.profile.quoteRequests);
  }

  getFundamentals(ticker: string): Promise<Fundamentals> {
    return this.read(ticker, fundamentalsFrom);
  }

  private async read<T>(
    ticker: string,
    from: (fields: ProviderProfile['fields'], replies: object) => T,
    only?: string[],
  ): Promise<T> {
    refuseOtherExchange(this.profile, ticker);
    const lookUp = this.lookUps.get(ticker) ?? {
      calls: 0,
      replies: new Map(),
      batch: { unsent: 0 },
      failed: new AbortController(),
    };
    this.lookUps.set(ticker, lookUp);
    lookUp.calls += 1;
    try {
      const requests = Object.entries(this.profile.requests).filter(([name]) => only?.includes(name) ?? true);
      const replies = await allOrWorst(
        requests.map(async ([name, request]) => [name, await this.reply(ticker, request, lookUp)] as const),
      );
      return from(this.profile.fields, Object.fromEntries(replies));
    } catch (error) {
      lookUp.failed.abort();
      throw error;
    } finally {
      lookUp.calls -= 1;
      if (lookUp.calls === 0) this.lookUps.delete(ticker);
    }
  }

  private async reply(
    ticker: string,
    request: ProviderProfile['requests'][string],
    { replies, batch, failed }: LookUp,
  ) {
    const path = filledPath(request.path, ticker, this.profile.classSeparator, this.now());
    if (!replies.has(path)) {
      const dropWaiting = anySignal(failed.signal, this.errand.dropWaiting);
      batch.unsent += 1;
      replies.set(path, requestJson(this.profile, this.key, path, { ...this.errand, dropWaiting, batch }));
    }
    try {
      return await replies.get(path);
    } catch (error) {
      // Only lasting gaps are let through: a passing fault must never change a rating.
      const kind = failureKindOf(error);
      if (request.optional && (kind === 'notFound' || kind === 'notInPlan')) return null;
      failed.abort();
      throw error;
    }
  }
}
