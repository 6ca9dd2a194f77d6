import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { TopicNotice } from '@/features/disclaimer/components/ShortNotice';

import { ACTIVITY_RULE } from '../activityRule';
import { HALAL_RATIOS } from '../ratios';

const RULES = [
  ...HALAL_RATIOS.map(({ name, limitPct, base }) => `${name} must be under ${limitPct}% of ${base}.`),
  ACTIVITY_RULE,
  'A ratio that cannot be worked out gives Unknown, unless another test already fails.',
];

export function HalalMethodCard() {
  return (
    <Card title="The Halal screen (Premium)">
      <Bullets lines={RULES} />
      <TopicNotice topic="halal" />
    </Card>
  );
}
