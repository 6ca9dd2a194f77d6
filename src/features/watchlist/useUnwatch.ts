import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toasts';

import { readWatchlist, restoreWatched, unwatch } from './watchStore';

/** Gives the function that removes a stock and offers Undo. Undo still works once the screen is left. */
export function useUnwatch() {
  const { mutate: restore } = useMutation({ mutationFn: restoreWatched });
  return async (ticker: string) => {
    const removed = (await readWatchlist()).find(({ item }) => item.ticker === ticker);
    if (!removed) return;
    await unwatch(ticker);
    const undo = { label: 'Undo', onPress: () => restore(removed.item) };
    showToast(`${ticker} removed from your watchlist`, 'action', undo);
  };
}
