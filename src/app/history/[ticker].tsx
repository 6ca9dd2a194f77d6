export { TickerHistoryScreen as default } from '@/features/history/components/TickerHistoryScreen';
