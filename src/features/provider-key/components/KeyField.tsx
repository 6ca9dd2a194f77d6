import type { ComponentProps } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { FORGETS_UNLESS_ASKED } from '@/services/secrets/secrets';

type Props = Omit<ComponentProps<typeof Field>, 'label' | 'hint'> & {
  host?: string;
  note?: string;
  isRemembered: boolean;
  onRemember: (isRemembered: boolean) => void;
};

function homeOf(isRemembered: boolean): string {
  if (!FORGETS_UNLESS_ASKED) return 'Kept in the keychain';
  return isRemembered ? 'Kept in this browser' : 'Kept until this tab is closed';
}

export function KeyField({ host, note = '', isRemembered, onRemember, ...field }: Props) {
  const hint = `${homeOf(isRemembered)}, and sent only to ${host ?? 'your provider'}. ${note}`.trim();
  return (
    <>
      <Field {...field} label="Provider key" hint={hint} secureTextEntry />
      {FORGETS_UNLESS_ASKED && (
        <Checkbox
          label="Remember on this device"
          detail="The browser then keeps the key, unencrypted, until you remove it. Anyone who uses this browser could read it."
          checked={isRemembered}
          onChange={onRemember}
        />
      )}
    </>
  );
}
