import type { ProviderProfile } from '../profile/profileSchema';
import { addressOf } from '../set-up/address';
import { isRealKey, takeKey } from '../set-up/keyPlace';
import { DISTINCTIVE_LENGTH, holdsKey } from './keyEchoes';

export const KEY_IN_PROFILE =
  'The profile’s text holds your key. Take it out: “key” says where it goes, and the key itself is kept apart.';

/** A value under a name such as `apikey` that is no stand-in. The key itself may not be at hand to compare with. */
function namesAKey(path: string): boolean {
  const { params } = addressOf(new URL(path, 'https://example.com'));
  return params.some((param) => {
    const shown = takeKey({ segments: [], params: [param] }, [], '', '').found?.shown ?? '';
    return shown.length >= DISTINCTIVE_LENGTH && /\d/.test(shown) && isRealKey(shown);
  });
}

/** Whether a profile's writer put a key in it, so that it would travel with the text. */
export function profileHoldsKey(text: string, profile: ProviderProfile, keys: string[]): boolean {
  const { baseUrl, requests, search } = profile;
  const paths = [...Object.values(requests), ...(search ? [search] : [])].map(({ path }) => path);
  const addresses = [new URL(baseUrl).pathname, ...paths].join(' ');
  return (
    paths.some(namesAKey) ||
    keys.some((key) => holdsKey(key.length < DISTINCTIVE_LENGTH ? addresses : text, key))
  );
}
