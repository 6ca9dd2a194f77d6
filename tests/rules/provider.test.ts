import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { FakeMarketDataSource } from '@/services/market-data/FakeMarketDataSource';
import { requestStock } from '@/services/market-data/stockRequests';
import { jsonOutline } from '@/services/provider/gateway/jsonOutline';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { readSetup, removeKey, restoreProfile, saveSetup } from '@/services/provider/gateway/providerSetup';
import { readProfile } from '@/services/provider/profile/readProfile';
import { services } from '@/services/wiring';

import { device } from '../support/device';
import { gatewayFor } from '../support/loopbackGateway';
import { KEY, startProvider } from '../support/loopbackProvider';
import { serveOnLoopback } from '../support/loopbackServer';
import { withProvider } from '../support/records';

const provider = withProvider({ connected: false });

const parsed = (overrides) => readProfile(JSON.stringify(provider.profile(overrides))).value;
const sourceWith = (overrides) => gatewayFor(parsed(overrides));
const fetched = (overrides, ticker = 'ACME') => sourceWith(overrides).getFundamentals(ticker);
const kindOf = (promise) =>
  promise.then(
    () => 'no failure',
    (error) => error.kind,
  );
const replyWith = (status) => (response) => response.writeHead(status).end('{}');
const TWO_REQUESTS = {
  requests: {
    stock: { path: '/stock/{symbol}' },
    extra: { path: '/extra/{symbol}?from={from}', optional: true },
  },
  quoteRequests: ['stock'],
};

describe('requests', () => {
  test('a scan sends each request once, and a quote sends only its own', async () => {
    provider.stock('ACME');
    const source = sourceWith(TWO_REQUESTS);
    await source.getFundamentals('ACME');
    await source.getQuote('ACME');
    expect([provider.asked('/stock/ACME'), provider.asked('/extra/ACME')]).toEqual([2, 1]);
    expect(provider.requests.find(({ path }) => path === '/extra/ACME').query.get('from')).toBe('2026-08-10');
  });

  test('the key can go in a header, and a share class is spelt the provider’s way', async () => {
    provider.stock('BRK-B');
    await fetched({ key: { in: 'header', name: 'X-Key', prefix: 'Bearer ' }, classSeparator: '-' }, 'BRK.B');
    expect(provider.requests[0].headers['x-key']).toBe(`Bearer ${KEY}`);
    expect(provider.requests[0].query.size).toBe(0);
  });

  test('a redirect is never followed', async () => {
    const elsewhere = await startProvider();
    provider.route('/stock/ACME', (response) =>
      response.writeHead(302, { location: `${elsewhere.url}/stock/ACME` }).end(),
    );
    await expect(fetched()).rejects.toThrow(/^The data provider redirects this request/);
    expect(elsewhere.requests).toEqual([]);
    elsewhere.close();
  });

  test('search text stays text, and only valid real tickers come back', async () => {
    provider.route('/search', [
      { code: 'brk-b', title: 'Class B' },
      { code: '^IDX' },
      { code: 'FAKE.DEMO' },
      null,
    ]);
    expect(await sourceWith().search('a&b=$& #')).toEqual({
      matches: [{ ticker: 'BRK.B', name: 'Class B' }],
      refused: 2,
    });
    expect(provider.requests[0].query.get('q')).toBe('a&b=$& #');
  });
});

describe('fields', () => {
  test.each([
    ['GBp', 'GBP'],
    ['GBX', 'GBP'],
    ['ZAc', 'ZAR'],
    ['ILA', 'ILS'],
  ])('%s becomes %s', async (quoted, currency) => {
    provider.stock('ACME', { currency: quoted, price: 243.08, analystTarget: 300, low52: 200 });
    expect(await fetched()).toMatchObject({
      currency,
      targetCurrency: currency,
      price: 2.4308,
      analystTarget: 3,
      low52: 2,
      eps: 8.33,
    });
  });

  test('junk is missing, percents lose float error, and 0 income beside cash is unreported', async () => {
    provider.stock('ACME', {
      peRatio: 'None',
      industry: 'N/A',
      impureIncome: 0,
      roePct: (85 / 100 - 1) * 100,
    });
    const fields = { ...provider.profile().fields, beta: 'num(stock.nothing) * `100`' };
    expect(await fetched({ fields })).toMatchObject({
      peRatio: null,
      industry: null,
      impureIncome: null,
      roePct: -15,
      beta: null,
    });
  });

  test('the guide’s example profile reads the guide’s example replies', async () => {
    const blocks = [...readFileSync('docs/provider-profiles.md', 'utf8').matchAll(/```json\n(.*?)```/gs)];
    const [replies, profile] = blocks.map(([, text]) => JSON.parse(text));
    for (const [path, body] of Object.entries(replies)) provider.route(path, body);
    const { value } = readProfile(JSON.stringify({ ...profile, baseUrl: provider.url }));
    const data = await gatewayFor(value).getFundamentals('ACME');
    expect(data).toMatchObject({
      price: 50,
      currency: 'USD',
      profitMarginPct: 18.2,
      marketCap: 5e9,
      momentum6mPct: 25,
    });
    expect(Object.keys(profile.fields).filter((field) => data[field] === null)).toEqual([]);
    expect((await gatewayFor(value).search('ac')).matches).toEqual([
      { ticker: 'ACME', name: 'Acme Widgets' },
    ]);
  });
});

describe('failures', () => {
  test.each([
    [401, 'badKey'],
    [402, 'notInPlan'],
    [403, 'notInPlan'],
    [404, 'notFound'],
    [429, 'rateLimit'],
    [502, 'unreachable'],
    [418, 'badReply'],
    [200, 'badReply'],
  ])('status %i with a text body is %s, is sent once, and leaks nothing', async (status, kind) => {
    provider.fail('ACME', status);
    const error = await fetched().catch((thrown) => thrown);
    expect(error.kind).toBe(kind);
    expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toMatch(
      /secret-key|raw refusal|127\.0/,
    );
    expect(provider.requests).toHaveLength(1);
  });

  test.each([
    [{ price: 0 }, 'notFound'],
    [{ price: 'None' }, 'notFound'],
    [{ currency: null }, 'badReply'],
    [{ currency: 'dollars' }, 'badReply'],
  ])('%j is %s', async (figures, kind) => {
    provider.stock('ACME', figures);
    expect(await kindOf(fetched())).toBe(kind);
  });

  test.each([
    [403, 'no failure'],
    [404, 'no failure'],
    [429, 'rateLimit'],
    [500, 'unreachable'],
    [400, 'badReply'],
  ])('status %i on an optional request gives %s', async (status, kind) => {
    provider.stock('ACME');
    provider.route('/extra/ACME', replyWith(status));
    expect(await kindOf(fetched(TWO_REQUESTS))).toBe(kind);
  });

  test('of several failures, the one that matters most is reported', async () => {
    provider.route('/extra/ACME', replyWith(429));
    expect(await kindOf(fetched(TWO_REQUESTS))).toBe('rateLimit');
  });

  test('error rules see a 200, and an empty object does not match', async () => {
    const errors = [{ kind: 'rateLimit', when: 'body.note' }];
    provider.stock('ACME', { note: {} });
    expect(await kindOf(fetched({ errors }))).toBe('no failure');
    provider.stock('ACME', { note: 'slow down' });
    expect(await kindOf(fetched({ errors }))).toBe('rateLimit');
  });

  test('a reply over 10 MB is refused, though its length is not declared', async () => {
    provider.route('/stock/ACME', (response) => response.write(' '.repeat(11 * 1024 * 1024)));
    await expect(fetched()).rejects.toThrow('larger than the limit of 10 MB');
  });

  test.each(
    [
      [`${'['.repeat(5000)}${']'.repeat(5000)}`, 'nested deeper than the limit of 64 levels'],
      [`{${Array.from({ length: 200_000 }, (_, i) => `"k${i}":1`)}}`, 'more than the limit of 20,000 names'],
    ].map((pair) => pair.reverse()),
  )('a reply is refused as %s', async (cause, text) => {
    provider.route('/stock/ACME', (response) => response.end(text));
    await expect(fetched()).rejects.toThrow(cause);
  });

  test('property: a reply’s depth and widest object are told from its text alone', () => {
    const isNested = (value) => typeof value === 'object' && value !== null;
    const most = (value, of) => Math.max(0, ...Object.values(value).map(of));
    const depth = (value) => (isNested(value) ? 1 + most(value, depth) : 0);
    const names = (value) =>
      isNested(value)
        ? Math.max(Array.isArray(value) ? 0 : Object.keys(value).length, most(value, names))
        : 0;
    fc.assert(
      fc.property(fc.json(), (text) => {
        const value = JSON.parse(text);
        expect(jsonOutline(text)).toEqual({
          depth: depth(value),
          mostNames: names(value),
          isUnclosed: false,
        });
      }),
    );
  });

  test('many small rows, and brackets in text, are within those limits', async () => {
    provider.stock('ACME', { note: '[:'.repeat(30_000), rows: Array(30_000).fill({ day: 1, close: 2 }) });
    expect(await kindOf(fetched())).toBe('no failure');
  });

  test.each([
    ['Too many requests', /try again in a minute$/],
    ['The limit is 5 calls per minute and 500 per day', /try again in a minute$/],
    [
      'You have used your 25 requests per day',
      /^The data provider says that your requests for today are used\. Its count should start again on /,
    ],
    ['monthly_limit_reached', /for this month are used/],
  ])('a rate limit that says %p is passing, or says when it ends', async (message, told) => {
    provider.route('/stock/ACME', (response) => response.writeHead(429).end(JSON.stringify({ message })));
    await expect(fetched()).rejects.toThrow(told);
  });

  test('a figure that the plan refused is named', async () => {
    provider.stock('ACME');
    provider.route('/extra/ACME', replyWith(403));
    const fields = { ...provider.profile().fields, analystTarget: 'extra.target' };
    expect(await fetched({ ...TWO_REQUESTS, fields })).toMatchObject({
      analystTarget: null,
      notInPlan: ['analystTarget'],
    });
  });

  test.each([KEY, 'k3y9', 'a+b/c=d&e'])(
    'the key %p, echoed in a figure or a match, goes no further',
    async (key) => {
      const echo = `Unknown for key ${encodeURIComponent(key)}.`;
      const keyless = await serveOnLoopback((_request, response) =>
        response.end(
          JSON.stringify({
            price: 5,
            currency: 'USD',
            companyName: echo,
            sector: `(${key})`,
            rows: [{ code: 'A', title: echo }],
          }),
        ),
      );
      const search = { path: '/search?q={query}', rows: 'rows[].{symbol: code, name: title}' };
      const gateway = gatewayFor(parsed({ baseUrl: keyless.url, search }), key);
      expect(await gateway.getFundamentals('ACME')).toMatchObject({
        price: 5,
        companyName: null,
        sector: null,
      });
      expect((await gateway.search('a')).matches).toEqual([{ ticker: 'A', name: '' }]);
      keyless.close();
    },
  );

  test('a key that is echoed in escapes goes no further either', async () => {
    const escaped = KEY.replace('s', '\\u0073');
    provider.route('/stock/ACME', (response) =>
      response.end(`{"price":5,"currency":"USD","companyName":"${escaped}"}`),
    );
    expect((await fetched()).companyName).toBeNull();
  });

  test('the sample source fails in each of four ways', async () => {
    const source = new FakeMarketDataSource();
    const sample = async () => (await requestStock({ samples: source }, 'ALDER.DEMO')).data;
    for (const failure of ['notFound', 'rateLimit', 'unreachable']) {
      source.failure = failure;
      expect(await kindOf(sample())).toBe(failure);
    }
    source.failure = 'partial';
    expect(await sample()).toMatchObject({
      price: 100,
      peRatio: 12,
      roePct: null,
      debt: null,
    });
  });
});

describe('set-up', () => {
  const text = (overrides) => JSON.stringify(provider.profile(overrides));

  test('sample tickers never reach a provider, and real ones never get sample figures', async () => {
    expect(await kindOf(requestStock(services, 'ALDER'))).toBe('noProvider');
    await saveSetup(text(), KEY);
    expect(await kindOf(requestStock(services, 'ZZZ.DEMO'))).toBe('notFound');
    expect(provider.requests).toEqual([]);
  });

  test('the key survives an edit, and is forgotten when the host changes', async () => {
    await saveSetup(text(), KEY);
    expect(device.keychain.get('providerKey').accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    await saveSetup(text({ name: 'Renamed' }), '');
    expect((await readSetup()).key).toBe(KEY);
    await saveSetup(text({ baseUrl: 'https://other.example.com' }), '');
    expect(device.keychain.has('providerKey')).toBe(false);
  });

  test('an invalid profile or key leaves the saved ones', async () => {
    await saveSetup(text(), KEY);
    expect(await saveSetup('{', 'other')).toMatchObject({
      profile: expect.stringContaining('not valid JSON'),
    });
    expect(await saveSetup(text({ name: 'Renamed' }), 'a b')).toMatchObject({
      key: expect.stringContaining('no spaces'),
    });
    expect(await readSetup()).toMatchObject({ key: KEY, profile: { name: 'Loopback Data' } });
  });

  test.each([
    ['typed with it', { path: `/{symbol}/${KEY}` }, KEY],
    ['not typed at all', { path: '/{symbol}?api_token=9f3k2m7q1z' }, ''],
  ])('a profile whose path holds a key that is %s is not saved', async (_how, stock, key) => {
    expect((await saveSetup(text({ requests: { stock } }), key)).profile).toMatch(
      /^The profile’s text holds your key/,
    );
    expect(await readSetup()).toBeNull();
  });

  test('a restored profile keeps the key only for the same host', async () => {
    await saveSetup(text(), KEY);
    await restoreProfile(text({ name: 'Restored' }));
    expect((await services.openGateway()).name).toBe('Restored');
    await restoreProfile(null);
    expect([await readSetup(), device.keychain.has('providerKey')]).toEqual([null, false]);
  });

  test('a short key does not stop a profile whose name has that word', async () => {
    expect(await saveSetup(text({ name: 'The demo plan' }), 'demo')).toBeNull();
  });

  test('a built-in profile needs only a key, which is not given to a later build’s other host', async () => {
    device.bundledProfile = text();
    await saveSetup(device.bundledProfile, KEY);
    expect((await services.openGateway()).name).toBe('Loopback Data');
    device.bundledProfile = text({ baseUrl: 'https://other.example.com' });
    await endGateway();
    expect(await kindOf(services.openGateway())).toBe('noProvider');
  });

  test('without its key, a provider is not asked', async () => {
    await saveSetup(text(), KEY);
    await removeKey();
    expect(await kindOf(services.openGateway())).toBe('noProvider');
  });
});
