import { reloadAppAsync } from 'expo';

import { lateCodeFaultOf } from '@/services/lateCode/lateCodeError';

import { Button } from './Button';

/** Once a newer build has replaced the site's files, trying again cannot work and only a reload can. */
export function RetryButton({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return lateCodeFaultOf(error) === 'replaced' ? (
    <Button label="Reload" onPress={reloadAppAsync} />
  ) : (
    <Button label="Retry" onPress={onRetry} />
  );
}
