import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { FREE_SCANS_USED } from '@/features/premium/freeTier';
import { useFreeScansLeft } from '@/features/premium/useFreeScansLeft';
import { useIsPremium } from '@/features/premium/usePlan';
import { MissingKey } from '@/features/scan/components/MissingKey';
import { SetUpButton } from '@/features/scan/components/SetUpButton';
import { AllowanceSpentError, failureKindOf, KeyMissingError } from '@/services/market-data/failures';
import { useNow } from '@/services/queries/Clock';
import { useAction } from '@/services/queries/useAction';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';
import { countText } from '@/utils/numberText';

import type { RoundList } from '../round';
import { readSummary, toneOf, type Summary } from '../roundSummary';
import { tallyText } from '../roundText';
import { useRound, type Run } from '../useRound';
import { RestForecast, ScanAllForecast } from './RoundForecast';
import { RoundNews } from './RoundNews';

/** A round that is not running, finished or not. It stays, through restarts too, until it is closed. */
export function RoundSummary({ list, run }: { list: RoundList; run?: Run }) {
  const isPremium = useIsPremium();
  const now = useNow();
  const { data: summary } = useStored(['round', list, run?.id, isPremium], () =>
    readSummary(list, isPremium),
  );
  // A spent hour or day is no longer the cause once it is over.
  const error = run?.error instanceof AllowanceSpentError && !run.error.holdsAt(now) ? undefined : run?.error;

  if (summary === undefined) return null;
  if (summary) return <Outcome list={list} summary={summary} error={error} />;
  // A cancelled round with nothing stored has been replaced by a restore.
  if (!error || failureKindOf(error) === 'cancelled') return <ScanAllForecast list={list} />;
  return (
    <Callout message={causeOf(error)}>
      <CloseButton list={list} left={0} />
    </Callout>
  );
}

function Outcome({ list, summary, error }: { list: RoundList; summary: Summary; error: unknown }) {
  const { resume } = useRound(list);
  const isPremium = useIsPremium();
  const freeScans = useFreeScansLeft();
  const { left, unanswered } = summary.tally;
  const hasMore = left + unanswered > 0;
  const isAtFreeLimit = hasMore && !isPremium && freeScans === 0;
  const failure = hasMore && !isAtFreeLimit ? error : undefined;
  const cause = isAtFreeLimit
    ? `${FREE_SCANS_USED} Premium has no daily limit.`
    : failure
      ? causeOf(failure)
      : null;
  const tally = tallyText(list, summary.tally);
  const isFault =
    Boolean(failure) && !(failure instanceof AllowanceSpentError || failure instanceof KeyMissingError);
  return (
    <Callout tone={isFault ? 'negative' : toneOf(summary)} message={cause ?? tally}>
      {cause !== null && <Text>{tally}</Text>}
      {left > 0 ? <RestForecast list={list} /> : <ScanAllForecast list={list} />}
      <MissingKey error={failure} onSaved={resume} />
      <Wrap>
        {isAtFreeLimit && <Button kind="filled" label="See Premium" onPress={openPaywall} />}
        {hasMore && !isAtFreeLimit && (
          <RetryButton label={left > 0 ? 'Continue' : 'Retry'} error={failure} onRetry={resume} />
        )}
        <SetUpButton error={failure} />
        <CloseButton list={list} left={left} />
      </Wrap>
      <RoundNews {...summary} />
    </Callout>
  );
}

function CloseButton({ list, left }: { list: RoundList; left: number }) {
  const closing = useAction({ mutationFn: useRound(list).dismiss });
  const { ask, dialog } = useConfirm();
  const close = () => closing.run();
  const askFirst = () =>
    ask({
      title: 'End this list?',
      message: `${countText(left, 'stock')} left to scan will be forgotten. The scans that were made stay.`,
      confirmLabel: 'End the list',
      onConfirm: close,
    });
  return (
    <>
      {/* A given list's tickers are kept nowhere else. */}
      <Button label="Close" onPress={list === 'list' && left > 0 ? askFirst : close} />
      {dialog}
    </>
  );
}
