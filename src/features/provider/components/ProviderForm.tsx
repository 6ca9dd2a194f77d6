import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { removeKey, saveSetup } from '@/services/provider/providerSetup';

const KEY_HOME = Platform.OS === 'web' ? 'Kept until this tab is closed' : 'Kept in the keychain';

export function ProviderForm({ savedText, hasKey }: { savedText: string; hasKey: boolean }) {
  const [text, setText] = useState(savedText);
  const [key, setKey] = useState('');
  const save = useMutation({
    mutationFn: () => saveSetup(text, key),
    onSuccess: (problems) => {
      if (problems) return;
      setKey('');
      showToast('Provider saved', 'positive');
    },
  });
  const removal = useMutation({ mutationFn: removeKey, onSuccess: () => showToast('Key removed', 'action') });
  const { ask, dialog } = useConfirm();
  const isSaved = save.isSuccess && save.data === null;
  useDiscardGuard(!isSaved && (text !== savedText || key !== ''), ask);

  const edit = (set: (typed: string) => void) => (typed: string) => {
    set(typed);
    save.reset();
  };

  return (
    <Card>
      <Field
        label="Provider profile"
        hint="JSON that says which requests to send and where each figure is in the replies."
        multiline
        value={text}
        problem={save.data?.profile}
        onChangeText={edit(setText)}
      />
      <Field
        label="Provider key"
        hint={`${KEY_HOME}, and sent only to the profile’s host.${hasKey ? ' Type a new key to replace it.' : ''}`}
        secureTextEntry
        value={key}
        problem={save.data?.key}
        onChangeText={edit(setKey)}
      />
      <Button kind="filled" label="Save provider" onPress={save.mutate} />
      {hasKey && <Button kind="danger" label="Remove key" onPress={removal.mutate} />}
      {dialog}
    </Card>
  );
}
