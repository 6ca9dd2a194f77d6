import { Button } from '@/components/ui/Button';

import { useIsScanningAll, useListScan } from '../useListScan';

export function ScanAllButton({ tickers }: { tickers: string[] }) {
  const { start } = useListScan();
  return (
    <Button kind="filled" label="Scan all" disabled={useIsScanningAll()} onPress={() => start(tickers)} />
  );
}
