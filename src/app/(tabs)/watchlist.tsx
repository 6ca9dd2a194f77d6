export { WatchedStocksScreen as default } from '@/features/watchlist/components/WatchedStocksScreen';
