import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import { useNow } from '@/services/queries/Clock';
import { exactPriceText } from '@/utils/money';

import type { LastPrice } from '../lastPrices';
import { priceAgeText } from '../priceAge';

type Props = {
  lastPrice: LastPrice | null;
  failure?: string;
  showPrice?: typeof exactPriceText;
  isBrief?: boolean;
};

/** A price with its age, marked when it is old or the latest try for a fresh one failed. */
export function LastPriceNote({ lastPrice, failure, showPrice = exactPriceText, isBrief }: Props) {
  const now = useNow();
  const label = failure ? 'Last known price' : 'Price';
  const oldAge = lastPrice && oldQuoteAge(lastPrice.quotedAt ?? lastPrice.fetchedAt, now.toISOString());
  const known =
    lastPrice &&
    `${label} ${showPrice(lastPrice.price, lastPrice.currency)}, ${oldAge ?? priceAgeText(lastPrice, now, isBrief)}`;
  return (
    <Text muted style={finePrint} tone={failure || oldAge ? 'caution' : undefined}>
      {[known ?? 'No price yet', failure].filter(Boolean).join('. ')}
    </Text>
  );
}
