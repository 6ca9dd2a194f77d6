import { HalalMethodCard } from '@/features/halal/components/HalalMethodCard';
import { MethodScreen as RatingMethod } from '@/features/rating/components/MethodScreen';

export function MethodScreen() {
  return (
    <RatingMethod>
      <HalalMethodCard />
    </RatingMethod>
  );
}
