import { hideFromLog } from '../../failureLog';
import { MarketDataError, ProviderDownError, type FailureKind } from '../../market-data/failures';
import { holds } from '../profile/expressions';
import type { ProviderProfile } from '../profile/profileSchema';
import { Allowance } from './allowance';
import { anySignal, type Errand } from './errand';
import { line, lineSignal } from './providerLine';
import { RequestQueue } from './RequestQueue';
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

async function openQueue(origin: string): Promise<RequestQueue> {
  const allowance = new Allowance(line.now, await line.ledger?.read(origin));
  return new RequestQueue(allowance, () => line.ledger?.write(origin, allowance.current()));
}

async function queueFor({ baseUrl, limits = {} }: ProviderAddress): Promise<RequestQueue> {
  const { origin } = new URL(baseUrl);
  const opening = line.queues.get(origin) ?? openQueue(origin);
  line.queues.set(origin, opening);
  const queue = await opening;
  queue.allowance.limits = limits;
  return queue;
}

async function fetchJson(address: ProviderAddress, key: string, path: string, signal: AbortSignal) {
  const placed = address.key && {
    [address.key.in === 'query' ? 'params' : 'headers']: { [address.key.name]: address.key.prefix + key },
  };
  const { status, text } = await sendGet(address.baseUrl.replace(/\/+$/, '') + path, { ...placed, signal });
  const body = bodyOf(text);
  const failure = failureOf(address, status, text, body);
  if (failure) throw failure === 'unreachable' ? new ProviderDownError() : new MarketDataError(failure);
  return body;
}

/** The one way to the provider. The request waits its turn, and its 15 seconds start when it is sent. */
export async function requestJson(
  address: ProviderAddress,
  key: string,
  path: string,
  errand: Errand = {},
): Promise<unknown> {
  hideFromLog(key);
  const signal = anySignal(await lineSignal(), errand.signal);
  return (await queueFor(address)).add(() => fetchJson(address, key, path, signal), { ...errand, signal });
}
