import type { MarketDataSource, Quote, StockData } from '../../market-data/types';
import { fieldsFor, refuseOtherExchange } from '../profile/oneExchange';
import type { ProviderProfile } from '../profile/profileSchema';
import { fundamentalsFrom, quoteFrom } from '../profile/readFields';
import { filledPath } from '../profile/requestPath';
import { costsOf } from './budget';
import type { JobOptions } from './job';
import type { JobQueue } from './JobQueue';
import { ProviderHost, type PathRequest, type RepliesByPath } from './ProviderHost';
import { RecentQuotes } from './RecentQuotes';
import { searchProvider, type SearchResult } from './symbolSearch';

type NamedRequest = PathRequest & { name: string };

function bodiesOf(requests: NamedRequest[], replies: RepliesByPath): Record<string, unknown> {
  return Object.fromEntries(requests.map(({ name, path }) => [name, replies.get(path)?.body ?? null]));
}

/** Real data, from one profile and its key. Each call is a whole job, which is sent in full or not at all. */
export class ProviderGateway implements MarketDataSource {
  readonly name: string;
  private readonly profile: ProviderProfile;
  private readonly host: ProviderHost;
  private readonly now: () => Date;
  private readonly recent: RecentQuotes;

  constructor(profile: ProviderProfile, key: string, queue: JobQueue) {
    this.name = profile.name;
    this.profile = profile;
    this.host = new ProviderHost(profile, key, queue, costsOf(profile).scan);
    this.now = () => new Date(queue.count.now());
    this.recent = new RecentQuotes(this.now);
  }

  async getQuote(ticker: string, job: JobOptions = {}): Promise<Quote> {
    const requests = this.requestsFor(ticker, this.profile.quoteRequests);
    const replies = await this.ask(ticker, requests, job, false);
    return quoteFrom(fieldsFor(this.profile, ticker), bodiesOf(requests, replies));
  }

  /** A scan. Its requests include the quote's, so the price comes with it. */
  async getFundamentals(ticker: string, job: JobOptions = {}): Promise<StockData> {
    const requests = this.requestsFor(ticker);
    const replies = await this.ask(ticker, requests, job, job.purpose === 'round');
    const bodies = bodiesOf(requests, replies);
    const fields = fieldsFor(this.profile, ticker);
    const refused = requests
      .filter(({ path }) => replies.get(path)?.gap === 'notInPlan')
      .map(({ name }) => name);
    return { ...quoteFrom(fields, bodies), ...fundamentalsFrom(fields, bodies, refused) };
  }

  /** Null when the profile has no search. */
  search(query: string, job?: JobOptions): Promise<SearchResult | null> {
    return searchProvider(this.profile, query, (path) => this.host.sendOne({ path }, this.sending(job)));
  }

  private sending(job: JobOptions = {}) {
    return { ...job, keptForAlerts: job.keepForAlerts && job.keepForAlerts * costsOf(this.profile).quote };
  }

  private requestsFor(ticker: string, only?: string[]): NamedRequest[] {
    const { requests, classSeparator } = this.profile;
    return Object.entries(requests)
      .filter(([name]) => only?.includes(name) ?? true)
      .map(([name, request]) => ({
        ...request,
        name,
        path: filledPath(request.path, ticker, classSeparator, this.now()),
      }));
  }

  /** Sends a ticker's requests, and makes its quote known as soon as the replies that hold it are in. */
  private async ask(ticker: string, requests: NamedRequest[], job: JobOptions, mayBeEarlier: boolean) {
    const { quoteRequests } = this.profile;
    const fields = fieldsFor(this.profile, ticker);
    const forQuote = requests.filter(({ name }) => quoteRequests?.includes(name) ?? true);
    let isAsked = false;
    let settle: ((read: () => Quote, replies?: RepliesByPath) => void) | undefined;

    const onSend = (path: string) => {
      if (isAsked || !forQuote.some((request) => request.path === path)) return;
      isAsked = true;
      const noteOver = this.recent.noteAsked(ticker);
      const reading = new Promise<() => Quote>((resolve) => {
        settle = (read, replies) => {
          settle = undefined;
          noteOver(replies);
          resolve(read);
        };
      });
      job.onQuote?.(reading.then((read) => read()));
    };
    const onReply = (replies: RepliesByPath) => {
      if (!forQuote.every(({ path }) => replies.has(path))) return;
      const own = new Map(forQuote.map(({ path }) => [path, replies.get(path)!]));
      settle?.(() => quoteFrom(fields, bodiesOf(forQuote, own)), own);
    };

    try {
      refuseOtherExchange(this.profile, ticker);
      const atHand = (job.purpose ?? 'user') === 'user' ? undefined : this.recent.watch(ticker, mayBeEarlier);
      return await this.host.send(requests, { ...this.sending(job), atHand, onSend, onReply });
    } catch (error) {
      settle?.(() => {
        throw error;
      });
      if (!isAsked && requests.length === forQuote.length) job.onQuote?.(Promise.reject(error));
      throw error;
    }
  }
}
