import { createObservableValue } from './observableValue';

export const createAppState = () => {
  const state = createObservableValue('active');
  return {
    getState: state.get,
    subscribe: state.subscribe,

    // Test controls
    setAppState: state.set,
  };
};
