import { useSyncExternalStore } from 'react';

import { usePlatform } from '../contexts/PlatformContext';

export const useIsForeground = () => {
  const { appState } = usePlatform();
  return (
    useSyncExternalStore(appState.subscribe, appState.getState) === 'active'
  );
};
