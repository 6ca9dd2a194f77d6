import { Button } from '@/components/ui/Button';
import { useAction } from '@/services/queries/useAction';

import type { StockList } from '../listScan';
import { useIsScanningAll, useListScan } from '../useListScan';

/** The list is read at the tap, since the screen may not yet show a stock that was just added. */
export function ScanAllButton({ list }: { list: StockList }) {
  const { start } = useListScan();
  const starting = useAction({ mutationFn: list.readTickers, onSuccess: (tickers) => start(list, tickers) });
  return (
    <Button kind="filled" label="Scan all" disabled={useIsScanningAll()} onPress={() => starting.run()} />
  );
}
