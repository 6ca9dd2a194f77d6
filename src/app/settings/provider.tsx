export { ProviderScreen as default } from '@/features/provider/components/ProviderScreen';
