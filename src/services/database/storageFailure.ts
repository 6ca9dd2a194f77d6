import { ExplainedError, isProgramFault } from '@/utils/explainedError';

const CAUSES: [RegExp, string][] = [
  [
    /another open Access Handle|NoModificationAllowed/i,
    'The app is open in another tab. Close that tab, then reload this one.',
  ],
  [
    /navigator\.storage not available/,
    'This browser offers no storage here. Open the app over HTTPS or on localhost.',
  ],
  [
    // In a browser SQLite reports a refused write only as an I/O error, and a browser refuses one only for want of room.
    process.env.EXPO_OS === 'web' ? /is full|QuotaExceeded|disk I\/O error/i : /is full/i,
    'This device’s storage is full, so nothing was changed. Free some space and try again.',
  ],
  [
    /malformed|not a database|corrupt/i,
    'The saved data is damaged and cannot be read. It has been left as it is; “Delete all data” in Settings starts afresh.',
  ],
];

const OTHER_CAUSE =
  'This device’s storage could not be used, so nothing was changed. It may be full or blocked.';

export const NEWER_DATABASE =
  'The saved data comes from a newer version of this app. It has been left as it is; update the app to open it.';

export function storageFailure(error: unknown): unknown {
  if (error instanceof ExplainedError) return error;
  const message = CAUSES.find(([sign]) => sign.test(String(error)))?.[1];
  return !message && isProgramFault(error)
    ? error
    : new ExplainedError(message ?? OTHER_CAUSE, { cause: error });
}
