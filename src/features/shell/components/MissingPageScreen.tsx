import { Screen } from '@/components/ui/Screen';
import { NothingScanned } from '@/features/saved-scans/components/NothingScanned';

export function MissingPageScreen() {
  return (
    <Screen title="Page not found">
      <NothingScanned icon="search" message="This link does not lead anywhere in the app." />
    </Screen>
  );
}
