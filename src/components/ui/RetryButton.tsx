import { reloadAppAsync } from 'expo';

import { lateCodeFaultOf } from '@/services/lateCode/lateCodeError';

import { Button } from './Button';

type Props = { error: unknown; onRetry: () => void; label?: string };

/** Once a newer build has replaced the site's files, trying again cannot work and only a reload can. */
export function RetryButton({ error, onRetry, label = 'Retry' }: Props) {
  return lateCodeFaultOf(error) === 'replaced' ? (
    <Button label="Reload" onPress={reloadAppAsync} />
  ) : (
    <Button label={label} onPress={onRetry} />
  );
}
