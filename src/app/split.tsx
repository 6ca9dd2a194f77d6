import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('SplitScreen', () => import('@/features/splits/components/SplitScreen'));
