export type StockList = { name: 'watchlist' | 'portfolio'; readTickers: () => Promise<string[]> };
