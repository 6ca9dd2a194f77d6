import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('HoldingScreen', () => import('@/features/portfolio/components/HoldingScreen'));
