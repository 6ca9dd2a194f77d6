import { Text } from '@/components/ui/Text';

export const waitText = (seconds = 0) =>
  `Waiting for a turn within your provider plan’s limits${seconds > 1 ? ` (${seconds} s)` : ''}.`;

export function WaitNote({ seconds }: { seconds: number }) {
  return seconds > 0 && <Text tabular>{waitText(seconds)}</Text>;
}
