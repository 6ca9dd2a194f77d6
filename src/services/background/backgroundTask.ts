import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'price-alert-check';
// Only a floor: the system may wait much longer.
const INTERVAL_MINUTES = 30;

export const backgroundTask = {
  /** Must run as the bundle loads, because the system can start the task with no screen. */
  define(work: () => Promise<unknown>): void {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK, () =>
      work().then(
        () => Success,
        () => Failed,
      ),
    );
  },
  setWanted(wanted: boolean): Promise<void> {
    return wanted
      ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK);
  },
};
