import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('SettingsScreen', () => import('@/features/settings/components/SettingsScreen'));
