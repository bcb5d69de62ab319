/** Returns an observable state object, usable with useSyncExternalStore. */
export const createStore = initialState => {
  let state = initialState;
  const listeners = new Set();
  return {
    getState: () => state,
    /** Merges changes into the state, and notifies listeners if a value differs. */
    setState: changes => {
      if (Object.keys(changes).some(key => changes[key] !== state[key])) {
        state = { ...state, ...changes };
        [...listeners].forEach(listener => listener(state));
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
