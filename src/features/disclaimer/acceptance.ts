import { readPreference, writePreference } from '@/services/preferences';
import { services } from '@/services/wiring';

import { NOTICE_VERSION } from './wording';

export type Acceptance = { status: 'accepted'; acceptedAt: string } | { status: 'never' | 'outdated' };

/** A record that is missing, damaged or unreadable counts as never accepted. */
export async function readAcceptance(): Promise<Acceptance> {
  try {
    const { acceptedAt, version } = JSON.parse((await readPreference('noticeAcceptance')) ?? '');
    if (!Number.isInteger(version) || new Date(acceptedAt).toISOString() !== acceptedAt)
      return { status: 'never' };
    return version === NOTICE_VERSION ? { status: 'accepted', acceptedAt } : { status: 'outdated' };
  } catch {
    return { status: 'never' };
  }
}

export function saveAcceptance(): Promise<void> {
  const record = { acceptedAt: services.now().toISOString(), version: NOTICE_VERSION };
  return writePreference('noticeAcceptance', JSON.stringify(record));
}
