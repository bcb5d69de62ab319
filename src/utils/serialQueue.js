/** Returns a function that runs each task after the previous one has settled. */
export const createSerialQueue = () => {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The caller handles a rejection through `result`.
    tail = result.catch(() => {});
    return result;
  };
};
