import * as fc from 'fast-check';

import { HALAL_RATIOS, ratioText } from '@/features/halal/ratios';
import { screenHalal } from '@/features/halal/screenHalal';

import { STRONG } from '../support/loopbackProvider';

const screened = (figures = {}) => screenHalal({ ...STRONG, ...figures });

test('passing ratios in an allowed industry are compliant, and stored as fractions', () => {
  expect(screened()).toMatchObject({
    status: 'COMPLIANT',
    debtRatio: 0.12,
    cashInterestRatio: 0.09,
    impureIncomeRatio: 0.015,
  });
});

test.each([
  [{ debt: 600 }, 'NON_COMPLIANT'],
  [{ debt: 599.99 }, 'COMPLIANT'],
  [{ cashAndSecurities: 600 }, 'NON_COMPLIANT'],
  [{ impureIncome: 40 }, 'NON_COMPLIANT'],
  [{ impureIncome: 0.035, revenue: 0.7 }, 'NON_COMPLIANT'],
  [{ debt: 0 }, 'COMPLIANT'],
  [{ debt: null }, 'UNKNOWN'],
  [{ debt: -3 }, 'UNKNOWN'],
  [{ marketCap: 0 }, 'UNKNOWN'],
  [{ revenue: -1 }, 'UNKNOWN'],
  [{ statementCurrency: 'JPY', debt: 9e9 }, 'UNKNOWN'],
  [{ statementCurrency: null }, 'UNKNOWN'],
  [{ industry: '' }, 'UNKNOWN'],
  [{ industry: 'Unassigned' }, 'UNKNOWN'],
  [{ industry: 'Unassigned', debt: 900 }, 'NON_COMPLIANT'],
  [{ industry: '', sector: 'Tobacco' }, 'NON_COMPLIANT'],
  [{ companyName: 'Acme Distillery' }, 'DOUBTFUL'],
  [{ industry: 'Restaurants' }, 'DOUBTFUL'],
  [{ industry: 'Restaurants', revenue: null }, 'UNKNOWN'],
  [{ industry: 'Tobacco', revenue: null }, 'NON_COMPLIANT'],
  [{ debt: 900, revenue: null }, 'NON_COMPLIANT'],
])('%j is %s', (figures, status) => {
  expect(screened(figures).status).toBe(status);
});

test('a failure beside a gap still says what is missing', () => {
  expect(screened({ debt: 900, revenue: null }).reasons).toEqual([
    'Interest-bearing debt came to 45.0% of market value, which is not under the 30% limit.',
    expect.stringMatching(/^Interest and other impermissible income could not be checked/),
  ]);
});

test('a passing ratio never shows as its limit', () => {
  expect(ratioText(HALAL_RATIOS[0], screened({ debt: 599.5 }))).toBe('29.98%');
});

test('property: losing a figure never makes a stock compliant', () => {
  const amount = fc.integer({ min: 0, max: 900 });
  const parts = ['debt', 'cashAndSecurities', 'impureIncome', 'marketCap', 'revenue', 'statementCurrency'];
  fc.assert(
    fc.property(amount, amount, fc.constantFrom(...parts), (debt, cashAndSecurities, lost) => {
      expect(screened({ debt, cashAndSecurities }).status).toBe(
        debt < 600 && cashAndSecurities < 600 ? 'COMPLIANT' : 'NON_COMPLIANT',
      );
      expect(screened({ debt, cashAndSecurities, [lost]: null }).status).not.toBe('COMPLIANT');
    }),
  );
});
