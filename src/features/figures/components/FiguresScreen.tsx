import { Screen } from '@/components/ui/Screen';
import { TryFormula } from '@/features/rating/components/TryFormula';

export function FiguresScreen() {
  return (
    <Screen title="Your figures">
      <TryFormula />
    </Screen>
  );
}
