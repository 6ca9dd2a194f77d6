import { Badge, type BadgeContent } from '@/components/ui/Badge';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { MISSING } from '@/utils/numberText';

import { FINDING_BADGES, HALAL_BADGES, OUTCOME_BADGES } from '../halalText';
import { HALAL_RATIOS, outcomeOf, ratioText } from '../ratios';
import type { HalalResult } from '../screenHalal';

export function HalalCard({ halal, industry }: { halal: HalalResult; industry: string }) {
  const verdict = HALAL_BADGES[halal.status];
  return (
    <Card title="Halal screen" stripe={verdict.tone}>
      <Wrap>
        <Badge {...verdict} />
      </Wrap>
      {HALAL_RATIOS.map((ratio) => (
        <ScreenLine
          key={ratio.key}
          name={ratio.name}
          finding={`${ratioText(ratio, halal)}; must be under ${ratio.limitPct}% of ${ratio.base}`}
          outcome={OUTCOME_BADGES[outcomeOf(ratio, halal)]}
        />
      ))}
      <ScreenLine
        name="Line of business"
        finding={industry || MISSING}
        outcome={FINDING_BADGES[halal.sectorFinding]}
      />
      <Bullets lines={halal.reasons} />
      <Text variant="small" muted>
        Providers report interest income only, so the true share of impermissible income may be higher.
      </Text>
      <TopicNotice topic="halal" />
    </Card>
  );
}

function ScreenLine({ name, finding, outcome }: { name: string; finding: string; outcome: BadgeContent }) {
  return (
    <Column gap="xxs" accessible role="group" aria-label={`${name}: ${finding}. ${outcome.label}.`}>
      <Inline>
        <Column grow>
          <Text variant="strong">{name}</Text>
        </Column>
        <Badge {...outcome} />
      </Inline>
      <Text muted>{finding}</Text>
    </Column>
  );
}
