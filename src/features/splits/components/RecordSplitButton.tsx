import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

export function RecordSplitButton({ ticker, replacesScreen }: { ticker: string; replacesScreen?: boolean }) {
  const open = () =>
    router[replacesScreen ? 'replace' : 'navigate']({ pathname: '/split', params: { ticker } });
  return <Button label="Record a split" onPress={open} />;
}
