import NativeBackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export interface BackgroundFetch {
  /** The OS runs `task` at most every 15 minutes. On iOS a force quit stops it. */
  registerTask(task: () => Promise<void>): Promise<void>;
}

export const backgroundFetchAdapter: BackgroundFetch = {
  registerTask: async task => {
    function finishTask(taskId: string): void {
      NativeBackgroundFetch.finish(taskId);
    }

    function runTask(taskId: string): Promise<void> {
      return task().finally(() => finishTask(taskId));
    }

    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    await NativeBackgroundFetch.configure(FETCH_CONFIG, runTask, finishTask);
  },
};
