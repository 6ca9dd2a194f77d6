import { useMutation } from '@tanstack/react-query';

import { GlyphButton } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toasts';
import { useStored } from '@/services/queries/useStored';

import { isWatched, unwatch, watch } from '../watchStore';

export function WatchToggle({ ticker }: { ticker: string }) {
  const { data: watched } = useStored(['watched', ticker], () => isWatched(ticker));
  const toggle = useMutation({
    mutationFn: (add: boolean) => (add ? watch(ticker) : unwatch(ticker)),
    onSuccess: (_result, added) =>
      showToast(`${ticker} ${added ? 'added to' : 'removed from'} your watchlist`, 'action'),
  });
  return (
    <GlyphButton
      label={watched ? 'Remove from watchlist' : 'Add to watchlist'}
      icon={watched ? 'check' : 'add'}
      tone={watched ? 'positive' : 'action'}
      onPress={() => toggle.isPending || toggle.mutate(!watched)}
    />
  );
}
