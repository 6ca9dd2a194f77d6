import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { MIN_FACTORS, RATINGS } from '../bands';
import type { Appraisal } from '../rateStock';
import { moveText, ratingMoves } from '../ratingMoves';

const DIRECTIONS = [
  { key: 'up', label: 'To move up', tone: 'positive', verb: 'raise', end: 'STRONG_BUY', extreme: 'highest' },
  {
    key: 'down',
    label: 'To move down',
    tone: 'negative',
    verb: 'lower',
    end: 'STRONG_SELL',
    extreme: 'lowest',
  },
] as const;

export function MovesCard({ appraisal }: { appraisal: Appraisal }) {
  const moves = ratingMoves(appraisal);
  return (
    <Card title="What would change the rating">
      <Text muted>
        {appraisal.insufficientData
          ? `Only more data: a rating needs at least ${MIN_FACTORS} factors.`
          : 'One factor moving into its next band, with the others unchanged.'}
      </Text>
      {!appraisal.insufficientData &&
        DIRECTIONS.map(({ key, label, tone, verb, end, extreme }) => (
          <Column key={key} gap="xs">
            <Text variant="label">{label}</Text>
            {moves[key].length > 0 ? (
              <Bullets lines={moves[key].map(moveText)} tone={tone} />
            ) : (
              <Text>
                {appraisal.rating === end
                  ? `${RATINGS[end].label} is already the ${extreme} rating.`
                  : `No single one-band move would ${verb} the rating.`}
              </Text>
            )}
          </Column>
        ))}
    </Card>
  );
}
