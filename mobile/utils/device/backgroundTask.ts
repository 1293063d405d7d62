import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'upload-captures';
/** The shortest that Android allows. iOS takes it as the earliest, and chooses the time itself. */
const EVERY_MINUTES = 15;

/** Names what the system runs with no screen open. Call it as the app's code loads. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(NAME, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

export function wantBackgroundTask(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(NAME);
}
