import { useFonts } from 'expo-font';

import { FONT_FILES } from './fontFiles';

/** A font that fails to load leaves the system's in its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
