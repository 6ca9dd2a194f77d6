import { useState } from 'react';

import { Answer } from '@/components/ui/Answer';
import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { Wrap } from '@/components/ui/Layout';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { HalalCard } from '@/features/halal/components/HalalCard';
import { HALAL_BADGES } from '@/features/halal/halalText';
import { PremiumGate, UpgradePrompt } from '@/features/premium/components/PremiumGate';
import { useIsPremium } from '@/features/premium/usePlan';
import { quoteTimeText } from '@/features/prices/priceAge';
import { CautionsCard } from '@/features/rating/components/CautionsCard';
import { ReasonsCard } from '@/features/rating/components/ReasonsCard';
import { StepsCard } from '@/features/rating/components/StepsCard';
import { VerdictCard } from '@/features/rating/components/VerdictCard';
import { oldQuoteAge } from '@/features/rating/quoteAge';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';
import { WatchToggle } from '@/features/watchlist/components/WatchToggle';
import { useNow } from '@/services/queries/Clock';
import { priceText } from '@/utils/money';
import { isSampleTicker } from '@/utils/ticker';
import { ageText, momentText } from '@/utils/time';
import { shortened } from '@/utils/words';

import { AdvancedCard } from './AdvancedCard';
import { ChangesCard } from './ChangesCard';
import { ResultActions } from './ResultActions';
import { VerdictActions } from './VerdictActions';

// A longer name would push the notice off the first screen. The last line of the page has it whole.
const MAX_NAME_LENGTH = 44;

type Props = { scan: Scan; previous: Scan | null; newerId: string | null; staleMessage?: string };

/** The verdict, then the reasons, then the evidence. */
export function ScanResult({ scan, previous, newerId, staleMessage }: Props) {
  const { ticker, companyName, halal, cautions, scannedAt, quotedAt } = scan;
  const scanner = useScanner('replace');
  const isPremium = useIsPremium();
  const [cautionJumps, setCautionJumps] = useState(0);
  const age = `Scanned ${ageText(scannedAt, useNow())}`;

  const badges = (isPremium || isSampleTicker(ticker)) && (
    <Wrap>
      {isPremium && <Badge {...HALAL_BADGES[halal.status]} />}
      <SampleBadge ticker={ticker} />
    </Wrap>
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
          <Text variant="small">{`${age}. It may be out of date.`}</Text>
        </Callout>
      )}
      <VerdictCard
        appraisal={scan}
        showPrice={(amount) => priceText(amount, scan.currency)}
        oldQuote={oldQuoteAge(quotedAt, scannedAt)}
        badges={badges}
        origin={`Source: ${scan.source}. ${age}.`}
      >
        <VerdictActions
          cautions={cautions.length}
          newerId={newerId}
          onCautions={() => setCautionJumps(cautionJumps + 1)}
          onRescan={() => scanner.start(ticker)}
        />
      </VerdictCard>
      {cautions.length > 0 && (
        <Answer cue={cautionJumps || null} spoken={cautionJumps > 0 ? cautions.join(' ') : undefined}>
          <CautionsCard cautions={cautions} />
        </Answer>
      )}
      {previous && <ChangesCard before={previous} after={scan} />}
      <ReasonsCard appraisal={scan} />
      <StepsCard appraisal={scan} />
      <AdvancedCard scan={scan} />
      <PremiumGate locked={<UpgradePrompt feature="Halal screening" />}>
        <HalalCard halal={halal} industry={scan.industry} />
      </PremiumGate>
      <ResultActions ticker={ticker} />
      <Text variant="small" muted>
        {`${companyName || ticker}, scanned ${momentText(scannedAt)}. ${quoteTimeText(quotedAt)}.`}
      </Text>
    </Screen>
  );
}
