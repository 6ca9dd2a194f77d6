import {
  NUMBER_FUNDAMENTALS,
  SERIES_EDGES,
  type Fundamentals,
  type SeriesFault,
} from '@/services/market-data/types';
import { Decimal, type Exact } from '@/utils/decimal';
import { finiteOrNull } from '@/utils/finite';

type Field = (typeof NUMBER_FUNDAMENTALS)[number];
type Figures = Record<Field, number | null> & { price: number };

/** Why each figure that was reported is not used, as a clause that can open a sentence. */
export type SetAside = Partial<Record<Field, string>>;

export const CONTRADICTION_EDGES = { rangeWidening: 1.5, marketValueTimes: 30 };

const { rangeWidening, marketValueTimes } = CONTRADICTION_EDGES;

const SERIES_FAULTS: Record<SeriesFault, string> = {
  noStart: 'The price history has no price from about six months ago',
  unitChange: `The price history jumps ${SERIES_EDGES.unitChangeTimes} times or more from one date to the next, as when it changes unit or misses a share split`,
};

const zerosAmong = (figures: Figures, fields: Field[]) => fields.filter((field) => figures[field] === 0);

function momentumLeavesRange({ price, momentum6mPct, low52, high52 }: Figures): boolean {
  if (momentum6mPct === null || low52 === null || high52 === null) return false;
  const isInRange = (amount: Exact) =>
    amount.times(rangeWidening).gte(low52) && amount.lte(Decimal(high52).times(rangeWidening));
  const sixMonthsAgo = Decimal(price).times(100).div(Decimal(momentum6mPct).plus(100));
  return isInRange(Decimal(price)) && !isInRange(sixMonthsAgo);
}

function marketValueIsOff({ marketCap, peRatio, profitMarginPct, revenue }: Figures): boolean {
  if (marketCap === null || peRatio === null || profitMarginPct === null || revenue === null) return false;
  // Near break-even, a rounded P/E or margin says too little about the company's size.
  if (peRatio < 1 || profitMarginPct < 1 || revenue <= 0) return false;
  const implied = Decimal(peRatio).times(profitMarginPct).times(revenue).div(100);
  return (
    implied.times(marketValueTimes).lt(marketCap) || Decimal(marketCap).times(marketValueTimes).lt(implied)
  );
}

/** In order: a figure that one rule sets aside is missing to the rules after it. */
const RULES: { reason: string; fields: (figures: Figures, reported: Figures) => Field[] | false }[] = [
  {
    reason:
      'Growth, margin and return on equity are all exactly 0, which usually means that none was reported',
    fields: (figures) => {
      const three: Field[] = ['revenueGrowthPct', 'profitMarginPct', 'roePct'];
      return zerosAmong(figures, three).length === three.length && zerosAmong(figures, [...three, 'peRatio']);
    },
  },
  {
    reason: 'Cash is given as exactly 0, which usually means that the accounts were not reported',
    fields: (figures) =>
      figures.cashAndSecurities === 0 && zerosAmong(figures, ['cashAndSecurities', 'debt', 'impureIncome']),
  },
  {
    reason: 'The reported P/E implies a profit while earnings per share show a loss',
    fields: ({ eps, peRatio }) => (eps ?? 0) < 0 && (peRatio ?? 0) > 0 && ['peRatio'],
  },
  {
    reason: 'Sales are reported as negative, which makes a margin meaningless',
    fields: ({ revenue }) => (revenue ?? 0) < 0 && ['profitMarginPct'],
  },
  {
    reason: 'The reported six-month fall is 100% or more, which is impossible for a share that has a price',
    fields: ({ momentum6mPct }) => (momentum6mPct ?? 0) <= -100 && ['momentum6mPct'],
  },
  {
    reason:
      'The reported six-month move starts far outside the past year’s price range, as when a share split is missed',
    fields: (figures) => momentumLeavesRange(figures) && ['momentum6mPct'],
  },
  {
    reason: `The market value is over ${marketValueTimes} times off what the P/E, margin and sales imply, as when it is in pence or in millions`,
    // By the P/E as reported, or a second flaw would let a market value in pence pass the Halal screen.
    fields: (figures, { peRatio }) => marketValueIsOff({ ...figures, peRatio }) && ['marketCap'],
  },
];

/** Empties the figures that contradict each other and says why. Nothing is repaired by guessing. */
export function withoutContradictions<Data extends Partial<Fundamentals> & { price: number }>(
  data: Data,
): Data & Figures & { setAside: SetAside } {
  const numbers = NUMBER_FUNDAMENTALS.map((field) => [field, finiteOrNull(data[field])]);
  const reported: Figures = { ...Object.fromEntries(numbers), price: data.price };
  const figures = { ...reported };
  const setAside: SetAside = data.seriesFault ? { momentum6mPct: SERIES_FAULTS[data.seriesFault] } : {};
  for (const { reason, fields } of RULES) {
    for (const field of fields(figures, reported) || []) {
      if (figures[field] !== null) setAside[field] = reason;
      figures[field] = null;
    }
  }
  return { ...data, ...figures, setAside };
}
