export { AppRoot as default } from '@/features/shell/components/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/features/shell/components/CrashScreen';
