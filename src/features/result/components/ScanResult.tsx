import { useState } from 'react';

import { Answer } from '@/components/ui/Answer';
import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { HalalCard } from '@/features/halal/components/HalalCard';
import { halalBadge } from '@/features/halal/halalText';
import { PremiumGate, UpgradePrompt } from '@/features/premium/components/PremiumGate';
import { useIsPremium } from '@/features/premium/usePlan';
import { RULES_VERSION } from '@/features/rating/bands';
import { CautionsCard } from '@/features/rating/components/CautionsCard';
import { StepsCard } from '@/features/rating/components/StepsCard';
import { VerdictCard } from '@/features/rating/components/VerdictCard';
import { undervaluedPrice } from '@/features/rating/undervalued';
import type { Scan } from '@/features/saved-scans/scanRecord';
import type { SavedScan } from '@/features/saved-scans/wholeScans';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { WatchToggle } from '@/features/watchlist/components/WatchToggle';
import { useNow } from '@/services/queries/Clock';
import { isSampleTicker } from '@/utils/ticker';
import { shortened } from '@/utils/words';

import { datesLine, scanAgeText, sourceLine } from '../originText';
import { useHalalToday } from '../useHalalToday';
import { useRescan } from '../useRescan';
import { AdvancedCard } from './AdvancedCard';
import { AlertMeButton } from './AlertMeButton';
import { ChangesCard } from './ChangesCard';
import { FactorsCard } from './FactorsCard';
import { ResultActions } from './ResultActions';
import { VerdictActions } from './VerdictActions';

// A longer name would push the notice off the first screen. The last line of the page has it whole.
const MAX_NAME_LENGTH = 44;

type Props = Omit<SavedScan, 'ticker'> & { scan: Scan; staleMessage?: string };

/** The verdict, then the reasons, then the evidence. */
export function ScanResult({ scan, previous, newerId, needsRecheck, staleMessage }: Props) {
  const { ticker, companyName, currency, cautions } = scan;
  const { scanner, rescan } = useRescan(scan);
  const isPremium = useIsPremium();
  const now = useNow();
  const [cautionJumps, setCautionJumps] = useState(0);
  const halal = useHalalToday(scan);
  const target = newerId === null && undervaluedPrice(scan);

  const badges = (isPremium || isSampleTicker(ticker)) && (
    <Wrap>
      {isPremium && halal && <Badge {...halalBadge(halal.status, needsRecheck)} />}
      <SampleBadge ticker={ticker} />
    </Wrap>
  );
  const smallPrint = (
    <>
      <Text variant="small" muted>
        {sourceLine(scan, now)}
      </Text>
      {scan.rulesVersion < RULES_VERSION && (
        <Text variant="small" tone="caution">
          Made by earlier rules. A re-scan may differ.
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title={ticker}
      subtitle={shortened(companyName, MAX_NAME_LENGTH)}
      control={<WatchToggle ticker={ticker} />}
    >
      <ScanStatus scanner={scanner} />
      {staleMessage !== undefined && (
        <Callout tone="caution" message={staleMessage}>
          <Text variant="small">{`${scanAgeText(scan, now)}. It may be out of date.`}</Text>
        </Callout>
      )}
      <VerdictCard
        appraisal={scan}
        previous={previous}
        onCautions={() => setCautionJumps(cautionJumps + 1)}
        priceAction={target && <AlertMeButton terms={{ ticker, direction: 'BELOW', target, currency }} />}
        badges={badges}
        smallPrint={smallPrint}
      >
        <VerdictActions newerId={newerId} onRescan={rescan} />
      </VerdictCard>
      {cautions.length > 0 && (
        <Answer cue={cautionJumps || null} spoken={cautionJumps > 0 ? cautions.join(' ') : undefined}>
          <CautionsCard cautions={cautions} />
        </Answer>
      )}
      {previous && <ChangesCard before={previous} after={scan} />}
      <FactorsCard scan={scan} />
      <StepsCard appraisal={scan} />
      <AdvancedCard scan={scan} />
      <PremiumGate locked={<UpgradePrompt feature="Halal screening" />}>
        {halal && (
          <HalalCard
            stock={{ ...scan, halal }}
            needsRecheck={needsRecheck}
            isEntered={scan.entered !== null}
          />
        )}
      </PremiumGate>
      <ResultActions scan={scan} />
      <Text variant="small" muted>
        {datesLine(scan)}
      </Text>
    </Screen>
  );
}
