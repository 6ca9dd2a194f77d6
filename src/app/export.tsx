export { ExportScreen as default } from '@/features/export/components/ExportScreen';
