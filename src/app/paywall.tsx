import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('PaywallScreen', () => import('@/features/premium/components/PaywallScreen'));
