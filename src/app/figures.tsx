import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('FiguresScreen', () => import('@/features/figures/components/FiguresScreen'));
