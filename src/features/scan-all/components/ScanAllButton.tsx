import { Button } from '@/components/ui/Button';
import { useAction } from '@/services/queries/useAction';

import { useIsScanningAll, useListScan } from '../useListScan';

/** The list is read at the tap, since the screen may not yet show a stock that was just added. */
export function ScanAllButton({ readTickers }: { readTickers: () => Promise<string[]> }) {
  const { start } = useListScan();
  const starting = useAction({ mutationFn: readTickers, onSuccess: start });
  return (
    <Button kind="filled" label="Scan all" disabled={useIsScanningAll()} onPress={() => starting.run()} />
  );
}
