import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshStored } from '@/services/queries/queryClient';
import { useStored } from '@/services/queries/useStored';

import { withEdit, type ListEdit } from './pendingEdits';
import { useUnwatch } from './useUnwatch';
import { readWatchlist, reorderWatchlist, type WatchedStock } from './watchStore';

/** The list with its pending changes already made, so that each change builds on the one before. */
export function useWatchedStocks() {
  const client = useQueryClient();
  const { data, error, refetch } = useStored(['watchlist'], readWatchlist);
  // State, not the mutation's own, so that a dropped row is in its new place in the same render.
  const [pending, setPending] = useState<ListEdit[]>([]);
  const unwatch = useUnwatch();
  const { mutate } = useMutation({
    mutationFn: (edit: ListEdit) => ('order' in edit ? reorderWatchlist(edit.order) : unwatch(edit.removed)),
    // Pending until the stored list is read back, so that no row jumps.
    onSettled: async (_result, _error, edit) => {
      await refreshStored(client);
      setPending((edits) => edits.filter((other) => other !== edit));
    },
  });
  const make = (edit: ListEdit) => {
    setPending((edits) => [...edits, edit]);
    mutate(edit);
  };
  return {
    query: { data: data && pending.reduce(withEdit, data), error, refetch },
    remove: (ticker: string) => make({ removed: ticker }),
    /** Takes the shown stocks in their new order. */
    reorder: (stocks: WatchedStock[]) => make({ order: stocks.map(({ item }) => item.ticker) }),
  };
}
