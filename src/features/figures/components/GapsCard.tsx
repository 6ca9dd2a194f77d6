import type { PropsWithChildren } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function GapsCard({ gaps, children }: PropsWithChildren<{ gaps: string[] }>) {
  return (
    <Card title="What is missing" stripe={gaps.length > 0 ? 'caution' : 'positive'}>
      {gaps.length > 0 ? (
        <Bullets lines={gaps} tone="caution" />
      ) : (
        <Text>Nothing that the rating or the Halal screen needs.</Text>
      )}
      {children}
    </Card>
  );
}
