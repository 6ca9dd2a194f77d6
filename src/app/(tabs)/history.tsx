export { HistoryScreen as default } from '@/features/history/components/HistoryScreen';
