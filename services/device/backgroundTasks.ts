import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { ServiceDependencies } from '@/types/dependencies';

import { runBackgroundSync } from '../notifications/runBackgroundSync';

const SYNC_TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at module scope: the system can start the task without rendering the app. */
export function registerBackgroundTasks(dependencies: ServiceDependencies): void {
  defineTask(SYNC_TASK_NAME, async () => {
    try {
      await runBackgroundSync(dependencies);
      return BackgroundTaskResult.Success;
    } catch (error) {
      dependencies.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    dependencies.reportError,
  );
}
