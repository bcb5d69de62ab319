import BackgroundFetch from 'react-native-background-fetch';

const CONFIGURATION = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const createBackgroundFetch = () => ({
  /**
   * Runs `task` periodically, also headless on Android. Call it from the entry
   * module: a headless launch mounts no component.
   */
  registerTask: async task => {
    const finishTask = taskId => BackgroundFetch.finish(taskId);
    const runTask = async taskId => {
      try {
        await task();
      } finally {
        finishTask(taskId);
      }
    };
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    await BackgroundFetch.configure(CONFIGURATION, runTask, finishTask);
  },
});
