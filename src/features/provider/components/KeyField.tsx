import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { Field } from '@/components/ui/Field';

const KEY_HOME = Platform.OS === 'web' ? 'Kept until this tab is closed' : 'Kept in the keychain';

type Props = Omit<ComponentProps<typeof Field>, 'label' | 'hint'> & { host?: string; note?: string };

export function KeyField({ host, note = '', ...field }: Props) {
  const hint = `${KEY_HOME}, and sent only to ${host ?? 'your provider'}. ${note}`.trim();
  return <Field {...field} label="Provider key" hint={hint} secureTextEntry />;
}
