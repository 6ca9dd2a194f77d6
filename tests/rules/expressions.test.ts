import * as fc from 'fast-check';

import { evaluate } from '@/services/provider/profile/expressions';
import { inReadingOrder } from '@/services/provider/profile/operatorOrder';
import { fundamentalsFrom } from '@/services/provider/profile/readFields';
import { readProfile, readSavedProfile } from '@/services/provider/profile/readProfile';
import { requestsReadBy } from '@/services/provider/profile/requestsRead';

const profileText = (fields, more = {}) =>
  JSON.stringify({
    name: 'Example',
    baseUrl: 'https://api.example.com',
    requests: { q: { path: '/q/{symbol}' } },
    fields: { price: 'q.price', currency: 'q.currency', ...fields },
    ...more,
  });

describe('the order of operators', () => {
  test.each([
    ['a / b * `100`', '(a / b) * `100`'],
    ['x + q.a[0] / num(q.b)*c', 'x + (q.a[0] / num(q.b))*c'],
    ['a / b * c / d * e', '((a / b) * c / d) * e'],
    ['a / -b / c', '(a / -b) / c'],
    ['q | max([a // b * c, d % e * f])', 'q | max([(a // b) * c, (d % e) * f])'],
    ['let $x = a in $x / b * c', 'let $x = a in ($x / b) * c'],
    ['rows[?a / b * c > d]', 'rows[?(a / b) * c > d]'],
  ])('%s is read as %s', (written, bracketed) => {
    expect(inReadingOrder(written)).toBe(bracketed);
  });

  test.each([
    'a * b / c',
    'a / (b * c)',
    'a / b + c * d',
    'a / sum(b[*].c)',
    'a / sum(b.*)',
    "'a / b * c'",
    '-a * b',
  ])('%s needs no brackets', (expression) => {
    expect(inReadingOrder(expression)).toBe(expression);
  });

  test('any sum of products comes out as it does on paper', () => {
    const step = fc.tuple(
      fc.constantFrom('+', '-', '*', '/'),
      fc.constantFrom(1, -1),
      fc.integer({ min: 1, max: 9 }),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 7 }), (steps) => {
        const terms = [7];
        for (const [operator, sign, size] of steps) {
          if (operator === '*' || operator === '/')
            terms.push(terms.pop() * (sign * size) ** (operator === '*' ? 1 : -1));
          else terms.push(sign * size * (operator === '+' ? 1 : -1));
        }
        const written = steps.map(
          ([operator, sign, size]) => ` ${operator} ${sign < 0 ? '-' : ''}\`${size}\``,
        );
        expect(evaluate(inReadingOrder(`\`7\`${written.join('')}`), {})).toBeCloseTo(
          terms.reduce((a, b) => a + b),
          6,
        );
      }),
      { seed: 7, numRuns: 400 },
    );
  });

  test('an entered profile is refused with the bracketed form, and a saved one means what it says', () => {
    const text = profileText({ profitMarginPct: 'q.profit / q.sales * `100`' });
    expect(readProfile(text).problem).toBe(
      'fields.profitMarginPct: it would be worked out in another order than it reads; write (q.profit / q.sales) * `100`.',
    );
    const { fields } = readSavedProfile(text).value;
    expect(fundamentalsFrom(fields, { q: { profit: 5, sales: 20 } }).profitMarginPct).toBe(25);
  });

  test('error rules are held to it too, and a saved expression that does not parse is still named', () => {
    const errors = [{ kind: 'rateLimit', when: 'body.used / body.allowed * `100` > `99`' }];
    expect(readProfile(profileText({}, { errors })).problem).toMatch(
      /^errors\.0\.when: it would be worked out/,
    );
    expect(readSavedProfile(profileText({ beta: 'q.#' })).problem).toMatch(
      /^fields\.beta: the expression does not parse/,
    );
  });
});

test.each([
  ['stats.quote', ['stats']],
  ['num(quote.last) / num(stats.eps)', ['quote', 'stats']],
  ['stats | sort_by(@[?quote], &quote)[-1].daily', ['stats']],
  ['daily | map(&[quote, ($ | stats.unit)], @)', ['stats', 'daily']],
  ['{quote: @.stats}.quote', ['stats']],
  ['values(@)[0].last', ['quote', 'stats', 'daily']],
  ["'quote'", []],
])('%s reads %j', (expression, requests) => {
  expect(requestsReadBy(expression, ['quote', 'stats', 'daily'])).toEqual(requests);
});

test('an expression inside maybe() reads only what it names', () => {
  const expression = 'not_null(maybe(&a.x, @), maybe(&(b | c), @))';
  expect(requestsReadBy(expression, ['a', 'b', 'c'])).toEqual(['a', 'b']);
});

test('only figures that a refused request left empty are put down to the plan', () => {
  const fields = {
    price: 'q.p',
    currency: 'q.c',
    peRatio: 'paid.pe',
    eps: 'paid.eps || q.eps',
    beta: 'q.beta',
  };
  const replies = { q: { eps: 2 }, paid: null };
  expect(fundamentalsFrom(fields, replies, ['paid']).notInPlan).toEqual(['peRatio']);
  expect(fundamentalsFrom(fields, replies).notInPlan).toBeUndefined();
});

test.each([
  ['2029-09-28', '2029-09-28'],
  ['9/28/2029', '2029-09-28'],
  [20290928, '2029-09-28'],
  [Date.UTC(2029, 8, 28) / 1000, '2029-09-28'],
  ['2029-02', '2029-02-28'],
  ['2029-Q2', '2029-06-30'],
  ['FY2029', '2029-12-31'],
  ['None', undefined],
])('statements dated %s end on %s', (date, day) => {
  const { statementsAt } = fundamentalsFrom({ price: 'p', currency: 'c', statementsAt: 'date' }, { date });
  expect(statementsAt?.slice(0, 10)).toBe(day);
});
