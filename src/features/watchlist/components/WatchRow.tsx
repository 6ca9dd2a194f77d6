import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import type { FactorKey } from '@/features/rating/bands';
import { ratingBadge } from '@/features/rating/verdictText';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { RowMark, TitleLine, VerdictLine } from '@/features/saved-scans/components/StockLines';

import type { WatchedStock } from '../watchStore';

type Props = { stock: WatchedStock; control: ReactNode };

export function WatchRow({
  stock: { item, scan, lastPrice },
  factor,
  control,
  onScan,
}: Props & { factor?: FactorKey; onScan: (ticker: string) => void }) {
  if (scan) return <ScanRow scan={scan} factor={factor} lastPrice={lastPrice} control={control} />;
  return (
    <Row dense control={control} onPress={() => onScan(item.ticker)}>
      <TitleLine title={item.ticker} />
      <VerdictLine />
      {lastPrice && <LastPriceNote lastPrice={lastPrice} />}
    </Row>
  );
}

/** Only the stock's name and rating, which leaves room for three buttons side by side. */
export function EditedRow({ stock: { item, scan }, control }: Props) {
  const rating = scan && ratingBadge(scan);
  return (
    <Row dense edge={rating?.tone} control={control}>
      <TitleLine title={item.ticker} name={scan?.companyName} />
      <RowMark {...(rating ?? { label: 'Not scanned', tone: 'neutral' })} />
    </Row>
  );
}
