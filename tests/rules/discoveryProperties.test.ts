import * as fc from 'fast-check';

import { findFields } from '@/services/provider/set-up/findings/findFields';
import { findSearchRows } from '@/services/provider/set-up/findings/findSearchRows';
import { pickableValues } from '@/services/provider/set-up/findings/pickableValues';
import { evaluate, expressionFault } from '@/services/provider/profile/expressions';
import { fundamentalsFrom, quoteFrom } from '@/services/provider/profile/readFields';

import { companies, PLAIN_STYLE, repliesOf, styles, truthOf } from '../support/madeUpReplies';

const find = (company, style) =>
  findFields(repliesOf(company, style), { ticker: company.ticker, now: new Date(company.today), paths: {} });

const isRight = (value, truth) =>
  typeof truth === 'number'
    ? value !== null && Math.abs(value - truth) <= Math.abs(truth) * 1e-6
    : value === truth;

const scanned = (fields, replies) => ({
  ...quoteFrom(fields, replies),
  ...fundamentalsFrom(fields, replies),
});

test('in any shape and unit, a sure figure is right and any other has the right value among its choices', async () => {
  await fc.assert(
    fc.asyncProperty(companies, styles, async (company, style) => {
      const findings = await find(company, style);
      const faults = Object.entries(truthOf(company)).filter(([field, truth]) => {
        const { sure, choices = [] } = findings[field] ?? {};
        return !choices.slice(0, sure ? 1 : 4).some(({ value }) => isRight(value, truth));
      });
      expect(faults.map(([field, truth]) => ({ field, truth, ...findings[field] }))).toEqual([]);
    }),
    { numRuns: 120 },
  );
});

test('what is sure for one company reads another rightly, in another year and with its rows the other way round', async () => {
  await fc.assert(
    fc.asyncProperty(companies, companies, styles, async (example, other, style) => {
      const findings = await find(example, style);
      const sure = Object.keys(truthOf(example)).filter((field) => findings[field].sure);
      const fields = Object.fromEntries(sure.map((field) => [field, findings[field].choices[0].expression]));
      const read = scanned(fields, repliesOf(other, { ...style, newestFirst: !style.newestFirst }));
      expect(sure.filter((field) => !isRight(read[field], truthOf(other)[field]))).toEqual([]);
    }),
    { numRuns: 120 },
  );
});

test('each choice shows what a scan reads, and names just the requests that it needs', async () => {
  await fc.assert(
    fc.asyncProperty(companies, styles, async (company, style) => {
      const replies = repliesOf(company, style);
      for (const [field, { choices }] of Object.entries(await find(company, style))) {
        for (const { expression, value, requests } of choices) {
          const needed = Object.fromEntries(requests.map((name) => [name, replies[name]]));
          expect(scanned({ price: '`1`', currency: "'USD'", [field]: expression }, needed)[field]).toBe(
            value,
          );
        }
      }
    }),
    { numRuns: 30 },
  );
});

test('a large company in whole units needs no question', async () => {
  const large = companies.filter(
    ({ shares, revenue, equity }) => shares > 1e8 && Math.min(revenue, equity) > 5e9,
  );
  await fc.assert(
    fc.asyncProperty(large, async (company) => {
      const findings = await find(company, PLAIN_STYLE);
      expect(Object.keys(truthOf(company)).filter((field) => !findings[field].sure)).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('any JSON gives only valid expressions, and none fails', async () => {
  const keys = fc.oneof(
    fc.constantFrom(
      'price',
      'revenue',
      'net income',
      'date',
      'period',
      'label',
      'value',
      'close',
      'columns',
      'symbol',
      'name',
      'currency',
      'QZX',
      '0',
      '2030-01-31',
      '2029-01-31',
      'let',
      '__proto__',
    ),
    fc.string({ maxLength: 4 }),
  );
  const leaves = fc.oneof(
    fc.double(),
    fc.constantFrom(
      null,
      true,
      '',
      'FY',
      'Q1',
      'USD',
      'QZX',
      '2030-01-31',
      '2029-01-31',
      '12%',
      '$1,200',
      1_700_000_000,
      "net 'income\\",
      'revenue',
      'price',
    ),
  );
  const { json } = fc.letrec((tie) => ({
    json: fc.oneof(
      { maxDepth: 4 },
      leaves,
      fc.array(tie('json'), { maxLength: 4 }),
      fc.dictionary(keys, tie('json'), { maxKeys: 5 }),
      fc.array(fc.dictionary(keys, leaves), { maxLength: 3 }),
    ),
  }));
  await fc.assert(
    fc.asyncProperty(json, async (drawn) => {
      const replies = { 'odd name': JSON.parse(JSON.stringify(drawn)) };
      const example = { ticker: 'QZX', now: new Date('2030-06-01'), paths: {} };
      const findings = await findFields(replies, example);
      const picked = pickableValues(replies, 'beta', example);
      const expressions = [...Object.values(findings).flatMap(({ choices }) => choices), ...picked].map(
        ({ expression }) => expression,
      );
      expect([...expressions, findSearchRows(replies['odd name']) ?? '@'].filter(expressionFault)).toEqual(
        [],
      );
      expect(picked.filter(({ expression }) => evaluate(expression, replies) === null)).toEqual([]);
    }),
    { numRuns: 600 },
  );
});
