import { router } from 'expo-router';

import { EmptyCard } from '@/components/ui/EmptyCard';
import type { GlyphName } from '@/components/ui/Icon';

/** An empty state whose way forward is Scan. */
export function NothingScanned({ message, icon = 'history' }: { message: string; icon?: GlyphName }) {
  return <EmptyCard icon={icon} message={message} action={{ label: 'Go to Scan', onPress: goToScan }} />;
}

function goToScan(): void {
  // From a tab there is no stack to dismiss.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
