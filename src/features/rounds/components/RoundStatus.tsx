import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { WaitNote } from '@/features/scan/components/WaitNote';

import type { RoundList } from '../round';
import { progressText } from '../roundText';
import { useRound, useRun } from '../useRound';
import { RoundSummary } from './RoundSummary';

/** A list's round: its progress, and then what it changed and why it ended. */
export function RoundStatus({ list }: { list: RoundList }) {
  const run = useRun(list);
  const { stop } = useRound(list);
  if (!run?.isRunning) return <RoundSummary list={list} run={run} />;
  return (
    <Callout tone="action" message={progressText(list, run.progress)}>
      <WaitNote seconds={run.progress?.waitSeconds ?? 0} />
      <Wrap>
        <Button label="Stop" onPress={stop} />
      </Wrap>
    </Callout>
  );
}
