import { Badge, type BadgeContent } from '@/components/ui/Badge';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { MISSING } from '@/utils/numberText';

import { halalAboveText } from '../halalAbove';
import { FINDING_BADGES, halalBadge, OUTCOME_BADGES } from '../halalText';
import { HALAL_RATIOS, isNearLimit, outcomeOf, ratioText, type HalalRatio } from '../ratios';
import type { HalalResult } from '../screenHalal';

const NARROW_PASS: BadgeContent = { label: 'Narrow pass', tone: 'caution' };

type Props = {
  stock: { halal: HalalResult; industry: string; price: number; currency: string };
  needsRecheck: boolean;
  isEntered: boolean;
};

export function HalalCard({ stock, needsRecheck, isEntered }: Props) {
  const { halal, industry } = stock;
  const verdict = halalBadge(halal.status, needsRecheck);
  const edge = halalAboveText(stock);
  return (
    <Card title="Halal screen" stripe={verdict.tone}>
      <Wrap>
        <Badge {...verdict} />
      </Wrap>
      {edge !== null && <Text>{edge}</Text>}
      {edge !== null && needsRecheck && (
        <Text variant="strong" tone="caution">
          The last price has reached that since this scan. A re-scan gives today’s verdict.
        </Text>
      )}
      {HALAL_RATIOS.map((ratio) => (
        <RatioLine key={ratio.key} ratio={ratio} halal={halal} />
      ))}
      <ScreenLine
        name="Line of business"
        finding={industry || MISSING}
        outcome={FINDING_BADGES[halal.sectorFinding]}
      />
      <Bullets lines={halal.reasons} />
      <Text variant="small" muted>
        {isEntered
          ? 'If the figure entered is interest income only, the true share of impermissible income may be higher.'
          : 'Providers report interest income only, so the true share of impermissible income may be higher.'}
      </Text>
      <TopicNotice topic="halal" />
    </Card>
  );
}

function RatioLine({ ratio, halal }: { ratio: HalalRatio; halal: HalalResult }) {
  const outcome = outcomeOf(ratio, halal);
  const isNear = isNearLimit(ratio, halal);
  const value = ratioText(ratio, halal) + (isNear ? ', near the limit' : '');
  return (
    <ScreenLine
      name={ratio.name}
      finding={`${value}; must be under ${ratio.limitPct}% of ${ratio.base}`}
      outcome={isNear && outcome === 'pass' ? NARROW_PASS : OUTCOME_BADGES[outcome]}
    />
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
