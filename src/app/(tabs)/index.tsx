export { ScanScreen as default } from '@/features/scan/components/ScanScreen';
