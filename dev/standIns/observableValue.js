/** A value whose listeners are called on every `set`. */
export const createObservableValue = initialValue => {
  let value = initialValue;
  const listeners = new Set();
  return {
    get: () => value,
    set: nextValue => {
      value = nextValue;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
