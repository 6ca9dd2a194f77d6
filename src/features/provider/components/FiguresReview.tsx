import type { PropsWithChildren } from 'react';

import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { FieldName } from '@/services/provider/set-up/findings/types';

import { costsOf, FIGURE_ORDER } from '../figureNames';
import type { Figures } from '../readFigures';
import { FigureList, type FigureListProps } from './FigureList';
import { RatingPreview } from './RatingPreview';

type Props = PropsWithChildren<Figures & FigureListProps> & {
  /** Fields that are still questions, and so not yet missing. */
  open?: FieldName[];
  /** Addresses that gave nothing. */
  leftOut?: string[];
};

/** The rating that a provider's replies give, each figure behind it, and what is missing. `children` follow that. */
export function FiguresReview({ preview, setAside, open = [], leftOut = [], children, ...list }: Props) {
  const missing = FIGURE_ORDER.filter(
    (field) => (list.values[field] ?? null) === null && !open.includes(field),
  );
  const gaps = [...costsOf(missing), ...setAside, ...leftOut];
  return (
    <>
      {preview && open.length === 0 && <RatingPreview scan={preview} />}
      <FigureList {...list} />
      <Card title="What is missing" stripe={gaps.length > 0 ? 'caution' : 'positive'}>
        {gaps.length > 0 ? (
          <Bullets lines={gaps} tone="caution" />
        ) : (
          <Text>Nothing that the rating or the Halal screen needs.</Text>
        )}
        {children}
      </Card>
    </>
  );
}
