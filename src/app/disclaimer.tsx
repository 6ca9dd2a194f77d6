export { ReadNoticeScreen as default } from '@/features/disclaimer/components/ReadNoticeScreen';
