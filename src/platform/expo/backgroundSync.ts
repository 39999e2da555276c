import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundSync } from '@/platform';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run at the top level of the entry point, because a headless start mounts no component. */
export function defineBackgroundSyncTask(runSync: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Task "${TASK_NAME}" failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundSync: BackgroundSync = {
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
