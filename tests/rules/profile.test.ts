import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { fileText } from '@/services/files/fileText';
import { readProfile } from '@/services/provider/profile/readProfile';
import { sixMonthChange } from '@/services/provider/profile/priceSeries';
import { momentOf, strictNumber } from '@/utils/reportedValues';

import { profileFor } from '../support/loopbackProvider';

const profile = profileFor('https://api.example.com/v1');
const pretty = JSON.stringify(profile, null, 2);
const problemWith = (overrides) => readProfile(JSON.stringify({ ...profile, ...overrides })).problem;
const field = (price) => ({ fields: { ...profile.fields, price } });

test.each([
  ['a BOM', `\uFEFF${pretty}`],
  ['CRLF', pretty.replaceAll('\n', '\r\n')],
  ['no-break spaces', pretty.replace(/^ +/gm, '\u00A0')],
  ['spaces around it and in its values', ` \n${pretty.replace('/v1"', '/v1 "')}\t\n`],
  ['a code fence', `\`\`\`json\n${pretty}\n\`\`\`\n`],
  ['a capital in the key’s place', pretty.replace('"query"', '"Query "')],
  ['a line break in its name', pretty.replace('Loopback Data', 'Loopback\\r\\nData\\u0000')],
  ['curly quotes', pretty.replace(/"([^"]*)"/g, '“$1”')],
  ['the remains of UTF-16', Buffer.from(`\uFEFF${pretty}`, 'utf16le').toString()],
  ['a comment and a trailing comma', `// mine\n${pretty.replace(/\n}$/, ',\n}')}`],
])('a profile saved with %s reads the same', (_how, text) => {
  expect(readProfile(text)).toEqual({ value: readProfile(pretty).value });
});

test.each([
  [{ baseUrl: 'http://api.example.com' }, /^baseUrl: must use HTTPS/],
  [{ baseUrl: 'http://127.0.0.1.example.com' }, /^baseUrl: must use HTTPS/],
  [{ baseUrl: 'https://user@api.example.com' }, /^baseUrl: must hold no sign-in/],
  [{ baseUrl: 'api.example.com' }, /^baseUrl: must be an address/],
  [{ requests: { a: { path: '.example.org/{symbol}' } } }, /^requests\.a\.path: must start with a single/],
  [{ requests: { a: { path: '//example.org/{symbol}' } } }, /^requests\.a\.path: must start with a single/],
  [{ requests: { a: { path: '/q/{ticker}' } } }, /\{ticker\} is not a placeholder/],
  [{ requests: { a: { path: '/q/ACME' } } }, /^requests: needs a path with \{symbol\}/],
  [
    { requests: Object.fromEntries(Array.from({ length: 13 }, (_, i) => [`r${i}`, { path: '/{symbol}' }])) },
    /at most 12/,
  ],
  [{ quoteRequests: ['qoute'] }, /^quoteRequests: no request is named qoute/],
  [{ colour: 'red' }, /^The profile: unknown key colour/],
  [{ fields: { price: 'a', currency: 'b', peRation: 'c' } }, /^fields: unknown key peRation/],
  [{ fields: { price: 'a' } }, /^fields\.currency: is missing/],
  [field('stock..last'), /^fields\.price: the expression does not parse/],
  [field('nmu(stock.last)'), /^fields\.price: there is no function named nmu/],
  [{ key: { in: 'body', name: 'k' } }, /^key\.in: must be one of query, header/],
  [{ name: 'é'.repeat(33_000) }, /larger than the limit of 64 KB/],
])('invalid profile %# is refused with the place and the cause', (overrides, message) => {
  expect(problemWith(overrides)).toMatch(message);
});

test('broken JSON is refused with its line', () => {
  expect(readProfile('{\n “name” 1}').problem).toBe('The profile is not valid JSON at line 2, column 9.');
});

test('a curly quote stays in a name, and is straightened in an expression', () => {
  expect(readProfile(JSON.stringify({ ...profile, name: 'Ada’s “Data”' })).value.name).toBe('Ada’s “Data”');
  const typed = { ...profile, fields: { price: 'stock.last', currency: '‘USD’' } };
  expect(readProfile(JSON.stringify(typed)).value.fields.currency).toBe("'USD'");
});

test('an accent that was stored apart from its letter reads the same', () => {
  const text = JSON.stringify({ ...profile, ...field('stock."dernière"') });
  expect(readProfile(text.normalize('NFD'))).toEqual(readProfile(text));
});

test('property: a file reads the same in UTF-8 and in UTF-16 of either byte order', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const marked = `\uFEFF${text}`;
      const files = [
        Buffer.from(marked),
        Buffer.from(marked, 'utf16le'),
        Buffer.from(marked, 'utf16le').swap16(),
      ];
      expect(files.map(fileText)).toEqual([text, text, text]);
    }),
  );
});

test('property: a damaged profile is accepted or refused with a message, and never throws', () => {
  const edited = fc
    .tuple(fc.nat(pretty.length), fc.nat(12), fc.string({ maxLength: 3 }))
    .map(([at, cut, added]) => pretty.slice(0, at) + added + pretty.slice(at + cut));
  fc.assert(
    fc.property(fc.oneof(edited, fc.json()), (text) => {
      const { value, problem } = readProfile(text);
      expect(problem ?? value.baseUrl).toMatch(problem ? /\.$/ : /^https:/);
    }),
  );
});

test('the built-in profile is null or valid', () => {
  const text = readFileSync('provider-profile.json', 'utf8');
  expect(text.trim() === 'null' ? undefined : readProfile(text).problem).toBeUndefined();
});

test('only finite numbers and plain numeric strings are numbers', () => {
  expect([4, ' -1.5 ', '1e3', '-0'].map(strictNumber)).toEqual([4, -1.5, 1000, 0]);
  expect(
    ['None', '', ' ', {}, [], true, 'Infinity', '1e999', '0x10', '1,200', '5%', NaN].map(strictNumber),
  ).toEqual(Array(12).fill(null));
});

test('a quote time is ISO text or Unix seconds, and never a guess', () => {
  const read = (value) => momentOf(value)?.toISOString() ?? null;
  expect([1800000000, 1800000000000, '2027-01-15T03:00:00-05:00', '2027-01-15 08:00'].map(read)).toEqual(
    Array(4).fill('2027-01-15T08:00:00.000Z'),
  );
  expect([20270105, 0, '01/02/2027', '2027-02-30', 'soon'].map(read)).toEqual(Array(5).fill(null));
});

test('the six-month change starts from the last price on or before that day, in any order', () => {
  const series = [
    ['2026-10-31', '55'],
    ['2026-04-29', 10],
    ['2026-04-30', 50],
    ['2026-05-01', 20],
    ['2026-11-01', 'None'],
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(series, { minLength: 5 }), (pairs) => sixMonthChange(pairs) === 10),
  );
  expect([sixMonthChange([series[0], series[3]]), sixMonthChange(null), sixMonthChange([])]).toEqual([
    null,
    null,
    null,
  ]);
});
