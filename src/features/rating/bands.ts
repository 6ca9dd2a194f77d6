export const FACTOR_KEYS = ['revenueGrowth', 'profitMargin', 'peRatio', 'roe', 'upside', 'momentum'] as const;

export type FactorKey = (typeof FACTOR_KEYS)[number];
export type SubScore = -2 | -1 | 0 | 1 | 2;

/** A band runs from its floor up to the floor of the band before it. `reads` is true all across it. */
export type FactorBand = { floor: number; includesFloor: boolean; points: SubScore; reads: string };

const above = (floor: number) => ({ floor, includesFloor: false });
const from = (floor: number) => ({ floor, includesFloor: true });
const lower = from(-Infinity);

/** The one table behind every sub-score, sentence and band shown. Highest values first. */
export const BANDS: Record<FactorKey, readonly FactorBand[]> = {
  revenueGrowth: [
    { ...above(20), points: 2, reads: 'a fast pace' },
    { ...from(10), points: 1, reads: 'a solid pace' },
    { ...from(0), points: 0, reads: 'short of double digits' },
    { ...from(-10), points: -1, reads: 'a slight to moderate decline' },
    { ...lower, points: -2, reads: 'a steep decline' },
  ],
  profitMargin: [
    { ...above(20), points: 2, reads: 'a wide margin' },
    { ...from(10), points: 1, reads: 'a healthy margin' },
    { ...from(0), points: 0, reads: 'a thin to modest margin' },
    { ...lower, points: -2, reads: 'a negative margin' },
  ],
  peRatio: [
    { ...above(40), points: -1, reads: 'a very high price' },
    { ...above(25), points: 0, reads: 'a high price' },
    { ...from(15), points: 1, reads: 'a moderate price' },
    { ...above(0), points: 2, reads: 'a low price' },
    { ...lower, points: -1, reads: 'no profit' },
  ],
  roe: [
    { ...above(20), points: 2, reads: 'a high return' },
    { ...from(10), points: 1, reads: 'a good return' },
    { ...from(0), points: 0, reads: 'a low to modest return' },
    { ...lower, points: -2, reads: 'a negative return' },
  ],
  upside: [
    { ...above(25), points: 2, reads: 'a large upside' },
    { ...from(10), points: 1, reads: 'a clear upside' },
    { ...from(-5), points: 0, reads: 'too small a gap to count' },
    { ...from(-15), points: -1, reads: 'a clear downside' },
    { ...lower, points: -2, reads: 'a large downside' },
  ],
  momentum: [
    { ...above(15), points: 2, reads: 'a strong gain' },
    { ...from(5), points: 1, reads: 'a moderate gain' },
    { ...from(-5), points: 0, reads: 'a small move' },
    { ...from(-15), points: -1, reads: 'a moderate drop' },
    { ...lower, points: -2, reads: 'a steep drop' },
  ],
};

/** Highest first. Each rating starts at its `floor` score. */
export const RATING_BANDS = [
  { rating: 'STRONG_BUY', floor: 60, label: 'Strong Buy', word: 'buy', tone: 'positive' },
  { rating: 'BUY', floor: 20, label: 'Buy', word: 'buy', tone: 'positive' },
  { rating: 'HOLD', floor: -19, label: 'Hold', word: 'hold', tone: 'neutral' },
  { rating: 'SELL', floor: -59, label: 'Sell', word: 'sell', tone: 'negative' },
  { rating: 'STRONG_SELL', floor: -100, label: 'Strong Sell', word: 'sell', tone: 'negative' },
] as const;

export type RatingBand = (typeof RATING_BANDS)[number];
export type Rating = RatingBand['rating'];

export const RATINGS = Object.fromEntries(RATING_BANDS.map((band) => [band.rating, band])) as Record<
  Rating,
  RatingBand
>;

export const MAX_SCORE = 100;
export const SCORE_PER_POINT = 50;
export const MIN_FACTORS = 3;
export const MISSING_PE_POINTS = -1;
export const UNDERVALUED = { upsideAbove: 20, peBelow: 20, maxTargetMultiple: 4 };
export const CAUTION_EDGES = { targetMultiple: 2, priceMultiple: 4, sellUpside: 25, oneOffPct: 100 };
/** The Halal screen's limit on debt and on cash. It stands here because the check of a market value needs it too. */
export const MARKET_VALUE_LIMIT_PCT = 30;

/** Raised whenever the same figures could get another rating or Halal verdict. Each scan records it. */
export const RULES_VERSION = 3;

export function bandOf(factor: FactorKey, value: number): FactorBand {
  // The last floor is −Infinity, so every finite value has a band.
  return BANDS[factor].find((band) => value > band.floor || (band.includesFloor && value === band.floor))!;
}

export function neighbours(factor: FactorKey, band: FactorBand): { higher?: FactorBand; lower?: FactorBand } {
  const index = BANDS[factor].indexOf(band);
  return { higher: BANDS[factor][index - 1], lower: BANDS[factor][index + 1] };
}

export function topScoreOf(band: RatingBand): number {
  return (RATING_BANDS[RATING_BANDS.indexOf(band) - 1]?.floor ?? MAX_SCORE + 1) - 1;
}
