import { momentOf, plainText } from '@/utils/reportedValues';
import { DAY_MS } from '@/utils/time';

import { byKeys, isNear } from './compare';
import { CONCEPTS, type Concept, type ConceptName } from './meaning/concepts';
import { matchName, type Fit } from './meaning/matchName';
import { namingFor, type Naming } from './meaning/naming';
import { numberIn } from './numberForms';
import { periodAskedFor, periodIn } from './periods';
import type { Place } from './place';

/** A value whose name fits a concept. */
export type Figure = Place &
  Fit & {
    naming: Naming;
    number: number | null;
    /** The name is there, but this company has no value for it. */
    blank: boolean;
    /** The same for the figures of one table, or of the undated part of one reply. */
    scope: string;
    /** Its reader has found the unit written out, so `number` is in percent or in whole units. */
    hasUnit?: boolean;
  };

export const PERIOD_ORDER = ['trailing', undefined, 'day', 'year', 'quarter'];
const MOST_FIGURES = 40;
const FUTURE_MS = 7 * DAY_MS;
const STALE_MS = 500 * DAY_MS;

function isOfKind(value: unknown, { kind }: Concept): boolean {
  if (kind === 'time') return momentOf(value) !== null;
  if (kind === 'text') return plainText(value) !== null && numberIn(value) === null;
  if (kind !== 'ratio' && String(value).endsWith('%')) return false;
  return (
    numberIn(value) !== null || value === null || (typeof value === 'string' && plainText(value) === null)
  );
}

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

/** Under a parent, "mostRecentQuarter" is that figure's period, unless it holds a day and the parent names no figure. */
function fitsOf(naming: Naming, { trail, value }: Place): [ConceptName, Fit][] {
  const fits = matchName(naming);
  const name = trail.at(-1) ?? '';
  const isDay =
    fits.length === 0 && /recent|latest/i.test(name) && (momentOf(value)?.getTime() ?? NaN) % DAY_MS === 0;
  return isDay ? matchName(namingFor('')([name])).filter(([concept]) => concept === 'statementDate') : fits;
}

/** The figures of one reply, under each concept that their names fit. */
export function figuresOfReply(places: Place[], path: string, now: Date): [ConceptName, Figure][] {
  const namingOf = namingFor(path);
  const asked = periodAskedFor(path);
  // A table that runs into the future holds forecasts.
  const reported = places.filter(({ table }) => (table?.times[0] ?? 0) <= now.getTime() + FUTURE_MS);
  const newest = reported.reduce(
    (time, { table }) =>
      table?.period === 'year' || table?.period === 'quarter' ? Math.max(time, table.times[0] ?? 0) : time,
    0,
  );

  return reported.flatMap((place) => {
    const { table, value } = place;
    const naming = namingOf(place.trail);
    // Trailing figures carry the label of the quarter with which they end.
    const said = [periodIn(naming.around), asked].includes('trailing')
      ? 'trailing'
      : (place.period ?? periodIn(naming.around) ?? asked);
    const period = periodIn(naming.own) ?? (said === 'trailing' ? said : (table?.period ?? said));
    const isStale = newest - (table?.times[0] ?? newest) > STALE_MS;
    return fitsOf(naming, place).flatMap(([concept, fit]): [ConceptName, Figure][] => {
      const about: Concept = CONCEPTS[concept];
      if (!isOfKind(value, about)) return [];
      const number = numberIn(value);
      const doubtful = fit.doubtful || place.guessed === true || isStale;
      const scope = table?.id ?? place.request;
      return [
        [
          concept,
          {
            ...place,
            ...fit,
            naming,
            number,
            doubtful,
            blank: about.kind !== 'text' && about.kind !== 'time' && number === null,
            period,
            scope,
          },
        ],
      ];
    });
  });
}

export const isSamePeriod = (a: Figure, b: Figure) => (a.period ?? 'trailing') === (b.period ?? 'trailing');

/** The replies' figures, looked up by what they mean. */
export function figuresIn(found: [ConceptName, Figure][]) {
  const lists = new Map<ConceptName, Figure[]>();

  /** Every figure that fits, the likeliest first. */
  function all(concept: ConceptName): Figure[] {
    const list =
      lists.get(concept) ??
      withRivalsInDoubt(
        found
          .flatMap(([name, figure]) => (name === concept ? [figure] : []))
          .sort(byKeys(standing))
          .slice(0, MOST_FIGURES),
      );
    lists.set(concept, list);
    return list;
  }

  /** Those that can serve as evidence. */
  const firm = (concept: ConceptName) => all(concept).filter(({ doubtful, blank }) => !doubtful && !blank);

  return {
    all,
    firm,
    /** The best firm number that is not a single quarter's. */
    yearly: (concept: ConceptName) => firm(concept).find(({ period }) => period !== 'quarter')?.number ?? NaN,
    /** The figure of the same period as another: in its table, or in a table of that reply with the same last date. */
    beside(figure: Figure, concept: ConceptName): Figure | undefined {
      const alike = all(concept).filter(
        (other) => other.request === figure.request && isSamePeriod(other, figure),
      );
      return (
        alike.find(({ scope }) => scope === figure.scope) ??
        alike.find(({ table }) => table && table.times[0] === figure.table?.times[0])
      );
    },
  };
}

export type Figures = ReturnType<typeof figuresIn>;
