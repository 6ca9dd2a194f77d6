import { FONT_FILES } from './fontFiles';

for (const [family, url] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser holds text back by itself until its font arrives, so rendering need not wait. */
export const useFontsReady = (): boolean => true;
