import type { PropsWithChildren } from 'react';

import { FigureList, type FigureListProps } from '@/features/figures/components/FigureList';
import { GapsCard } from '@/features/figures/components/GapsCard';
import { costsOf, FIGURE_ORDER } from '@/features/figures/figureNames';
import type { FieldName } from '@/services/provider/set-up/findings/types';

import type { Figures } from '../readFigures';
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
      <GapsCard gaps={gaps}>{children}</GapsCard>
    </>
  );
}
