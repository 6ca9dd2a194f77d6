import { AxiosError, create, isAxiosError, type CreateAxiosDefaults } from 'axios';

import { MarketDataError } from '../../market-data/failures';
import { transportFetch } from './transportFetch';

const TIMEOUT_MS = 15_000;
const MAX_REPLY_BYTES = 10 * 1024 * 1024;

const client = create({
  // The default adapter follows redirects, and would carry the key to another host.
  adapter: 'fetch',
  env: {
    // React Native's Request adds a query parameter of its own to a no-store URL.
    Request: null,
    fetch: (url: string, init: RequestInit) =>
      transportFetch(
        url,
        { ...init, cache: 'no-store', credentials: 'omit', redirect: 'manual' },
        MAX_REPLY_BYTES,
      ),
  } as unknown as CreateAxiosDefaults['env'],
  timeout: TIMEOUT_MS,
  maxContentLength: MAX_REPLY_BYTES,
  responseType: 'text',
  transformResponse: [],
  validateStatus: null,
});

type Extras = { params?: Record<string, string>; headers?: Record<string, string>; signal?: AbortSignal };

/** One GET. Only a `MarketDataError` leaves here: axios errors hold the URL and the key. */
export async function sendGet(url: string, extras: Extras): Promise<{ status: number; text: string }> {
  const { status, data } = await client.get<string>(url, extras).catch((error) => {
    const isOversized = isAxiosError(error) && error.code === AxiosError.ERR_BAD_RESPONSE;
    throw isOversized
      ? new MarketDataError('badReply', 'The data provider’s reply is larger than the limit of 10 MB')
      : new MarketDataError('unreachable');
  });
  return { status, text: data };
}
