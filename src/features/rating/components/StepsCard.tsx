import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { capitalised } from '@/utils/words';

import type { Appraisal } from '../rateStock';
import { stepsAnswers } from '../stepsText';
import { Tile } from './Tile';

const TONES = { up: 'positive', down: 'negative' } as const;

export function StepsCard({ appraisal }: { appraisal: Appraisal }) {
  return (
    <Card title="What would change the rating">
      {stepsAnswers(appraisal).map(({ direction, lead, moves }) =>
        direction && moves.length > 0 ? (
          <Tile key={lead}>
            <Inline gap="xs">
              <Icon name={direction} tone={TONES[direction]} />
              <Text variant="lead">{lead}</Text>
            </Inline>
            <Bullets lines={moves.map(capitalised)} tone={TONES[direction]} />
          </Tile>
        ) : (
          <Text key={lead}>{lead}</Text>
        ),
      )}
      {!appraisal.insufficientData && (
        <Text variant="small" muted>
          A step is one factor crossing into its next band, and each list is needed in full. This is
          arithmetic, not a forecast.
        </Text>
      )}
    </Card>
  );
}
