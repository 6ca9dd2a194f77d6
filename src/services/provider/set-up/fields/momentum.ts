import { byKeys } from '@/services/figure-finder/compare';
import type { Figure } from '@/services/figure-finder/figures';
import { spokenName } from '@/services/figure-finder/meaning/words';
import { isRecord } from '@/services/figure-finder/rows';
import type { Market } from '@/services/figure-finder/units/market';
import { changeInRange, namesRelativeChange, percentScale } from '@/services/figure-finder/units/percents';
import { seriesFaultIn } from '../../profile/expressions';
import {
  asStated,
  cellOf,
  derived,
  nameText,
  operand,
  percentChangeOf,
  type Proposal,
} from '../findings/proposals';
import type { Replies } from '../findings/types';
import { fromHere } from '../shapes/syntax';
import { undressed } from '../shapes/undress';
import { isUnprovenLetter } from './quote';

const MOST_SERIES = 2;

/** Closes that are not adjusted read a split as a crash, and the example may not have had one to show it. */
function isAdjusted({ naming, request }: Figure, replies: Replies): boolean {
  const words = [...naming.own, ...naming.around, ...naming.hints];
  const reply = replies[request];
  const isFlagged = isRecord(reply) && reply.adjusted === true;
  return !words.includes('unadjusted') && (words.includes('adjusted') || isFlagged);
}

function fromSeries(close: Figure, replies: Replies): Proposal {
  const { rows, date } = close.table ?? { rows: '', date: '' };
  const expression = `change_6m(${rows} | map(&[${date}, ${undressed(fromHere(cellOf(close)), close.value)}], @))`;
  const adjusted = isAdjusted(close, replies);
  const proposal = derived(expression, '', [close], adjusted && !isUnprovenLetter(close));
  const caveat = adjusted ? '' : ', which is right only if those prices are adjusted for splits';
  return {
    ...proposal,
    origin: `Six months of ${nameText(close)} in the ${spokenName(close.request)} reply${caveat}`,
  };
}

function fromStartPrice({ figures, quote }: Market): Proposal[] {
  const [start] = figures.all('startPrice');
  if (!start || !quote) return [];
  const expression = percentChangeOf(operand(quote), operand(start));
  return [derived(expression, `The price against ${nameText(start)}`, [start, quote], false)];
}

/** The price series, the likeliest first. */
function closesIn({ figures }: Market, replies: Replies): Figure[] {
  return figures
    .all('close')
    .filter(({ table }) => table?.period === 'day')
    .sort(byKeys((close) => [close.doubtful, !isAdjusted(close, replies), close.rank]))
    .slice(0, MOST_SERIES);
}

/** Why a series that is there gives no momentum. */
export function seriesNote(market: Market, replies: Replies): string | undefined {
  const [close] = closesIn(market, replies);
  const fault = close && seriesFaultIn(fromSeries(close, replies).expression, replies);
  if (!fault) return undefined;
  const prices = `The prices in the ${spokenName(close.request)} reply`;
  return fault === 'noStart'
    ? `${prices} do not reach back six months, so they give no momentum. Add an address that asks for more days, or for weekly prices.`
    : `${prices} jump from one unit to another, so they give no momentum. Try another example ticker.`;
}

export function momentumProposals(
  market: Market,
  replies: Replies,
  read: (expression: string) => unknown,
): Proposal[] {
  const series = closesIn(market, replies).map((close) => fromSeries(close, replies));
  const changes = market.figures.all('momentum').slice(0, 3);
  const worked = changes.length > 0 && series[0] ? Number(read(series[0].expression) ?? NaN) / 100 : NaN;
  const stated = changes.map((change) => {
    const evidence = [worked, ...changeInRange(change, market)];
    const isRelative = namesRelativeChange(change.trail.join() + String(change.value));
    const isBorneOut = [1, 100].some(
      (factor) => Math.abs(((change.number ?? NaN) * factor) / (worked * 100) - 1) < 0.15,
    );
    return asStated(change, isRelative || isBorneOut, percentScale('momentum', change, market, evidence));
  });
  return [...stated, ...series, ...fromStartPrice(market)];
}
