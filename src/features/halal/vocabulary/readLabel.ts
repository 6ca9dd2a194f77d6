import { remembering } from '@/utils/remembering';

import { AMBIGUOUS, EXCLUDED, HARMLESS, ISLAMIC, type Concern } from './concerns';
import { PERMITTED } from './permitted';
import { lazyGlossary, meaningsOf, wordsOf, type Glossary, type Phrases } from './phrases';
import { BROAD, SUPPORTING } from './supporting';

const GRAVEST_FIRST = [...EXCLUDED, ...AMBIGUOUS];

// A harmless phrase is longer than the word of concern inside it, so it is the one that is read.
const labelGlossary = lazyGlossary<Concern | 'harmless'>([
  [HARMLESS, 'harmless'],
  ...GRAVEST_FIRST.map((concern): [Phrases, Concern] => [concern.phrases, concern]),
]);

const nameGlossary = lazyGlossary<Concern | 'harmless'>([
  [HARMLESS, 'harmless'],
  ...EXCLUDED.map((concern): [Phrases, Concern] => [
    concern.inNames ? `${concern.phrases}, ${concern.inNames}` : concern.phrases,
    concern,
  ]),
]);

const evidenceGlossary = lazyGlossary([
  [Object.values(SUPPORTING).join(), 'supporting'],
  [[...Object.values(PERMITTED), HARMLESS].join(), 'permitted'],
]);

const islamicGlossary = lazyGlossary([[ISLAMIC, true]]);

const broadGlossary = lazyGlossary([[BROAD, true]]);

const unaccentedWordsOf = (name: string) => wordsOf(name.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));

function concernsIn(words: string[], glossary: Glossary<Concern | 'harmless'>): Concern[] {
  const meanings = meaningsOf(words, glossary);
  return GRAVEST_FIRST.filter((concern) => meanings.includes(concern));
}

/** The excluded businesses that a label names, then the ambiguous ones. */
export const concernsInLabel = remembering((label) => concernsIn(wordsOf(label), labelGlossary()));

export const concernsInName = (name: string) => concernsIn(unaccentedWordsOf(name), nameGlossary());

export const saysIslamic = (name: string) =>
  meaningsOf(unaccentedWordsOf(name), islamicGlossary()).includes(true);

/** Whether some word names a permitted business, every other is recognised, and no item is a broad sector. */
export const namesPermittedBusiness = remembering((label) => {
  const words = wordsOf(label);
  const meanings = meaningsOf(words, evidenceGlossary());
  if (!meanings.includes('permitted') || meanings.includes(undefined)) return false;

  const items = `& ${words.join(' ')} &`;
  return ![...broadGlossary().keys()].some((sector) => items.includes(`& ${sector} &`));
});
