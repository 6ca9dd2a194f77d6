import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { useNow } from '@/services/queries/Clock';
import { exactPriceText } from '@/utils/money';

import type { LastPrice } from '../lastPrices';
import { oldPriceAge, priceAgeText } from '../priceAge';

type Props = {
  lastPrice: LastPrice | null;
  failure?: string;
  showPrice?: typeof exactPriceText;
};

/** A price with its age, marked when it is old or the latest try for a fresh one failed. */
export function LastPriceNote({ lastPrice, failure, showPrice = exactPriceText }: Props) {
  const now = useNow();
  const label = failure ? 'Last known price' : 'Price';
  const oldAge = lastPrice && oldPriceAge(lastPrice, now);
  const known =
    lastPrice &&
    `${label} ${showPrice(lastPrice.price, lastPrice.currency)}, ${oldAge ?? priceAgeText(lastPrice, now)}`;
  return (
    <Text muted style={finePrint} tone={failure || oldAge ? 'caution' : undefined}>
      {[known ?? 'No price yet', failure].filter(Boolean).join('. ')}
    </Text>
  );
}
