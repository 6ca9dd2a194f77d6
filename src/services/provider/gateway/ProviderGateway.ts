import { plainText } from '@/utils/reportedValues';

import type { MarketDataSource, Quote, StockData } from '../../market-data/types';
import { evaluate } from '../profile/expressions';
import { fieldsFor, refuseOtherExchange } from '../profile/oneExchange';
import type { ProviderProfile } from '../profile/profileSchema';
import { fundamentalsFrom, quoteFrom } from '../profile/readFields';
import { filledPath } from '../profile/requestPath';
import { requestsReadBy } from '../profile/requestsRead';
import { ArrivingQuote } from './ArrivingQuote';
import { costsOf, quoteRequestsOf, type Budget } from './budget';
import type { JobOptions } from './job';
import type { JobQueue } from './JobQueue';
import type { KnownCurrencies } from './knownCurrencies';
import { ProviderHost, type RepliesByPath } from './ProviderHost';
import { RecentQuotes } from './RecentQuotes';
import type { PathRequest } from './requestCost';
import { searchProvider, type SearchResult } from './symbolSearch';

type NamedRequest = PathRequest & { name: string };

/** One ticker's job. `forQuote` is those of its requests that the quote is read from. */
type LookUp = {
  ticker: string;
  fields: ProviderProfile['fields'];
  requests: NamedRequest[];
  forQuote: NamedRequest[];
};

function bodiesOf(requests: NamedRequest[], replies: RepliesByPath): Record<string, unknown> {
  return Object.fromEntries(requests.map(({ name, path }) => [name, replies.get(path)?.body ?? null]));
}

function quoteIn({ fields, forQuote }: LookUp, replies: RepliesByPath): Quote {
  return quoteFrom(fields, bodiesOf(forQuote, replies));
}

/** The requests that a quote sends only to learn the currency. */
function currencyRequestsOf(profile: ProviderProfile): string[] {
  const { price, quotedAt, currency } = profile.fields;
  const names = quoteRequestsOf(profile);
  const forPrice = [price, quotedAt].flatMap((expression) => requestsReadBy(expression, names));
  return requestsReadBy(currency, names).filter((name) => !forPrice.includes(name));
}

/** Real data, from one profile and its key. Each call is a whole job, which is sent in full or not at all. */
export class ProviderGateway implements MarketDataSource {
  readonly name: string;
  private readonly profile: ProviderProfile;
  private readonly costs: Budget['costs'];
  private readonly currencyRequests: string[];
  private readonly currencies: KnownCurrencies | undefined;
  private readonly host: ProviderHost;
  private readonly now: () => Date;
  private readonly recent: RecentQuotes;

  constructor(profile: ProviderProfile, key: string, queue: JobQueue, currencies?: KnownCurrencies) {
    this.name = profile.name;
    this.profile = profile;
    this.costs = costsOf(profile);
    this.currencyRequests = currencyRequestsOf(profile);
    this.currencies = this.currencyRequests.length > 0 ? currencies : undefined;
    this.host = new ProviderHost(profile, key, queue, this.costs.scan);
    this.now = () => new Date(queue.count.now());
    this.recent = new RecentQuotes(this.now);
  }

  async getQuote(ticker: string, job: JobOptions = {}): Promise<Quote> {
    const { fields, forQuote } = this.lookUpOf(ticker);
    const known = this.currencies?.of(ticker);
    const requests = forQuote.filter(({ name }) => !known || !this.currencyRequests.includes(name));
    const lookUp = {
      ticker,
      fields: known ? { ...fields, currency: `'${known}'` } : fields,
      requests,
      forQuote: requests,
    };
    const replies = await this.send(lookUp, job, 'quote');
    const quote = quoteIn(lookUp, replies);
    if (!known) this.learnCurrency(lookUp, replies);
    return quote;
  }

  /** A scan. Its requests include the quote's, so the price comes with it. */
  async getFundamentals(ticker: string, job: JobOptions = {}): Promise<StockData> {
    const lookUp = this.lookUpOf(ticker);
    const { fields, requests } = lookUp;
    const replies = await this.send(lookUp, job, 'scan');
    const quote = quoteIn(lookUp, replies);
    // A long round would push out the currencies of the stocks that are tracked.
    if (job.purpose !== 'round' || this.currencies?.of(ticker)) this.learnCurrency(lookUp, replies);
    const refused = requests
      .filter(({ path }) => replies.get(path)?.gap === 'notInPlan')
      .map(({ name }) => name);
    return { ...quote, ...fundamentalsFrom(fields, bodiesOf(requests, replies), refused) };
  }

  /** Null when the profile has no search. */
  search(query: string, job: JobOptions = {}): Promise<SearchResult | null> {
    return searchProvider(this.profile, query, (path) => this.host.sendOne({ path }, this.sendingOf(job)));
  }

  private sendingOf(job: JobOptions) {
    return { ...job, keptForAlerts: job.keepForAlerts && job.keepForAlerts * this.costs.quote };
  }

  private lookUpOf(ticker: string): LookUp {
    const { profile } = this;
    const requests = Object.entries(profile.requests).map(([name, request]) => ({
      ...request,
      name,
      path: filledPath(request.path, ticker, profile.classSeparator, this.now()),
    }));
    const forQuote = requests.filter(({ name }) => quoteRequestsOf(profile).includes(name));
    return { ticker, fields: fieldsFor(profile, ticker), requests, forQuote };
  }

  private learnCurrency({ ticker, fields, forQuote }: LookUp, replies: RepliesByPath): void {
    this.currencies?.learn(ticker, plainText(evaluate(fields.currency, bodiesOf(forQuote, replies))) ?? '');
  }

  private async send(lookUp: LookUp, job: JobOptions, kind: keyof Budget['costs']): Promise<RepliesByPath> {
    const { ticker, requests, forQuote } = lookUp;
    const { purpose = 'user' } = job;
    const quote = new ArrivingQuote(ticker, this.recent, job.onQuote);
    const forPrice = forQuote.filter(({ name }) => !this.currencyRequests.includes(name));
    try {
      refuseOtherExchange(this.profile, ticker);
      return await this.host.send(requests, {
        ...this.sendingOf(job),
        atHand:
          purpose === 'user' ? undefined : this.recent.watch(ticker, purpose === 'round' && kind === 'scan'),
        onSend: (path) => forPrice.some((request) => request.path === path) && quote.noteAsked(),
        onReply: (replies) => {
          if (!forQuote.every(({ path }) => replies.has(path))) return;
          const own = new Map(forQuote.map(({ path }) => [path, replies.get(path)!]));
          quote.arrive(own, () => quoteIn(lookUp, own));
        },
      });
    } catch (error) {
      // A quote that was refused unsent has an outcome too.
      if (kind === 'quote') quote.noteAsked();
      quote.fail(error);
      throw error;
    }
  }
}
