import * as fc from 'fast-check';

import { fundamentalsFrom } from '@/services/provider/profile/readFields';
import { momentOf } from '@/utils/reportedValues';

const read = (series, momentum6mPct = 'change_6m(series)') => {
  const { seriesFault, momentum6mPct: change } = fundamentalsFrom({ momentum6mPct }, { series, spare: 7 });
  return seriesFault ?? change;
};
const seriesOf = (prices) => Object.entries({ '2026-11-20': 50, ...prices });

test('property: a Unix time reads the same in seconds, milli-, micro- and nanoseconds, as a number or as text', () => {
  const seconds = fc.integer({ min: Date.UTC(1980, 0) / 1000, max: Date.UTC(2199, 0) / 1000 });
  fc.assert(
    fc.property(seconds, fc.constantFrom(0, 3, 6, 9), (second, zeros) => {
      const text = second + '0'.repeat(zeros);
      expect([momentOf(text), momentOf(Number(text))]).toEqual(Array(2).fill(new Date(second * 1000)));
    }),
  );
});

test.each([0, -1, 20261120, 202611201530, 20261120153000, 1e22])('%p is not a Unix time', (value) => {
  expect(momentOf(value)).toBeNull();
});

test.each([
  ['a start 35 days early', { '2026-04-15': 40 }, 25],
  ['a start 36 days early', { '2026-04-14': 40 }, 'noStart'],
  ['a series that is too short', { '2026-05-21': 40 }, 'noStart'],
  ['neighbours just under 20 times apart', { '2026-05-20': 40, '2026-08-01': 799 }, 25],
  ['neighbours 20 times apart', { '2026-05-20': 40, '2026-08-01': 800 }, 'unitChange'],
  ['a start in another unit', { '2026-05-20': 0.4 }, 'unitChange'],
  ['a jump before the start', { '2026-05-19': 4000, '2026-05-20': 40 }, 25],
  ['a long fall in small steps', { '2026-05-20': 5000, '2026-08-01': 500 }, -99],
])('%s', (_, prices, expected) => {
  expect(read(seriesOf(prices))).toBe(expected);
});

test('a faulty series is null to the rest of its expression, and its reason stays with it', () => {
  const faulty = seriesOf({ '2026-05-20': 4000 });
  expect(read(faulty, 'change_6m(series) || spare')).toBe(7);
  expect(read(faulty, 'change_6m(series) * `1`')).toBe('unitChange');
  expect([read(faulty, 'absent'), read([])]).toEqual([null, null]);
});
