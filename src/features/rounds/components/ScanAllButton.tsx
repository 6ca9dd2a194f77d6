import { Button } from '@/components/ui/Button';

import { useRound } from '../useRound';

export function ScanAllButton({ list }: { list: 'watchlist' | 'portfolio' }) {
  const { isRunning, start } = useRound(list);
  return <Button kind="filled" label="Scan all" disabled={isRunning} onPress={() => start()} />;
}
