import { change, selectFirst } from '@/services/database/database';
import { restoreProfile } from '@/services/provider/gateway/providerSetup';

/**
 * The profile is stored outside the database, so a restore commits it with the records and moves it afterwards.
 * Call this at launch too, in case the app was closed in between.
 */
export async function finishRestore(): Promise<void> {
  const restored = await selectFirst<{ profile: string | null }>('SELECT profile FROM restoredProfile');
  if (!restored) return;
  await restoreProfile(restored.profile);
  await change('DELETE FROM restoredProfile');
}
