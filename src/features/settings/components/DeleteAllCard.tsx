import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { endToasts } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';

import { deleteAllData } from '../deleteAllData';

export function DeleteAllCard() {
  const wipe = useMutation({ onMutate: endToasts, mutationFn: deleteAllData });
  const { ask, dialog } = useConfirm();
  const askToWipe = () =>
    ask({
      title: 'Delete everything on this device?',
      message:
        'Your scans, watchlist, holdings, alerts, provider profile and key cannot be brought back. A subscription is not cancelled.',
      confirmLabel: 'Delete everything',
      onConfirm: wipe.mutate,
    });
  return (
    <Card title="Your data">
      <Text muted>Everything is stored on this device. The developer collects nothing.</Text>
      <Button kind="danger" label="Delete all data" onPress={askToWipe} />
      {dialog}
    </Card>
  );
}
