export { AlertsScreen as default } from '@/features/alerts/components/AlertsScreen';
