import { countText } from '@/utils/numberText';
import { momentText } from '@/utils/time';
import { wordList } from '@/utils/words';

import type { BackupCounts } from './backupFormat';
import type { MadeBackup } from './makeBackup';
import type { CheckedBackup } from './readBackup';

export function countsText({ scans, watchItems, holdings, alerts, profile }: BackupCounts): string {
  return wordList([
    countText(scans, 'scan'),
    countText(watchItems, 'watched stock'),
    countText(holdings, 'holding'),
    countText(alerts, 'alert'),
    profile > 0 ? 'a provider profile' : 'no provider profile',
  ]);
}

export function madeText({ fileName, counts, damaged, isProfileLeftOut }: MadeBackup): string {
  return [
    `${fileName} holds ${countsText(counts)}.`,
    damaged > 0 && `${countText(damaged, 'damaged record')} could not be read.`,
    isProfileLeftOut && 'The profile was left out, because its text holds your key.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function restoreQuestion({ madeAt, counts }: CheckedBackup): string {
  return `This backup, made ${momentText(madeAt)}, holds ${countsText(counts)}. It replaces all of those on this device, which cannot be undone. Your key stays only if the provider is the same.`;
}
