import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the defined task is the registered one, and it reports its outcome to the system', async () => {
  backgroundTask.define(
    jest
      .fn()
      .mockResolvedValueOnce({})
      .mockResolvedValueOnce({ error: { code: 'timeout' } }),
  );
  await backgroundTask.register();

  const [taskName, executeTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
