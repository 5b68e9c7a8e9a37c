import BackgroundFetch from 'react-native-background-fetch';

import type { RunInBackground } from './types';

export const runInBackground: RunInBackground = task => {
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);

  async function run(taskId: string): Promise<void> {
    await task().finally(() => finish(taskId));
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) finish(taskId);
    else await run(taskId);
  });

  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    taskId => void run(taskId),
    finish,
    // It rejects when the person has turned background refresh off, which is theirs to decide.
  ).catch(() => undefined);
};
