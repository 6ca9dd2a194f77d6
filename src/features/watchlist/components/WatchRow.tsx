import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { TitleLine, VerdictLine } from '@/features/saved-scans/components/StockLines';

import type { WatchedStock } from '../watchStore';

type Props = { stock: WatchedStock; control: ReactNode; onScan: (ticker: string) => void };

export function WatchRow({ stock: { item, scan, lastPrice }, control, onScan }: Props) {
  if (scan) return <ScanRow scan={scan} lastPrice={lastPrice} control={control} />;
  return (
    <Row dense control={control} onPress={() => onScan(item.ticker)}>
      <TitleLine title={item.ticker} />
      <VerdictLine />
      {lastPrice && <LastPriceNote lastPrice={lastPrice} />}
    </Row>
  );
}
