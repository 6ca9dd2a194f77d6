import {
  NUMBER_FUNDAMENTALS,
  SERIES_EDGES,
  type Fundamentals,
  type NumberFundamental,
  type Quote,
  type SeriesFault,
} from '@/services/market-data/types';
import { Decimal, type Exact, type Numeric } from '@/utils/decimal';
import { finiteOrNull } from '@/utils/finite';
import { arrivingFigure } from '@/utils/floatNoise';
import { numberText } from '@/utils/numberText';
import { isOldStatement, STATEMENT_MONTHS } from '@/utils/statementAge';

import { MARKET_VALUE_LIMIT_PCT } from './bands';
import { oldQuoteAge, UNRATED_QUOTE_DAYS } from './quoteAge';

type Figures = Record<NumberFundamental, number | null> & { price: number };
type Reported = Partial<Fundamentals & Quote> & { price: number };
type Stock = Reported & Figures & { scannedAt: string };

/** Why each figure that was reported is not used, as a clause that can open a sentence. */
export type SetAside = Partial<Record<NumberFundamental, string>>;

export const CONTRADICTION_EDGES = {
  fillerRoe: 9999,
  rangeWidening: 1.5,
  marketValueTimes: 30,
  decidingTimes: 1.8,
};

const { fillerRoe, rangeWidening, marketValueTimes, decidingTimes } = CONTRADICTION_EDGES;

const SERIES_FAULTS: Record<SeriesFault, string> = {
  noStart: 'The price history has no price from about six months ago',
  unitChange: `The price history jumps ${SERIES_EDGES.unitChangeTimes} times or more from one date to the next, as when it changes unit or misses a share split`,
};

const isNegative = (value: number | null) => value !== null && value < 0;
const isPositive = (value: number | null) => value !== null && value > 0;
const zerosAmong = (stock: Stock, fields: NumberFundamental[]) =>
  fields.filter((field) => stock[field] === 0);

function statementsAreOld({ statementsAt, quotedAt, scannedAt }: Stock): boolean {
  return statementsAt ? isOldStatement(new Date(statementsAt), new Date(quotedAt ?? scannedAt)) : false;
}

/** Whether the first amount lies in the widened 52-week range and the second does not. */
function onlyFirstInRange({ low52, high52 }: Stock, first: Numeric, second: Numeric): boolean {
  if (low52 === null || high52 === null) return false;
  const isInRange = (amount: Numeric) =>
    Decimal(amount).times(rangeWidening).gte(low52) && Decimal(high52).times(rangeWidening).gte(amount);
  return isInRange(first) && !isInRange(second);
}

function momentumLeavesRange(stock: Stock): boolean {
  const { price, momentum6mPct } = stock;
  if (momentum6mPct === null) return false;
  return onlyFirstInRange(stock, price, Decimal(price).times(100).div(Decimal(momentum6mPct).plus(100)));
}

function targetPredatesSplit(stock: Stock): boolean {
  const { price, analystTarget, currency, targetCurrency } = stock;
  if (analystTarget === null || (targetCurrency && targetCurrency !== currency)) return false;
  return onlyFirstInRange(stock, analystTarget, price);
}

/** The market value that the year's profit or loss implies. Near break-even, rounded figures say too little. */
function impliedValue({ price, peRatio, eps, profitMarginPct, revenue }: Stock): Exact | null {
  if (profitMarginPct === null || revenue === null || revenue <= 0) return null;
  const profit = Decimal(profitMarginPct).times(revenue).div(100);
  if (profitMarginPct >= 1 && peRatio !== null && peRatio >= 1) return profit.times(peRatio);
  return profitMarginPct <= -1 && eps !== null && eps < 0 ? profit.times(price).div(eps) : null;
}

function marketValueIsOff(stock: Stock): boolean {
  const [stated, implied] = [stock.marketCap, impliedValue(stock)];
  if (stated === null || implied === null) return false;
  return implied.times(marketValueTimes).lt(stated) || Decimal(stated).times(marketValueTimes).lt(implied);
}

function passRestsOnHighValue(stock: Stock): boolean {
  const [stated, implied] = [stock.marketCap, impliedValue(stock)];
  if (stated === null || implied === null || implied.times(decidingTimes).gte(stated)) return false;
  const larger = Decimal(Math.max(stock.debt ?? 0, stock.cashAndSecurities ?? 0));
  const passesOn = (value: Numeric) => larger.times(100).lt(Decimal(value).times(MARKET_VALUE_LIMIT_PCT));
  return passesOn(stated) && !passesOn(implied);
}

/** In order: a figure that one rule sets aside is missing to the rules after it. */
const RULES: { reason: string; fields: (stock: Stock) => NumberFundamental[] | false }[] = [
  {
    reason: `The price is over ${UNRATED_QUOTE_DAYS} days old, so the market value may be far from today’s`,
    fields: ({ quotedAt, scannedAt }) =>
      oldQuoteAge(quotedAt, scannedAt, UNRATED_QUOTE_DAYS) !== null && ['marketCap'],
  },
  {
    reason: `The newest financial statements are over ${STATEMENT_MONTHS} months older than the price`,
    fields: (stock) =>
      statementsAreOld(stock) && [
        'revenueGrowthPct',
        'profitMarginPct',
        'roePct',
        'revenue',
        'debt',
        'cashAndSecurities',
        'impureIncome',
      ],
  },
  {
    reason:
      'Growth, margin and return on equity are all exactly 0, which usually means that none was reported',
    fields: (stock) => {
      const three: NumberFundamental[] = ['revenueGrowthPct', 'profitMarginPct', 'roePct'];
      return zerosAmong(stock, three).length === three.length && zerosAmong(stock, [...three, 'peRatio']);
    },
  },
  {
    reason: 'Cash is given as exactly 0, which usually means that the accounts were not reported',
    fields: (stock) =>
      stock.cashAndSecurities === 0 && zerosAmong(stock, ['cashAndSecurities', 'debt', 'impureIncome']),
  },
  {
    reason: 'Sales are reported as negative, which makes a margin meaningless',
    fields: ({ revenue }) => isNegative(revenue) && ['profitMarginPct'],
  },
  {
    reason: 'Sales are reported to have fallen by more than 100%, which is not a real rate of growth',
    fields: ({ revenueGrowthPct }) => (revenueGrowthPct ?? 0) < -100 && ['revenueGrowthPct'],
  },
  {
    reason: `The reported return on equity is ${numberText(fillerRoe)}% or more either way, which is usually a filler for a missing figure`,
    fields: ({ roePct }) => Math.abs(roePct ?? 0) >= fillerRoe && ['roePct'],
  },
  {
    reason:
      'The reported return on equity is positive while the margin and earnings per share show a loss, as when equity is negative',
    fields: ({ roePct, profitMarginPct, eps, equity }) =>
      isPositive(roePct) && isNegative(profitMarginPct) && isNegative(eps) && equity === null && ['roePct'],
  },
  {
    reason: 'The reported six-month fall is 100% or more, which is impossible for a share that has a price',
    fields: ({ momentum6mPct }) => (momentum6mPct ?? 0) <= -100 && ['momentum6mPct'],
  },
  {
    reason:
      'The reported six-month move starts far outside the past year’s price range, as when a share split is missed',
    fields: (stock) => momentumLeavesRange(stock) && ['momentum6mPct'],
  },
  {
    reason:
      'The analyst target fits the past year’s price range while the price is far outside it, as when the target is from before a share split',
    fields: (stock) => targetPredatesSplit(stock) && ['analystTarget'],
  },
  {
    reason: `The market value is over ${marketValueTimes} times off what the price, earnings and sales imply, as when it is in pence or in millions`,
    fields: (stock) => marketValueIsOff(stock) && ['marketCap'],
  },
  {
    reason: `The market value is over ${decidingTimes} times what the price, earnings and sales imply, and debt or cash would fail on the lower value`,
    fields: (stock) => passRestsOnHighValue(stock) && ['marketCap'],
  },
  // The P/E goes last, or a second flaw would let a wrong market value pass the Halal screen unchecked.
  {
    reason: 'The reported P/E implies a profit while earnings per share show a loss',
    fields: ({ peRatio, eps }) => isPositive(peRatio) && isNegative(eps) && ['peRatio'],
  },
  {
    reason: 'The reported P/E implies a profit while the margin and return on equity show a loss',
    fields: ({ peRatio, eps, profitMarginPct, roePct }) =>
      isPositive(peRatio) && eps === null && isNegative(profitMarginPct) && isNegative(roePct) && ['peRatio'],
  },
  {
    reason: 'The reported P/E implies a loss while earnings per share show a profit',
    fields: ({ peRatio, eps }) => isNegative(peRatio) && isPositive(eps) && ['peRatio'],
  },
];

/** Every source's figures enter the rules here: each is a finite number free of float noise, or missing. */
function figuresOf(data: Reported): Figures {
  const entries = (['price', ...NUMBER_FUNDAMENTALS] as const).map((field) => {
    const value = finiteOrNull(data[field]);
    return [field, value === null ? null : arrivingFigure(field, value)];
  });
  return Object.fromEntries(entries);
}

/** Empties the figures that contradict each other and says why. Nothing is repaired by guessing. */
export function withoutContradictions<Data extends Reported>(
  data: Data,
  scannedAt: string,
): Data & Stock & { setAside: SetAside } {
  const stock = { ...data, ...figuresOf(data), scannedAt };
  const figures: Figures = stock;
  const setAside: SetAside = data.seriesFault ? { momentum6mPct: SERIES_FAULTS[data.seriesFault] } : {};
  for (const { reason, fields } of RULES) {
    for (const field of fields(stock) || []) {
      if (figures[field] !== null) setAside[field] = reason;
      figures[field] = null;
    }
  }
  return { ...stock, setAside };
}
