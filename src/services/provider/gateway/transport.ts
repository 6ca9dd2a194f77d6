import { AxiosError, create, isAxiosError, type CreateAxiosDefaults } from 'axios';

import { MarketDataError, TimedOutError } from '../../market-data/failures';
import { transportFetch } from './transportFetch';

const TIMEOUT_SECONDS = 15;
const MAX_REPLY_BYTES = 10 * 1024 * 1024;

/** The request reached nobody, so no plan was charged for it. */
export class NoConnectionError extends MarketDataError {}

type Watched = RequestInit & { onReached: () => void };

const client = create({
  // The default adapter follows redirects, and would carry the key to another host.
  adapter: 'fetch',
  env: {
    // React Native's Request adds a query parameter of its own to a no-store URL.
    Request: null,
    fetch: (url: string, { onReached, ...init }: Watched) =>
      transportFetch(
        url,
        { ...init, cache: 'no-store', credentials: 'omit', redirect: 'manual' },
        { maxBytes: MAX_REPLY_BYTES, onReached },
      ),
  } as unknown as CreateAxiosDefaults['env'],
  timeout: TIMEOUT_SECONDS * 1000,
  maxContentLength: MAX_REPLY_BYTES,
  responseType: 'text',
  transformResponse: [],
  validateStatus: null,
});

type Extras = { params?: Record<string, string>; headers?: Record<string, string>; signal?: AbortSignal };

function failureOf(error: unknown, wasReached: boolean): MarketDataError {
  const { code, message } = isAxiosError(error) ? error : { code: undefined, message: '' };
  if (code === AxiosError.ETIMEDOUT)
    return new TimedOutError(`The data provider did not answer within ${TIMEOUT_SECONDS} seconds`);
  if (code === AxiosError.ERR_BAD_RESPONSE)
    return new MarketDataError('badReply', 'The data provider’s reply is larger than the limit of 10 MB');
  // The network stack's own word, in an Android release.
  if (message.includes('CLEARTEXT'))
    return new NoConnectionError(
      'badReply',
      'Android allows no plain HTTP, even on this device. Use an https:// address',
    );
  return wasReached ? new MarketDataError('unreachable') : new NoConnectionError('unreachable');
}

/** One GET. Only a `MarketDataError` leaves here: axios errors hold the URL and the key. */
export async function sendGet(url: string, extras: Extras): Promise<{ status: number; text: string }> {
  // Browsers and Node convert such a name as they parse it. A phone's `URL` leaves it as it is.
  if (/[^ -~]/.test(new URL(url).host))
    throw new NoConnectionError(
      'badReply',
      'A phone cannot use a host name with accented or non-Latin letters. Write it in its “xn--” form',
    );
  let wasReached = false;
  const fetchOptions = { onReached: () => (wasReached = true) };
  const { status, data } = await client.get<string>(url, { ...extras, fetchOptions }).catch((error) => {
    throw extras.signal?.aborted ? new MarketDataError('cancelled') : failureOf(error, wasReached);
  });
  return { status, text: data };
}
