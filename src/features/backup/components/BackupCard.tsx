import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { endToasts } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { useIsPremium } from '@/features/premium/usePlan';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';
import { countText } from '@/utils/numberText';

import { countsText, madeText, restoreQuestion } from '../backupText';
import type { CheckedBackup } from '../readBackup';

const loadMaking = () => loadLateCode(() => import('../makeBackup'));
const loadRestoring = () => loadLateCode(() => import('../restoreBackup'));

export function BackupCard() {
  const isPremium = useIsPremium();
  const { ask, dialog } = useConfirm();
  const [progress, setProgress] = useState<string>();
  const counting = (doing: string) => (scans: number) => setProgress(`${doing} ${countText(scans, 'scan')}…`);
  // One action for all three steps, so that none can begin while another runs. Each gives what to say afterwards.
  const step = useAction({
    meta: { shownInline: true },
    mutationFn: (work: () => Promise<string | void>) => work(),
    onSettled: () => setProgress(undefined),
  });

  const backUp = async () => madeText(await (await loadMaking()).makeBackup(counting('Backing up')));
  const restore = async (backup: CheckedBackup) => {
    endToasts();
    await (await loadRestoring()).restoreBackup(backup, counting('Restoring'));
    return `Restored ${countsText(backup.counts)}.`;
  };
  const pick = async () => {
    const backup = await (await loadRestoring()).pickBackup();
    if (!backup) return;
    ask({
      title: 'Replace the data on this device?',
      message: restoreQuestion(backup),
      confirmLabel: 'Replace my data',
      onConfirm: () => step.run(() => restore(backup)),
    });
  };

  return (
    <Card title="Backup">
      <Text muted>
        One file with your scans, watchlist, holdings, alerts and provider profile, never your key. Making one
        is Premium; anyone can restore.
      </Text>
      <Wrap>
        <Button label="Back up" onPress={isPremium ? () => step.run(backUp) : openPaywall} />
        <Button label="Restore a backup" onPress={() => step.run(pick)} />
      </Wrap>
      {progress !== undefined && <Callout tone="action" message={progress} />}
      {step.error && <Callout message={causeOf(step.error)} />}
      {step.data ? <Callout tone="positive" message={step.data} /> : null}
      {dialog}
    </Card>
  );
}
