import { HalalMethodCard } from '@/features/halal/components/HalalMethodCard';
import { MethodPage } from '@/features/rating/components/MethodPage';

export function MethodScreen() {
  return (
    <MethodPage>
      <HalalMethodCard />
    </MethodPage>
  );
}
