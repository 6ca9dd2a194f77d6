import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('PortfolioScreen', () => import('@/features/shell/listScreens'));
