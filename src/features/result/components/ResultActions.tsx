import { router, type Href } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useIsPremium } from '@/features/premium/usePlan';
import type { Scan } from '@/features/saved-scans/scanRecord';

import { openFigures } from '../useRescan';

export function ResultActions({ scan }: { scan: Scan }) {
  const { ticker } = scan;
  const isPremium = useIsPremium();
  const openPremium = (href: Href) => router.navigate(isPremium ? href : '/paywall');
  return (
    <Column>
      {scan.entered && <Button label="Edit the figures" onPress={() => openFigures(scan)} />}
      <Button label="Add holding" onPress={() => openPremium({ pathname: '/holding', params: { ticker } })} />
      <Button label="Set alert" onPress={() => openPremium({ pathname: '/alerts', params: { ticker } })} />
      <Button label="How ratings work" onPress={() => router.navigate('/method')} />
    </Column>
  );
}
