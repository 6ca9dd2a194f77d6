import { Button } from '@/components/ui/Button';

import type { StockList } from '../listScan';
import { useRound } from '../useRound';

export function ScanAllButton({ list }: { list: 'watchlist' | 'portfolio' | StockList }) {
  const { isRunning, start } = useRound(typeof list === 'string' ? list : list.name);
  return <Button kind="filled" label="Scan all" disabled={isRunning} onPress={() => start()} />;
}
