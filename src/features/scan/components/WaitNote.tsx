import { Text } from '@/components/ui/Text';

export function WaitNote({ seconds }: { seconds: number }) {
  return (
    seconds > 0 && (
      <Text
        tabular
      >{`Waiting for a turn within your provider plan’s limits${seconds > 1 ? ` (${seconds} s)` : ''}.`}</Text>
    )
  );
}
