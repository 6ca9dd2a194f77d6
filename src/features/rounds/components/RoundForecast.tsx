import { Text } from '@/components/ui/Text';
import { countText } from '@/utils/numberText';

/** What scanning these tickers as a list would take. */
export function RoundForecast({ tickers }: { tickers: string[] }) {
  return <Text variant="small">{countText(tickers.length, 'stock')}</Text>;
}
