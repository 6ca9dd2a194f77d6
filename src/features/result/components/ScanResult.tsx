import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { HalalCard } from '@/features/halal/components/HalalCard';
import { HALAL_BADGES } from '@/features/halal/halalText';
import { PremiumGate, UpgradePrompt } from '@/features/premium/components/PremiumGate';
import { quoteTimeText } from '@/features/prices/priceAge';
import { CautionsCard } from '@/features/rating/components/CautionsCard';
import { MovesCard } from '@/features/rating/components/MovesCard';
import { ReasonsCard } from '@/features/rating/components/ReasonsCard';
import { VerdictCard } from '@/features/rating/components/VerdictCard';
import type { ScanWithPrevious } from '@/features/saved-scans/wholeScans';
import { ScanStatus } from '@/features/scan/components/ScanStatus';
import { useScanner } from '@/features/scan/useScanner';
import { WatchToggle } from '@/features/watchlist/components/WatchToggle';
import { useNow } from '@/services/queries/Clock';
import { priceText } from '@/utils/money';
import { ageText, momentText } from '@/utils/time';

import { AdvancedCard } from './AdvancedCard';
import { ChangesCard } from './ChangesCard';
import { ResultActions } from './ResultActions';

/** The verdict, then the reasons, then the evidence. */
export function ScanResult({ scan, previous }: ScanWithPrevious) {
  const { ticker, halal } = scan;
  const scanner = useScanner('replace');
  const age = `Scanned ${ageText(scan.scannedAt, useNow())}`;

  const badges = (
    <>
      <PremiumGate>
        <Badge {...HALAL_BADGES[halal.status]} />
      </PremiumGate>
      <SampleBadge ticker={ticker} />
    </>
  );

  return (
    <Screen
      title={ticker}
      subtitle={scan.companyName}
      control={<WatchToggle ticker={ticker} />}
      scrollsToTopOn={scanner.isPending}
    >
      <ScanStatus scanner={scanner} />
      {scan.stale && (
        <Callout tone="caution" message="No connection – showing last saved result">
          <Text variant="small">{`${age}. It may be out of date.`}</Text>
        </Callout>
      )}
      <VerdictCard appraisal={scan} showPrice={(amount) => priceText(amount, scan.currency)} badges={badges}>
        <PremiumGate>
          <TopicNotice topic="halal" />
        </PremiumGate>
        <Text variant="small" muted>
          {`Source: ${scan.source}. ${age} (${momentText(scan.scannedAt)}). ${quoteTimeText(scan.quotedAt)}.`}
        </Text>
      </VerdictCard>
      <CautionsCard cautions={scan.cautions} />
      {previous && <ChangesCard before={previous} after={scan} />}
      <ReasonsCard appraisal={scan} />
      <MovesCard appraisal={scan} />
      <AdvancedCard scan={scan} />
      <PremiumGate locked={<UpgradePrompt feature="Halal screening" />}>
        <HalalCard halal={halal} industry={scan.industry} />
      </PremiumGate>
      <ResultActions ticker={ticker} onRescan={() => scanner.start(ticker)} />
    </Screen>
  );
}
