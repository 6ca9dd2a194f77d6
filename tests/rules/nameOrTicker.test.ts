import * as fc from 'fast-check';

import { isCompanyName, needsSearchFirst, tidyQuery } from '@/features/scan/nameOrTicker';

const match = (ticker, name) => ({ ticker, name });
const KITCHEN = match('KITE', 'Kitchen Tech');
const MOTOR = match('KM', 'Kite Motor');

test.each([
  ['FALCO', [], true],
  ['sky-high', [], true],
  ['falcon.com', [], true],
  ['KITE', [], false],
  ['KITE.L', [], false],
  ['KITE-B', [], false],
  ['ALDER.DEMO', [], false],
  ['FALCX', [match('FALCX', 'Hawk Holdings')], false],
  ['KITE', [KITCHEN], true],
  ['KITE', [MOTOR], true],
  ['KITE', [match('KITE', 'Kitemark Group')], false],
  ['KTCH', [match('KTCH', 'Kitchen Tech')], false],
  ['AAKT', [match('AAKT', 'Kitchen Tech')], false],
])('%s, with %j saved, is searched first: %s', (query, saved, isSearched) =>
  expect(needsSearchFirst(query, saved)).toBe(isSearched),
);

test.each([
  ['KITE', [KITCHEN], [], false],
  ['KITE', [KITCHEN, MOTOR], [], true],
  ['KITE', [KITCHEN], [MOTOR], true],
  ['KITE', [], [MOTOR], true],
  ['KITE', [], [match('KITE', 'Kite Works'), MOTOR], false],
  ['AIR', [match('BLU', 'Blue Air')], [], false],
  ['K', [match('K', 'Kitchen Tech'), match('KL', 'K. Lane')], [], false],
  ['Kite Motor', [], [], true],
])('%s, with %j saved and %j found, is a name: %s', (query, saved, found, isName) =>
  expect(isCompanyName(query, saved, found)).toBe(isName),
);

test('case never decides', () => {
  const texts = fc.oneof(fc.constantFrom('kite', 'km', 'kitchen'), fc.stringMatching(/^[a-z.-]{1,11}$/));
  const matches = fc.subarray([KITCHEN, MOTOR]);
  fc.assert(
    fc.property(fc.mixedCase(texts), matches, matches, (text, saved, found) => {
      const decide = (query) => [needsSearchFirst(query, saved), isCompanyName(query, saved, found)];
      expect(decide(text)).toEqual(decide(text.toUpperCase()));
    }),
  );
});

test.each([' Mabel’s ', 'Mabel‘s', 'Mabelʼs', 'Mabel´s'])('%s has a straight apostrophe', (typed) =>
  expect(tidyQuery(typed)).toBe("Mabel's"),
);
