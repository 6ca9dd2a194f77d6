import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('ProviderScreen', () => import('@/features/provider/components/ProviderScreen'));
