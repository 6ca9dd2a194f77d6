export const MAX_ROUND_STOCKS = 5000;
export const FRESH_MINUTES = 15;

/** Each has a round of its own. `list` is the tickers given to Scan a list; `prices` asks the holdings' quotes alone. */
export type RoundList = 'watchlist' | 'portfolio' | 'list' | 'prices';

/** `fresh` was skipped as scanned a moment ago. `unanswered` failed in a way that may pass, so it can be tried again. */
export type StockState = 'left' | 'done' | 'fresh' | 'failed' | 'unanswered';

export type RoundProgress = { done: number; total: number; msLeft?: number; waitSeconds: number };
