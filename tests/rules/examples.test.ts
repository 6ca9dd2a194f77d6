import * as fc from 'fast-check';

import { readExamples } from '@/services/provider/set-up/readExamples';
import { filledPath } from '@/services/provider/profile/requestPath';

const HOST = 'https://api.example.com';
const KEY = 'p9Zr4Lq7Tn2Vb8Xc';
const QUOTE = `${HOST}/v1/quote?symbol=ACME&apikey=demo`;
const STATS = `${HOST}/v1/stats/ACME?apikey=demo`;

const read = (addresses, { ticker = 'ACME', key = KEY } = {}) => readExamples({ addresses, ticker, key });
const pathsOf = (...input) => read(...input).examples.requests.map(({ path }) => path);

test('addresses become named requests for any ticker, with the key’s place and without the key', () => {
  expect(read(`${QUOTE}\n${STATS}`).examples).toEqual({
    origin: HOST,
    ticker: 'ACME',
    key: KEY,
    keyPlace: { in: 'query', name: 'apikey', prefix: '' },
    classSeparator: '.',
    requests: [
      { number: 1, name: 'quote', path: '/v1/quote?symbol={symbol}' },
      { number: 2, name: 'stats', path: '/v1/stats/{symbol}' },
    ],
    leftOut: [],
  });
});

test.each([
  ['in quotes', `"${QUOTE}",\r\n'${STATS}'`],
  ['in curly quotes', `curl “${QUOTE}”\ncurl ‘${STATS}’`],
  [
    'as curl lines',
    `$ curl -s ${QUOTE}\n\ncurl --request GET \\\n  --url '${STATS}' \\\n  --header 'accept: application/json'`,
  ],
  ['with their data apart', `curl -G ${HOST}/v1/quote -d symbol=ACME -d apikey=demo\ncurl -XGET "${STATS}"`],
  ['under headings', `Quote endpoint:\nGET ${QUOTE}\n\nKey figures: see below\n2. ${STATS}.`],
  ['as code', `url = '${QUOTE}'\nfetch(\`${STATS}\`);`],
  ['as Markdown and HTML', `[${QUOTE}](${QUOTE.replace('&', '&amp;')})\n<${STATS}>`],
  ['spread over lines', `${HOST}/v1/quote\n  ? symbol = ACME\n  & apikey = <your key>\n${STATS}`],
  ['on one line', `${QUOTE}${STATS}`],
  ['with no scheme', `${QUOTE}\n${STATS}`.replaceAll('https://', '')],
  ['with unseen marks', `\uFEFF\u200E${QUOTE}\u00A0\n\u200B${STATS}#reply`],
  [
    'with blanks',
    `${HOST}/v1/quote?symbol={symbol}&apikey=<your api key>\n${HOST}/v1/stats/:ticker?apikey=\${API_KEY}`,
  ],
  ['with another company in one', `${QUOTE}\n${STATS.replace('ACME', 'BOLT')}`],
  ['twice', `${QUOTE}\n${STATS}\n${QUOTE}`],
])('addresses pasted %s read the same', (_how, pasted) => {
  expect(read(pasted)).toEqual(read(`${QUOTE}\n${STATS}`));
});

test.each([
  ['ACME', '/eod/acme/prices', '/eod/{symbol}/prices'],
  ['ACME', '/eod/ACME.US?fmt=json', '/eod/{symbol}.US?fmt=json'],
  ['ACME', '/eod/ACME?datatype=csv', '/eod/{symbol}?datatype=json'],
  ['acme ', '/q?symbols=BOLT%2CACME', '/q?symbols={symbol}'],
  ['ACME', '/q?s=XCHG%3AACME', '/q?s=XCHG:{symbol}'],
  ['A', '/a/income?symbol=A&period=A', '/a/income?symbol={symbol}&period=A'],
  ['A', '/a/income/A?period=A', '/a/income/{symbol}?period=A'],
  ['ACME', '/live/ACME?s=BOLT,FERN.L', '/live/{symbol}'],
  ['ACME.L', '/q/ACME.L', '/q/{symbol}'],
  ['ACME', '/q/ACME:LN', '/q/{symbol}:LN'],
  ['ACME', '/q?ids=ACME-US', '/q?ids={symbol}-US'],
  ['ACME', '/q/ACME_US_EQ', '/q/{symbol}_US_EQ'],
  ['KEY', '/key-metrics/key', '/key-metrics/{symbol}'],
  ['2010', '/income/2010', '/income/{symbol}'],
  ['', '/q/ACME.US', '/q/{symbol}.US'],
  ['', '/q?function=OVERVIEW&symbol=acme', '/q?function=OVERVIEW&symbol={symbol}'],
])('ticker “%s” is found in %s', (ticker, path, placed) => {
  expect(pathsOf(HOST + path, { ticker, key: '' })).toEqual([placed]);
});

test.each(['ACME:LN', 'XCHG:GE'])('which side of %s is the exchange is asked, never guessed', (symbol) => {
  const pasted = QUOTE.replace('ACME', symbol);
  expect(read(pasted, { ticker: '' }).problem.message).toBe('Enter the ticker that the examples use.');
  expect(read(pasted, { ticker: symbol }).problem.message).toMatch(/without its exchange/);
  expect(pathsOf(`${STATS.replace('ACME', 'BOLT')}\n${pasted}`, { ticker: 'BOLT' })).toEqual([
    '/v1/stats/{symbol}',
  ]);
});

test('the spelling of a share class is learned from the example', () => {
  expect(read(`${HOST}/q/ACME-B`, { ticker: 'ACME.B', key: '' }).examples).toMatchObject({
    classSeparator: '-',
    requests: [{ path: '/q/{symbol}' }],
  });
});

test.each([
  ['/daily/ACME?from=2021-01-04&to=2021-02-01', '/daily/ACME?from=2026-08-10&to=2027-03-10'],
  ['/daily/ACME?startDate=2021-01-04T00:00:00Z', '/daily/ACME?startDate=2026-08-10T00:00:00Z'],
  ['/bars/ACME/1/day/2021-01-04/2021-02-01', '/bars/ACME/1/day/2026-08-10/2027-03-10'],
  ['/bars/ACME/1/day/{from}/{to}', '/bars/ACME/1/day/2026-08-10/2027-03-10'],
  ['/candle/ACME?from=1600000000&to=1610000000000', '/candle/ACME?from=1786320000&to=1804723199000'],
  ['/daily/ACME?start=20210104&end=20210201', '/daily/ACME?start=20210104'],
  ['/daily/ACME?startDate=2012-1-1&endDate=2016-1-1', '/daily/ACME?startDate=2026-08-10&endDate=2027-03-10'],
  ['/daily?from=2021-01-04 09:30&limit=120&s=ACME', '/daily?from=2026-08-10%2009:30&limit=200&s=ACME'],
  ['/details/ACME?date=2021-01-04', '/details/ACME'],
  ['/income/ACME?fyear=2020&period=fy', '/income/ACME?period=fy'],
  ['/income/ACME?report_period=2020-12-31&version=2019-06-01', '/income/ACME?version=2019-06-01'],
  ['/income/ACME?period=FY2020&years=5', '/income/ACME?years=5'],
  ['/income/ACME?from=2019-01-01&to=2021-01-01&year=2020', '/income/ACME?from=2019-01-01&to=2027-03-10'],
])('the dates of %s follow the calendar', (path, sent) => {
  const [placed] = pathsOf(HOST + path, { key: '' });
  expect(filledPath(placed, 'ACME', '.', new Date('2027-03-10T09:00:00'))).toBe(sent);
});

test.each([
  [`curl -H "Authorization: Bearer <TOKEN>" ${HOST}/q/ACME`, { name: 'Authorization', prefix: 'Bearer ' }],
  [`curl ${HOST}/q/ACME \\\n —header “X-Api-Key: $KEY”`, { name: 'X-Api-Key', prefix: '' }],
  [`curl "${HOST}/q/ACME" ^\n -H "X-Data-Token: YOUR API KEY"`, { name: 'X-Data-Token', prefix: '' }],
  [`curl ${HOST}/q/ACME -H 'X-Hub-Key: Sign up for a key'`, { name: 'X-Hub-Key', prefix: '' }],
  [`GET ${HOST}/q/ACME\nAuthorization: Token demo`, { name: 'Authorization', prefix: 'Token ' }],
])('a key in a header is found in %s', (pasted, place) => {
  expect(read(pasted).examples.keyPlace).toEqual({ in: 'header', ...place });
});

test('a real key in an address is used unless one is typed, and a word that stands for one never is', () => {
  const keyIn = (shown, key = '') => read(`${HOST}/q/ACME?access_key=${shown}`, { key }).examples.key;
  expect([keyIn('a1%2Bb2+c3=='), keyIn('a1b2c3d4', KEY)]).toEqual(['a1+b2+c3==', KEY]);
  expect(['demo', 'YOUR_ACCESS_KEY', '{key}', '****', 'API_KEY', ''].map((shown) => keyIn(shown))).toEqual(
    Array(6).fill(''),
  );
});

test('an empty key shows its place, with or without a typed ticker', () => {
  for (const ticker of ['ACME', ''])
    expect(read(`${HOST}/q?symbol=ACME&token=`, { ticker }).examples.keyPlace.name).toBe('token');
});

test('a search address is told apart, and addresses that would freeze a figure are left out', () => {
  const others = [`${HOST}/search?q=bolt&limit=5`, `${HOST}/exchanges`, `${HOST}/close/ACME/2021-01-04`];
  expect(read([QUOTE, ...others].join('\n')).examples).toMatchObject({
    requests: [{ name: 'quote' }],
    search: { path: '/search?q={query}&limit=5', text: 'bolt' },
    leftOut: [
      'Address 3 is left out: it does not hold ACME.',
      'Address 4 is left out: it asks for one fixed day or year.',
    ],
  });
});

test.each([
  '/income/ACME/2020',
  '/income/ACME/FY2020',
  '/income/2020Q4/ACME',
  '/books/ACME-income-2020-FY/rows',
])('%s would give one year’s figures for ever, and is left out', (path) => {
  expect(read(`${QUOTE}\n${HOST}${path}`).examples.leftOut).toEqual([
    'Address 2 is left out: it asks for one fixed day or year.',
  ]);
});

test.each([
  ['', /^Paste at least one address/],
  [`${QUOTE}\nhttps://data.example.org/q/ACME`, /two hosts, api\.example\.com and data\.example\.org/],
  [QUOTE.replace('https', 'http'), /^Address 1 uses HTTP/],
  [QUOTE.replace('ACME', 'BOLT'), /^None of the addresses asks for ACME/],
  [`${QUOTE}\nGET /v1/stats/ACME`, /has no host/],
  [`${HOST}/q/ACME`, /^No example shows where the key goes/],
  [`${HOST}/${KEY}/q/ACME`, /key in its path/],
  [`${HOST}/YOUR-API-KEY/q/ACME`, /key in its path/],
  [`https://me:${KEY}@api.example.com/q/ACME`, /holds a sign-in/],
  [`curl -X POST ${QUOTE}`, /only GET/],
  [`curl -H 'Key-Id: {id}' -H 'Secret-Key: {secret}' ${HOST}/q/ACME`, /two secrets/],
  [`${HOST}/bars/ACME/{timespan}?token=demo`, /blank to fill in: \{timespan\}/],
  [Array.from({ length: 13 }, (_, i) => `${QUOTE}&page=${i}`).join('\n'), /at most 12 addresses/],
  ['{ "name": "Example Data" }', /looks like a profile/],
  [QUOTE.repeat(1000), /too much text/],
])('bad input %# is refused with its cause', (pasted, cause) => {
  expect(read(pasted).problem.message).toMatch(cause);
});

test('property: damaged input gives requests or a message, and neither holds the key', () => {
  const pasted = `curl -H "X-Key: ${KEY}" "${HOST}/q/ACME?from=2021-01-04"\n${HOST}/stats/ACME?t=${KEY}`;
  const damage = fc.tuple(fc.nat(pasted.length), fc.nat(6), fc.string({ maxLength: 3 }));
  fc.assert(
    fc.property(damage, ([at, cut, added]) => {
      const { examples, problem } = read(pasted.slice(0, at) + added + pasted.slice(at + cut));
      const shown = problem?.message ?? JSON.stringify({ ...examples, key: null });
      expect(shown.toLowerCase()).not.toContain(KEY.toLowerCase());
    }),
    { numRuns: 3000 },
  );
});
