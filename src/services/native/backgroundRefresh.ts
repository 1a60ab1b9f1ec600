import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundRefresh } from '../notifications';

const TASK_NAME = 'vird-refresh';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundRefresh: BackgroundRefresh = {
  register(runTask) {
    defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(error);
        return BackgroundTaskResult.Failed;
      }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
  },
};
