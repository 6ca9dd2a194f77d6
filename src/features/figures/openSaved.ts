import { router } from 'expo-router';

import { showToast } from '@/components/ui/Toasts';
import { historyLink } from '@/features/saved-scans/viewLink';
import { numberText } from '@/utils/numberText';

import { savedText } from './savingText';

export function openRanking(): void {
  router.dismissTo(historyLink({ sort: 'upside' }));
}

/** Leaves for what was just saved. `changed` counts the stocks with a new verdict. */
export function openSaved(ids: string[], changed: number): void {
  if (ids.length === 1) return router.replace(`/result/${ids[0]}`);
  openRanking();
  if (changed === 0) return showToast(savedText(ids.length), 'positive');
  showToast(`${savedText(ids.length)}, ${numberText(changed)} changed`, 'positive', {
    label: 'Show changes',
    onPress: () => router.navigate(historyLink({ sort: 'upside', changed: '1' })),
  });
}
