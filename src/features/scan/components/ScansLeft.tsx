import { Text } from '@/components/ui/Text';
import { FREE_SCANS_PER_DAY, freeScansLeft } from '@/features/premium/freeTier';
import { useNow } from '@/services/queries/Clock';
import { useStored } from '@/services/queries/useStored';
import { localDay } from '@/utils/time';

export function ScansLeft() {
  const today = localDay(useNow());
  const { data: left } = useStored(['scansLeft', today], () => freeScansLeft(today));
  return (
    <Text variant="small" muted tone={left === 0 ? 'caution' : undefined}>
      {left === undefined
        ? `${FREE_SCANS_PER_DAY} free scans a day`
        : `${left} of ${FREE_SCANS_PER_DAY} free scans left today`}
    </Text>
  );
}
