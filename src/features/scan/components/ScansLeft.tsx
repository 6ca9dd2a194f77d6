import { Text } from '@/components/ui/Text';
import { FREE_SCANS_PER_DAY } from '@/features/premium/freeTier';
import { useFreeScansLeft } from '@/features/premium/useFreeScansLeft';

export function ScansLeft() {
  const left = useFreeScansLeft();
  return (
    <Text variant="small" muted tone={left === 0 ? 'caution' : undefined}>
      {left === undefined
        ? `${FREE_SCANS_PER_DAY} free scans a day`
        : `${left} of ${FREE_SCANS_PER_DAY} free scans left today`}
    </Text>
  );
}
