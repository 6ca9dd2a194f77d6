import type { Ref, RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, the list turns its own scrolling off during a drag. */
export function useNoPanning(_isHeld: RefObject<boolean>): Ref<View> {
  return null;
}
