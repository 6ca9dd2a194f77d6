import { useState } from 'react';

import { useIsPremium } from '@/features/premium/usePlan';
import { logFailure } from '@/services/failureLog';
import { readPreference, writePreference } from '@/services/preferences';
import { useStored } from '@/services/queries/useStored';

import { NO_FILTER, sortNamed, type ListFilter, type ListView, type Sort } from './listView';

type SortName = 'watchlistSort' | 'historySort';
type Unfolding = 'sorts' | 'ratings';

export type ListControls = ReturnType<typeof useListView>;

async function readSort(name: SortName | undefined): Promise<Sort> {
  const saved = name && (await readPreference(name));
  return sortNamed(saved) ?? 'own';
}

/** A list's filters, and its sort, which is remembered under `sortName`. */
export function useListView(sortName?: SortName) {
  const seesHalal = useIsPremium();
  const [filter, setFilter] = useState(NO_FILTER);
  const [chosenSort, setChosenSort] = useState<Sort>();
  // Here and not in the controls, which are mounted again when the watchlist gains its gestures.
  const [unfolded, setUnfolded] = useState<Unfolding | null>(null);
  const savedSort = useStored(['sort', sortName], () => readSort(sortName));

  const sort = chosenSort ?? savedSort.data ?? 'own';
  const view: ListView = { ...filter, halalOnly: filter.halalOnly && seesHalal, sort, seesHalal };
  return {
    view,
    /** False until the remembered sort is known, so that rows do not show in one order and then another. */
    isReady: !savedSort.isPending,
    unfolded,
    toggleUnfolded: (part: Unfolding) => setUnfolded(part === unfolded ? null : part),
    isTouched: chosenSort !== undefined || filter !== NO_FILTER,
    setFilter: (changes: Partial<ListFilter>) => setFilter({ ...filter, ...changes }),
    setSort: (chosen: Sort) => {
      setChosenSort(chosen);
      setUnfolded(null);
      // Not a mutation, which would have every list read again. The choice holds for this run even if it is not saved.
      if (sortName) writePreference(sortName, chosen).catch(logFailure);
    },
  };
}
