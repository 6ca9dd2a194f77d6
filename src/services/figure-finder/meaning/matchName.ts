import { CONCEPTS, FOREIGN, type Concept, type ConceptName } from './concepts';
import type { Naming } from './naming';
import { isKnownWord, wordSet, wordsOf } from './words';

/** Lower is better in `rank` (which name fitted) and `extras` (how many words were left over). */
export type Fit = { rank: number; extras: number; doubtful: boolean };

const MOST_UNKNOWN_WORDS = 2;

const namesIn = (list = '') =>
  list ? list.split(',').map((name) => name.trim().split(' ').flatMap(wordsOf)) : [];

const count = (words: string[], word: string) => words.filter((other) => other === word).length;

function matcherOf({ names, vague, may = '', doubts = '', notUnder = '', spread }: Concept) {
  const exact = namesIn(names);
  const all = [...exact, ...namesIn(vague)];
  const allowed = wordSet(`${may} value`);
  const doubting = wordSet(doubts);
  const foreign = [...wordSet(FOREIGN)].filter((word) => !allowed.has(word) && !exact.flat().includes(word));
  const barred = new Set([...foreign, ...wordSet(notUnder)]);
  const nameWords = new Set(all.flat());

  function fitOf(name: string[], rank: number, words: string[]): Fit | null {
    if (name.some((word) => count(words, word) < count(name, word))) return null;
    const extras = words.filter((word) => !name.includes(word));
    const strange = extras.filter((word) => !allowed.has(word));
    const unknown = strange.filter((word) => !doubting.has(word));
    // A lone letter means nothing as part of a longer name.
    const tolerated = name.some((word) => word.length === 1) ? 0 : MOST_UNKNOWN_WORDS;
    if (unknown.some(isKnownWord) || unknown.length > tolerated) return null;
    return { rank, extras: extras.length, doubtful: rank >= exact.length || strange.length > 0 };
  }

  return ({ own, parent, around, hints }: Naming): Fit | undefined => {
    if (!own.some((word) => nameWords.has(word)) || around.some((word) => barred.has(word))) return undefined;
    const fits = all.flatMap((name, rank) => {
      if (!own.some((word) => name.includes(word))) return [];
      const lent = name.filter(
        (word) => !own.includes(word) && (around.includes(word) || hints.includes(word)),
      );
      const completed = spread ? [...own, ...lent] : [...parent, ...own];
      return fitOf(name, rank, own) ?? fitOf(name, rank, completed) ?? [];
    });
    return fits.find((fit) => !fit.doubtful) ?? fits[0];
  };
}

const MATCHERS = (Object.keys(CONCEPTS) as ConceptName[]).map(
  (name) => [name, matcherOf(CONCEPTS[name])] as const,
);

/** Each concept that a name fits, and how well. */
export function matchName(naming: Naming): [ConceptName, Fit][] {
  const fits: [ConceptName, Fit][] = [];
  for (const [concept, matcher] of MATCHERS) {
    const fit = matcher(naming);
    if (fit) fits.push([concept, fit]);
  }
  return fits;
}
