export const createBackgroundFetch = () => {
  let registeredTask = null;
  return {
    registerTask: async task => {
      registeredTask = task;
    },

    // Test control: the operating system grants a background fetch.
    runTask: () => registeredTask(),
  };
};
