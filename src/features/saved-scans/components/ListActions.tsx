import type { PropsWithChildren } from 'react';

import { Chip, Choices } from '@/components/ui/Choices';
import { ControlLine } from '@/components/ui/ControlLine';

import { SORTS } from '../listView';
import type { ListControls } from '../useListView';

type Props = PropsWithChildren<{ controls: ListControls; ownOrder?: string; fillsLine?: boolean }>;

/** A list's own buttons, and then Sort, whose choices unfold under them. */
export function ListActions({ controls, ownOrder = SORTS.own, fillsLine, children }: Props) {
  const isOpen = controls.unfolded === 'sorts';
  const options = { ...SORTS, own: ownOrder };
  const { sort } = controls.view;
  return (
    <>
      <ControlLine>
        {children}
        <Chip
          fills={fillsLine}
          role="button"
          icon="sort"
          label="Sort"
          checked={false}
          expanded={isOpen}
          onPress={() => controls.toggleUnfolded('sorts')}
        />
      </ControlLine>
      {isOpen && <Choices label="Sort by" options={options} value={sort} onChange={controls.setSort} />}
    </>
  );
}
