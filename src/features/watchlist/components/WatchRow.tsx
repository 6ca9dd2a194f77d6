import type { ReactNode } from 'react';

import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Text } from '@/components/ui/Text';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';

import type { WatchedStock } from '../watchStore';

type Props = { stock: WatchedStock; control: ReactNode; onScan: (ticker: string) => void };

export function WatchRow({ stock: { item, scan }, control, onScan }: Props) {
  if (scan) return <ScanRow scan={scan} control={control} />;
  return (
    <Row control={control} onPress={() => onScan(item.ticker)}>
      <Wrap spread>
        <Text variant="lead">{item.ticker}</Text>
        <SampleBadge ticker={item.ticker} />
      </Wrap>
      <Wrap>
        <Text muted>Not scanned</Text>
        <Text tone="action">Tap to scan</Text>
      </Wrap>
    </Row>
  );
}
