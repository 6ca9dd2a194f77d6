import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('AlertsScreen', () => import('@/features/alerts/components/AlertsScreen'));
