import { useState } from 'react';

import { useIsPremium } from '@/features/premium/usePlan';
import { logFailure } from '@/services/failureLog';
import { readPreference, writePreference } from '@/services/preferences';
import { useStored } from '@/services/queries/useStored';

import { NO_FILTER, sortNamed, type ListFilter, type ListView, type Sort } from './listView';

type SortName = 'watchlistSort' | 'historySort';
export type Unfolding = 'sorts' | 'ratings' | 'industries';

type Choices = ListFilter & { sort?: Sort };

/** What a link asks for. It holds until the user chooses something, and `leave` then takes it out of the address. */
export type LinkedChoices = { choices: Choices; leave: () => void };

export type ListControls = ReturnType<typeof useListView>;

async function readSort(name: SortName | undefined): Promise<Sort> {
  return sortNamed(name && (await readPreference(name))) ?? 'own';
}

/** A list's filters, and its sort, which is remembered under `sortName`. */
export function useListView(sortName?: SortName, link?: LinkedChoices) {
  const seesHalal = useIsPremium();
  const [chosen, setChosen] = useState<Choices>(NO_FILTER);
  // Here and not in the controls, which are mounted again when the watchlist gains its gestures.
  const [unfolded, setUnfolded] = useState<Unfolding | null>(null);
  const savedSort = useStored(['sort', sortName], () => readSort(sortName));

  const choices = link?.choices ?? chosen;
  const choose = (changes: Partial<Choices>) => {
    setChosen({ ...choices, ...changes });
    link?.leave();
  };
  const sort = choices.sort ?? savedSort.data ?? 'own';
  const view: ListView = { ...choices, halalOnly: choices.halalOnly && seesHalal, sort, seesHalal };
  return {
    view,
    /** False until the remembered sort is known, so that rows do not show in one order and then another. */
    isReady: !savedSort.isPending,
    unfolded,
    toggleUnfolded: (part: Unfolding) => setUnfolded(part === unfolded ? null : part),
    isTouched: chosen !== NO_FILTER,
    setFilter: (changes: Partial<ListFilter>) => choose(changes),
    setSort: (newSort: Sort) => {
      choose({ sort: newSort });
      setUnfolded(null);
      // Not a mutation, which would have every list read again. The choice holds for this run even if it is not saved.
      if (sortName) writePreference(sortName, newSort).catch(logFailure);
    },
  };
}
