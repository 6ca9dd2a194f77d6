import { NUMBER_FUNDAMENTALS, type StockData } from '@/services/market-data/types';

export const NUMBER_FIGURES = ['price', ...NUMBER_FUNDAMENTALS] as const;
const TEXT_FIGURES = [
  'ticker',
  'currency',
  'statementCurrency',
  'companyName',
  'sector',
  'industry',
  'statementsAt',
] as const;

export type NumberFigure = (typeof NUMBER_FIGURES)[number];
export type FigureName = NumberFigure | (typeof TEXT_FIGURES)[number];

export const FIGURE_NAMES: FigureName[] = [...TEXT_FIGURES, ...NUMBER_FIGURES];

export type DecimalMark = '.' | ',';

/** Where a figure comes from. Plain JSON, so that it can be remembered. */
export type Source = {
  /** A column's `key`. */
  column?: string;
  /** What a bare number is multiplied by. A cell's own percent sign or suffix comes first. */
  factor?: number;
  /** For cells such as "1,234" that nothing in the file explains. */
  decimalMark?: DecimalMark;
  /** The user's own ticker or currency, or a page's price. Beside a column, it fills the empty cells. */
  text?: string;
};

/** As the `text` of `statementCurrency`. */
export const SAME_AS_PRICE = 'same';

/** Null leaves the figure out. */
export type Answers = Partial<Record<FigureName, Source | null>>;

export type Choice = {
  answer: Source;
  /** The heading or label, or words for an answer that has no column. */
  origin: string;
  /** Such as "fractions, so 0.25 is 25%" or "in millions". Empty where there is nothing to say. */
  unit: string;
  /** One cell as it is written, and as it would be read. */
  sample: string;
  value: number | string | null;
};

export type FigureReview = {
  /** While a figure is `asked`, it is left out. */
  status: 'sure' | 'answered' | 'asked' | 'missing' | 'leftOut';
  chosen: Choice | null;
  /** The likeliest first. */
  choices: Choice[];
  /** Why it is asked, as a sentence. */
  doubt?: string;
};

/** `row` is the number that a spreadsheet shows. `unread` names cells that hold something other than their figure. */
export type StockRow =
  | { row: number; ticker: string; data: StockData; unread: string[]; problem?: undefined }
  | { row: number; ticker?: undefined; problem: string };

export type Review = {
  figures: Record<FigureName, FigureReview>;
  /** Why no stock can be rated yet: the ticker, the price or the currency is not settled. */
  problem: string | null;
  /** One for each row. Rows are read as they are asked for, and no ticker comes twice. */
  stocks(quotedAt: string): Generator<StockRow>;
};
