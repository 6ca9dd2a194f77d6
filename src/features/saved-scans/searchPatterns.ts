import { tidyTyping } from '@/utils/reading';

export const MAX_SEARCH_LENGTH = 60;

const LATIN_LETTERS_END = 0x180;
const NOTHING = '';
const UNSOUNDED = /['’‘.]/g;

/** What a search looks in. Apostrophes and dots are left out here and in the search, so "mcdonalds" is found. */
export const SEARCHED = `replace(replace(replace(ticker || ' ' || companyName, '''', ''), '’', ''), '.', '')`;

const bare = (letter: string) => letter.normalize('NFD').charAt(0).toLowerCase();

function spellingsOf(letter: string): string {
  const latin = Array.from({ length: LATIN_LETTERS_END }, (_, code) => String.fromCharCode(code));
  const [upper] = letter.toUpperCase();
  return [upper, letter.toLowerCase(), ...latin.filter((other) => bare(other) === bare(letter))].join('');
}

/**
 * A GLOB pattern for each word of a search, in any case and with or without accents, which LIKE cannot do.
 * Other marks only part the words, so none can act as a wildcard.
 */
export function searchPatterns(search: string): string[] {
  const text = tidyTyping(search).slice(0, MAX_SEARCH_LENGTH).normalize('NFC').replace(UNSOUNDED, '');
  const words = text.split(/[\0-%(-/:-@[-`{-~\s]+/).filter(Boolean);
  if (words.length === 0 && text !== '') return [NOTHING];
  return words.map((word) => `*${[...word].map((letter) => `[${spellingsOf(letter)}]`).join('')}*`);
}
