import { Chip } from '@/components/ui/Choices';
import { ControlLine } from '@/components/ui/ControlLine';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Column, Wrap } from '@/components/ui/Layout';
import { RATING_BANDS, type Rating } from '@/features/rating/bands';

import { NO_FILTER } from '../listView';
import type { ListControls } from '../useListView';
import { HalalOnlyChip, HalalOnlyNote } from './HalalOnly';

/** One line of filters. The five ratings unfold under it. Without `tickers`, the list is every scanned stock. */
export function ListFilters({ controls, tickers }: { controls: ListControls; tickers?: string[] }) {
  const showsRatings = controls.unfolded === 'ratings';
  const { view, setFilter } = controls;
  const { ratings, changedOnly, undervaluedOnly } = view;
  const toggle = (rating: Rating) =>
    setFilter({
      ratings: ratings.includes(rating) ? ratings.filter((other) => other !== rating) : [...ratings, rating],
    });
  return (
    <Column gap="xs">
      <ControlLine>
        <Chip
          fills
          role="button"
          label="Rating"
          checked={ratings.length > 0}
          expanded={showsRatings}
          onPress={() => controls.toggleUnfolded('ratings')}
        />
        <Chip
          fills
          label="Changed"
          checked={changedOnly}
          onPress={() => setFilter({ changedOnly: !changedOnly })}
        />
        <Chip
          fills
          label="Undervalued"
          checked={undervaluedOnly}
          onPress={() => setFilter({ undervaluedOnly: !undervaluedOnly })}
        />
        <HalalOnlyChip controls={controls} fills />
      </ControlLine>
      {showsRatings && (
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
      )}
      <HalalOnlyNote view={view} tickers={tickers} />
    </Column>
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
