import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundSync, defineBackgroundSyncTask } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function createTask(runSync) {
  defineBackgroundSyncTask(runSync);
  const [name, run] = jest.mocked(defineTask).mock.lastCall;
  return { name, run };
}

it('registers the defined task with an interval in minutes', async () => {
  const task = createTask(jest.fn());

  await backgroundSync.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(task.name, { minimumInterval: 15 });
});

it('reports a finished sync as a success', async () => {
  const task = createTask(async () => {});

  expect(await task.run()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected sync as a failure', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const task = createTask(() => Promise.reject(new Error('database is locked')));

  expect(await task.run()).toBe(BackgroundTaskResult.Failed);
});
