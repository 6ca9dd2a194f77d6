import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { RetryButton } from '@/components/ui/RetryButton';
import { Text } from '@/components/ui/Text';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { FREE_SCANS_USED } from '@/features/premium/freeTier';
import { useFreeScansLeft } from '@/features/premium/useFreeScansLeft';
import { useIsPremium } from '@/features/premium/usePlan';
import { MissingKey } from '@/features/scan/components/MissingKey';
import { SetUpButton } from '@/features/scan/components/SetUpButton';
import { AllowanceSpentError, KeyMissingError } from '@/services/market-data/failures';
import { useNow } from '@/services/queries/Clock';
import { useAction } from '@/services/queries/useAction';
import { useStored } from '@/services/queries/useStored';
import { causeOf } from '@/utils/explainedError';

import type { RoundList } from '../round';
import { readSummary, toneOf } from '../roundSummary';
import { tallyText } from '../roundText';
import { useRound, type Run } from '../useRound';
import { RestForecast, ScanAllForecast } from './RoundForecast';
import { RoundNews } from './RoundNews';

/** A round that is not running, finished or not. It stays, through restarts too, until it is closed. */
export function RoundSummary({ list, run }: { list: RoundList; run?: Run }) {
  const { resume, dismiss } = useRound(list);
  const closing = useAction({ mutationFn: dismiss });
  const isPremium = useIsPremium();
  const freeScans = useFreeScansLeft();
  const { data: summary } = useStored(['round', list, run?.id, isPremium], () =>
    readSummary(list, isPremium),
  );
  const now = useNow();
  // A spent hour or day is no longer the cause once it is over.
  const error =
    run?.error instanceof AllowanceSpentError && (run.error.endsAt ?? Infinity) <= now
      ? undefined
      : run?.error;
  const close = <Button label="Close" onPress={() => closing.run()} />;

  if (summary === undefined) return null;
  if (summary === null)
    return error ? <Callout message={causeOf(error)}>{close}</Callout> : <ScanAllForecast list={list} />;

  const { left, unanswered } = summary.tally;
  const isAtFreeLimit = left > 0 && !isPremium && freeScans === 0;
  const cause = isAtFreeLimit
    ? `${FREE_SCANS_USED} Premium has no daily limit.`
    : error
      ? causeOf(error)
      : null;
  const tally = tallyText(list, summary.tally);
  return (
    <Callout tone={error ? 'negative' : toneOf(summary)} message={cause ?? tally}>
      {cause !== null && <Text>{tally}</Text>}
      <RoundNews {...summary} />
      {left > 0 ? <RestForecast list={list} /> : <ScanAllForecast list={list} />}
      <MissingKey error={error} onSaved={resume} />
      <Wrap>
        {isAtFreeLimit && <Button kind="filled" label="See Premium" onPress={openPaywall} />}
        {left + unanswered > 0 && !isAtFreeLimit && !(error instanceof KeyMissingError) && (
          <RetryButton label={left > 0 ? 'Continue' : 'Retry'} error={error} onRetry={resume} />
        )}
        <SetUpButton error={error} />
        {close}
      </Wrap>
    </Callout>
  );
}
