import { isSampleTicker, SAMPLE_LABEL } from '@/utils/ticker';
import { Badge } from './Badge';

export function SampleBadge({ ticker }: { ticker: string }) {
  return isSampleTicker(ticker) && <Badge label={SAMPLE_LABEL} tone="caution" />;
}
