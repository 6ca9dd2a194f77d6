import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/Toasts';
import type { ListView } from '@/features/saved-scans/listView';
import { readMatchingTickers } from '@/features/saved-scans/stockLists';
import { unwatch, watchAll, WATCHLIST_FULL, type Additions } from '@/features/watchlist/watchStore';
import { useAction } from '@/services/queries/useAction';
import { countText, numberText } from '@/utils/numberText';

function outcomeText({ added, duplicates, pastLimit }: Additions): string {
  return [
    `${countText(added.length, 'stock')} added to your watchlist.`,
    duplicates.length > 0 && `${numberText(duplicates.length)} already on it.`,
    pastLimit.length > 0 && `${WATCHLIST_FULL}, so the last ${numberText(pastLimit.length)} did not fit.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Gives the function that adds a view's stocks to the watchlist, in its order, and offers Undo. */
export function useWatchMatches() {
  const { mutate: takeBack } = useMutation({ mutationFn: (tickers: string[]) => unwatch(...tickers) });
  return useAction({
    mutationFn: async (view: ListView) => watchAll(await readMatchingTickers(view)),
    onSuccess: (additions) => {
      const { added, pastLimit } = additions;
      const undo = added.length > 0 ? { label: 'Undo', onPress: () => takeBack(added) } : undefined;
      showToast(outcomeText(additions), pastLimit.length > 0 ? 'caution' : 'action', undo);
    },
  }).run;
}
