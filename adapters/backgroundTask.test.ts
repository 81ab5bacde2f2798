import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a sync that resolves to %p ends the task with %s', async (isSuccess, expected) => {
  defineBackgroundTask(async () => isSuccess);

  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult[expected]);
});
