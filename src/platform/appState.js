import { AppState } from 'react-native';

/** The state is 'active', 'background' or, on iOS only, 'inactive'. */
export const appState = {
  getState: () => AppState.currentState,

  subscribe: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
