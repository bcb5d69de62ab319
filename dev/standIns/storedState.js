/** JSON state under `key` in `storage`, so that it outlives a relaunch. */
export const createStoredState = (storage, key, initialState) => {
  const read = () =>
    JSON.parse(storage.getItem(key) ?? JSON.stringify(initialState));

  /** Stores the state that `mutate` modifies in place, and returns its result. */
  const update = mutate => {
    const state = read();
    const result = mutate(state);
    storage.setItem(key, JSON.stringify(state));
    return result;
  };

  return { read, update };
};
