import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { getLocaleStore } from '../services/locale';
import { getSessionStore } from '../services/session';

/** Restores the session and rereads the phone's zone and locale, on launch and foreground. */
export const useAppLifecycle = () => {
  const platform = usePlatform();
  useEffect(() => {
    const refreshStores = () => {
      getLocaleStore(platform).refresh();
      getSessionStore(platform).restore();
    };
    refreshStores();
    return platform.appState.subscribe(state => {
      if (state === 'active') {
        refreshStores();
      }
    });
  }, [platform]);
};
