import { lateScreen } from '@/components/ui/lateScreen';

export default lateScreen('ExportScreen', () => import('@/features/export/components/ExportScreen'));
