export { PaywallScreen as default } from '@/features/premium/components/PaywallScreen';
