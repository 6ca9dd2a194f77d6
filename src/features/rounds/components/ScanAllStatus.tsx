import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { FREE_SCANS_USED } from '@/features/premium/freeTier';
import { useFreeScansLeft } from '@/features/premium/useFreeScansLeft';
import { useIsPremium } from '@/features/premium/usePlan';
import { readSummaries } from '@/features/saved-scans/scanStore';
import { SetUpButton } from '@/features/scan/components/SetUpButton';
import { WaitNote } from '@/features/scan/components/WaitNote';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';

import type { ListScan, StockList } from '../listScan';
import { failureLines, outcomeText, progressText } from '../listScanText';
import { useCurrentRound, useListScan } from '../useListScan';

/** The round's progress, and then what it changed and why it ended. */
export function ScanAllStatus({ list }: { list: StockList }) {
  const round = useCurrentRound();
  const { stop } = useListScan();
  if (!round) return null;
  const whose = round.list.name !== list.name && <Text>{`This is about your ${round.list.name}.`}</Text>;
  if (round.state !== 'running') return <Outcome round={round}>{whose}</Outcome>;
  return (
    <Callout tone="action" message={progressText(round)}>
      {whose}
      <WaitNote seconds={round.waitSeconds ?? 0} />
      <Wrap>
        <Button label="Stop" onPress={stop} />
      </Wrap>
    </Callout>
  );
}

function Outcome({ round, children }: PropsWithChildren<{ round: ListScan }>) {
  const { resume, dismiss } = useListScan();
  const isPremium = useIsPremium();
  const freeScans = useFreeScansLeft();
  const { data: scans } = useStored(['listScan', round.savedIds], () => readSummaries(round.savedIds));
  const wereDeleted = round.savedIds.length > 0 && scans?.length === 0;
  if (!scans || wereDeleted) return null;

  const isAtLimit = round.left.length > 0 && !isPremium && freeScans === 0;
  const outcome = outcomeText(round, scans, isPremium);
  const cause = round.error
    ? causeOf(round.error)
    : isAtLimit && `${FREE_SCANS_USED} Premium has no daily limit.`;
  const tone = round.error
    ? 'negative'
    : round.state === 'done' && round.failures.length === 0
      ? 'positive'
      : 'caution';
  return (
    <Callout tone={tone} message={cause || outcome}>
      {cause && <Text>{outcome}</Text>}
      {children}
      {failureLines(round).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      <Wrap>
        {isAtLimit && <Button kind="filled" label="See Premium" onPress={openPaywall} />}
        {round.left.length > 0 && !isAtLimit && (
          <RetryButton label="Continue" error={round.error} onRetry={() => resume(round)} />
        )}
        <SetUpButton error={round.error} />
        <Button label="Close" onPress={dismiss} />
      </Wrap>
    </Callout>
  );
}
