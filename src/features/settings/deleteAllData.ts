import { backgroundTask } from '@/services/background/backgroundTask';
import { eraseDatabase } from '@/services/database/database';
import { exportFiles } from '@/services/files/exportFiles';
import { notifications } from '@/services/notifications/notifications';
import { clearPreferences } from '@/services/preferences';
import { endGateway } from '@/services/provider/gateway/lifetime';
import { clearSecrets } from '@/services/secrets/secrets';
import { causeOf, ExplainedError } from '@/utils/explainedError';

/** Wipes everything local. The subscription belongs to the store, and comes back from it. */
export function deleteAllData(): Promise<void> {
  return endGateway(wipe);
}

async function wipe(): Promise<void> {
  // First, so that an alert check under way finds nothing left to trigger.
  await eraseDatabase();
  const results = await Promise.allSettled([
    clearSecrets(),
    exportFiles.clear(),
    notifications.clear(),
    backgroundTask.setWanted(false),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw new ExplainedError(`Not everything could be deleted. ${causeOf(failure.reason)}`);
  // Last, because it brings the notice back, which would hide a failure.
  await clearPreferences();
}
