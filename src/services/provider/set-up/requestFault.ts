import { causeOf } from '@/utils/explainedError';

import { failureKindOf, MarketDataError, type FailureKind } from '../../market-data/failures';

// While a provider is being set up, the likely cause differs from that of a scan.
const SET_UP_CAUSES: Partial<Record<FailureKind, string>> = {
  notFound: 'The provider has nothing there. Check the path and the ticker',
  badReply: 'The reply is not JSON, or the provider turned the request down. Check it against the reference',
  rateLimit: 'The provider’s rate limit was reached. Try again in a minute, or tomorrow if it is a daily one',
};

/** The provider's other requests may still work. */
export function isAboutOneRequest(kind: FailureKind): boolean {
  return kind === 'notFound' || kind === 'notInPlan' || kind === 'badReply';
}

/** Names the request that failed and why, with none of the reply's own text. */
export function requestFault(request: string, error: unknown): string {
  const kind = failureKindOf(error);
  const isGeneral = kind !== null && causeOf(error) === new MarketDataError(kind).message;
  const cause = (isGeneral && SET_UP_CAUSES[kind]) || causeOf(error);
  return `${request}: ${cause.replace(/\.$/, '')}.`;
}
