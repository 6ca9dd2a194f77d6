import type { backgroundTask as nativeTask } from './backgroundTask';

// A browser runs nothing once its tab is closed, so alerts are checked only in the foreground.
export const backgroundTask: typeof nativeTask = {
  define: () => undefined,
  setWanted: async () => undefined,
};
