import { createObservableValue } from './observableValue';

export const createNetwork = ({ isConnected }) => {
  const connection = createObservableValue(isConnected);
  return {
    subscribe: listener => {
      listener(connection.get());
      return connection.subscribe(listener);
    },

    // Test controls
    isConnected: connection.get,
    setConnected: connection.set,
  };
};
