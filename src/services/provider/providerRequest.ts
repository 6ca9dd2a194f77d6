import { MarketDataError, type FailureKind } from '../market-data/failures';
import { holds } from './expressions';
import type { ProviderProfile } from './profileSchema';
import { sendGet } from './transport';

export type ProviderAddress = Pick<ProviderProfile, 'baseUrl' | 'key' | 'errors' | 'limits'>;

const STATUS_KINDS: Record<number, FailureKind> = {
  401: 'badKey',
  402: 'notInPlan',
  403: 'notInPlan',
  404: 'notFound',
  429: 'rateLimit',
};

function bodyOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function failureOf(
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

/** One request to the provider. */
export async function requestJson(
  address: ProviderAddress,
  key: string,
  path: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<unknown> {
  const placed = address.key && {
    [address.key.in === 'query' ? 'params' : 'headers']: { [address.key.name]: address.key.prefix + key },
  };
  const { status, text } = await sendGet(address.baseUrl.replace(/\/+$/, '') + path, { ...placed, signal });
  const body = bodyOf(text);
  const failure = failureOf(address, status, text, body);
  if (failure) throw new MarketDataError(failure);
  return body;
}
