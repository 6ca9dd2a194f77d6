import * as fc from 'fast-check';

import { readKey } from '@/services/provider/gateway/readKey';
import { Decimal } from '@/utils/decimal';
import { amountText, priceText, toMainUnits, toMinorUnits } from '@/utils/money';
import { readTicker, TICKER_RULE } from '@/utils/ticker';
import { ageText, DAY_MS, HOUR_MS } from '@/utils/time';
import { readCurrency } from '@/utils/typedCurrency';
import { readNonNegative, readNumber, readPositive } from '@/utils/typedNumber';

describe('numbers', () => {
  test.each([
    ['2.70', '2.7'],
    ['0,50', '0.5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    [' 1 234,5 ', '1234.5'],
    ['١٢٣٫٤٥', '123.45'],
    ['۱٬۲۳۴', '1234'],
    ['１２．５', '12.5'],
    ['−7,5', '-7.5'],
    ['+.5', '0.5'],
    ['5.', '5'],
    ['0,125', '0.125'],
    ['1234,567', '1234.567'],
    ['1,234,567', '1234567'],
    ['12,34,567.8', '1234567.8'],
    ["1'250.5", '1250.5'],
    ['1.234', '1.234'],
    ['-0', '0'],
    ['12 500', '12500'],
    ['1\u202F234\u202F567', '1234567'],
    ['12 34 567.8', '1234567.8'],
    ['1 234,567', '1234.567'],
    ['- 12 . 5', '-12.5'],
    ['1, 234.56', '1234.56'],
    ['0.123 456', '0.123456'],
    ['(1,234.50)', '-1234.5'],
    ['( 7 )', '-7'],
  ])('%p is %s', (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  test.each([
    ['1,234', '1234 or 1.234'],
    ['12 50', '1250 or 12.50'],
    ['0 500', '500 or 0.500'],
    ['-1234 5', '-12345 or -1234.5'],
    ['(1,234)', '-1234 or -1.234'],
  ])('%p asks, naming both readings', (typed, readings) => {
    expect(readNumber(typed).problem).toBe(`Does ${typed} mean ${readings}? Type the one you mean.`);
  });

  test.each(['1 2 3', '12 50.5', '1,234 56.7', '(5', '(-5)', '5%'])('%p is not guessed at', (typed) =>
    expect(readNumber(typed)).toEqual({ problem: expect.any(String) }),
  );

  test.each(['', '.', '-', 'abc', '1e5', '1.2.3', '1,23,4', '12,34.5', '--1', '$5', '9'.repeat(31)])(
    '%p is refused',
    (typed) => {
      expect(readNumber(typed)).toEqual({ problem: expect.any(String) });
    },
  );

  test('limits hold', () => {
    expect([readPositive('0').problem, readNonNegative('-0.01').problem, readNonNegative('0').value]).toEqual(
      ['Enter a number above 0.', 'Enter 0 or more.', '0'],
    );
  });

  test('property: an amount reads back the same from any locale’s spelling', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'sv-SE');
    fc.assert(
      fc.property(fc.integer({ min: -1e12, max: 1e12 }), locales, (cents, locale) => {
        const typed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(readNumber(typed).value).toBe(Decimal(cents).div(100).toFixed());
      }),
    );
  });

  test('property: any text gives a message or a plain decimal that reads back as itself', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-0-9., ]{0,9}$/)), (typed) => {
        const { value, problem } = readNumber(typed);
        expect(problem ?? value).toMatch(problem ? /\w/ : /^-?\d+(\.\d+)?$/);
        if (value) expect(readNumber(value).value).toBe(value);
      }),
    );
  });
});

describe('tickers', () => {
  test.each([
    [' acme\n', 'ACME'],
    ['brk-b', 'BRK.B'],
    ['BRK–A', 'BRK.A'],
    ['VOD.L', 'VOD.L'],
    ['ABC-D', 'ABC-D'],
    ['\u200F٢٢٢٢.sr', '2222.SR'],
    ['ABCDEFGHIJ', 'ABCDEFGHIJ'],
  ])('%p is %s', (typed, value) => expect(readTicker(typed)).toEqual({ value }));

  test.each(['', 'ABCDEFGHIJK', 'A B', 'A/B', '..', 'ß', 'A?x=1'])('%p is refused with the rule', (typed) => {
    expect(readTicker(typed)).toEqual({ problem: TICKER_RULE });
  });

  test('property: an accepted ticker obeys the rule and is stable', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.stringMatching(/^ ?[a-cA-C0-9.-]{0,11} ?$/)),
        (typed) => {
          const { value } = readTicker(typed);
          fc.pre(value !== undefined);
          expect(value).toMatch(/^[A-Z0-9.-]{1,10}$/);
          expect(readTicker(value.toLowerCase()).value).toBe(value);
        },
      ),
    );
  });
});

test('a key loses what pasting adds, and is refused with a space inside', () => {
  expect(readKey('\uFEFF abc-123\r\n')).toEqual({ value: 'abc-123' });
  expect(readKey('Bearer abc').problem).toMatch(/no spaces/);
});

describe('money', () => {
  test('amounts round to the currency’s digits, and small prices show in full', () => {
    expect([amountText(1234.5, 'JPY'), amountText(-2.005, 'USD'), amountText(1.2345, 'KWD')]).toEqual([
      '¥1,235',
      '−$2.01',
      'KWD\u00A01.235',
    ]);
    expect([0.03502, 0.035019999742, 2.5, 146.34889].map((price) => priceText(price, 'USD'))).toEqual([
      '$0.03502',
      '$0.03502',
      '$2.50',
      '$146.35',
    ]);
  });

  test('minor units keep a fraction', () => {
    expect([
      toMinorUnits('0.03502', 'USD'),
      toMinorUnits('150', 'JPY'),
      toMainUnits('3.502', 'USD').toFixed(),
    ]).toEqual(['3.502', '150', '0.03502']);
  });

  test('a currency is an ISO 4217 code, in its main unit', () => {
    expect(readCurrency(' gbp ')).toEqual({ value: 'GBP' });
    expect(['GBp', 'gbx', 'ZAc'].map((code) => readCurrency(code).problem.slice(0, 9))).toEqual([
      'Enter GBP',
      'Enter GBP',
      'Enter ZAR',
    ]);
    expect(readCurrency('$').problem).toMatch(/three-letter/);
    expect(readCurrency('yen').problem).toMatch(/^YEN is not a currency code/);
    expect(['jpy', 'SAR', 'MYR'].map((code) => readCurrency(code).value)).toEqual(['JPY', 'SAR', 'MYR']);
  });
});

test('an age is relative, and becomes a date once the clock is set back', () => {
  const at = new Date('2027-03-10T09:00:00');
  const after = (ms) => ageText(at.toISOString(), new Date(at.getTime() + ms));
  expect([0, 150_000, 3 * HOUR_MS, DAY_MS, -DAY_MS].map(after)).toEqual([
    'just now',
    '2 min ago',
    '3 h ago',
    '1 day ago',
    'on 10 Mar 2027, 09:00',
  ]);
});
