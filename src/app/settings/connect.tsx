import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('ConnectScreen', () => import('@/features/provider/components/ConnectScreen'));
