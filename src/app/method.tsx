export { MethodScreen as default } from '@/features/rating/components/MethodScreen';
