import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { refreshPrices } from '@/features/prices/refreshPrices';
import { refreshStored } from '@/services/queries/queryClient';
import { useStored } from '@/services/queries/useStored';
import { MINUTE_MS } from '@/utils/time';

import { readHoldings } from './holdingStore';

/** Holdings at their last known prices, which refresh while the tab is in view, at most once a minute. */
export function usePortfolio() {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const holdings = useStored(['holdings'], readHoldings);
  const tickers = [...new Set(holdings.data?.map(({ ticker }) => ticker))];
  const refresh = useQuery({
    queryKey: ['portfolioPrices', tickers],
    queryFn: () => refreshPrices(tickers).finally(() => refreshStored(client)),
    enabled: isFocused && tickers.length > 0,
    staleTime: MINUTE_MS,
  });
  return { holdings, refresh };
}
