import { AxiosError, create, isAxiosError, type CreateAxiosDefaults } from 'axios';

import { holds } from './expressions';
import { MarketDataError, type FailureKind } from './failures';
import type { ProviderProfile } from './profileSchema';

const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 10 * 1024 * 1024;

const STATUS_KINDS: Record<number, FailureKind> = {
  401: 'badKey',
  402: 'notInPlan',
  403: 'notInPlan',
  404: 'notFound',
  429: 'rateLimit',
};

const client = create({
  // The default adapter follows redirects, and would carry the key to another host.
  adapter: 'fetch',
  fetchOptions: { redirect: 'manual', cache: 'no-store' },
  // React Native's Request adds a query parameter of its own to a no-store URL.
  env: { Request: null } as unknown as CreateAxiosDefaults['env'],
  timeout: TIMEOUT_MS,
  maxContentLength: MAX_REPLY_BYTES,
  responseType: 'text',
  transformResponse: [],
  validateStatus: null,
});

function bodyOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function failureOf(
  { errors }: ProviderProfile,
  status: number,
  text: string,
  body: unknown,
): FailureKind | null {
  const rule = errors.find(({ when }) => holds(when, { status, text, body: body ?? null }));
  if (rule) return rule.kind;
  if (status >= 200 && status < 300) return body === undefined ? 'badReply' : null;
  return STATUS_KINDS[status] ?? (status >= 500 ? 'unreachable' : 'badReply');
}

/** One GET to the provider. Only a `MarketDataError` leaves here: axios errors hold the URL and the key. */
export async function requestJson(profile: ProviderProfile, key: string, path: string): Promise<unknown> {
  const placed = profile.key && {
    [profile.key.in === 'query' ? 'params' : 'headers']: { [profile.key.name]: profile.key.prefix + key },
  };
  const { status, data } = await client
    .get<string>(profile.baseUrl.replace(/\/+$/, '') + path, placed)
    .catch((error) => {
      const isOversized = isAxiosError(error) && error.code === AxiosError.ERR_BAD_RESPONSE;
      throw isOversized
        ? new MarketDataError('badReply', 'The data provider’s reply is larger than the limit of 10 MB')
        : new MarketDataError('unreachable');
    });
  const body = bodyOf(data);
  const failure = failureOf(profile, status, data, body);
  if (failure) throw new MarketDataError(failure);
  return body;
}
