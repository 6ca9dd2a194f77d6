import { correctedProfile, withoutRequest } from '@/features/provider/correction/correctProfile';
import { examplesToAdd } from '@/features/provider/correction/savedExamples';
import { fundamentalsFrom } from '@/services/provider/profile/readFields';
import { readProfile } from '@/services/provider/profile/readProfile';
import { findFields } from '@/services/provider/set-up/findings/findFields';

import { clock } from '../support/clock';
import { profileFor } from '../support/loopbackProvider';

const valid = (profile) => readProfile(JSON.stringify(profile)).value;
const SAVED = valid(
  profileFor('https://api.example.com/v1', {
    requests: {
      quote: { path: '/quote/{symbol}' },
      income: { path: '/income/{symbol}', optional: true, cost: 3 },
    },
    quoteRequests: ['quote'],
    fields: {
      price: 'quote.last',
      currency: 'quote.currency',
      revenue: 'income.sales',
      statementsAt: 'income.date',
    },
  }),
);
const INCOME = { date: '2026-12-31', sales: 900 };

async function draftOf(address, reply) {
  const examples = examplesToAdd(SAVED, address, '');
  const [{ name, path }] = examples.requests;
  const replies = { [name]: reply };
  const findings = await findFields(replies, { ticker: 'ACME', now: clock.now(), paths: { [name]: path } });
  return { examples, replies, findings };
}

test('an added statement is dated beside the saved one, and dropping it leaves the saved date', async () => {
  const sheet = [{ date: '2026-06-30', totalDebt: 5e9, totalRevenue: 7e9 }];
  const draft = await draftOf('https://api.example.com/v1/balance/ACME?apikey=demo', sheet);
  const corrected = valid(correctedProfile(SAVED, draft, {}));
  expect(corrected.requests).toEqual({
    ...SAVED.requests,
    balance: { path: '/balance/{symbol}', optional: true },
  });
  const read = ({ fields }, balance) => fundamentalsFrom(fields, { income: INCOME, balance });
  expect(read(corrected, sheet)).toMatchObject({ debt: 5e9, revenue: 900 });
  expect(read(corrected, [{ ...sheet[0], date: '2024-06-30' }]).statementsAt).toMatch(/^2024-06-30/);
  expect(read(valid(withoutRequest(corrected, 'balance')))).toMatchObject({
    debt: null,
    statementsAt: expect.stringMatching(/^2026-12-31/),
  });
});

test('a saved address pasted beside a new one gives the figures that need both', async () => {
  const addresses = ['income', 'balance'].map(
    (name) => `https://api.example.com/v1/${name}/ACME?apikey=demo`,
  );
  const examples = examplesToAdd(SAVED, addresses.join('\n'), '');
  const years = ['2026-12-31', '2025-12-31'];
  const replies = {
    income: years.map((date) => ({ date, totalRevenue: 9e9, netIncome: 1e9 })),
    balance: years.map((date) => ({ date, totalStockholdersEquity: 5e9 })),
  };
  const paths = Object.fromEntries(examples.requests.map(({ name, path }) => [name, path]));
  const findings = await findFields(replies, { ticker: 'ACME', now: clock.now(), paths });
  const answers = { roePct: findings.roePct.choices[0] };
  const corrected = valid(correctedProfile(SAVED, { examples, replies, findings }, answers));
  expect(Object.keys(corrected.requests)).toEqual(['quote', 'income', 'balance']);
  expect(fundamentalsFrom(corrected.fields, replies).roePct).toBe(20);
});

test('an address whose name is taken gets another, and one that gives no figure is not kept', async () => {
  const draft = await draftOf('https://api.example.com/v1/old/income/ACME', { headline: 'None' });
  expect(Object.keys(draft.replies)).toEqual(['income_2']);
  expect(valid(correctedProfile(SAVED, draft, {}))).toEqual(SAVED);
});

test('a price picked from a new address moves the quote there, and a typed currency holds for one exchange', async () => {
  const draft = await draftOf('https://api.example.com/v1/live/ACME.L', { price: 5 });
  const answers = {
    price: { expression: 'live.price', requests: ['live'] },
    currency: { expression: "'GBX'", requests: [] },
  };
  const corrected = valid(
    correctedProfile(SAVED, { ...draft, examples: { ...draft.examples, ticker: 'ACME.L' } }, answers),
  );
  expect(corrected).toMatchObject({
    quoteRequests: ['live'],
    exchangeSuffix: '.L',
    requests: { live: { optional: false } },
  });
  expect(Object.keys(corrected.requests)).toEqual(['income', 'live']);
});

test('dropping an address keeps a figure that only may read others', () => {
  const fields = { ...SAVED.fields, debt: 'not_null(maybe(&quote.debt, @))' };
  expect(withoutRequest({ ...SAVED, fields }, 'income').fields).toEqual({
    price: 'quote.last',
    currency: 'quote.currency',
    debt: fields.debt,
  });
});
