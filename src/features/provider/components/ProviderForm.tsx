import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { KeyField } from '@/features/provider-key/components/KeyField';
import { saveSetup } from '@/services/provider/gateway/providerSetup';
import { readSavedProfile } from '@/services/provider/profile/readProfile';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';

import { pickProfile } from '../profileFile';
import { useProviderSetup } from '../useProviderSetup';
import { ProviderTest } from './ProviderTest';

export function ProviderForm({ savedText }: { savedText: string }) {
  const { status } = useProviderSetup();
  const [edited, setEdited] = useState<string | null>(null);
  const [key, setKey] = useState('');
  const [isRemembered, setIsRemembered] = useState(false);
  const [submits, setSubmits] = useState(0);
  // Once it is saved, an edit is no edit, and the box follows the saved profile again.
  if (edited === savedText) setEdited(null);
  const text = edited ?? savedText;
  const { value: profile } = readSavedProfile(text);
  const host = profile && new URL(profile.baseUrl).host;

  const save = useAction({
    mutationFn: () => saveSetup(text, key, isRemembered),
    onSuccess: (problems) => {
      setSubmits(submits + 1);
      if (problems) return;
      setKey('');
      showToast('Provider saved', 'positive');
    },
  });
  const change = (typed: { text?: string; key?: string }) => {
    setEdited(typed.text ?? edited);
    setKey(typed.key ?? key);
    save.reset();
  };
  const opening = useAction({
    meta: { shownInline: true },
    mutationFn: pickProfile,
    // A key typed before was meant for another host.
    onSuccess: (opened) => opened !== null && change({ text: opened, key: '' }),
  });

  const { ask, dialog } = useConfirm();
  const isSaved = save.isSuccess && save.data === null;
  useDiscardGuard(!isSaved && (text !== savedText || key !== ''), ask);

  return (
    <>
      <Card title="Profile and key">
        <Button label="Open a profile file" onPress={opening.run} />
        {opening.error && <Callout message={causeOf(opening.error)} />}
        <Field
          label="Provider profile"
          hint="JSON that says which requests to send and where each figure is in the replies."
          // This keyboard types no curly quotes on iOS.
          keyboardType="ascii-capable"
          multiline
          value={text}
          problem={save.data?.profile}
          submits={submits}
          onChangeText={(typed) => change({ text: typed })}
        />
        {opening.data === text && text !== savedText && (
          <Callout
            tone="caution"
            message={`This profile sends its requests to ${host}. Enter your key only if that is your provider.`}
          />
        )}
        <KeyField
          host={host}
          note={
            status?.key === 'present' && status.host === host ? 'Type a new key to replace it.' : undefined
          }
          value={key}
          isRemembered={isRemembered}
          onRemember={setIsRemembered}
          problem={save.data?.key}
          submits={submits}
          onChangeText={(typed) => change({ key: typed })}
        />
        <Button kind="filled" label="Save provider" onPress={save.run} />
        {dialog}
      </Card>
      <ProviderTest profileText={text} typedKey={key} />
    </>
  );
}
