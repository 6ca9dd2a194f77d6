import { useState, type PropsWithChildren } from 'react';

import { Chip, Choices } from '@/components/ui/Choices';
import { Wrap } from '@/components/ui/Layout';

import { SORTS, type Sort } from '../listView';
import type { ListControls } from '../useListView';

type Props = PropsWithChildren<{ controls: ListControls; ownOrder?: string }>;

/** A list's own buttons, and then Sort, whose choices unfold under them. */
export function ListActions({ controls, ownOrder = SORTS.own, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const options = { ...SORTS, own: ownOrder };
  const { sort } = controls.view;
  const choose = (chosen: Sort) => {
    controls.setSort(chosen);
    setIsOpen(false);
  };
  return (
    <>
      <Wrap gap="xs">
        {children}
        <Chip
          fills
          role="button"
          icon="sort"
          label={`Sort: ${options[sort]}`}
          spokenLabel="Sort"
          checked={false}
          expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Wrap>
      {isOpen && <Choices label="Sort by" options={options} value={sort} onChange={choose} />}
    </>
  );
}
