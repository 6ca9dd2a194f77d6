import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { searchSavedStocks } from '@/features/saved-scans/scanStore';
import { failureKindOf } from '@/services/market-data/failures';
import type { JobOptions } from '@/services/provider/gateway/job';
import { onSetupChange } from '@/services/provider/gateway/providerSetup';
import type { SearchResult } from '@/services/provider/gateway/symbolSearch';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';
import { isSampleTicker } from '@/utils/ticker';
import { HOUR_MS } from '@/utils/time';

import { MATCHES_SHOWN, matchSamples, mergeMatches } from './matchSymbols';
import {
  isCompanyName,
  isLikelyName,
  isSayable,
  needsSearchFirst,
  ownMatch,
  tidyQuery,
} from './nameOrTicker';
import { searchNote } from './searchNote';

// Longer than a slow typist's gap between keys, since each search is a request of the plan's few.
const PAUSE_MS = 800;
const SEARCH = 'providerSearch';

export type SymbolSearch = ReturnType<typeof useSymbolMatches>;

/** When the provider is asked. Text that it did not know as a ticker may be a name, unless that stock is saved. */
export type Ask = 'afterPause' | 'asName' | 'afterNotFound' | 'never';

/** Saved and sample stocks at once, and then the provider's. */
export function useSymbolMatches(typed: string, ask: Ask) {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const query = tidyQuery(typed);
  // Tidied afterwards, so that a space counts as a key.
  const settled = tidyQuery(useDebounce(typed, PAUSE_MS)[0]);
  const [waitSeconds, setWaitSeconds] = useState(0);
  useEffect(() => onSetupChange(() => void client.resetQueries({ queryKey: [SEARCH] })), [client]);

  const readSaved = () => searchSavedStocks(query, MATCHES_SHOWN / 2);
  const { data: saved } = useStored(['matches', query], readSaved, query !== '');
  const isUnsaved = saved !== undefined && !ownMatch(query, saved);
  const isDue = {
    afterPause: settled === query && (isUnsaved || (saved !== undefined && needsSearchFirst(query, saved))),
    asName: true,
    afterNotFound: isUnsaved,
    never: false,
  }[ask];
  const isAsked = ask === 'asName' || ask === 'afterNotFound';

  // Keyed by the current text, so that a search for earlier text is cancelled and never shown.
  const keyFor = (purpose: 'user' | 'search') => [SEARCH, query.toUpperCase(), purpose];
  const found = () =>
    client.getQueryData<SearchResult | null>(keyFor('search')) ??
    client.getQueryData<SearchResult | null>(keyFor('user'));
  const searchFor = (purpose: 'user' | 'search', job?: JobOptions) =>
    queryOptions({
      queryKey: keyFor(purpose),
      queryFn: async ({ signal }) => {
        const onWait = (ms: number) => setWaitSeconds(Math.ceil(ms / 1000));
        return (await services.openGateway()).search(query, { purpose, signal, onWait, ...job });
      },
      initialData: found,
      staleTime: Infinity,
      gcTime: HOUR_MS,
    });
  const provided = useQuery({
    ...searchFor(isAsked ? 'user' : 'search'),
    // A search that has failed is sent again only by Retry.
    enabled: ({ state }) =>
      state.status !== 'error' && isFocused && isDue && query !== '' && !isSampleTicker(query),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  /** Whether the user must choose before anything is scanned. */
  const mayBeName = async (job: JobOptions) => {
    const savedNow = await readSaved();
    if (isCompanyName(query, savedNow, found()?.matches)) return true;
    const isOnItsWay = provided.isFetching && waitSeconds === 0;
    // A search that is paid for already is worth waiting for, if the text could be a name.
    if (!needsSearchFirst(query, savedNow) && !(isOnItsWay && isSayable(query))) return false;
    return client.fetchQuery(searchFor(isOnItsWay ? 'search' : 'user', job)).then(
      (result) => isCompanyName(query, savedNow, result?.matches),
      // A saved stock goes on to its scan, which opens the saved result when there is no connection.
      (error) => isLikelyName(query, savedNow) && failureKindOf(error) !== 'noProvider',
    );
  };

  return {
    query,
    matches: query === '' ? [] : mergeMatches(matchSamples(query), saved ?? [], provided.data?.matches ?? []),
    mayBeName,
    isSearching: provided.isFetching,
    waitSeconds,
    error: provided.error,
    retry: () => void provided.refetch({ cancelRefetch: false }),
    note: provided.isFetching ? null : searchNote(query, provided, ask === 'asName'),
  };
}
