export { HoldingScreen as default } from '@/features/portfolio/components/HoldingScreen';
