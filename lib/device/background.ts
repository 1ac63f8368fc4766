// Work that the system runs now and then while the app is closed: at most every 15 minutes, and when it sees fit.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';

/** Call it as the bundle loads: the system starts the app for the task with no screen. `work` says if it succeeded. */
export function defineBackgroundWork(work: () => Promise<boolean>): void {
  defineTask(TASK, async () => ((await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export function wantBackgroundWork(wanted: boolean): Promise<void> {
  return wanted ? registerTaskAsync(TASK, { minimumInterval: 15 }) : unregisterTaskAsync(TASK);
}
