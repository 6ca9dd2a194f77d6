import { useEffect } from 'react';

import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { useIsPremium } from '@/features/premium/usePlan';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { hasProvider } from '@/services/provider/gateway/providerSetup';
import { useNow } from '@/services/queries/Clock';
import { useStored } from '@/services/queries/useStored';
import { MINUTE_MS } from '@/utils/time';

import type { RoundList } from '../round';

const loadForecast = () => loadLateCode(() => import('../forecast'));

type Props = { isFine?: boolean; about: unknown[]; read: (isPremium: boolean) => Promise<string | null> };

function ForecastLine({ isFine, about, read }: Props) {
  const isPremium = useIsPremium();
  const { data: text, refetch } = useStored(['forecast', ...about, isPremium], () => read(isPremium));
  // The provider's day can turn while the screen stands open.
  const minute = Math.floor(useNow().getTime() / MINUTE_MS);
  useEffect(() => void refetch({ cancelRefetch: false }), [minute, refetch]);
  return text ? (
    <Text variant="small" style={isFine && finePrint}>
      {text}
    </Text>
  ) : null;
}

/** The requests and days that scanning these tickers as a list would take. */
export function RoundForecast({ tickers }: { tickers: string[] }) {
  return (
    <ForecastLine
      about={['list', tickers]}
      read={async (isPremium) => (await loadForecast()).listForecast(tickers, isPremium)}
    />
  );
}

export function RestForecast({ list }: { list: RoundList }) {
  return (
    <ForecastLine
      about={['rest', list]}
      read={async (isPremium) => (await loadForecast()).restForecast(list, isPremium)}
    />
  );
}

export function ScanAllForecast({ list }: { list: RoundList }) {
  if (list !== 'watchlist' && list !== 'portfolio') return null;
  return (
    <ForecastLine
      isFine
      about={['all', list]}
      read={async (isPremium) =>
        (await hasProvider()) ? (await loadForecast()).scanAllForecast(list, isPremium) : null
      }
    />
  );
}
