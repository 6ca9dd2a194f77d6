export { alertMessage } from '@/features/alert-triggers/priceAlert';
