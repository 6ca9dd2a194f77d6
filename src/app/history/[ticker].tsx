import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen(
  'TickerHistoryScreen',
  () => import('@/features/history/components/TickerHistoryScreen'),
);
