export { PortfolioScreen as default } from '@/features/portfolio/components/PortfolioScreen';
