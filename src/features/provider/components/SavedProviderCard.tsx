import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { removeKey, removeProvider } from '@/services/provider/gateway/providerSetup';
import { BUNDLED_PROFILE } from '@/services/provider/profile/bundledProfile';
import { useAction } from '@/services/queries/useAction';

import { useProviderSetup } from '../useProviderSetup';
import { ShareProfileButton } from './ShareProfileButton';

const KEY_REMOVAL = {
  title: 'Remove your key?',
  message: 'Real stocks cannot be scanned, and prices and alerts stop, until you enter a key again.',
  confirmLabel: 'Remove',
};

const PROVIDER_REMOVAL = {
  title: 'Remove this provider?',
  message: 'Its profile and your key are deleted from this device. Your scans, holdings and alerts stay.',
  confirmLabel: 'Remove',
};

export function SavedProviderCard({ savedText }: { savedText: string | null }) {
  const { status, summary } = useProviderSetup();
  const { ask, dialog } = useConfirm();
  const keyRemoval = useAction({
    mutationFn: removeKey,
    onSuccess: () => showToast('Key removed', 'action'),
  });
  const removal = useAction({
    mutationFn: removeProvider,
    onSuccess: () => showToast('Provider removed', 'action'),
  });
  return (
    <Card stripe={status && status.key !== 'missing' ? 'positive' : 'caution'}>
      <Text role="status" variant="lead">
        {summary}
      </Text>
      <Text muted>Your provider sees your key and the tickers you look up.</Text>
      {savedText !== null && (
        <Wrap>
          {status && <ShareProfileButton />}
          {status?.key === 'present' && (
            <Button
              kind="danger"
              label="Remove key"
              onPress={() => ask({ ...KEY_REMOVAL, onConfirm: keyRemoval.run })}
            />
          )}
          {savedText !== BUNDLED_PROFILE && (
            <Button
              kind="danger"
              label="Remove provider"
              onPress={() => ask({ ...PROVIDER_REMOVAL, onConfirm: removal.run })}
            />
          )}
        </Wrap>
      )}
      {dialog}
    </Card>
  );
}
