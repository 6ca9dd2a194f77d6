// Runs over expo/fetch's own JavaScript. Only its native module is stood in for.
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { NoConnectionError, sendGet } from '@/services/provider/gateway/transport';

import { device } from '../support/device';
import { deferred } from '../support/loopbackProvider';
import { serveOnLoopback } from '../support/loopbackServer';
import { ExpoFetchModule } from '../support/standIns/fetchModule';

const QUOTE = '{"name":"Münchener \\"Rück\\" }] 株式会社","closes":[1,2,{"last":3}]}';

let server;
let reply;
let requests;
beforeEach(async () => {
  requests = [];
  server = await serveOnLoopback((request, response) => requests.push(request) && reply(response));
});
afterEach(() => server.close());

const get = (extras) => sendGet(`${server.url}/quote`, { params: { apikey: 'k&1' }, ...extras });
const failureOf = (promise) => promise.then(JSON.stringify, ({ kind }) => kind);
const declaring = (length) => ({ 'content-length': length });

test('the request goes through expo/fetch, with the address and headers that were given', async () => {
  reply = (response) => response.writeHead(418).end(QUOTE);
  expect(String(await fetch(server.url))).toMatch(/^FetchResponse/);
  expect(await get({ headers: { 'X-Key': 'k' } })).toEqual({ status: 418, text: QUOTE });
  expect([requests[1].url, requests[1].headers['x-key']]).toEqual(['/quote?apikey=k%261', 'k']);
});

test('a reply that asks to be kept is neither stored nor served again, and neither is its cookie', async () => {
  reply = (response) =>
    response
      .writeHead(200, { 'cache-control': 'max-age=600', 'set-cookie': 'visit=1' })
      .end(`${requests.length}`);
  expect([(await get()).text, (await get()).text]).toEqual(['1', '2']);
  expect([device.httpCache.size, device.cookies.size]).toEqual([0, 0]);

  await (await fetch(`${server.url}/quote?apikey=k%261`)).text();
  expect([device.httpCache.size, device.cookies.size]).toEqual([Platform.OS === 'android' ? 1 : 0, 1]);
  expect((await get()).text).toBe('4');
  expect(requests[3].headers.cookie).toBeUndefined();
});

test('a redirect is not followed', async () => {
  reply = (response) => response.writeHead(302, { location: `${server.url}/elsewhere` }).end();
  expect([(await get()).status, requests.length]).toEqual([302, 1]);
});

describe.each([
  ['declared', declaring],
  ['not declared', () => ({})],
])('with its length %s, a reply', (_name, headersFor) => {
  const start = (response, bytes) => response.writeHead(200, headersFor(bytes.length));

  test('arrives whole, without its BOM, wherever its pieces split', async () => {
    const bytes = Buffer.from(`\uFEFF${QUOTE}`);
    const splits = fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 1 }), async (at) => {
      reply = (response) =>
        start(response, bytes).write(bytes.subarray(0, at), () =>
          setTimeout(() => response.end(bytes.subarray(at)), 3),
        );
      expect((await get()).text).toBe(QUOTE);
    });
    await fc.assert(splits, { numRuns: 20, examples: [[1], [14]] });
  });

  test('that breaks off is unreachable', async () => {
    const bytes = Buffer.from(QUOTE);
    reply = (response) =>
      start(response, bytes).write(bytes.subarray(0, 34), () => setTimeout(() => response.destroy(), 200));
    expect(await failureOf(get())).toBe('unreachable');
  });

  test('that is aborted midway gives no text, and its socket is closed', async () => {
    const [aborter, closed] = [new AbortController(), deferred()];
    reply = (response) => {
      response.on('close', closed.resolve);
      start(response, Buffer.from('1234')).write('12', () => setTimeout(() => aborter.abort(), 50));
    };
    expect(await failureOf(get({ signal: aborter.signal }))).toBe('cancelled');
    await closed.promise;
  });

  test('over 10 MB is refused before it ends, and its socket is closed', async () => {
    const [bytes, closed] = [Buffer.alloc(11 * 1024 * 1024, ' '), deferred()];
    reply = (response) => start(response.on('close', closed.resolve), bytes).write(bytes.subarray(1));
    await expect(get()).rejects.toThrow('larger than the limit of 10 MB');
    await closed.promise;
  });
});

test('a reply that ends early with no sign from the system is unreachable, wherever it stops', async () => {
  for (let at = 1; at < QUOTE.length; at += 1) {
    reply = (response) => response.write(QUOTE.slice(0, at), () => response.end());
    expect([at, await failureOf(get())]).toEqual([at, 'unreachable']);
  }
});

test.each(['{"price":}', '<html>{', 'Limit reached ['])(
  'the whole but unreadable reply %s is handed on',
  async (text) => {
    reply = (response) => response.write(text, () => response.end());
    expect((await get()).text).toBe(text);
  },
);

test('nothing is sent once the signal is aborted', async () => {
  const aborter = new AbortController();
  aborter.abort();
  expect([await failureOf(get({ signal: aborter.signal })), requests]).toEqual(['cancelled', []]);
});

test('only a request that met no reply at all is taken to have reached nobody', async () => {
  reply = (response) =>
    response.writeHead(200, declaring(9)).write('1', () => setTimeout(() => response.destroy(), 200));
  await expect(get()).rejects.not.toBeInstanceOf(NoConnectionError);
  server.close();
  await expect(get()).rejects.toBeInstanceOf(NoConnectionError);
});

test('Android’s refusal of plain HTTP is named', async () => {
  const refusal =
    'java.net.UnknownServiceException: CLEARTEXT communication to 127.0.0.1 not permitted by network security policy';
  jest.spyOn(ExpoFetchModule.NativeRequest.prototype, 'start').mockRejectedValue(new Error(refusal));
  await expect(get()).rejects.toThrow(/^Android allows no plain HTTP/);
});

test('an international host name, which a phone does not convert, is named before anything is sent', async () => {
  const start = jest
    .spyOn(ExpoFetchModule.NativeRequest.prototype, 'start')
    .mockRejectedValue(new Error('sent'));
  await expect(sendGet('https://bücher.example/quote', {})).rejects.toThrow('“xn--” form');
  expect(start).not.toHaveBeenCalled();
});
