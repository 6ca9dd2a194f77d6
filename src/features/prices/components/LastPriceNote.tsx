import { Text } from '@/components/ui/Text';
import { useNow } from '@/services/queries/Clock';
import { exactPriceText } from '@/utils/money';

import type { LastPrice } from '../lastPrices';
import { priceAgeText } from '../priceAge';

type Props = { lastPrice: LastPrice | null; failure?: string; showPrice?: typeof exactPriceText };

/** A price with its age, marked when the latest try for a fresh one failed. */
export function LastPriceNote({ lastPrice, failure, showPrice = exactPriceText }: Props) {
  const now = useNow();
  const label = failure ? 'Last known price' : 'Price';
  const known =
    lastPrice &&
    `${label} ${showPrice(lastPrice.price, lastPrice.currency)}, ${priceAgeText(lastPrice, now)}`;
  return (
    <Text variant="small" muted tone={failure ? 'caution' : undefined}>
      {[known ?? 'No price yet', failure].filter(Boolean).join('. ')}
    </Text>
  );
}
