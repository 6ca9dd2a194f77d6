import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toasts';
import { refreshStored } from '@/services/queries/queryClient';
import { useStored } from '@/services/queries/useStored';

import { readWatchlist, reorderWatchlist, unwatch, type WatchedStock } from './watchStore';

export function useWatchedStocks() {
  const client = useQueryClient();
  const query = useStored(['watchlist'], readWatchlist);
  const removal = useMutation({
    mutationFn: unwatch,
    onSuccess: (_result, ticker) => showToast(`${ticker} removed from your watchlist`, 'action'),
  });
  const move = useMutation({
    mutationFn: (stocks: WatchedStock[]) => reorderWatchlist(stocks.map(({ item }) => item.ticker)),
    // Stays pending until the stored order is read back, so that a dropped row does not jump.
    onSettled: () => refreshStored(client),
  });
  return {
    query,
    remove: removal.mutate,
    reorder: move.mutate,
    pendingOrder: move.isPending ? move.variables : null,
  };
}
