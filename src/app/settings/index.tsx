import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen(
  'SettingsMenuScreen',
  () => import('@/features/settings/components/SettingsMenuScreen'),
);
