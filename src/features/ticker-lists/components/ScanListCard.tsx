import { Text } from '@/components/ui/Text';
import { RoundForecast } from '@/features/rounds/components/RoundForecast';
import { MAX_ROUND_STOCKS } from '@/features/rounds/round';
import { countText, numberText } from '@/utils/numberText';

import { TOO_MANY } from '../useScanList';
import type { TickerForm } from '../useTickerForm';
import { TickerListCard } from './TickerListCard';

export function ScanListCard(form: TickerForm) {
  const tickers = form.list?.tickers;
  const fits = (tickers?.length ?? 0) <= MAX_ROUND_STOCKS;
  return (
    form.isOpen && (
      <TickerListCard
        form={form}
        hint={`Up to ${numberText(MAX_ROUND_STOCKS)}.`}
        action={tickers ? `Scan ${countText(tickers.length, 'stock')}` : 'Scan stocks'}
        isAllowed={fits}
      >
        {tickers && (fits ? <RoundForecast tickers={tickers} /> : <Text tone="negative">{TOO_MANY}</Text>)}
      </TickerListCard>
    )
  );
}
