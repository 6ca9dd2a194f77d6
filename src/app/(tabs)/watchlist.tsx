import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('WatchedStocksScreen', () => import('@/features/shell/listScreens'));
