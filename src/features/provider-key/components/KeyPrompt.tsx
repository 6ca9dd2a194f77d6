import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { saveKey } from '@/services/provider/gateway/providerSetup';
import { useAction } from '@/services/queries/useAction';
import { causeOf } from '@/utils/explainedError';

import { KeyField } from './KeyField';

/** Asks for the saved provider's key, wherever it turns out to be missing. */
export function KeyPrompt({ host, onSaved }: { host: string; onSaved?: () => void }) {
  const [key, setKey] = useState('');
  const [isRemembered, setIsRemembered] = useState(false);
  const save = useAction({
    meta: { shownInline: true },
    mutationFn: () => saveKey(key, isRemembered),
    onSuccess: () => onSaved?.(),
  });
  return (
    <Column>
      <KeyField
        host={host}
        value={key}
        problem={save.error ? causeOf(save.error) : undefined}
        isRemembered={isRemembered}
        onRemember={setIsRemembered}
        onChangeText={(typed) => {
          setKey(typed);
          save.reset();
        }}
        onSubmitEditing={() => save.run()}
      />
      <Button kind="filled" label="Save key" onPress={save.run} />
    </Column>
  );
}
