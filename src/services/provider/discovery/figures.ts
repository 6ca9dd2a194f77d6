import { DAY_MS } from '@/utils/time';

import { momentOf, plainText } from '../replyValues';
import { CONCEPTS, type Concept, type ConceptName } from './meaning/concepts';
import { matchName, type Fit, type Naming } from './meaning/matchName';
import { wordSet, wordsOf } from './meaning/words';
import { numberIn } from './shapes/numberForms';
import { periodIn, type Period } from './shapes/periods';
import type { Place } from './shapes/place';
import type { Example } from './types';

/** A value whose name fits a concept. */
export type Figure = Place &
  Fit & {
    naming: Naming;
    number: number | null;
    /** The name is there, but this company has no value for it. */
    blank: boolean;
    /** The same for figures of one statement and date, or of the undated part of one reply. */
    scope: string;
  };

// Under such a name, as in `{ raw, fmt }` or `{ ttm, annual }`, the meaning is in the parent's.
const WRAPPER_WORDS = wordSet('value v trailing year quarter percent millions');
const PERIOD_ORDER = ['trailing', undefined, 'day', 'year', 'quarter'];
const FUTURE_MS = 7 * DAY_MS;

function namingOf(trail: string[], path: string, read: (name: string) => string[]): Naming {
  const levels = trail.map(read);
  let own = levels.pop() ?? [];
  while (levels.length > 0 && own.every((word) => WRAPPER_WORDS.has(word)))
    own = [...(levels.pop() ?? []), ...own.filter((word) => word !== 'v')];
  const [route = '', query = ''] = path.replace(/\{\w+\}/g, '').split('?');
  const routeWords = route.split('/').flatMap((part) => (/^v?\d/.test(part) ? [] : read(part)));
  const settings = query.split('&').filter((setting) => !/=(?:false|0|no|none)$/i.test(setting));
  return {
    own: own.length > 0 ? own : routeWords.slice(-1),
    parent: levels.at(-1) ?? [],
    around: [...levels.flat(), ...routeWords.filter((word) => word !== 'previous')],
    hints: settings.flatMap(read),
  };
}

function periodOf({ period, table }: Place, { own, around, hints }: Naming): Period | undefined {
  const said = period ?? periodIn(around) ?? (table ? periodIn(hints) : undefined);
  return periodIn(own) ?? (said === 'trailing' ? said : (table?.period ?? said));
}

function isOfKind(value: unknown, { kind }: Concept): boolean {
  if (kind === 'time') return momentOf(value) !== null;
  if (kind === 'text') return plainText(value) !== null && numberIn(value) === null;
  return (
    numberIn(value) !== null || value === null || (typeof value === 'string' && plainText(value) === null)
  );
}

export const byKeys =
  <Item>(keysOf: (item: Item) => (number | boolean)[]) =>
  (a: Item, b: Item) => {
    const [first, second] = [keysOf(a), keysOf(b)];
    return first.map((key, at) => Number(key) - Number(second[at])).find(Boolean) ?? 0;
  };

export const isNear = (a: number | null | undefined, b: number | null | undefined, times: number) =>
  a != null && b != null && (a === b || (a / b <= times && a / b >= 1 / times));

const standing = (figure: Figure) => [
  figure.blank,
  figure.doubtful,
  PERIOD_ORDER.indexOf(figure.period),
  figure.rank,
  figure.table !== undefined,
  figure.extras,
];

/** Two figures of one reply with an equal claim to a name, and different values, put each other in doubt. */
function withRivalsInDoubt(figures: Figure[]): Figure[] {
  const areRivals = (a: Figure, b: Figure) =>
    a.scope === b.scope &&
    byKeys(standing)(a, b) === 0 &&
    a.number !== null &&
    !isNear(a.number, b.number, 1.03);
  return figures.map((figure) =>
    figures.some((other) => areRivals(figure, other)) ? { ...figure, doubtful: true } : figure,
  );
}

const MOST_FIGURES = 40;

/** The replies' values, looked up by what they mean. */
export function figuresIn(places: Place[], { paths, now }: Example) {
  const known = new Map<string, string[]>();
  const read = (name: string) => known.get(name) ?? (known.set(name, wordsOf(name)).get(name) as string[]);
  const named = places
    // A table that runs into the future holds forecasts.
    .filter(({ table }) => !table || (table.times[0] ?? 0) <= now.getTime() + FUTURE_MS)
    .map((place) => ({ place, naming: namingOf(place.trail, paths[place.request] ?? '', read) }));
  const found = new Map<ConceptName, Figure[]>();

  function search(concept: ConceptName): Figure[] {
    const figures = named.flatMap(({ place, naming }): Figure[] => {
      const fit = matchName(concept, naming);
      const about: Concept = CONCEPTS[concept];
      if (!fit || !isOfKind(place.value, about)) return [];
      const number = numberIn(place.value);
      return [
        {
          ...place,
          ...fit,
          naming,
          number,
          doubtful: fit.doubtful || place.guessed === true,
          blank: !about.kind && number === null,
          period: periodOf(place, naming),
          scope: place.table?.id ?? place.request,
        },
      ];
    });
    return withRivalsInDoubt(figures.sort(byKeys(standing)).slice(0, MOST_FIGURES));
  }

  /** Every figure that fits, the likeliest first. */
  const all = (concept: ConceptName) =>
    found.get(concept) ?? (found.set(concept, search(concept)).get(concept) as Figure[]);
  /** Those that can serve as evidence. */
  const firm = (concept: ConceptName) => all(concept).filter(({ doubtful, blank }) => !doubtful && !blank);
  return {
    all,
    firm,
    /** The best firm number that is not a single quarter's. */
    yearly: (concept: ConceptName) => firm(concept).find(({ period }) => period !== 'quarter')?.number ?? NaN,
    /** The figure of the same statement and period as another. */
    beside: (figure: Figure, concept: ConceptName) =>
      all(concept).find(
        ({ scope, period }) =>
          scope === figure.scope && (period ?? 'trailing') === (figure.period ?? 'trailing'),
      ),
  };
}

export type Figures = ReturnType<typeof figuresIn>;
