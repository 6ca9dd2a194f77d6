import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('HistoryScreen', () => import('@/features/shell/listScreens'));
