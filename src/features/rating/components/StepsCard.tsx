import { View } from 'react-native';

import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { capitalised } from '@/utils/words';

import type { Appraisal } from '../rateStock';
import { stepsAnswers } from '../stepsText';
import { Tile } from './Tile';

const TONES = { up: 'positive', down: 'negative' } as const;

const asBullet = (move: string) => capitalised(move).replace('(now ', '(now\u00A0');

export function StepsCard({ appraisal }: { appraisal: Appraisal }) {
  return (
    <Card title="What would change the rating">
      {stepsAnswers(appraisal).map(({ direction, lead, moves }) =>
        direction && moves.length > 0 ? (
          <Tile key={lead}>
            <View>
              <Text variant="label" tone={TONES[direction]}>{`To move ${direction}`}</Text>
              <Text variant="lead">{lead}</Text>
            </View>
            <Bullets lines={moves.map(asBullet)} tone={TONES[direction]} />
          </Tile>
        ) : (
          <Text key={lead}>{lead}</Text>
        ),
      )}
      {!appraisal.insufficientData && (
        <Text variant="small" muted>
          A step is one factor crossing into its next band. Each list is the nearest way, and is needed in
          full. This is arithmetic, not a forecast.
        </Text>
      )}
    </Card>
  );
}
