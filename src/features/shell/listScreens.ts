// The three lists share most of their code, so a browser fetches them together.
export { HistoryScreen } from '@/features/history/components/HistoryScreen';
export { PortfolioScreen } from '@/features/portfolio/components/PortfolioScreen';
export { WatchedStocksScreen } from '@/features/watchlist/components/WatchedStocksScreen';
