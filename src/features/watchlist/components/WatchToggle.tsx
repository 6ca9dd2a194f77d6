import { GlyphButton } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { useAction } from '@/services/queries/useAction';
import { useStored } from '@/services/queries/useStored';

import { useUnwatch } from '../useUnwatch';
import { isWatched, watch } from '../watchStore';

export function WatchToggle({ ticker }: { ticker: string }) {
  const { data: watched } = useStored(['watched', ticker], () => isWatched(ticker));
  const unwatch = useUnwatch();
  const toggle = useAction({
    mutationFn: async () => {
      if (watched) return unwatch(ticker);
      await watch(ticker);
      showToast(`${ticker} added to your watchlist`, 'action');
    },
  });
  return (
    <GlyphButton
      label={watched ? 'Remove from watchlist' : 'Add to watchlist'}
      icon={watched ? 'check' : 'add'}
      tone={watched ? 'positive' : 'action'}
      onPress={toggle.run}
    />
  );
}
