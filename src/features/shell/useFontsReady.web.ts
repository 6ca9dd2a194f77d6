import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import medium from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import heavy from '@fontsource/inter/files/inter-latin-800-normal.woff2';

import { typeface } from '@/constants/theme';

import { FONT_FILES } from './fontFiles';

const LATIN_FILES = { [typeface.regular]: regular, [typeface.medium]: medium, [typeface.heavy]: heavy };
// Western letters, punctuation, the euro sign, the up and down arrows and the minus sign.
const LATIN = 'U+0-FF, U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212';
// A rating change's → is left to the system's font, since it alone would fetch a whole font for any list.
const BEYOND_LATIN = 'U+100-2191, U+2193-10FFFF';

// A browser tries the face that was added last, and fetches the whole font only for a character that it lacks.
for (const [family, url] of Object.entries(FONT_FILES)) {
  const latin = new FontFace(family, `url("${LATIN_FILES[family]}")`, { unicodeRange: LATIN });
  document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange: BEYOND_LATIN }));
  document.fonts.add(latin);
  latin.load().catch(() => undefined);
}

/** A browser holds text back by itself until its font arrives, so rendering need not wait. */
export const useFontsReady = (): boolean => true;
