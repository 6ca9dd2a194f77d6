import type { PropsWithChildren, ReactNode } from 'react';

import { Answer } from '@/components/ui/Answer';
import { Badge } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { halalBadge } from '@/features/halal/halalText';
import { PremiumGate } from '@/features/premium/components/PremiumGate';
import { CautionsCard } from '@/features/rating/components/CautionsCard';
import { ReasonsCard } from '@/features/rating/components/ReasonsCard';
import { StepsCard } from '@/features/rating/components/StepsCard';
import { VerdictCard } from '@/features/rating/components/VerdictCard';
import { spokenVerdict } from '@/features/rating/whyText';
import type { Scan } from '@/features/saved-scans/scanRecord';

import type { PreviewChanges } from '../previewText';
import { ChangesPreview } from './ChangesPreview';

type Props = PropsWithChildren<{ scan: Scan; cue: unknown; changes: PreviewChanges; gaps: ReactNode }>;

/** One stock's rating and its reasons, as Result will show them. `children` save it. */
export function StockPreview({ scan, cue, changes, gaps, children }: Props) {
  return (
    <>
      <Answer cue={cue} spoken={cue === null ? undefined : spokenVerdict(scan)}>
        <Wrap>
          <Heading>{scan.ticker}</Heading>
          <Text muted>{scan.companyName}</Text>
        </Wrap>
        <VerdictCard
          appraisal={scan}
          badges={
            <PremiumGate>
              <Wrap>
                <Badge {...halalBadge(scan.halal.status, false)} />
              </Wrap>
              <TopicNotice topic="halal" />
            </PremiumGate>
          }
        >
          {children}
        </VerdictCard>
      </Answer>
      <CautionsCard cautions={scan.cautions} />
      <ChangesPreview changes={changes} />
      <ReasonsCard appraisal={scan} />
      <StepsCard appraisal={scan} />
      {gaps}
    </>
  );
}
