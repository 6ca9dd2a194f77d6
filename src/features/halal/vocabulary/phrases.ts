/**
 * Lower-case phrases with commas between them. A slash gives a choice of word ("soft drink/beverage"), and
 * "&" stands for any break between the items of a label. A last word also matches its plural, but not the
 * reverse: "arms" does not match "Arm".
 */
export type Phrases = string;

export type Glossary<Meaning> = Map<string, Meaning>;

const LONGEST_PHRASE = 5;

// What a label says that it leaves out: "(no weapons)", "except furniture".
const DENIAL =
  /\(\s*(?:no|not|ex|excl|except|excluding|without)\b[^()]*\)|\b(?:except|excluding|other than)\b[^,;:()/–—-]*/g;
const ITEM_BREAK = /&amp;|[&,;/+|、]|\band\b/g;
// Letters of other scripts are not punctuation: they stay, as words that no list holds.
const PUNCTUATION = /[\s!-%'-/:-@[-`{-~\u00b7\u2010-\u2027\u2212]+/g;

/** A label's words, whatever its case and dashes, with "&" between its items. */
export function wordsOf(label: string): string[] {
  return label
    .replace(/['`´‘’ʻʼʾʿ]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(DENIAL, ' ')
    .replace(ITEM_BREAK, ' & ')
    .replace(PUNCTUATION, ' ')
    .replace(/\bnon (?=[a-z])/g, 'non')
    .split(' ')
    .filter((word) => !/^\d*$/.test(word))
    .filter((word, index, words) => word !== '&' || words[index - 1] !== '&');
}

function pluralOf(phrase: string): string {
  if (/[^aeiou]y$/.test(phrase)) return `${phrase.slice(0, -1)}ies`;
  return /(?:s|x|ch|sh)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
}

/** Every wording that a list stands for. */
export function spellOut(phrases: Phrases): string[] {
  return phrases
    .split(',')
    .flatMap((entry) =>
      entry
        .trim()
        .split(/\s+/)
        .map((choice) => choice.split('/'))
        .reduce((starts, words) => starts.flatMap((start) => words.map((word) => `${start} ${word}`))),
    )
    .flatMap((phrase) => [phrase, pluralOf(phrase)]);
}

/** Compiles its lists on first use. Where two of them hold a phrase, the later one wins. */
export function lazyGlossary<Meaning>(lists: [Phrases, Meaning][]): () => Glossary<Meaning> {
  let glossary: Glossary<Meaning> | undefined;
  return () =>
    (glossary ??= new Map(
      lists.flatMap(([phrases, meaning]) => spellOut(phrases).map((phrase) => [phrase, meaning] as const)),
    ));
}

/** Reads left to right, taking the longest phrase each time. An unlisted word means `undefined`. */
export function meaningsOf<Meaning>(words: string[], glossary: Glossary<Meaning>): (Meaning | undefined)[] {
  const meanings = [];
  for (let start = 0; start < words.length;) {
    const phrase = words.slice(start, start + LONGEST_PHRASE);
    while (phrase.length > 1 && !glossary.has(phrase.join(' '))) phrase.pop();
    meanings.push(glossary.get(phrase.join(' ')));
    start += phrase.length;
  }
  return meanings;
}
