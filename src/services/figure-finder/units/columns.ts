// A column has one unit. Each sampled row gives its own evidence, and the rows must agree.
import { byKeys } from '../compare';
import type { Figure } from '../figures';
import { AMOUNT_FACTORS } from './amounts';
import type { Market } from './market';
import {
  ALIKE,
  changeInRange,
  confirmedFactors,
  isPercentGrossMargin,
  likelyFactor,
  type Ratio,
} from './percents';
import type { Scale } from './scale';

/** A column's number in one row, and the rest of that row. */
export type Sample = { figure: Figure; market: Market };

const AGREEING = 0.8;
const LEAST_HEARD = 0.25;
// With this many rows, the middle one's size tells a fraction from a percentage.
const TELLING_ROWS = 10;

const timesIn = <Vote>(votes: Vote[], vote: Vote) => votes.filter((other) => other === vote).length;

/** What nearly all of the rows with a view say, if enough of them have one. */
export function agreedAmong<Vote>(views: (Vote | undefined)[], leastHeard = LEAST_HEARD): Vote | undefined {
  const votes = views.filter((view) => view !== undefined);
  if (votes.length < views.length * leastHeard) return undefined;
  return [...new Set(votes)].find((vote) => timesIn(votes, vote) >= votes.length * AGREEING);
}

const onlyOf = (factors: number[]) => (factors.length === 1 ? factors[0] : undefined);

function likelyOfColumn(ratio: Ratio, samples: Sample[]): number {
  const sizes = samples.map(({ figure }) => Math.abs(figure.number ?? 0)).sort((a, b) => a - b);
  return likelyFactor(ratio, { number: sizes[Math.floor(sizes.length / 2)] ?? 0 });
}

const isNamed = (word: string, samples: Sample[]) => samples[0]?.figure.naming.own.includes(word) === true;

/** From the other figures of each row, or else from a heading that the numbers' size agrees with. */
export function ownPercentFactor(ratio: Ratio, samples: Sample[]): number | undefined {
  const confirmed = agreedAmong(
    samples.map(({ figure, market }) =>
      onlyOf(
        confirmedFactors(ratio, figure, market, ratio === 'momentum' ? changeInRange(figure, market) : []),
      ),
    ),
  );
  const likely = likelyOfColumn(ratio, samples);
  return confirmed ?? (isNamed(likely === 1 ? 'percent' : 'fraction', samples) ? likely : undefined);
}

/** The likeliest first; one alone is settled. `others` are the factors settled for the table's other ratios. */
export function percentFactorsOf(ratio: Ratio, samples: Sample[], others: number[]): number[] {
  const own = ownPercentFactor(ratio, samples);
  if (own) return [own];
  const byGrossMargin = agreedAmong(
    samples.map(({ market }) =>
      market.figures.firm('grossMargin').some((gross) => !gross.hasUnit && isPercentGrossMargin(gross)),
    ),
  );
  const shared = onlyOf([...new Set([...others, ...(byGrossMargin ? [1] : [])])]);
  const isPercentNamed = isNamed('percent', samples);
  const likely =
    isPercentNamed && shared === 1 && samples.length < TELLING_ROWS ? 1 : likelyOfColumn(ratio, samples);
  const canFollow = ALIKE.includes(ratio) || isPercentNamed || samples.length >= TELLING_ROWS;
  // A heading's "%" over small numbers is a contradiction that only many rows can outweigh.
  const isDisputed = isPercentNamed && likely !== 1 && samples.length < TELLING_ROWS;
  if (shared === likely && canFollow && !isDisputed) return [likely];
  return likely === 1 ? [1, 100] : [100, 1];
}

/** The likeliest first; one alone is settled. */
export function amountFactorsOf(
  samples: Sample[],
  scaleOf: (figure: Figure, market: Market) => Scale,
): number[] {
  const open = samples.map(({ figure, market }) => scaleOf(figure, market).factors);
  const settled = agreedAmong(open.map(onlyOf));
  if (settled) return [settled];
  const firsts = open.map(([first]) => first);
  const likeliest = [...AMOUNT_FACTORS].sort(byKeys((factor) => [-timesIn(firsts, factor)]));
  return likeliest.filter((factor, rank) => rank < 2 || open.some((factors) => factors.includes(factor)));
}
