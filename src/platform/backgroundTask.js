import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'readMessages';

// The shortest interval that Android's WorkManager accepts. iOS chooses its own, longer, schedule.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The one periodic task that the operating system runs while the app is not open. */
export const backgroundTask = {
  /** Call at module scope. `runTask` resolves to `{ error }`. */
  define: (runTask) =>
    defineTask(TASK_NAME, async () => {
      const { error } = await runTask();
      return error ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
    }),

  /** Idempotent. The registration outlives the process. */
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
