import { numberText } from '@/utils/numberText';

import { MarketDataError, ProviderDownError, type FailureKind } from '../../market-data/failures';
import { holds } from '../profile/expressions';
import type { ProviderProfile } from '../profile/profileSchema';
import { jsonOutline } from './jsonOutline';
import { eraseKey, mayHoldKey } from './keyEchoes';
import { spanOf, type Period } from './limits';
import { providerSaysSpent } from './spentPlan';
import { sendGet } from './transport';

export type ProviderAddress = Pick<ProviderProfile, 'baseUrl' | 'key' | 'errors' | 'limits'>;

const MAX_DEPTH = 64;
// Eighty years of daily prices, each under its date.
const MAX_NAMES = 20_000;
const MAX_NOTICE_LENGTH = 2000;

const STATUS_KINDS: Record<number, FailureKind> = {
  401: 'badKey',
  402: 'notInPlan',
  403: 'notInPlan',
  404: 'notFound',
  429: 'rateLimit',
};

// A notice that names several limits may mean the shortest, and a minute's or a second's passes.
const LIMIT_WORDS: [RegExp, Period | null][] = [
  [/\b(?:second|sec|minute|min)s?\b/i, null],
  [/\bhour(?:ly)?\b/i, 'perHour'],
  [/\b(?:day|daily|today)\b/i, 'perDay'],
  [/\bmonth(?:ly)?\b/i, 'perMonth'],
];

function bodyOf(text: string): unknown {
  const { depth, mostNames } = jsonOutline(text);
  if (depth > MAX_DEPTH)
    throw new MarketDataError(
      'badReply',
      `The data provider’s reply is nested deeper than the limit of ${MAX_DEPTH} levels`,
    );
  if (mostNames > MAX_NAMES)
    throw new MarketDataError(
      'badReply',
      `The data provider’s reply holds more than the limit of ${numberText(MAX_NAMES)} names in one object`,
    );
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function kindOf(
  { errors }: ProviderAddress,
  status: number,
  text: string,
  body: unknown,
): FailureKind | null {
  const rule = errors.find(({ when }) => holds(when, { status, text, body: body ?? null }));
  if (rule) return rule.kind;
  if (status >= 200 && status < 300) return body === undefined ? 'badReply' : null;
  return STATUS_KINDS[status] ?? (status >= 500 ? 'unreachable' : 'badReply');
}

function rateLimitIn(text: string, { limits = {} }: ProviderAddress, now: number): MarketDataError {
  const notice = text.slice(0, MAX_NOTICE_LENGTH).replaceAll('_', ' ');
  const period = LIMIT_WORDS.find(([words]) => words.test(notice))?.[1];
  return period
    ? providerSaysSpent({ period, endsAt: spanOf(period, now, limits).end })
    : new MarketDataError('rateLimit');
}

/** One request's body. Every reply arrives here, and leaves with no trace of the key. */
export async function fetchReply(
  address: ProviderAddress,
  key: string,
  path: string,
  { signal, now }: { signal: AbortSignal; now: () => number },
): Promise<unknown> {
  const placed = address.key && {
    [address.key.in === 'query' ? 'params' : 'headers']: { [address.key.name]: address.key.prefix + key },
  };
  const { status, text } = await sendGet(address.baseUrl.replace(/\/+$/, '') + path, { ...placed, signal });
  // A browser gives a redirect the status 0.
  if (status === 0 || (status >= 300 && status < 400))
    throw new MarketDataError(
      'badReply',
      'The data provider redirects this request, and a redirect is never followed. Use the address that it leads to',
    );
  const body = bodyOf(text);
  const kind = kindOf(address, status, text, body);
  if (kind === 'unreachable') throw new ProviderDownError();
  if (kind === 'rateLimit') throw rateLimitIn(text, address, now());
  if (kind === 'badReply' && status < 300 && body !== undefined)
    throw new MarketDataError(kind, 'The data provider answered with an error in place of figures');
  if (kind) throw new MarketDataError(kind);
  return mayHoldKey(text, key) ? eraseKey(body, key) : body;
}
