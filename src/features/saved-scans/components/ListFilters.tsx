import type { PropsWithChildren } from 'react';

import { Chip, Choices } from '@/components/ui/Choices';
import { ControlLine } from '@/components/ui/ControlLine';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Wrap } from '@/components/ui/Layout';
import { RATING_BANDS, type Rating } from '@/features/rating/bands';

import { NO_FILTER, SORTS } from '../listView';
import type { ListControls, Unfolding } from '../useListView';
import { HalalOnlyChip, HalalOnlyNote } from './HalalOnly';
import { IndustryChoices } from './IndustryChoices';

type Props = PropsWithChildren<{
  controls: ListControls;
  /** Without them, the list is every scanned stock, which can also be filtered by industry. */
  tickers?: string[];
}>;

/** Sort and the filters on one line, which `children` end. Longer choices unfold under it. */
export function ListFilters({ controls, tickers, children }: Props) {
  const { view, setFilter, unfolded, toggleUnfolded } = controls;
  const unfolding = (part: Unfolding) =>
    ({
      role: 'button',
      fills: true,
      expanded: unfolded === part,
      onPress: () => toggleUnfolded(part),
    }) as const;
  const toggling = (filter: 'undervaluedOnly' | 'changedOnly') => ({
    fills: true,
    checked: view[filter],
    onPress: () => setFilter({ [filter]: !view[filter] }),
  });
  return (
    <>
      <ControlLine>
        <Chip {...unfolding('sorts')} icon="sort" label="Sort" checked={false} />
        <Chip {...unfolding('ratings')} label="Rating" checked={view.ratings.length > 0} />
        {!tickers && <Chip {...unfolding('industries')} label="Industry" checked={view.industry !== ''} />}
        <Chip {...toggling('undervaluedOnly')} label="Undervalued" />
        <HalalOnlyChip controls={controls} fills />
        <Chip {...toggling('changedOnly')} label="Changed" />
        {children}
      </ControlLine>
      {unfolded === 'sorts' && (
        <Choices
          label="Sort by"
          options={tickers ? SORTS : { ...SORTS, own: 'Newest' }}
          value={view.sort}
          onChange={controls.setSort}
        />
      )}
      {unfolded === 'ratings' && <RatingChoices controls={controls} />}
      {unfolded === 'industries' && <IndustryChoices controls={controls} />}
      <HalalOnlyNote view={view} tickers={tickers} />
    </>
  );
}

function RatingChoices({ controls: { view, setFilter } }: { controls: ListControls }) {
  const { ratings } = view;
  const toggle = (rating: Rating) =>
    setFilter({
      ratings: ratings.includes(rating) ? ratings.filter((other) => other !== rating) : [...ratings, rating],
    });
  return (
    <Wrap role="group" aria-label="Filter by rating" gap="xs">
      {RATING_BANDS.map(({ rating, label }) => (
        <Chip
          fills
          key={rating}
          label={label}
          checked={ratings.includes(rating)}
          onPress={() => toggle(rating)}
        />
      ))}
    </Wrap>
  );
}

export function NoMatch({ controls }: { controls: ListControls }) {
  return (
    <EmptyCard
      icon="search"
      message="No stock matches these filters."
      action={{ label: 'Clear filters', onPress: () => controls.setFilter(NO_FILTER) }}
    />
  );
}
