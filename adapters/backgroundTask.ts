import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/contexts/DeviceAdapters';

const TASK_NAME = 'background-sync';

/** The shortest interval that Android allows. Either system may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** `runSync` resolves to true on success. */
export function defineBackgroundTask(runSync: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export const backgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
