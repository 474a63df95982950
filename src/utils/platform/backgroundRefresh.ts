import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from './contracts';

export const backgroundRefresh: BackgroundRefresh = {
  register(check) {
    // A task that is never finished counts against the app, and the system then runs it less.
    async function run(taskId: string, timedOut: boolean) {
      try {
        if (!timedOut) {
          await check();
        }
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) => run(taskId, timeout));
    BackgroundFetch.configure(
      {
        minimumFetchInterval: 60,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => run(taskId, false),
      taskId => run(taskId, true),
      // iOS refuses when the pilot has turned background refresh off; the Alerts screen then shows no check.
    ).catch(status => console.warn('Background refresh is not available', status));
  },
};
