import { CONCEPTS, FOREIGN, type Concept, type ConceptName } from './concepts';
import { isKnownWord, wordSet, wordsOf } from './words';

/** A value's own name, its parent's, and those around it, as meanings. `hints` can complete a name but not rule it out. */
export type Naming = { own: string[]; parent: string[]; around: string[]; hints: string[] };

/** Lower is better in `rank` (which name fitted) and `extras` (how many words were left over). */
export type Fit = { rank: number; extras: number; doubtful: boolean };

const MOST_UNKNOWN_WORDS = 2;

const namesIn = (list = '') =>
  list ? list.split(',').map((name) => name.trim().split(' ').flatMap(wordsOf)) : [];

function matcherOf({ names, vague, may = '', doubts = '', notUnder = '', spread }: Concept) {
  const exact = namesIn(names);
  const all = [...exact, ...namesIn(vague)];
  const allowed = wordSet(`${may} value`);
  const doubting = wordSet(doubts);
  const barred = wordSet(`${FOREIGN} ${notUnder}`);
  for (const word of [...exact.flat(), ...allowed]) if (!wordSet(notUnder).has(word)) barred.delete(word);
  const nameWords = new Set(all.flat());

  function fitOf(name: string[], rank: number, words: string[]): Fit | null {
    const missing = name.some((word) => count(words, word) < count(name, word));
    if (missing) return null;
    const extras = words.filter((word) => !name.includes(word));
    const strange = extras.filter((word) => !allowed.has(word));
    const unknown = strange.filter((word) => !doubting.has(word));
    if (unknown.some(isKnownWord) || unknown.length > MOST_UNKNOWN_WORDS) return null;
    // A lone letter means nothing as part of a longer name.
    if (name.some((word) => word.length === 1) && unknown.length > 0) return null;
    return { rank, extras: extras.length, doubtful: rank >= exact.length || strange.length > 0 };
  }

  return ({ own, parent, around, hints }: Naming): Fit | null => {
    if (!own.some((word) => nameWords.has(word)) || around.some((word) => barred.has(word))) return null;
    const fits = all.flatMap((name, rank) => {
      if (!own.some((word) => name.includes(word))) return [];
      const lent = name.filter(
        (word) => !own.includes(word) && (around.includes(word) || hints.includes(word)),
      );
      const completed = spread ? [...own, ...lent] : [...parent, ...own];
      return fitOf(name, rank, own) ?? fitOf(name, rank, completed) ?? [];
    });
    return fits.find((fit) => !fit.doubtful) ?? fits[0] ?? null;
  };
}

const count = (words: string[], word: string) => words.filter((other) => other === word).length;

const matchers = new Map<ConceptName, ReturnType<typeof matcherOf>>();

/** How well a name fits a concept, or null when it means something else. */
export function matchName(concept: ConceptName, naming: Naming): Fit | null {
  const matcher = matchers.get(concept) ?? matcherOf(CONCEPTS[concept]);
  matchers.set(concept, matcher);
  return matcher(naming);
}
