import { Badge } from '@/components/ui/Badge';
import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';

export function SampleBadge({ ticker }: { ticker: string }) {
  return isSampleTicker(ticker) && <Badge label={SAMPLE_LABEL} tone="caution" />;
}
