import { ExplainedError } from '@/utils/explainedError';

import { holdsKey } from '../gateway/keyEchoes';
import type { ProviderProfile } from '../profile/profileSchema';
import { bareName, blankName, type Address } from './address';
import type { Pair } from './splitExamples';

type KeyPlace = { place: NonNullable<ProviderProfile['key']>; shown: string };

const KEY_NAME =
  /^(?:.*(?:api|access|auth|app|client|subscription|user)(?:key|token|secret)(?:id)?|key|token|auth|appid|secret)$/;
const KEY_HEADER = /^authorization$|(?:key|token|secret)(?:id)?$/;
const KEY_WITH_PREFIX = /^((?:bearer|token|basic|(?:api-?)?key|client-id) +)?(.+)$/i;
const KEY_BLANK = /^(?:your|my|insert)[a-z]*(?:key|token)|api(?:key|token)/;
const STAND_IN =
  /^$|\s|demo|your|example|sample|insert|replace|xxxx|[*{<[$…]|\.\.\.|^(?:test|(?:my)?[_-]?(?:api|access)?[_-]?(?:key|token))$/i;
// Long, unbroken, and both letters and digits: no word of a path looks like this.
const KEY_LIKE = /^(?=.*\d)(?=.*[a-z])[a-z\d]{20,}$/i;

/** Unlike `decodeURIComponent`, it takes a stray “%”. A “+” is part of a key, never a space. */
function decoded(value: string): string {
  return new URLSearchParams(`value=${value.replaceAll('+', '%2B')}`).get('value') ?? '';
}

/** Whether an address holds a real key, and not a word that stands for one. */
export function isRealKey(shown: string): boolean {
  return !STAND_IN.test(shown);
}

/** Where an example sends its key, and the address without it. `key` is what the user typed, if anything. */
export function takeKey(
  { segments, params }: Address,
  headers: Pair[],
  key: string,
  ticker: string,
): { address: Address; found: KeyPlace | undefined } {
  const standsForKey = (part: string) => holdsKey(decoded(part), key) || KEY_BLANK.test(bareName(part));
  const isKeySegment = (part: string) =>
    standsForKey(part) || KEY_LIKE.test(part) || KEY_NAME.test(blankName(part) ?? '');
  if (segments.some(isKeySegment) || params.some(([name]) => holdsKey(name, key)))
    throw new ExplainedError(
      'One address has the key in its path, where it cannot be kept secret. Use an example that sends it after the “?” or in a header.',
    );

  const isKey = ([name, value]: Pair) =>
    (KEY_NAME.test(bareName(name)) || standsForKey(value)) &&
    (value === '' || value.toUpperCase() !== ticker);
  const inQuery = params
    .filter(isKey)
    .map(([name, value]): KeyPlace => ({ place: { in: 'query', name, prefix: '' }, shown: decoded(value) }));
  const inHeaders = headers
    .filter(
      ([name, value]) => !holdsKey(name, key) && (KEY_HEADER.test(bareName(name)) || standsForKey(value)),
    )
    .map(([name, value]): KeyPlace => {
      const [, prefix = '', shown = ''] = KEY_WITH_PREFIX.exec(value.trim()) ?? [];
      return { place: { in: 'header', name, prefix }, shown };
    });

  const places = [...inQuery, ...inHeaders];
  if (new Set(places.map(({ shown }) => shown)).size > 1)
    throw new ExplainedError(
      'One example sends two secrets, and the app can keep only one key for a provider.',
    );
  return { address: { segments, params: params.filter((param) => !isKey(param)) }, found: places[0] };
}
