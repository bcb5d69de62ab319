import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Reports the current state, then each update. Unknown counts as connected. */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
