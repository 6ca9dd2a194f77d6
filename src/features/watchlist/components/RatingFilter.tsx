import { Chip } from '@/components/ui/Choices';
import { Wrap } from '@/components/ui/Layout';
import { RATING_BANDS, type Rating } from '@/features/rating/bands';

export function RatingFilter({
  chosen,
  onChange,
}: {
  chosen: Rating[];
  onChange: (ratings: Rating[]) => void;
}) {
  const toggle = (rating: Rating) =>
    onChange(chosen.includes(rating) ? chosen.filter((other) => other !== rating) : [...chosen, rating]);
  return (
    <Wrap role="group" aria-label="Filter by rating" gap="xs">
      {RATING_BANDS.map(({ rating, label }) => (
        <Chip key={rating} label={label} checked={chosen.includes(rating)} onPress={() => toggle(rating)} />
      ))}
    </Wrap>
  );
}
