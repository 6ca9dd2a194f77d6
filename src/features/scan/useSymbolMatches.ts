import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { searchSavedStocks } from '@/features/saved-scans/scanStore';
import { failureKindOf } from '@/services/market-data/failures';
import type { Errand } from '@/services/provider/gateway/errand';
import { onSetupChange } from '@/services/provider/gateway/providerSetup';
import type { SearchResult } from '@/services/provider/gateway/searchProvider';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';
import { isSampleTicker, readTicker } from '@/utils/ticker';

import { isCompanyName, looksLikeName, MATCHES_SHOWN, matchSamples, mergeMatches } from './matchSymbols';
import { searchNote } from './searchNote';

// Longer than a slow typist's gap between keys, since each search is a request of the plan's few.
const PAUSE_MS = 800;
const SEARCH = 'providerSearch';

export type SymbolSearch = ReturnType<typeof useSymbolMatches>;

/** Saved and sample stocks at once. The provider is asked after a pause in typing, or `now` for a submitted name. */
export function useSymbolMatches(typed: string, ask: 'afterPause' | 'now' | 'never') {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const query = typed.trim();
  // Trimmed afterwards, so that a space counts as a key.
  const settled = useDebounce(typed, PAUSE_MS)[0].trim();
  const [waitSeconds, setWaitSeconds] = useState(0);
  useEffect(() => onSetupChange(() => void client.resetQueries({ queryKey: [SEARCH] })), [client]);

  const saved = useStored(
    ['matches', query],
    () => searchSavedStocks(query, MATCHES_SHOWN / 2),
    query !== '',
  );
  const isKnown = saved.data?.some(({ ticker }) => ticker === readTicker(query).value);
  const isAsked = ask === 'now';
  const isDue = isAsked || (ask === 'afterPause' && settled === query && isKnown === false);
  // Keyed by the current text, so that a search for earlier text is cancelled and never shown.
  const searchFor = (purpose: 'user' | 'search', errand?: Errand) =>
    queryOptions({
      queryKey: [SEARCH, query, purpose],
      queryFn: async ({ signal }) => {
        const onWait = (ms: number) => setWaitSeconds(Math.ceil(ms / 1000));
        return (await services.connectProvider({ purpose, signal, onWait, ...errand })).search(query);
      },
      initialData: () => client.getQueryData<SearchResult | null>([SEARCH, query, 'search']),
      staleTime: Infinity,
    });
  const provided = useQuery({
    ...searchFor(isAsked ? 'user' : 'search'),
    // A search that has failed is sent again only by Retry.
    enabled: ({ state }) =>
      state.status !== 'error' && isFocused && isDue && query !== '' && !isSampleTicker(query),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  // One search costs less than the scan of a name. If it fails, the question stays open.
  const mayBeName = async (errand: Errand) => {
    if (isKnown || !looksLikeName(query)) return false;
    const isOnItsWay = provided.isFetching && waitSeconds === 0;
    return client.fetchQuery(searchFor(isOnItsWay ? 'search' : 'user', errand)).then(
      (found) => isCompanyName(query, found?.matches),
      (error) => failureKindOf(error) !== 'noProvider',
    );
  };

  return {
    matches:
      query === '' ? [] : mergeMatches(matchSamples(query), saved.data ?? [], provided.data?.matches ?? []),
    provided: provided.data?.matches,
    mayBeName,
    isSearching: provided.isFetching,
    waitSeconds,
    error: provided.error,
    retry: () => void provided.refetch({ cancelRefetch: false }),
    note: provided.isFetching ? null : searchNote(query, provided, isAsked),
  };
}
