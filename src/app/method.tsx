import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('MethodScreen', () => import('@/features/result/components/MethodScreen'));
