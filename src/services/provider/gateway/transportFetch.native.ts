import { AxiosError } from 'axios';

import { jsonOutline } from './jsonOutline';
import type { transportFetch as standardFetch } from './transportFetch';

// Expo's fetch ignores the `cache` option. Android obeys this header, and plugins/withoutHttpCache.js covers iOS.
const UNCACHED = { 'Cache-Control': 'no-cache, no-store' };

const oversized = () => new AxiosError('The reply is too large', AxiosError.ERR_BAD_RESPONSE);
const cutOff = () => new Error('The reply was cut off');

async function readDeclared(response: Response, length: number): Promise<string> {
  const bytes = await response.arrayBuffer();
  if (bytes.byteLength < length) throw cutOff();
  return new TextDecoder().decode(bytes);
}

async function readUndeclared(response: Response, maxBytes: number): Promise<string> {
  const reader = response.body!.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let size = 0;
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    size += piece.value.byteLength;
    if (size > maxBytes) throw oversized();
    text += decoder.decode(piece.value, { stream: true });
  }
  if (jsonOutline(text).isUnclosed) throw cutOff();
  return text + decoder.decode();
}

/**
 * Expo's fetch, made to keep the promises of a browser's. Its own `text()` keeps a BOM, has no size limit, and
 * on Android gives whatever arrived before a reply broke off or was aborted.
 */
export const transportFetch: typeof standardFetch = async (
  url,
  { headers, signal, ...init },
  { maxBytes, onReached },
) => {
  const download = new AbortController();
  const stop = () => download.abort();
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    const response = await fetch(url, {
      ...init,
      headers: { ...headers, ...UNCACHED },
      signal: download.signal,
    });
    onReached();
    // The length of a packed reply says nothing about the bytes that it unpacks to.
    const length = response.headers.has('content-encoding') ? null : response.headers.get('content-length');
    if (Number(length) > maxBytes) throw oversized();
    const text = await (length ? readDeclared(response, Number(length)) : readUndeclared(response, maxBytes));
    return { headers: response.headers, status: response.status, text: async () => text };
  } catch (error) {
    stop();
    throw error;
  } finally {
    signal?.removeEventListener('abort', stop);
  }
};
