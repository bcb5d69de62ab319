import { useEffect } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { getSessionStore } from '../services/account/session';
import { getLocaleStore } from '../services/locale';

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
