import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { searchSavedStocks } from '@/features/saved-scans/scanStore';
import type { SymbolMatch } from '@/services/market-data/types';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';
import { isSampleTicker } from '@/utils/ticker';
import { MINUTE_MS } from '@/utils/time';

import { MATCHES_SHOWN, matchSamples, mergeMatches } from './matchSymbols';

const PAUSE_MS = 300;

/** Saved and sample stocks at once, then the provider's. A failed search only leaves its rows out. */
export function useSymbolMatches(query: string, askProvider: boolean): SymbolMatch[] {
  const [settled] = useDebounce(query, PAUSE_MS);
  const saved = useStored(
    ['matches', query],
    () => searchSavedStocks(query, MATCHES_SHOWN / 2),
    query !== '',
  );
  // Keyed by the current text, so that a late reply to earlier text is never shown.
  const provided = useQuery({
    queryKey: ['providerSearch', query],
    queryFn: async () => (await (await services.connectProvider()).search(query))?.matches ?? [],
    enabled: askProvider && query !== '' && settled === query && !isSampleTicker(query),
    staleTime: MINUTE_MS,
    refetchOnWindowFocus: false,
  });
  return query === '' ? [] : mergeMatches(matchSamples(query), saved.data ?? [], provided.data ?? []);
}
