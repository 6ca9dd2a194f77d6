import { ExplainedError } from '@/utils/explainedError';
import { TICKER_RULE } from '@/utils/ticker';

/** When several requests fail, the earliest kind here is the one reported. */
export const PROVIDER_FAILURES = [
  'badKey',
  'rateLimit',
  'unreachable',
  'notFound',
  'notInPlan',
  'badReply',
] as const;

export type FailureKind = (typeof PROVIDER_FAILURES)[number] | 'badTicker' | 'noProvider' | 'cancelled';

// Fixed wording, because providers echo keys in their own error text.
const MESSAGES: Record<FailureKind, string> = {
  badKey: 'The data provider refused your key',
  rateLimit: 'Data provider busy, try again in a minute',
  unreachable: 'No connection to the data provider',
  notFound: 'Symbol not found',
  notInPlan: 'Your plan with the data provider does not include this data',
  badReply: 'The data provider’s reply could not be read',
  badTicker: TICKER_RULE,
  noProvider: 'A data provider and its key are needed for real stocks',
  cancelled: 'The request was stopped, because your provider, key or plan changed',
};

export class MarketDataError extends ExplainedError {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message = MESSAGES[kind]) {
    super(message);
    this.kind = kind;
  }
}

/** The provider was reached, and said that it is failing. */
export class ProviderDownError extends MarketDataError {
  constructor(message = 'The data provider is not answering') {
    super('unreachable', message);
  }
}

/** No whole reply came in time. It may be one ticker's fault, like a 5xx. */
export class TimedOutError extends ProviderDownError {}

/** A limit that no short wait lifts. `endsAt` is null when the job is larger than the limit itself. */
export class AllowanceSpentError extends MarketDataError {
  readonly endsAt: Date | null;

  constructor(message: string, endsAt: Date | null) {
    super('rateLimit', message);
    this.endsAt = endsAt;
  }

  holdsAt(now: Date): boolean {
    return this.endsAt === null || now < this.endsAt;
  }
}

/** A profile is saved, but its key is not, as in a browser that was closed. */
export class KeyMissingError extends MarketDataError {
  readonly host: string;

  constructor(host: string) {
    super('noProvider', `Your key for ${host} is needed`);
    this.host = host;
  }
}

export function failureKindOf(error: unknown): FailureKind | null {
  return error instanceof MarketDataError ? error.kind : null;
}

/** Of several requests' failures, the one to report. */
export function worstOf(errors: unknown[]): unknown {
  const rank = (error: unknown) =>
    [...PROVIDER_FAILURES, 'cancelled'].findIndex((kind) => kind === failureKindOf(error));
  return [...errors].sort((a, b) => rank(a) - rank(b))[0];
}
