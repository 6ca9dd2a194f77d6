import { isNear } from '../compare';
import type { Figure } from '../figures';
import type { ConceptName } from '../meaning/concepts';
import { numberIn } from '../numberForms';
import { isTotal, settledMarketCap, statementScale } from './amounts';
import type { Market } from './market';
import type { Scale } from './scale';

export const PERCENT_FACTORS = [100, 1];

export type Ratio = 'margin' | 'roe' | 'growth' | 'dividendYield' | 'momentum';

// Ratios from the statements are written alike within one reply. Yields and price changes often are not.
export const ALIKE: Ratio[] = ['margin', 'roe', 'growth'];
// Above these sizes a number is more likely a percentage than a fraction. That orders a question and settles none.
const LIKELY_PERCENT: Record<Ratio, number> = {
  margin: 1,
  roe: 2.5,
  growth: 1.5,
  dividendYield: 0.15,
  momentum: 1.5,
};

const SURELY_PERCENT = 10;
const RANGE_SLACK = 1.2;

/** The profit over another total of the same statement. Equity needs a whole year's. */
function profitOver(concept: 'revenue' | 'equity', { figures }: Market): number[] {
  return figures.firm('netIncome').flatMap((profit) => {
    const other = figures.beside(profit, concept);
    const isUsable = other && isTotal(other) && (concept === 'revenue' || profit.period !== 'quarter');
    return isUsable ? [(profit.number ?? NaN) / (other.number ?? NaN)] : [];
  });
}

/** In the main unit, where its unit is settled. */
function total(market: Market, concept: ConceptName): number {
  const figure = market.figures
    .firm(concept)
    .find((one) => isTotal(one) && (concept === 'equity' || one.period !== 'quarter'));
  const factors = figure ? statementScale(figure, market).factors : [];
  return factors.length === 1 ? (figure?.number ?? NaN) * (factors[0] ?? NaN) : NaN;
}

/** What other figures say that a ratio is, as fractions. */
function workedOut(ratio: Ratio, market: Market): number[] {
  const { figures, price, quotedPrice, foreign, earlierNumber } = market;
  const { yearly, firm } = figures;
  const latest = (concept: ConceptName) => firm(concept)[0]?.number ?? NaN;
  // These set a price against a statement, which needs one currency and one unit.
  const mixed = (fractions: number[]) => (foreign || (price > 0 && price !== quotedPrice) ? [] : fractions);
  switch (ratio) {
    case 'margin':
      return [
        ...profitOver('revenue', market),
        ...mixed([
          yearly('eps') / yearly('revenuePerShare'),
          yearly('priceToSales') / yearly('pe'),
          settledMarketCap(market) / yearly('pe') / total(market, 'revenue'),
          (yearly('eps') * settledMarketCap(market)) / price / total(market, 'revenue'),
        ]),
      ];
    case 'roe':
      return [
        total(market, 'netIncome') / total(market, 'equity'),
        ...profitOver('equity', market),
        ...mixed([yearly('eps') / latest('bookPerShare'), latest('priceToBook') / yearly('pe')]),
      ];
    case 'growth':
      return firm('revenue').map(
        (revenue) =>
          (revenue.number ?? NaN) / earlierNumber(revenue, revenue.table?.period === 'quarter' ? 4 : 1) - 1,
      );
    case 'dividendYield':
      return mixed(firm('dividend').map(({ number }) => (number ?? NaN) / price));
    case 'momentum':
      return [];
  }
}

/** The reading of a change, as a fraction, when only one of the two starts within the 52-week range. */
export function changeInRange({ number }: Figure, { figures, quotedPrice }: Market): number[] {
  const [low, high] = [figures.firm('low52')[0]?.number ?? NaN, figures.firm('high52')[0]?.number ?? NaN];
  const possible = [number ?? NaN, (number ?? NaN) / 100].filter((change) => {
    const start = quotedPrice / (1 + change);
    return start >= low / RANGE_SLACK && start <= high * RANGE_SLACK;
  });
  return possible.length === 1 ? possible : [];
}

/** A bare "change" may be in money. */
export const namesRelativeChange = (name: string) => /percent|pct|%|return|perf|momentum/i.test(name);

export const likelyFactor = (ratio: Ratio, { number }: Pick<Figure, 'number'>) =>
  Math.abs(number ?? 0) > LIKELY_PERCENT[ratio] ? 1 : 100;

/** From a percent sign on the value, or on its twin that is written for people. */
function writtenFactor({ value, number, hasUnit, record = {}, naming }: Figure): number | undefined {
  if (hasUnit || String(value).endsWith('%')) return 1;
  if (!naming.own.includes('value') || !number) return undefined;
  const twin = Object.values(record).find((other) => typeof other === 'string' && other.endsWith('%'));
  if (twin === '%') return 1;
  return PERCENT_FACTORS.find((factor) => isNear(number * factor, numberIn(twin), 1.5));
}

/** The factors with which a ratio agrees with what other figures say that it is. */
export function confirmedFactors(
  ratio: Ratio,
  figure: Figure,
  market: Market,
  more: number[] = [],
): number[] {
  const likely = likelyFactor(ratio, figure);
  const fractions = [...workedOut(ratio, market), ...more];
  // An unlikely reading needs a close match, since growth near zero can be a hundredth of another period's by chance.
  return PERCENT_FACTORS.filter((factor) =>
    fractions.some((fraction) =>
      isNear((figure.number ?? NaN) * factor, fraction * 100, factor === likely ? 2.5 : 1.1),
    ),
  );
}

/** Gross profit cannot exceed revenue. */
export const isPercentGrossMargin = ({ number }: Figure) => (number ?? 0) > 1.5;

/** Every factor that the figure's own evidence speaks for. More than one is a contradiction. */
function ownFactors(ratio: Ratio, figure: Figure, market: Market, more: number[] = []): number[] {
  const written = writtenFactor(figure);
  if (written) return [written];
  const { number, naming } = figure;
  if (!number) return [];
  const confirmed = confirmedFactors(ratio, figure, market, more);
  // Some providers call a fraction "percent", so the name counts only where the size agrees.
  const named = naming.own.includes('fraction')
    ? [100]
    : naming.own.includes('percent') && Math.abs(number) >= SURELY_PERCENT
      ? [1]
      : [];
  return [...new Set([...confirmed, ...named])];
}

/** A reply's summary and its history can differ, so each speaks only for itself. */
function factorsAround({ request, table }: Figure, market: Market): number[] {
  const inReply = (concept: ConceptName) =>
    market.figures.firm(concept).filter((figure) => figure.request === request && !figure.table === !table);
  const confirmed = ALIKE.flatMap((ratio) =>
    inReply(ratio)
      .slice(0, 3)
      .flatMap((figure) => ownFactors(ratio, figure, market)),
  );
  const overOne = inReply('grossMargin').some(isPercentGrossMargin);
  return [...new Set([...confirmed, ...(overOne ? [1] : [])])];
}

/** Whether a ratio is a percentage or a fraction. `more` adds fractions that the caller has worked out. */
export function percentScale(ratio: Ratio, figure: Figure, market: Market, more?: number[]): Scale {
  const isAlike = ALIKE.includes(ratio);
  const group = `${figure.request} ${figure.table ? 'dated ' : ''}${isAlike ? 'ratios' : ratio}`;
  const own = ownFactors(ratio, figure, market, more);
  if (own.length === 1) return { group, factors: own };
  const likely = likelyFactor(ratio, figure);
  const others = isAlike && own.length === 0 ? factorsAround(figure, market) : [];
  const shared = others.length === 1 ? others[0] : undefined;
  if (shared && (shared === likely || !figure.number)) return { group, factors: [shared] };
  return { group, factors: (shared ?? likely) === 1 ? [1, 100] : PERCENT_FACTORS };
}
