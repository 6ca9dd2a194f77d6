import { allowanceText, readLimits, typedLimits, usageLines } from '@/features/provider/planLimits';
import { forecastOf } from '@/services/provider/gateway/budget';

const budgetOf = (limits, used = {}) => ({
  costs: { scan: 5, quote: 1 },
  limits,
  used: { perHour: 0, perDay: 0, perMonth: 0, ...used },
  at: Date.UTC(2027, 2, 29, 21, 30),
});

test.each([
  [{}, {}, { requests: 150, leftToday: null, fitNow: 30, days: 1, leastMs: 0 }],
  [{ perDay: 25 }, {}, { leftToday: 25, fitNow: 5, days: 6 }],
  [{ perDay: 25 }, { perDay: 21 }, { leftToday: 4, fitNow: 0, days: 7 }],
  [{ perDay: 25, perMinute: 5 }, {}, { days: 6, leastMs: 240_000 }],
  [{ perHour: 50 }, {}, { leftToday: null, fitNow: 10, days: 1 }],
  [{ perHour: 25 }, {}, { fitNow: 5, days: 2 }],
  [{ perDay: 100, perMonth: 1000 }, { perMonth: 990 }, { leftToday: 10, fitNow: 2, days: 5 }],
  [{ perDay: 4 }, {}, { fitNow: 0, days: null }],
])('30 scans of 5 requests on %j, with %j used', (limits, used, forecast) => {
  expect(forecastOf(budgetOf(limits, used), 'scan', 30)).toMatchObject(forecast);
});

test('limits are read as people type them', () => {
  const read = (name) => (typed) => readLimits({ ...typedLimits(), [name]: typed })[name].value;
  expect(['25', ' 1,000', '1.000', '١٠', '', '0', '2.5', 'many'].map(read('perDay'))).toEqual([
    25,
    1000,
    1000,
    10,
    ...Array(4),
  ]);
  expect(['5', '05:00', '5.00 UTC', '0500', '24:00', '5 pm', '5:3'].map(read('dayStartsAt'))).toEqual([
    ...Array(4).fill('05:00'),
    ...Array(3),
  ]);
});

test('the scans a day are a most, beside what today still allows', () => {
  expect(allowanceText({ perDay: 25, perMonth: 100 }, 5, { perDay: 17, perMonth: 17 })).toBe(
    'Each scan takes 5 requests, so your plan allows at most 5 scans a day and 20 scans a month. ' +
      'Alerts, Portfolio prices and search can use up to half of it. What is left today is enough for 1 scan.',
  );
  expect(allowanceText({ perDay: 3 }, 4)).toMatch(/more than your plan allows in a day/);
});

test('the count shows for today, and for each other period that the plan limits', () => {
  expect(usageLines(budgetOf({ perMonth: 5000 }, { perDay: 12, perMonth: 1200 }))).toEqual([
    { label: 'Today', value: '12 used' },
    { label: 'This month', value: '1,200 used, 3,800 left' },
  ]);
});
